// A rate source with fixed sample rates. Its modes are ok, slow, offline and refuse.
import { AppError } from '@/domain/appError';
import { Decimal } from '@/domain/money';
import { getPairKey, SAMPLE_RATE_SOURCE } from '@/domain/rates';

const SLOW_RESPONSE_DELAY_MS = 10_000;

// Round figures, not market data.
const TWD_PER_UNIT = {
  AUD: '21',
  CAD: '23',
  CNY: '4.4',
  EUR: '35',
  GBP: '41',
  HKD: '4.1',
  JPY: '0.21',
  KRW: '0.0234',
  SGD: '24',
  THB: '0.95',
  TWD: '1',
  USD: '32',
};

export function createFakeRateSource({ clock, mode = 'ok' }) {
  const rateSource = {
    mode,

    async fetchRate(fromCurrency, toCurrency) {
      if (rateSource.mode === 'offline') throw new AppError('rateOffline', 'mode is offline');
      if (rateSource.mode === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
        throw new AppError('rateTimeout', 'mode is slow');
      }
      const pair = getPairKey(fromCurrency, toCurrency);
      if (
        rateSource.mode === 'refuse' ||
        !TWD_PER_UNIT[fromCurrency] ||
        !TWD_PER_UNIT[toCurrency]
      ) {
        throw new AppError('rateUnavailable', `No sample rate for ${pair}`);
      }
      const rate = new Decimal(TWD_PER_UNIT[fromCurrency]).div(TWD_PER_UNIT[toCurrency]);
      return {
        pair,
        rate: rate.toSignificantDigits(5).toFixed(),
        fetchedAt: clock.getNow().toISOString(),
        source: SAMPLE_RATE_SOURCE,
      };
    },
  };
  return rateSource;
}
