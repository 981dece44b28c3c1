// Fetches an exchange rate from the configured URL. This is the app's only network call.
import * as z from 'zod/mini';

import { AppError } from '@/domain/appError';
import { Decimal } from '@/domain/money';
import { getPairKey } from '@/domain/rates';

const RATE_REQUEST_TIMEOUT_MS = 10_000;

const rateSchema = z.union([
  z.number().check(z.gte(1e-40), z.lte(1e40)),
  z.string().check(z.regex(/^(?=.*[1-9])\d{1,40}(\.\d{1,40})?$/)),
]);

function readRate(body, fromCurrency, toCurrency) {
  const { success, data: rate } = rateSchema.safeParse(body?.rate ?? body?.rates?.[toCurrency]);
  if (!success) {
    throw new AppError('rateUnavailable', `Response has no positive rate for ${toCurrency}`);
  }
  // Some services ignore the requested base currency and answer with rates for their own.
  if (typeof body.base === 'string' && body.base.toUpperCase() !== fromCurrency) {
    throw new AppError(
      'rateUnavailable',
      `Unexpected base currency: expected ${fromCurrency}, received ${body.base}`,
    );
  }
  return new Decimal(rate).toFixed();
}

async function fetchJson(url, timeoutMs) {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      signal: abortController.signal,
      credentials: 'omit',
      headers: { Accept: 'application/json', 'Cache-Control': 'no-cache' },
    });
    if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
    return await response.json();
  } catch (error) {
    // expo/fetch does not throw AbortError, so the signal identifies a timeout.
    const code = abortController.signal.aborted ? 'rateTimeout' : 'rateUnavailable';
    throw new AppError(code, `Rate request failed: ${error.message}`, { cause: error });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createHttpRateSource({ urlTemplate, clock, timeoutMs = RATE_REQUEST_TIMEOUT_MS }) {
  return {
    async fetchRate(fromCurrency, toCurrency) {
      if (!urlTemplate) throw new AppError('rateNotConfigured', 'RATE_URL_TEMPLATE is not set');
      const url = urlTemplate.replace(/\{from\}/g, fromCurrency).replace(/\{to\}/g, toCurrency);
      const body = await fetchJson(url, timeoutMs);
      return {
        pair: getPairKey(fromCurrency, toCurrency),
        rate: readRate(body, fromCurrency, toCurrency),
        fetchedAt: clock.getNow().toISOString(),
        source: new URL(url).hostname,
      };
    },
  };
}
