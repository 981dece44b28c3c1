// Turns catalogue items into quote lines.
import { Decimal, roundToCurrency, roundUnitPrice, toDecimal, toGrowthFactor } from './money';
import { calculateForwardPrice } from './pricing';
import { createQuoteLine } from './quoteLines';

export const ROUNDING_STEPS = ['exact', '1', '5', '10', '100'];

/** Returns the currencies of the priced items that differ from the quote's currency. */
export function listForeignCurrencies(items, quoteCurrency) {
  const currencies = items.filter((item) => item.price !== null).map((item) => item.currency);
  return [...new Set(currencies)].filter((currency) => currency !== quoteCurrency);
}

/** Returns the tax rate that a new quote from items starts at. */
export function getInitialTaxRate(items, defaultTaxPct) {
  return items.find((item) => item.includedTaxPct !== null)?.includedTaxPct ?? defaultTaxPct;
}

/** Reports whether a quote at taxRate would charge tax on a price that already includes it. */
export function wouldChargeTaxTwice({ includedTaxPct }, taxRate) {
  return includedTaxPct !== null && toDecimal(taxRate).gt(0);
}

function removeTax(amount, includedTaxPct) {
  const decimalAmount = new Decimal(amount);
  return includedTaxPct === null
    ? decimalAmount
    : decimalAmount.div(toGrowthFactor(includedTaxPct));
}

/** Returns lines with each tax-inclusive price reduced to its price before tax, if taxRate > 0. */
export function removeIncludedTax(lines, { currency, taxRate }) {
  return lines.map((line) => {
    if (!wouldChargeTaxTwice(line, taxRate)) return line;
    const { unitPrice, unitCost, includedTaxPct } = line;
    return {
      ...line,
      unitPrice: roundUnitPrice(removeTax(unitPrice, includedTaxPct), currency).toString(),
      unitCost: unitCost === null ? null : removeTax(unitCost, includedTaxPct).toString(),
      includedTaxPct: null,
    };
  });
}

function copyItemToLine(item) {
  return createQuoteLine({
    itemId: item.id,
    description: item.name,
    quantity: String(item.quantity),
    unitPrice: item.price,
    includedTaxPct: item.price === null ? null : item.includedTaxPct,
    thumbPath: item.thumbPath,
  });
}

/** Returns lines, without ids, at the items' own prices. */
export function copyItemsToLines(items, { currency, taxRate }) {
  return removeIncludedTax(items.map(copyItemToLine), { currency, taxRate });
}

function roundToStep(price, roundingStep, currency) {
  return roundingStep === 'exact'
    ? roundUnitPrice(price, currency)
    : price.toNearest(roundingStep, Decimal.ROUND_UP);
}

function priceItemToLine(item, pricing) {
  const line = copyItemToLine(item);
  if (item.price === null) return line;

  const { currency, ratesByCurrency, markupPct, taxPct, feePct, roundingStep } = pricing;
  const removedTaxPct = wouldChargeTaxTwice(item, taxPct) ? item.includedTaxPct : null;
  const rate = item.currency === currency ? 1 : ratesByCurrency[item.currency];
  const { convertedCost, fee, total } = calculateForwardPrice({
    price: item.price,
    quantity: 1,
    rate,
    markupPct,
    feePct,
  });
  // Dividing last keeps an exact multiple of roundingStep from rounding up by a whole step.
  return {
    ...line,
    unitPrice: roundToStep(removeTax(total, removedTaxPct), roundingStep, currency).toString(),
    unitCost: removeTax(convertedCost.plus(fee), removedTaxPct).toString(),
    includedTaxPct: removedTaxPct === null ? line.includedTaxPct : null,
  };
}

/**
 * Returns converted and marked-up lines, without ids, followed by a shipping line if there is any.
 * pricing: { currency, ratesByCurrency, markupPct, shipping, taxPct, feePct, roundingStep }.
 */
export function priceItemsToLines(items, pricing, shippingDescription) {
  const lines = items.map((item) => priceItemToLine(item, pricing));
  const shipping = toDecimal(pricing.shipping).times(toGrowthFactor(pricing.feePct));
  if (shipping.isZero()) return lines;

  const unitPrice = roundToCurrency(shipping, pricing.currency).toString();
  const shippingLine = { description: shippingDescription, unitPrice, unitCost: unitPrice };
  return [...lines, createQuoteLine(shippingLine)];
}
