// The latest rate of each currency pair.
import { insertRows } from './sql';

const RATE_COLUMNS = ['pair', 'rate', 'fetchedAt', 'source'];

export function listRates(connection) {
  return connection.getAllAsync(`SELECT ${RATE_COLUMNS} FROM RateCache ORDER BY pair`);
}

export function saveRates(connection, rates) {
  return insertRows(connection, {
    table: 'RateCache',
    columns: RATE_COLUMNS,
    rows: rates,
    keyColumn: 'pair',
  });
}
