// The expression on Big Calc's display, as a list of entries: { kind, text, unroundedValue? }.
// Backspace removes one digit of a "number", or any other entry whole.
//
// Kinds: number (typed), result (reused, with its unrounded digits), constant, open ("(" or a
// function), close, percent, operator (binary) and sign (unary minus).
import { evaluateExpandedExpression } from '../expression';

const OPERAND_END_KINDS = ['number', 'result', 'constant', 'close', 'percent'];

export function createResultEntry({ value, unroundedValue }) {
  return { kind: 'result', text: value, unroundedValue };
}

export function getLastEntry(entries) {
  return entries[entries.length - 1];
}

export function endsWithOperand(entries) {
  return OPERAND_END_KINDS.includes(getLastEntry(entries)?.kind);
}

export function countOpenParentheses(entries) {
  const countKind = (kind) => entries.filter((entry) => entry.kind === kind).length;
  return countKind('open') - countKind('close');
}

/** Returns entries without their trailing entries of the given kinds. */
export function trimEntries(entries, kinds) {
  let endIndex = entries.length;
  while (kinds.includes(entries[endIndex - 1]?.kind)) endIndex -= 1;
  return entries.slice(0, endIndex);
}

/** Returns the text of each entry. A negative result is parenthesised where it could be misread. */
export function getEntryTexts(entries) {
  return entries.map(({ text }, index) => {
    const needsParentheses = text.startsWith('-') && (index > 0 || entries[1]?.text === '^');
    return (needsParentheses ? `(${text})` : text).replace(/-/g, '−');
  });
}

/** Drops a dangling operator or function and closes open parentheses. */
export function completeEntries(entries) {
  const trimmedEntries = trimEntries(entries, ['operator', 'sign', 'open']);
  const closeEntries = Array(countOpenParentheses(trimmedEntries)).fill({
    kind: 'close',
    text: ')',
  });
  return [...trimmedEntries, ...closeEntries];
}

export function isSingleValue(entries) {
  const unsignedEntries = entries.filter((entry) => entry.kind !== 'sign');
  return unsignedEntries.length === 1 && ['number', 'result'].includes(unsignedEntries[0].kind);
}

export function evaluateEntries(entries, angleUnit) {
  const expression = completeEntries(entries)
    .map(({ text, unroundedValue }) => (unroundedValue ? `(${unroundedValue})` : text))
    .join('');
  return evaluateExpandedExpression(expression, { angleUnit });
}
