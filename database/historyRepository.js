// Big Calc history. Insertion order is the order of entries, even if the device clock changes.
import { MAX_HISTORY_ROW_COUNT } from '@/constants/limits';

import { insertRows } from './sql';

const HISTORY_COLUMNS = ['id', 'expression', 'result', 'unroundedResult', 'createdAt'];

/** Returns the entries, oldest first. */
export function listHistory(connection) {
  return connection.getAllAsync(`SELECT ${HISTORY_COLUMNS} FROM CalcHistory ORDER BY rowid`);
}

export async function addHistoryEntries(connection, entries) {
  await insertRows(connection, { table: 'CalcHistory', columns: HISTORY_COLUMNS, rows: entries });
  await connection.runAsync(
    `DELETE FROM CalcHistory
     WHERE rowid NOT IN (SELECT rowid FROM CalcHistory ORDER BY rowid DESC LIMIT ?)`,
    [MAX_HISTORY_ROW_COUNT],
  );
}

export function clearHistory(connection) {
  return connection.execAsync('DELETE FROM CalcHistory');
}
