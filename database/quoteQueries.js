// Reads quotes. A filter is { searchText, status, today }, where status may be 'expired' or null.
import { roundToCurrency, sumAmounts } from '@/domain/money';
import { normalizeSearchText, splitSearchTerms } from '@/domain/searchText';

import { buildWhereClause } from './sql';

export const QUOTE_COLUMNS = [
  ...['id', 'number', 'client', 'clientAddress', 'project', 'issueDate', 'validUntil'],
  ...['paymentTerms', 'notes', 'currency', 'taxRate', 'discountType', 'discountValue'],
  ...['status', 'showsPhotos', 'createdAt', 'updatedAt'],
];
export const TOTAL_COLUMNS = ['subtotal', 'discount', 'tax', 'total'];
export const LINE_COLUMNS = [
  ...['id', 'itemId', 'description', 'quantity'],
  ...['unitPrice', 'unitCost', 'includedTaxPct', 'thumbPath'],
];

const MAX_CLIENT_SUGGESTION_COUNT = 4;

// The SQL form of getDisplayStatus. Its parameter is today.
const DISPLAY_STATUS_SQL = `CASE WHEN status != 'accepted' AND validUntil < ? THEN 'expired' ELSE status END`;

function buildQuoteWhereClause({ searchText, status, today }) {
  return buildWhereClause([
    ...splitSearchTerms(searchText).map((term) => ['instr(searchText, ?)', term]),
    status && [`${DISPLAY_STATUS_SQL} = ?`, today, status],
  ]);
}

/** Returns list rows with the four totals, newest first. A limit of −1 returns every match. */
export function listQuoteSummaries(connection, { filter, limit = -1 }) {
  const { whereSql, params } = buildQuoteWhereClause(filter);
  return connection.getAllAsync(
    `SELECT id, number, client, project, issueDate, validUntil, currency, status, ${TOTAL_COLUMNS}
     FROM Quote ${whereSql} ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Returns { open, accepted }, each [{ currency, amount }] of printed totals. status is ignored. */
export async function getQuoteOverview(connection, { searchText, today }) {
  const { whereSql, params } = buildQuoteWhereClause({ searchText });
  const groups = await connection.getAllAsync(
    `SELECT status = 'accepted' AS isAccepted, currency, json_group_array(total) AS totals
     FROM Quote ${whereSql} AND ${DISPLAY_STATUS_SQL} != 'expired' GROUP BY isAccepted, currency`,
    [...params, today],
  );
  const overview = { open: [], accepted: [] };
  for (const { isAccepted, currency, totals } of groups) {
    const amount = sumAmounts(JSON.parse(totals).map((total) => roundToCurrency(total, currency)));
    overview[isAccepted ? 'accepted' : 'open'].push({ currency, amount });
  }
  return overview;
}

export async function hasAnyQuote(connection) {
  return (await connection.getFirstAsync('SELECT 1 FROM Quote LIMIT 1')) !== null;
}

async function attachLines(connection, quoteRow) {
  const lines = await connection.getAllAsync(
    `SELECT ${LINE_COLUMNS} FROM QuoteLine WHERE quoteId = ? ORDER BY position`,
    [quoteRow.id],
  );
  return { ...quoteRow, showsPhotos: quoteRow.showsPhotos === 1, lines };
}

export async function getQuote(connection, quoteId) {
  const quoteRow = await connection.getFirstAsync(
    `SELECT ${QUOTE_COLUMNS} FROM Quote WHERE id = ?`,
    [quoteId],
  );
  return quoteRow && attachLines(connection, quoteRow);
}

/** Returns every quote with its lines, oldest first. */
export async function listQuotes(connection) {
  const quoteRows = await connection.getAllAsync(
    `SELECT ${QUOTE_COLUMNS} FROM Quote ORDER BY createdAt, rowid`,
  );
  const quotes = [];
  for (const quoteRow of quoteRows) quotes.push(await attachLines(connection, quoteRow));
  return quotes;
}

/** Returns the clients whose name contains clientText, with the details of their latest quote. */
export function listClientSuggestions(connection, clientText, excludedQuoteId) {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return connection.getAllAsync(
    `SELECT client, clientAddress, paymentTerms, max(updatedAt) AS lastUsedAt FROM Quote
     WHERE clientKey != '' AND instr(clientKey, ?) AND id != ?
     GROUP BY clientKey ORDER BY lastUsedAt DESC LIMIT ?`,
    [normalizeSearchText(clientText.trim()), excludedQuoteId, MAX_CLIENT_SUGGESTION_COUNT],
  );
}
