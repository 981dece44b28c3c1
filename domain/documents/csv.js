// CSV exports: UTF-8 with a byte order mark, comma-separated, every field quoted.
import Papa from 'papaparse';

import { ITEM_STATUSES } from '../items';
import { Decimal, toFixedAmount, toFixedUnitPrice } from '../money';
import { DISPLAY_STATUSES, getDisplayStatus } from '../quotes';
import { buildQuoteStatement } from '../quoteStatement';

const QUOTE_COLUMNS = ['number', 'client', 'description', 'quantity', 'unitPrice', 'lineTotal'];
const ITEM_COLUMNS = [
  ...['name', 'status', 'tags', 'note', 'currency'],
  ...['quantity', 'unitPrice', 'lineTotal', 'includedTaxPct'],
];
const QUOTE_LIST_COLUMNS = ['number', 'issueDate', 'validUntil', 'client', 'status', 'currency'];
const TOTAL_KINDS = ['subtotal', 'discount', 'tax', 'total'];

// Papa's escapeFormulae option would also escape negative amounts, which must stay numeric.
function escapeFormula(text) {
  return /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

function formatRows(rows) {
  return `${Papa.unparse(rows, { quotes: true })}\r\n`;
}

function formatHeader(headings) {
  return Papa.BYTE_ORDER_MARK + formatRows([headings]);
}

function translateColumns(columns, t) {
  return columns.map((column) => t(`document.columns.${column}`));
}

export function buildQuoteCsv(quote, t) {
  const { currency } = quote;
  const { lines, summaryRows } = buildQuoteStatement(quote);
  const quoteCells = [escapeFormula(quote.number), escapeFormula(quote.client)];

  const lineRows = lines.map(({ description, quantity, unitPrice, lineTotal }) => [
    ...quoteCells,
    escapeFormula(description),
    quantity,
    unitPrice === null ? t('document.noPrice') : toFixedUnitPrice(unitPrice, currency),
    unitPrice === null ? '' : toFixedAmount(lineTotal, currency),
  ]);
  const totalRows = summaryRows.map(({ kind, amount }) => [
    ...quoteCells,
    kind === 'total' ? t('document.totalIn', { currency }) : t(`document.summary.${kind}`),
    '',
    '',
    toFixedAmount(amount, currency),
  ]);
  return formatHeader(translateColumns(QUOTE_COLUMNS, t)) + formatRows([...lineRows, ...totalRows]);
}

function translateStatuses(statuses, t) {
  return Object.fromEntries(statuses.map((status) => [status, t(`statuses.${status}`)]));
}

/** A list is written in batches: csvHeader, and then formatBatch(rows) for each. */
export function createItemListFormat(t) {
  const statusLabels = translateStatuses(ITEM_STATUSES, t);
  const formatRow = ({ name, status, tags, note, currency, quantity, price, includedTaxPct }) => [
    escapeFormula(name),
    statusLabels[status],
    escapeFormula(tags.join(', ')),
    escapeFormula(note),
    currency,
    quantity,
    price === null ? '' : toFixedUnitPrice(price, currency),
    price === null ? '' : toFixedAmount(new Decimal(price).times(quantity), currency),
    includedTaxPct ?? '',
  ];
  return {
    csvHeader: formatHeader(translateColumns(ITEM_COLUMNS, t)),
    formatBatch: (items) => formatRows(items.map(formatRow)),
  };
}

/** Like createItemListFormat. Each quote holds its unrounded subtotal, discount, tax and total. */
export function createQuoteListFormat(t, today) {
  const statusLabels = translateStatuses(DISPLAY_STATUSES, t);
  const totalHeadings = TOTAL_KINDS.map((kind) => t(`document.summary.${kind}`));
  const formatRow = (quote) => [
    escapeFormula(quote.number),
    quote.issueDate,
    quote.validUntil,
    escapeFormula(quote.client),
    statusLabels[getDisplayStatus(quote, today)],
    quote.currency,
    ...TOTAL_KINDS.map((kind) => toFixedAmount(quote[kind], quote.currency)),
  ];
  return {
    csvHeader: formatHeader([...translateColumns(QUOTE_LIST_COLUMNS, t), ...totalHeadings]),
    formatBatch: (quotes) => formatRows(quotes.map(formatRow)),
  };
}
