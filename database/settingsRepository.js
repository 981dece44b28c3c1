// The single rows of AppMeta (settings) and CalcPreset.
import { updateRows } from './sql';

const ROW_ID = 1;

const SETTING_COLUMNS = [
  ...['baseCurrency', 'markupPct', 'shipping', 'taxPct', 'feePct', 'roundingStep'],
  ...['numberPrefix', 'businessHeader', 'logoPath', 'paymentTerms', 'quoteNotes'],
  ...['validityDayCount', 'language', 'theme', 'importCurrency', 'nextItemNumber'],
  ...['recentCurrencies', 'keypadLayout', 'angleUnit', 'lastBackupAt', 'lastSeenVersion'],
];
const PRESET_COLUMNS = [
  ...['mode', 'fromCurrency', 'toCurrency', 'amount', 'quantity'],
  ...['markupPct', 'shipping', 'taxPct', 'feePct'],
];

export async function insertInitialSettings(connection, { fromCurrency, toCurrency }) {
  await connection.runAsync('INSERT INTO AppMeta (id, baseCurrency) VALUES (?, ?)', [
    ROW_ID,
    toCurrency,
  ]);
  await connection.runAsync(
    'INSERT INTO CalcPreset (id, fromCurrency, toCurrency) VALUES (?, ?, ?)',
    [ROW_ID, fromCurrency, toCurrency],
  );
}

/** Returns null before insertInitialSettings has run. */
export async function getSettings(connection) {
  const row = await connection.getFirstAsync(`SELECT ${SETTING_COLUMNS} FROM AppMeta`);
  return row && { ...row, recentCurrencies: JSON.parse(row.recentCurrencies) };
}

export function updateSettings(connection, changes) {
  return updateRows(connection, {
    table: 'AppMeta',
    columns: SETTING_COLUMNS,
    ids: [ROW_ID],
    changes: { ...changes, recentCurrencies: JSON.stringify(changes.recentCurrencies) },
  });
}

export function getCalcPreset(connection) {
  return connection.getFirstAsync(`SELECT ${PRESET_COLUMNS} FROM CalcPreset`);
}

export function updateCalcPreset(connection, changes) {
  return updateRows(connection, {
    table: 'CalcPreset',
    columns: PRESET_COLUMNS,
    ids: [ROW_ID],
    changes,
  });
}
