// Exact decimal arithmetic and the rounding rules for money.
import BaseDecimal from 'decimal.js';

import { getCurrencyDigits } from './currencies';

// 100 digits hold the product of three amounts and three percentages at their input limits.
export const Decimal = BaseDecimal.clone({
  precision: 100,
  rounding: BaseDecimal.ROUND_HALF_UP,
  toExpNeg: -1000,
  toExpPos: 1000,
});

export const ZERO = new Decimal(0);
const ONE_PERCENT = new Decimal('0.01');

const SMALL_PRICE_SIGNIFICANT_DIGITS = 4;

/** Converts an optional amount: null, undefined and '' are 0. */
export function toDecimal(amount) {
  return amount ? new Decimal(amount) : ZERO;
}

export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), ZERO);
}

export function calculatePercentage(amount, percent) {
  return amount.times(toDecimal(percent)).times(ONE_PERCENT);
}

/** Returns 1 + percent ÷ 100. */
export function toGrowthFactor(percent) {
  return toDecimal(percent).times(ONE_PERCENT).plus(1);
}

export function roundToCurrency(amount, currency) {
  return new Decimal(amount).toDecimalPlaces(getCurrencyDigits(currency));
}

/** Rounds to the currency's digits, except that a price below 1 keeps four significant digits. */
export function roundUnitPrice(price, currency) {
  return price.lt(1)
    ? price.toSignificantDigits(SMALL_PRICE_SIGNIFICANT_DIGITS)
    : roundToCurrency(price, currency);
}

/** Returns the rounded amount without grouping, such as "1234.50". */
export function toFixedAmount(amount, currency) {
  return roundToCurrency(amount, currency).toFixed(getCurrencyDigits(currency));
}

/** Like toFixedAmount, but a price with more digits than its currency keeps all of them. */
export function toFixedUnitPrice(price, currency) {
  const decimalPrice = new Decimal(price);
  return decimalPrice.toFixed(Math.max(decimalPrice.decimalPlaces(), getCurrencyDigits(currency)));
}
