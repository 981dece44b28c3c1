// The totals and the private profit of a quote. Results are unrounded.
import { calculatePercentage, Decimal, sumAmounts, toDecimal } from './money';

export function calculateLineTotal({ quantity, unitPrice }) {
  return toDecimal(unitPrice).times(quantity);
}

export function calculateQuoteTotals({ lines, discountType, discountValue, taxRate }) {
  const subtotal = sumAmounts(lines.map(calculateLineTotal));
  const uncappedDiscount =
    discountType === 'percent'
      ? calculatePercentage(subtotal, discountValue)
      : toDecimal(discountValue);
  const discount = Decimal.min(uncappedDiscount, subtotal);
  const tax = calculatePercentage(subtotal.minus(discount), taxRate);
  return { subtotal, discount, tax, total: subtotal.minus(discount).plus(tax) };
}

/** Returns null unless the quote has lines and the cost of every line is known. */
export function calculateQuoteProfit(quote) {
  const { lines } = quote;
  if (lines.length === 0 || lines.some((line) => line.unitCost === null)) return null;

  const { subtotal, discount } = calculateQuoteTotals(quote);
  const cost = sumAmounts(lines.map((line) => new Decimal(line.unitCost).times(line.quantity)));
  return subtotal.minus(discount).minus(cost);
}
