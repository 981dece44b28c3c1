// The rounded figures of a quote as a client sees them. The editor and every export use these.
import { roundToCurrency, sumAmounts } from './money';
import { calculateLineTotal, calculateQuoteTotals } from './quoteTotals';

/** Copies only the client-facing fields, which keeps unitCost out of every export. */
export function buildStatementLine(line, currency) {
  const { description, quantity, unitPrice, thumbPath } = line;
  const lineTotal = unitPrice === null ? null : roundToCurrency(calculateLineTotal(line), currency);
  return { description, quantity, unitPrice, thumbPath, lineTotal };
}

/**
 * Returns { lines, summaryRows }. A summary row is { kind, amount }, and the rows add up as printed:
 * lines + lineRounding = subtotal, and subtotal − discount + tax + totalRounding = total.
 * A rounding row is present only when it is not 0.
 */
export function buildQuoteStatement(quote) {
  const { currency } = quote;
  const lines = quote.lines.map((line) => buildStatementLine(line, currency));
  const totals = calculateQuoteTotals(quote);
  const subtotal = roundToCurrency(totals.subtotal, currency);
  const discount = roundToCurrency(totals.discount, currency);
  const tax = roundToCurrency(totals.tax, currency);
  const total = roundToCurrency(totals.total, currency);

  const lineRounding = subtotal.minus(sumAmounts(lines.map((line) => line.lineTotal ?? 0)));
  const totalRounding = total.minus(subtotal.minus(discount).plus(tax));
  const summaryRows = [
    ...(lineRounding.isZero() ? [] : [{ kind: 'lineRounding', amount: lineRounding }]),
    { kind: 'subtotal', amount: subtotal },
    { kind: 'discount', amount: discount },
    { kind: 'tax', amount: tax },
    ...(totalRounding.isZero() ? [] : [{ kind: 'totalRounding', amount: totalRounding }]),
    { kind: 'total', amount: total },
  ];
  return { lines, summaryRows };
}

/** Returns a summary row for display: its label names the percentage, and a discount is negative. */
export function formatSummaryRow({ kind, amount }, quote, { t, formatter }) {
  const percentsByKind = {
    discount: quote.discountType === 'percent' ? quote.discountValue : '0',
    tax: quote.taxRate,
  };
  const percent = percentsByKind[kind] ?? '0';
  const name = t(`document.summary.${kind}`);
  return {
    kind,
    label: percent === '0' ? name : `${name} ${formatter.formatPercent(percent)}`,
    amountText: formatter.formatAmount(kind === 'discount' ? amount.neg() : amount, quote.currency),
  };
}
