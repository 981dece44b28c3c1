// How each editing key changes the entries. Every function returns a new list or the same one.
import { countOpenParentheses, endsWithOperand, getLastEntry, trimEntries } from './entries';

const MULTIPLY_ENTRY = { kind: 'operator', text: '×' };
const POWER_ENTRY = { kind: 'operator', text: '^' };

function replaceLastText(entries, text) {
  return [...entries.slice(0, -1), { kind: 'number', text }];
}

/** Appends entries that begin with a value, inserting "×" after a complete operand. */
export function appendValue(entries, ...valueEntries) {
  return [...entries, ...(endsWithOperand(entries) ? [MULTIPLY_ENTRY] : []), ...valueEntries];
}

/** Appends a constant or an opening parenthesis. After a number the product is implicit: 2π. */
function appendSymbol(entries, ...symbolEntries) {
  return getLastEntry(entries)?.kind === 'number'
    ? [...entries, ...symbolEntries]
    : appendValue(entries, ...symbolEntries);
}

function appendDigit(entries, digit) {
  const lastEntry = getLastEntry(entries);
  if (lastEntry?.kind !== 'number') return appendValue(entries, { kind: 'number', text: digit });
  return replaceLastText(entries, lastEntry.text === '0' ? digit : lastEntry.text + digit);
}

function appendDecimalPoint(entries) {
  const lastEntry = getLastEntry(entries);
  if (lastEntry?.kind !== 'number') return appendValue(entries, { kind: 'number', text: '0.' });
  return lastEntry.text.includes('.') ? entries : replaceLastText(entries, `${lastEntry.text}.`);
}

function appendOperator(entries, operator) {
  const lastEntry = getLastEntry(entries);
  const startsNegativeNumber =
    operator === '−' &&
    (!lastEntry || lastEntry.kind === 'open' || ['×', '÷', '^'].includes(lastEntry.text));
  if (startsNegativeNumber) return [...entries, { kind: 'sign', text: '−' }];
  if (operator === '−' && lastEntry.kind === 'sign') return entries;

  const operandEntries = trimEntries(entries, ['operator', 'sign']);
  if (!endsWithOperand(operandEntries)) return operandEntries;
  return [...operandEntries, { kind: 'operator', text: operator }];
}

function appendParenthesis(entries) {
  return endsWithOperand(entries) && countOpenParentheses(entries) > 0
    ? [...entries, { kind: 'close', text: ')' }]
    : appendSymbol(entries, { kind: 'open', text: '(' });
}

function appendPostfix(entries, ...postfixEntries) {
  return endsWithOperand(entries) ? [...entries, ...postfixEntries] : entries;
}

function removeLastInput(entries) {
  const lastEntry = getLastEntry(entries);
  return lastEntry?.kind === 'number' && lastEntry.text.length > 1
    ? replaceLastText(entries, lastEntry.text.slice(0, -1))
    : entries.slice(0, -1);
}

const OPERATORS = { add: '+', subtract: '−', multiply: '×', divide: '÷', power: '^' };
const FUNCTION_KEYS = ['sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'ln', 'log'];

const EDITORS = {
  decimalPoint: appendDecimalPoint,
  parenthesis: appendParenthesis,
  backspace: removeLastInput,
  percent: (entries) => appendPostfix(entries, { kind: 'percent', text: '%' }),
  square: (entries) => appendPostfix(entries, POWER_ENTRY, { kind: 'number', text: '2' }),
  squareRoot: (entries) => appendSymbol(entries, { kind: 'open', text: '√(' }),
  pi: (entries) => appendSymbol(entries, { kind: 'constant', text: 'π' }),
  e: (entries) => appendSymbol(entries, { kind: 'constant', text: 'e' }),
  powerOfE: (entries) => appendSymbol(entries, { kind: 'constant', text: 'e' }, POWER_ENTRY),
  powerOfTen: (entries) => appendValue(entries, { kind: 'number', text: '10' }, POWER_ENTRY),
};

/** Reports whether key applies to the value before it, and so continues from a result. */
export function isContinuationKey(key) {
  return key in OPERATORS || key === 'percent' || key === 'square';
}

export function applyEditingKey(entries, key) {
  if (key in OPERATORS) return appendOperator(entries, OPERATORS[key]);
  if (FUNCTION_KEYS.includes(key)) return appendSymbol(entries, { kind: 'open', text: `${key}(` });
  if (key in EDITORS) return EDITORS[key](entries);
  return appendDigit(entries, key);
}
