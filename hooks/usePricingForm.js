// The pricing sheet's inputs, and the quote that they would produce.
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { listForeignCurrencies, priceItemsToLines } from '@/domain/itemPricing';
import {
  createPricingSchemas,
  formatDefaultShipping,
  formatPricingFields,
  getDefaultShipping,
} from '@/domain/pricingFields';
import { appendLines } from '@/domain/quoteLines';
import { calculateQuoteProfit, calculateQuoteTotals } from '@/domain/quoteTotals';
import { changeSettings } from '@/operations/settings';

import { useRateInputs } from './useRateInputs';
import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

function getInitialValues(quote, settings, decimalSeparator) {
  const { currency, taxRate, lines } = quote;
  // Shipping is charged once per order, and a quote with lines may have it already.
  const shipping = lines.length === 0 ? getDefaultShipping(settings, currency) : '0';
  return {
    currency,
    roundingStep: settings.roundingStep,
    ...formatPricingFields({ ...settings, shipping, taxPct: taxRate }, decimalSeparator, currency),
  };
}

/** preview is { total, profit, addedLines } of the quote, or null while an input is missing. */
export function usePricingForm(items, quote) {
  const { t } = useTranslation();
  const storage = useStorage();
  const settings = useSettings();
  const { decimalSeparator } = useFormatter();
  const { showError } = useToast();
  const getRateInput = useRateInputs();
  const form = useSchemaForm(getInitialValues(quote, settings, decimalSeparator), (values) =>
    createPricingSchemas(decimalSeparator, values.currency),
  );
  const { currency, taxPct: taxRate, roundingStep } = form.data;
  const rateInputs = listForeignCurrencies(items, currency).map((fromCurrency) =>
    getRateInput(fromCurrency, currency),
  );

  function calculatePreview() {
    if (!form.isValid || rateInputs.some(({ rate }) => rate === undefined)) return null;
    const ratesByCurrency = Object.fromEntries(
      rateInputs.map(({ fromCurrency, rate }) => [fromCurrency, rate]),
    );
    const pricing = { ...form.data, ratesByCurrency };
    const addedLines = priceItemsToLines(items, pricing, t('fields.shipping'));
    const pricedQuote = { ...quote, taxRate, lines: [...quote.lines, ...addedLines] };
    const { total } = calculateQuoteTotals(pricedQuote);
    return { total, profit: calculateQuoteProfit(pricedQuote), addedLines };
  }

  const preview = calculatePreview();

  function changeCurrency(newCurrency) {
    const shipping = formatDefaultShipping(settings, decimalSeparator, newCurrency);
    form.setValues({ currency: newCurrency, shipping });
  }

  /** Returns the quote's changes, or null if the shipping line would exceed the line limit. */
  function submitPricing() {
    try {
      const lines = appendLines(quote.lines, preview.addedLines, storage.generateId);
      changeSettings(storage, { roundingStep }).catch(showError);
      return { currency, taxRate, lines };
    } catch (error) {
      showError(error);
      return null;
    }
  }

  return { form, rateInputs, preview, changeCurrency, submitPricing };
}
