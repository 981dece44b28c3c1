// Writes quotes and their lines. quoteQueries.js reads them.
import { calculateQuoteTotals } from '@/domain/quoteTotals';
import { buildIdentityKey, buildSearchText, normalizeSearchText } from '@/domain/searchText';

import { LINE_COLUMNS, QUOTE_COLUMNS, TOTAL_COLUMNS } from './quoteQueries';
import { IN_JSON_LIST, insertRows, selectValues } from './sql';

const STORED_COLUMNS = [...QUOTE_COLUMNS, ...TOTAL_COLUMNS, 'numberKey', 'clientKey', 'searchText'];
const STORED_LINE_COLUMNS = [...LINE_COLUMNS, 'quoteId', 'position'];

// insertRows serialises the Decimal totals to strings through their toJSON method.
function buildQuoteRow(quote) {
  return {
    ...quote,
    ...calculateQuoteTotals(quote),
    numberKey: buildIdentityKey(quote.number),
    clientKey: normalizeSearchText(quote.client),
    searchText: buildSearchText([quote.number, quote.client, quote.project]),
  };
}

/** Inserts or updates complete quotes. Only the lines that changed are written. */
export async function saveQuoteRows(connection, quotes) {
  await insertRows(connection, {
    table: 'Quote',
    columns: STORED_COLUMNS,
    rows: quotes.map(buildQuoteRow),
    keyColumn: 'id',
  });
  const lineRows = quotes.flatMap((quote) =>
    quote.lines.map((line, position) => ({ ...line, quoteId: quote.id, position })),
  );
  await connection.runAsync(
    `DELETE FROM QuoteLine WHERE quoteId ${IN_JSON_LIST} AND id NOT ${IN_JSON_LIST}`,
    [quotes, lineRows].map((rows) => JSON.stringify(rows.map((row) => row.id))),
  );
  await insertRows(connection, {
    table: 'QuoteLine',
    columns: STORED_LINE_COLUMNS,
    rows: lineRows,
    keyColumn: 'id',
  });
}

export function listQuoteImagePaths(connection, quoteId) {
  return selectValues(connection, 'SELECT thumbPath AS value FROM QuoteLine WHERE quoteId = ?', [
    quoteId,
  ]);
}

export async function deleteQuoteRow(connection, quoteId) {
  await connection.runAsync(
    'INSERT OR IGNORE INTO DeletedQuoteNumber SELECT numberKey FROM Quote WHERE id = ?',
    [quoteId],
  );
  await connection.runAsync('DELETE FROM Quote WHERE id = ?', [quoteId]);
}
