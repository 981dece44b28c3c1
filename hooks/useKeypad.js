// Big Calc's state. Each finished calculation is added to the history.
import { useEffect, useMemo, useReducer } from 'react';

import { useSettings, useStorage } from '@/context/StorageContext';
import { addHistoryEntries } from '@/database/historyRepository';
import { evaluateEntries } from '@/domain/keypad/entries';
import { INITIAL_KEYPAD_STATE, reduceKeypad } from '@/domain/keypad/keypadReducer';

import { useLatestCallback } from './useLatestCallback';
import { useToast } from './useToast';

export function useKeypad() {
  const { clock, database, generateId, haptics } = useStorage();
  const { angleUnit } = useSettings();
  const { showError } = useToast();
  const [state, dispatch] = useReducer(reduceKeypad, INITIAL_KEYPAD_STATE);
  const { entries, calculation } = state;
  const { value } = useMemo(() => evaluateEntries(entries, angleUnit), [entries, angleUnit]);

  const storeCalculation = useLatestCallback(() => {
    const entry = { ...calculation, id: generateId(), createdAt: clock.getNow().toISOString() };
    database
      .write(['history'], (connection) => addHistoryEntries(connection, [entry]))
      .catch((error) => showError(error, 'historyNotSaved'));
  });
  useEffect(() => {
    if (calculation) storeCalculation();
  }, [calculation, storeCalculation]);

  const pressKey = useLatestCallback((key) => {
    haptics.playSelection();
    dispatch({ type: 'key', key, angleUnit });
  });
  const insertValue = (result) => dispatch({ type: 'insert', ...result });

  return { ...state, value, pressKey, insertValue };
}
