// Changes settings and the Calculator's stored inputs.
import {
  getCalcPreset,
  getSettings,
  updateCalcPreset,
  updateSettings,
} from '@/database/settingsRepository';
import { getPresetChanges } from '@/domain/settings';

export function changeSettings({ database }, changes) {
  return database.write(['settings'], (connection) => updateSettings(connection, changes));
}

/** Saves changed defaults and replaces the Calculator's fields with them. */
export function changeDefaults({ database }, changes) {
  return database.write(['settings', 'calcPreset'], async (connection) => {
    // The default shipping is an amount in the base currency, so it cannot carry over to another.
    await updateSettings(
      connection,
      changes.baseCurrency ? { ...changes, shipping: '0' } : changes,
    );
    const settings = await getSettings(connection);
    const preset = await getCalcPreset(connection);
    await updateCalcPreset(connection, getPresetChanges(Object.keys(changes), settings, preset));
  });
}

/** Puts price in the Calculator's price field. */
export function sendPriceToCalculator({ database }, price) {
  return database.write(['calcPreset'], (connection) =>
    updateCalcPreset(connection, { mode: 'forward', amount: price }),
  );
}
