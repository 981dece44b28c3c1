// The Calculator's inputs and result. Valid inputs are stored as they change.
import { useEffect } from 'react';

import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { updateCalcPreset } from '@/database/settingsRepository';
import {
  calculateResult,
  createCalculatorSchemas,
  formatCalculatorFields,
} from '@/domain/calculator';
import { formatDecimalInput } from '@/domain/decimalInput';
import { getAmountInputOptions } from '@/domain/fieldSchemas';
import { formatDefaultShipping } from '@/domain/pricingFields';

import { useLatestCallback } from './useLatestCallback';
import { useRateInputs } from './useRateInputs';
import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

/** Returns { result }, or { promptKey } naming what keeps the form from having one. */
function getOutcome({ data, isValid }, rateInput) {
  if (!isValid || (rateInput.rate === undefined && rateInput.text !== '')) {
    return { promptKey: 'fixFields' };
  }
  if (data.amount === null) return { promptKey: data.mode === 'forward' ? 'price' : 'total' };
  if (rateInput.rate === undefined) return { promptKey: 'rate' };
  const result = calculateResult(data, rateInput.rate);
  return result ? { result } : { promptKey: 'totalTooLow' };
}

/** storedPreset changes identity when Settings or Big Calc has written to it. */
export function useCalculatorForm(storedPreset) {
  const { database } = useStorage();
  const settings = useSettings();
  const { decimalSeparator } = useFormatter();
  const { showError } = useToast();
  const form = useSchemaForm(formatCalculatorFields(storedPreset, decimalSeparator), (values) =>
    createCalculatorSchemas(values, decimalSeparator),
  );
  const { mode, fromCurrency, toCurrency } = form.values;
  const rateInput = useRateInputs()(fromCurrency, toCurrency);
  const { result, promptKey } = getOutcome(form, rateInput);

  const loadPreset = useLatestCallback((preset) =>
    form.setValues(formatCalculatorFields(preset, decimalSeparator)),
  );
  useEffect(() => loadPreset(storedPreset), [loadPreset, storedPreset]);

  const storeInputs = useLatestCallback(() => {
    if (!form.hasChanges) return;
    form.markSaved(form.values);
    // Keeping the last valid amount could carry a price over into a total, or the reverse.
    const changes = { amount: null, ...form.data };
    database.write([], (connection) => updateCalcPreset(connection, changes)).catch(showError);
  });
  useEffect(storeInputs, [storeInputs, form.values]);

  function changeMode(newMode) {
    if (newMode === mode) return;
    // The result is in the currency of the other mode's input, so it carries over as that input.
    const amount = result
      ? formatDecimalInput(result.amount, getAmountInputOptions(decimalSeparator, result.currency))
      : '';
    form.setValues({ mode: newMode, amount });
  }

  function changePair(newFromCurrency, newToCurrency) {
    form.setValues({ fromCurrency: newFromCurrency, toCurrency: newToCurrency });
    if (newToCurrency !== toCurrency) {
      form.setValues({
        shipping: formatDefaultShipping(settings, decimalSeparator, newToCurrency),
      });
    }
  }

  return { form, rateInput, result, promptKey, changeMode, changePair };
}
