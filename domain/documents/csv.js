// CSV exports: UTF-8 with a byte order mark, comma-separated, every field quoted.
import Papa from 'papaparse';

import { Decimal, toFixedAmount, toFixedUnitPrice } from '../money';
import { getDisplayStatus } from '../quotes';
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

function buildCsv(headings, rows) {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { quotes: true })}\r\n`;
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
  return buildCsv(translateColumns(QUOTE_COLUMNS, t), [...lineRows, ...totalRows]);
}

export function buildItemListCsv(items, t) {
  const rows = items.map(({ name, status, tags, note, currency, quantity, price, ...item }) => [
    escapeFormula(name),
    t(`statuses.${status}`),
    escapeFormula(tags.join(', ')),
    escapeFormula(note),
    currency,
    quantity,
    price === null ? '' : toFixedUnitPrice(price, currency),
    price === null ? '' : toFixedAmount(new Decimal(price).times(quantity), currency),
    item.includedTaxPct ?? '',
  ]);
  return buildCsv(translateColumns(ITEM_COLUMNS, t), rows);
}

/** Each quote holds its unrounded subtotal, discount, tax and total. */
export function buildQuoteListCsv(quotes, today, t) {
  const headings = [
    ...translateColumns(QUOTE_LIST_COLUMNS, t),
    ...TOTAL_KINDS.map((kind) => t(`document.summary.${kind}`)),
  ];
  const rows = quotes.map((quote) => [
    escapeFormula(quote.number),
    quote.issueDate,
    quote.validUntil,
    escapeFormula(quote.client),
    t(`statuses.${getDisplayStatus(quote, today)}`),
    quote.currency,
    ...TOTAL_KINDS.map((kind) => toFixedAmount(quote[kind], quote.currency)),
  ]);
  return buildCsv(headings, rows);
}
