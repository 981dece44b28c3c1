import * as fc from 'fast-check';

import { formatDecimalInput, getAmbiguousReadings, parseDecimalInput } from '@/domain/decimalInput';

import { amountArbitrary } from '../support/arbitraries';

describe.each(['.', ','])('with decimalSeparator "%s"', (decimalSeparator) => {
  test.each([
    ['12.5', '12.5'],
    ['12,5', '12.5'],
    ['１２．５', '12.5'],
    ['12。5', '12.5'],
    ['١٢٫٥', '12.5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1\u202F234,56', '1234.56'],
    ['1’234.56', '1234.56'],
    ['1,234,567', '1234567'],
    ['12,34,567', '1234567'],
    ['0.213', '0.213'],
    ['0,213', '0.213'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['007.50', '7.5'],
    [' 12\n', '12'],
    ['¥1,980', '1980'],
    ['￥１，９８０', '1980'],
    ['1,980円', '1980'],
    ['NT$ 1,200.50', '1200.5'],
    ['NT$\u00A012', '12'],
    ['12.50 usd', '12.5'],
    ['12,50 €', '12.5'],
    ['Rs. 500', '500'],
    ['Rs.500', '500'],
    ['12,50 kr.', '12.5'],
    ['999999999999.99999999', '999999999999.99999999'],
  ])('parses %j as %s', (inputText, value) => {
    expect(parseDecimalInput(inputText, { decimalSeparator })).toEqual({ value });
  });

  test.each(['¥1,980', '1,980', '1.980'])(
    'parses %j as 1980 when currencyDigits is 0',
    (inputText) => {
      expect(parseDecimalInput(inputText, { decimalSeparator, currencyDigits: 0 })).toEqual({
        value: '1980',
      });
    },
  );

  test.each([
    ['', 'required'],
    ['1.2.3', 'invalidNumber'],
    ['12abc', 'invalidNumber'],
    ['0x10', 'invalidNumber'],
    ['1e5', 'invalidNumber'],
    ['10²', 'invalidNumber'],
    ['12 50', 'invalidNumber'],
    ['1,23.4', 'invalidNumber'],
    ['(5)', 'invalidNumber'],
    ['5-', 'invalidNumber'],
    ['5k', 'invalidNumber'],
    ['.', 'invalidNumber'],
    ['$', 'invalidNumber'],
    ['-5', 'negativeNumber'],
    ['−$5', 'negativeNumber'],
    ['1000000000000', 'tooManyIntegerDigits'],
    ['0.123456789', 'tooManyFractionDigits'],
  ])('rejects %j with %s', (inputText, errorCode) => {
    expect(parseDecimalInput(inputText, { decimalSeparator })).toEqual({ errorCode });
  });

  test('reads back every formatted value', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(0, 2, undefined), (value, currencyDigits) => {
        const options = { decimalSeparator, currencyDigits };

        expect(parseDecimalInput(formatDecimalInput(value, options), options)).toEqual({ value });
      }),
      { examples: [['1.985', 0]] },
    );
  });

  test('returns a result for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $¥-aRs") }), (inputText) => {
        const { value, errorCode } = parseDecimalInput(inputText, { decimalSeparator });

        expect(errorCode ?? value).toMatch(/^([a-zA-Z]+|\d+(\.\d+)?)$/);
      }),
    );
  });
});

test.each([
  ['1,980', '.', { value: '1980' }],
  ['1,980', ',', { value: '1.98' }],
  ['1.980', '.', { value: '1.98' }],
  ['1.980', ',', { errorCode: 'ambiguousSeparator' }],
])('resolves %j by decimalSeparator "%s"', (inputText, decimalSeparator, expectedResult) => {
  expect(parseDecimalInput(inputText, { decimalSeparator })).toEqual(expectedResult);
});

test.each([
  ['1.980', '1980', '1,98'],
  ['10.000 €', '10000', '10'],
])('offers both readings of %j', (inputText, integerReading, fractionReading) => {
  expect(getAmbiguousReadings(inputText)).toEqual({ integerReading, fractionReading });
});
