// SQL helpers for the repositories. Table and column names come from constants, never from input.

const INSERT_BATCH_ROW_COUNT = 1000;

/** Matches a list bound as one JSON array, which avoids SQLite's limit on bound parameters. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

function buildUpsertClause(keyColumn, columns) {
  const updatedColumns = columns.filter((column) => column !== keyColumn && column !== 'createdAt');
  const storedValues = `(${updatedColumns})`;
  const newValues = `(${updatedColumns.map((column) => `excluded.${column}`)})`;
  return `ON CONFLICT (${keyColumn}) DO UPDATE SET ${storedValues} = ${newValues}
    WHERE ${storedValues} IS NOT ${newValues}`;
}

/**
 * Binds each batch as one JSON array, because every call costs several native round trips.
 * With keyColumn, a row with the same key is updated and keeps its createdAt; an unchanged row
 * is not written.
 */
export async function insertRows(connection, { table, columns, rows, keyColumn }) {
  const conflictClause = keyColumn ? buildUpsertClause(keyColumn, columns) : '';
  const selectedValues = columns.map((_, columnIndex) => `value ->> ${columnIndex}`);
  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
  const sql = `INSERT INTO ${table} (${columns}) SELECT ${selectedValues} FROM json_each(?)
    WHERE true ${conflictClause}`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_ROW_COUNT);
    const batchValues = batch.map((row) => columns.map((column) => row[column]));
    await connection.runAsync(sql, [JSON.stringify(batchValues)]);
  }
}

/** Sets those of columns that changes defines, in the rows whose id is in ids. */
export async function updateRows(connection, { table, columns, ids, changes }) {
  const changedColumns = columns.filter((column) => changes[column] !== undefined);
  if (changedColumns.length === 0) return;
  await connection.runAsync(
    `UPDATE ${table} SET ${changedColumns.map((column) => `${column} = ?`)} WHERE id ${IN_JSON_LIST}`,
    [...changedColumns.map((column) => changes[column]), JSON.stringify(ids)],
  );
}

/** Joins conditions, each [sql, ...params], with AND. Falsy entries are skipped. */
export function buildWhereClause(conditions) {
  const activeConditions = conditions.filter(Boolean);
  return {
    whereSql: `WHERE ${activeConditions.map(([sql]) => `(${sql})`).join(' AND ') || 'true'}`,
    params: activeConditions.flatMap(([, ...params]) => params),
  };
}

/** Returns the values of a query's `value` column. One JSON result is cheaper than many rows. */
export async function selectValues(connection, sql, params = []) {
  const { json } = await connection.getFirstAsync(
    `SELECT json_group_array(value) AS json FROM (${sql})`,
    params,
  );
  return JSON.parse(json);
}
