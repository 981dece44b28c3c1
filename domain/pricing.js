// The forward and reverse price formulas. Results are unrounded.
import { calculatePercentage, Decimal, toDecimal, toGrowthFactor } from './money';

export function calculateForwardPrice({
  price,
  quantity,
  rate,
  markupPct,
  shipping,
  taxPct,
  feePct,
}) {
  const convertedCost = new Decimal(price).times(quantity).times(rate);
  const markedUpCost = convertedCost.times(toGrowthFactor(markupPct));
  const taxableAmount = markedUpCost.plus(toDecimal(shipping));
  const tax = calculatePercentage(taxableAmount, taxPct);
  const fee = calculatePercentage(taxableAmount.plus(tax), feePct);
  const total = taxableAmount.plus(tax).plus(fee);
  return { convertedCost, markedUpCost, taxableAmount, tax, fee, total };
}

/** Returns the foreign unit price behind total with each step, or null when it is 0 or less. */
export function calculateReversePrice({
  total,
  quantity,
  rate,
  markupPct,
  shipping,
  taxPct,
  feePct,
}) {
  const decimalTotal = new Decimal(total);
  const totalBeforeFee = decimalTotal.div(toGrowthFactor(feePct));
  const taxableAmount = totalBeforeFee.div(toGrowthFactor(taxPct));
  const markedUpCost = taxableAmount.minus(toDecimal(shipping));
  if (markedUpCost.lte(0)) return null;

  const convertedCost = markedUpCost.div(toGrowthFactor(markupPct));
  return {
    price: convertedCost.div(rate).div(quantity),
    convertedCost,
    markedUpCost,
    taxableAmount,
    tax: totalBeforeFee.minus(taxableAmount),
    fee: decimalTotal.minus(totalBeforeFee),
    total: decimalTotal,
  };
}

/** Splits a forward or reverse result into the five amounts that add up to its total. */
export function getPriceComponents({ convertedCost, markedUpCost, taxableAmount, tax, fee }) {
  return {
    cost: convertedCost,
    markup: markedUpCost.minus(convertedCost),
    shipping: taxableAmount.minus(markedUpCost),
    tax,
    fee,
  };
}
