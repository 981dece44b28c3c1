// Plain text for chat apps. Their fonts are proportional, so nothing is aligned in columns.
import { buildQuoteStatement, formatSummaryRow } from '../quoteStatement';

function joinPresent(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

export function buildQuoteText(quote, { businessHeader, t, formatter }) {
  const { currency } = quote;
  const { lines, summaryRows } = buildQuoteStatement(quote);
  const formatField = (label, value) => value && t('document.field', { label, value });

  const lineTexts = lines.map(({ description, quantity, unitPrice, lineTotal }, lineIndex) => {
    const priceText =
      unitPrice === null
        ? t('document.noPrice')
        : `${formatter.formatUnitPrice(unitPrice, currency)} = ${formatter.formatAmount(lineTotal, currency)}`;
    return `${lineIndex + 1}. ${description}\n    ${formatter.formatNumber(quantity)} × ${priceText}`;
  });
  const summaryTexts = summaryRows.map((row) => {
    const { label, amountText } = formatSummaryRow(row, quote, { t, formatter });
    const isTotal = row.kind === 'total';
    return formatField(label, isTotal ? formatter.formatMoney(row.amount, currency) : amountText);
  });

  const sections = [
    [
      businessHeader.split('\n')[0],
      `${t('document.quote')} ${quote.number}`,
      formatField(t('document.columns.client'), quote.client),
      formatField(t('document.project'), quote.project),
    ],
    lineTexts,
    summaryTexts,
    [
      formatField(t('document.columns.validUntil'), formatter.formatDay(quote.validUntil)),
      formatField(t('document.paymentTerms'), quote.paymentTerms),
      formatField(t('document.notes'), quote.notes),
    ],
  ];
  return joinPresent(
    sections.map((texts) => joinPresent(texts, '\n')),
    '\n\n',
  );
}

export function buildItemSummaryText({ totals, pricedCount, itemCount }, { t, formatter }) {
  const totalTexts = totals.map(({ currency, amount }) =>
    t('document.field', {
      label: t('document.summary.total'),
      value: formatter.formatMoney(amount, currency),
    }),
  );
  return [...totalTexts, t('items.pricedCount', { pricedCount, itemCount })].join('\n');
}
