import BaseDecimal from 'decimal.js';
import * as fc from 'fast-check';

import { convertResultToPrice, parsePastedNumber } from '@/domain/keypad/clipboardNumbers';
import { evaluateEntries, getEntryTexts } from '@/domain/keypad/entries';
import { INITIAL_KEYPAD_STATE, reduceKeypad } from '@/domain/keypad/keypadReducer';
import { Decimal, toFixedAmount } from '@/domain/money';

const ALL_KEYS = [
  ...'0123456789',
  ...['decimalPoint', 'add', 'subtract', 'multiply', 'divide', 'power', 'percent', 'parenthesis'],
  ...['sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'ln', 'log', 'squareRoot', 'square', 'pi', 'e'],
  ...['powerOfE', 'powerOfTen', 'backspace', 'equals', 'clear'],
];

function pressKeys(keyNames, initialState = INITIAL_KEYPAD_STATE, angleUnit = 'degrees') {
  const pressKey = (state, key) => reduceKeypad(state, { type: 'key', key, angleUnit });
  return keyNames.split(' ').reduce(pressKey, initialState);
}

function insertValue(state, value) {
  return reduceKeypad(state, { type: 'insert', value, unroundedValue: value });
}

function getDisplayText({ entries }) {
  return getEntryTexts(entries).join('');
}

test.each([
  ['replaces an operator with the next one', '2 add multiply', '2×'],
  ['starts a negative number after ×', '2 multiply subtract 3', '2×−3'],
  ['replaces an operator and its sign together', '2 multiply subtract add', '2+'],
  ['starts with a minus sign', 'subtract 3', '−3'],
  ['ignores any other leading operator', 'multiply 3', '3'],
  ['drops a leading zero', '0 0 7', '7'],
  ['ignores a second decimal point', 'decimalPoint 5 decimalPoint 5', '0.55'],
  ['removes a whole function name on backspace', '2 add asin backspace', '2+'],
  ['removes one digit on backspace', '1 2 backspace', '1'],
  ['opens and then closes a parenthesis', '2 parenthesis 3 parenthesis', '2(3)'],
  ['inserts × before a digit that follows an operand', 'pi 2', 'π×2'],
  ['does not join 10ˣ to a typed number', '2 powerOfTen 3', '2×10^3'],
  ['continues from a result with an operator', '2 add 3 equals multiply', '5×'],
  ['starts afresh with a digit after a result', '2 add 3 equals 7', '7'],
  ['continues from the unrounded result', '1 divide 3 equals multiply 3 equals', '1'],
  ['squares a negative result as a whole', '2 subtract 5 equals square equals', '9'],
  ['shows a negative base in parentheses', '2 subtract 5 equals square', '(−3)^2'],
  ['ignores a dangling operator on equals', '2 add 3 multiply equals', '5'],
  ['keeps a failed expression for backspace', '5 divide 0 equals backspace', '5÷'],
  ['starts afresh with a digit after an error', '5 divide 0 equals 7', '7'],
])('%s', (_title, keyNames, expectedText) => {
  expect(getDisplayText(pressKeys(keyNames))).toBe(expectedText);
});

test('records the expression with its parentheses closed', () => {
  expect(pressKeys('squareRoot 9 equals').calculation).toMatchObject({
    expression: '√(9)',
    result: '3',
  });
});

test('records nothing new when equals is pressed twice', () => {
  const state = pressKeys('2 add 3 equals');

  expect(pressKeys('equals', state)).toBe(state);
});

test.each([
  ['-4', '2×(−4)', '-8'],
  ['1E20', '2×1E20', '2E20'],
])('inserts the reused value %s as one operand', (value, expectedExpression, expectedResult) => {
  const { calculation } = pressKeys('equals', insertValue(pressKeys('2 multiply'), value));

  expect(calculation).toMatchObject({ expression: expectedExpression, result: expectedResult });
});

test('refuses the 501st character and keeps the expression', () => {
  const state = pressKeys(Array(501).fill('1').join(' '));

  expect([state.errorCode, getDisplayText(state).length]).toEqual(['tooLong', 500]);
});

test('no key sequence throws, hangs or changes money rounding', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...ALL_KEYS), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const getConfiguration = () =>
    [Decimal, BaseDecimal].map(({ precision, rounding }) => [precision, rounding]);
  const originalConfiguration = getConfiguration();

  fc.assert(
    fc.property(keysArbitrary, fc.constantFrom('degrees', 'radians'), (keys, angleUnit) => {
      let state = INITIAL_KEYPAD_STATE;
      for (const key of keys) {
        state = pressKeys(key, state, angleUnit);
        const { value, errorCode } = evaluateEntries(state.entries, angleUnit);
        expect(errorCode ?? value).toMatch(/^([a-zA-Z]+|-?\d+(\.\d+)?(E-?\d{1,3})?)$/);
      }

      expect(getConfiguration()).toEqual(originalConfiguration);
      expect(toFixedAmount('1.005', 'TWD')).toBe('1.01');
    }),
  );
});

test.each([
  ['NT$1,234.50', '1234.5'],
  ['−12,5', '-12.5'],
  ['0.333333333333333', '0.333333333333333'],
  ['1.5E-30', '1.5E-30'],
  ['12abc', undefined],
  ['--5', undefined],
])('reads the pasted text %j as %s', (pastedText, expectedValue) => {
  expect(parsePastedNumber(pastedText, '.').value).toBe(expectedValue);
});

test.each([
  ['0.333333333333333', { value: '0.33333333' }],
  ['-1', { errorCode: 'negativeNumber' }],
  ['1E20', { errorCode: 'tooManyIntegerDigits' }],
  ['1E-30', { errorCode: 'tooManyFractionDigits' }],
])('converts the result %s to the price %j', (resultValue, expectedResult) => {
  expect(convertResultToPrice(resultValue)).toEqual(expectedResult);
});
