// The exchange rate fields. A rate belongs to its currency pair and is stored as it is typed.
import { useState } from 'react';

import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import { listRates } from '@/database/rateRepository';
import { formatDecimalInput } from '@/domain/decimalInput';
import { createPositiveNumberSchema, parseField } from '@/domain/fieldSchemas';
import { getPairKey } from '@/domain/rates';
import { saveManualRate, updateRate } from '@/operations/rates';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useToast } from './useToast';

/** Returns getRateInput(fromCurrency, toCurrency). An input's `rate` is undefined unless valid. */
export function useRateInputs() {
  const storage = useStorage();
  const { decimalSeparator } = useFormatter();
  const { showError } = useToast();
  const { data: storedRates = [] } = useDatabaseQuery(['rates'], listRates);
  const [draftsByPair, setDraftsByPair] = useState({});
  const [updatingPairs, setUpdatingPairs] = useState([]);

  return function getRateInput(fromCurrency, toCurrency) {
    const pair = getPairKey(fromCurrency, toCurrency);
    const storedRate = storedRates.find((rate) => rate.pair === pair);
    const draft = draftsByPair[pair];
    const setDraft = (newDraft) => setDraftsByPair((drafts) => ({ ...drafts, [pair]: newDraft }));
    const pairRate = draft ? draft.value : storedRate?.rate;

    return {
      fromCurrency,
      toCurrency,
      storedRate,
      rate: fromCurrency === toCurrency ? '1' : pairRate,
      text: draft?.text ?? formatDecimalInput(storedRate?.rate ?? null, { decimalSeparator }),
      errorCode: draft?.errorCode,
      isUpdating: updatingPairs.includes(pair),

      changeText(text) {
        const result = parseField(createPositiveNumberSchema(decimalSeparator), text);
        setDraft({ text, ...result });
        if (result.value) saveManualRate(storage, pair, result.value).catch(showError);
      },

      /** Drops a draft that is stored, so that the field follows changes made elsewhere. */
      finishEditing() {
        if (draft?.value === storedRate?.rate) setDraft(undefined);
      },

      async fetchRate() {
        setUpdatingPairs((pairs) => [...pairs, pair]);
        try {
          await updateRate(storage, fromCurrency, toCurrency);
          setDraft(undefined);
          storage.haptics.playSuccess();
        } catch (error) {
          await showError(error, 'rateUnavailable');
        } finally {
          setUpdatingPairs((pairs) => pairs.filter((updatingPair) => updatingPair !== pair));
        }
      },
    };
  };
}
