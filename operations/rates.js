// Stores fetched and typed exchange rates.
import { saveRates } from '@/database/rateRepository';
import { AppError } from '@/domain/appError';
import { MANUAL_RATE_SOURCE } from '@/domain/rates';

/** Makes one request. On any failure the stored rate and its time stay as they are. */
export async function updateRate(
  { database, networkStatus, rateSource },
  fromCurrency,
  toCurrency,
) {
  if (await networkStatus.isOffline()) throw new AppError('rateOffline', 'The device is offline');
  const fetchedRate = await rateSource.fetchRate(fromCurrency, toCurrency);
  await database.write(['rates'], (connection) => saveRates(connection, [fetchedRate]));
}

export function saveManualRate({ database, clock }, pair, rate) {
  const fetchedAt = clock.getNow().toISOString();
  return database.write(['rates'], (connection) =>
    saveRates(connection, [{ pair, rate, fetchedAt, source: MANUAL_RATE_SOURCE }]),
  );
}
