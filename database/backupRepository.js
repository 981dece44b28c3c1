// Reads and replaces all user data, in the shape of a backup's `tables`.
import { addHistoryEntries, listHistory } from './historyRepository';
import { listItems } from './itemQueries';
import { saveItems } from './itemRepository';
import {
  addDeletedQuoteNumbers,
  listDeletedQuoteNumbers,
  listQuoteSequences,
  saveQuoteSequences,
} from './quoteNumberRepository';
import { listQuotes } from './quoteQueries';
import { saveQuoteRows } from './quoteRepository';
import { listRates, saveRates } from './rateRepository';
import { getCalcPreset, getSettings, updateCalcPreset, updateSettings } from './settingsRepository';

export async function readAllTables(connection) {
  // These two settings describe the install, not the user's data.
  const { lastSeenVersion, lastBackupAt, ...settings } = await getSettings(connection);
  return {
    settings,
    calcPreset: await getCalcPreset(connection),
    rates: await listRates(connection),
    history: await listHistory(connection),
    items: await listItems(connection),
    quotes: await listQuotes(connection),
    quoteSequences: await listQuoteSequences(connection),
    deletedQuoteNumbers: await listDeletedQuoteNumbers(connection),
  };
}

export async function replaceAllTables(connection, tables) {
  await connection.execAsync(`
    DELETE FROM QuoteLine; DELETE FROM Quote; DELETE FROM ItemTag; DELETE FROM Item;
    DELETE FROM RateCache; DELETE FROM CalcHistory;
    DELETE FROM QuoteSequence; DELETE FROM DeletedQuoteNumber`);
  await updateSettings(connection, tables.settings);
  await updateCalcPreset(connection, tables.calcPreset);
  await saveRates(connection, tables.rates);
  await addHistoryEntries(connection, tables.history);
  await saveItems(connection, tables.items);
  await saveQuoteRows(connection, tables.quotes);
  await saveQuoteSequences(connection, tables.quoteSequences);
  await addDeletedQuoteNumbers(connection, tables.deletedQuoteNumbers);
}

/** The SQL form of countBackupContents. */
export function countStoredContents(connection) {
  return connection.getFirstAsync(
    `SELECT count(*) AS itemCount, count(thumbPath) AS photoCount,
       (SELECT count(*) FROM Quote) AS quoteCount
     FROM Item`,
  );
}

/** SQLite reports damage as rows or, when it is severe, as an error. */
export function isDatabaseIntact(connection) {
  return connection.getFirstAsync('PRAGMA quick_check(1)').then(
    (row) => row.quick_check === 'ok',
    () => false,
  );
}
