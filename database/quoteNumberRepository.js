// Suggests quote numbers and checks their uniqueness.
import { formatQuoteNumber } from '@/domain/quotes';
import { buildIdentityKey } from '@/domain/searchText';

import { insertRows, selectValues } from './sql';

const SEQUENCE_COLUMNS = ['year', 'nextQuoteSeq'];

async function wasNumberUsed(connection, number) {
  const numberKey = buildIdentityKey(number);
  const row = await connection.getFirstAsync(
    `SELECT 1 FROM Quote WHERE numberKey = ?
     UNION ALL SELECT 1 FROM DeletedQuoteNumber WHERE numberKey = ?`,
    [numberKey, numberKey],
  );
  return row !== null;
}

/** Returns the first { number, sequence } of year that no quote has or had. */
export async function findNextQuoteNumber(connection, prefix, year) {
  const row = await connection.getFirstAsync(
    'SELECT nextQuoteSeq FROM QuoteSequence WHERE year = ?',
    [year],
  );
  let sequence = row?.nextQuoteSeq ?? 1;
  while (await wasNumberUsed(connection, formatQuoteNumber(prefix, year, sequence))) sequence += 1;
  return { number: formatQuoteNumber(prefix, year, sequence), sequence };
}

export async function isNumberUsedByOtherQuote(connection, { id, number }) {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM Quote WHERE numberKey = ? AND id != ?',
    [buildIdentityKey(number), id],
  );
  return row !== null;
}

export function listQuoteSequences(connection) {
  return connection.getAllAsync(`SELECT ${SEQUENCE_COLUMNS} FROM QuoteSequence ORDER BY year`);
}

export function saveQuoteSequences(connection, sequences) {
  return insertRows(connection, {
    table: 'QuoteSequence',
    columns: SEQUENCE_COLUMNS,
    rows: sequences,
    keyColumn: 'year',
  });
}

export function listDeletedQuoteNumbers(connection) {
  return selectValues(connection, 'SELECT numberKey AS value FROM DeletedQuoteNumber ORDER BY 1');
}

export function addDeletedQuoteNumbers(connection, numberKeys) {
  return insertRows(connection, {
    table: 'DeletedQuoteNumber',
    columns: ['numberKey'],
    rows: numberKeys.map((numberKey) => ({ numberKey })),
  });
}
