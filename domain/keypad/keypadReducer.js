// Big Calc's key handling.
//
// Actions: { type: 'key', key, angleUnit } and { type: 'insert', value, unroundedValue }.
// After "=", `calculation` holds { expression, result, unroundedResult } until the next edit.
import { MAX_EXPRESSION_LENGTH } from '@/constants/limits';

import {
  completeEntries,
  createResultEntry,
  evaluateEntries,
  getEntryTexts,
  isSingleValue,
  trimEntries,
} from './entries';
import { appendValue, applyEditingKey, isContinuationKey } from './entryEditing';

export const INITIAL_KEYPAD_STATE = { entries: [], calculation: null, errorCode: null };

function replaceEntries(state, entries) {
  if (getEntryTexts(entries).join('').length > MAX_EXPRESSION_LENGTH) {
    return { ...state, errorCode: 'tooLong' };
  }
  return { ...INITIAL_KEYPAD_STATE, entries };
}

function calculateResult(state, angleUnit) {
  const entries = completeEntries(state.entries);
  if (state.calculation || entries.length === 0 || isSingleValue(entries)) return state;

  const result = evaluateEntries(entries, angleUnit);
  // The expression stays on an error, so that backspace can correct it.
  if (result.errorCode) return { ...state, errorCode: result.errorCode };
  return {
    entries: [createResultEntry(result)],
    calculation: {
      expression: getEntryTexts(entries).join(''),
      result: result.value,
      unroundedResult: result.unroundedValue,
    },
    errorCode: null,
  };
}

function pressKey(state, { key, angleUnit }) {
  if (key === 'clear') return INITIAL_KEYPAD_STATE;
  if (key === 'equals') return calculateResult(state, angleUnit);

  const isFinished = state.calculation || (state.errorCode && state.errorCode !== 'tooLong');
  const keepsEntries = !isFinished || isContinuationKey(key) || key === 'backspace';
  return replaceEntries(state, applyEditingKey(keepsEntries ? state.entries : [], key));
}

/** Inserts a pasted or reused value in place of the value being typed. */
function insertValue(state, result) {
  const entries = state.errorCode ? [] : trimEntries(state.entries, ['number', 'result']);
  return replaceEntries(state, appendValue(entries, createResultEntry(result)));
}

export function reduceKeypad(state, action) {
  return action.type === 'insert' ? insertValue(state, action) : pressKey(state, action);
}
