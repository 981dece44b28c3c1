import { SELECTABLE_CURRENCIES } from '@/domain/currencies';
import { createFormatter } from '@/domain/formatter';

import { buildTextOptions } from '../support/builders';

const { formatter } = buildTextOptions();

test.each([
  ['1234.505', 'TWD', 'NT$1,234.51'],
  ['1234.5', 'JPY', '¥1,235'],
  ['1.2345', 'KWD', 'KWD\u00A01.235'],
  ['-0.001', 'TWD', 'NT$0.00'],
  ['-1234', 'USD', '−US$1,234.00'],
  ['999999999999999999.994', 'EUR', '€999,999,999,999,999,999.99'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatter.formatMoney(amount, currency)).toBe(expectedText);
});

test('prints a unit price with more digits than its currency in full', () => {
  expect(formatter.formatUnitPrice('0.125', 'USD')).toBe('0.125');
});

test('uses the separators of the device', () => {
  const germanFormatter = createFormatter({
    decimalSeparator: ',',
    groupingSeparator: '.',
    language: 'en',
  });

  expect(germanFormatter.formatExpression('1234.5×-1.5E-30')).toBe('1.234,5×−1,5E−30');
});

test.each([
  ['en', '5 Mar 2027'],
  ['zh-Hant', '2027年3月5日'],
])('formats a day in %s', (language, expectedText) => {
  expect(buildTextOptions(language).formatter.formatDay('2027-03-05')).toBe(expectedText);
});

test('keeps the year in a short day of another year', () => {
  expect(formatter.formatShortDay('2026-12-30', '2027-01-10')).toBe('30 Dec 2026');
});

test('offers current currencies but no withdrawn or test codes', () => {
  const offeredCodes = ['XCG', 'ANG', 'XTS', 'TWD'].filter((code) =>
    SELECTABLE_CURRENCIES.includes(code),
  );

  expect(offeredCodes).toEqual(['XCG', 'TWD']);
});
