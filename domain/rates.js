// Exchange rate records: { pair, rate, fetchedAt, source }.
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

export const MANUAL_RATE_SOURCE = 'manual';
export const SAMPLE_RATE_SOURCE = 'sample';

const MAX_RATE_AGE_MS = hoursToMilliseconds(24);

export function getPairKey(fromCurrency, toCurrency) {
  return `${fromCurrency}-${toCurrency}`;
}

export function isRateOutdated({ fetchedAt }, now) {
  return now - new Date(fetchedAt) > MAX_RATE_AGE_MS;
}
