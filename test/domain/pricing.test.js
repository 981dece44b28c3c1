import * as fc from 'fast-check';

import { calculateResult } from '@/domain/calculator';
import { sumAmounts } from '@/domain/money';
import { calculateForwardPrice, calculateReversePrice, getPriceComponents } from '@/domain/pricing';

import { amountArbitrary, percentArbitrary, positiveArbitrary } from '../support/arbitraries';

const INPUTS = {
  quantity: '2',
  rate: '32',
  markupPct: '10',
  shipping: '50',
  taxPct: '5',
  feePct: '2',
};
const PRESET = { ...INPUTS, fromCurrency: 'USD', toCurrency: 'TWD' };

const inputsArbitrary = fc.record({
  price: positiveArbitrary,
  quantity: positiveArbitrary,
  rate: positiveArbitrary,
  markupPct: percentArbitrary,
  shipping: amountArbitrary,
  taxPct: percentArbitrary,
  feePct: percentArbitrary,
});

test('returns every forward step unrounded', () => {
  const steps = calculateForwardPrice({ ...INPUTS, price: '10' });

  expect(JSON.parse(JSON.stringify(steps))).toEqual({
    convertedCost: '640',
    markedUpCost: '704',
    taxableAmount: '754',
    tax: '37.7',
    fee: '15.834',
    total: '807.534',
  });
});

test('treats empty markup, shipping, tax and fee as 0', () => {
  const emptyFees = { markupPct: '', shipping: '', taxPct: '', feePct: '' };

  const { total } = calculateForwardPrice({ price: '0.1', quantity: '3', rate: '1', ...emptyFees });

  expect(total.toString()).toBe('0.3');
});

test('reverse inverts forward exactly', () => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const total = calculateForwardPrice(inputs).total.toString();

      expect(calculateReversePrice({ ...inputs, total }).price.toString()).toBe(inputs.price);
    }),
  );
});

test('splits a total into components that add up to it', () => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const steps = calculateForwardPrice(inputs);

      expect(sumAmounts(Object.values(getPriceComponents(steps))).toString()).toBe(
        steps.total.toString(),
      );
    }),
  );
});

test.each(['0', '20', '53.55'])('returns null when total %s leaves no positive price', (total) => {
  expect(calculateReversePrice({ ...INPUTS, total })).toBeNull();
});

test('derives the unit price from the unrounded total', () => {
  const { unitPrice } = calculateResult({ ...PRESET, mode: 'forward', amount: '10' }, '32');

  expect(unitPrice.toString()).toBe('403.77');
});

test('reports the remainder when the rounded reverse price gives another total', () => {
  const { roundingCheck } = calculateResult({ ...PRESET, mode: 'reverse', amount: '810.39' }, '32');

  expect(JSON.parse(JSON.stringify(roundingCheck))).toEqual({
    forwardTotal: '810.55',
    remainder: '-0.16',
  });
});

test('reports no remainder when the rounded reverse price gives the entered total', () => {
  const { roundingCheck } = calculateResult({ ...PRESET, mode: 'reverse', amount: '807.53' }, '32');

  expect(roundingCheck).toBeNull();
});
