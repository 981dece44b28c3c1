// Settings: their initial values and the schemas of those that users type.
import * as z from 'zod/mini';

import { MAX_PREFIX_LENGTH, MAX_VALIDITY_DAY_COUNT } from '@/constants/limits';

import { SELECTABLE_CURRENCIES } from './currencies';
import { createCountSchema, createTextSchema, noteSchema } from './fieldSchemas';
import { createPricingSchemas } from './pricingFields';

export const LANGUAGE_SETTINGS = ['system', 'en', 'zh-Hant'];
export const THEME_SETTINGS = ['system', 'light', 'dark'];

const MAX_RECENT_CURRENCY_COUNT = 6;

/** Returns the currency pair of a new install. The target is the currency of the device's region. */
export function getInitialCurrencies(regionCurrency) {
  const toCurrency = SELECTABLE_CURRENCIES.includes(regionCurrency) ? regionCurrency : 'USD';
  return { fromCurrency: toCurrency === 'USD' ? 'EUR' : 'USD', toCurrency };
}

export function addRecentCurrency(recentCurrencies, currency) {
  return [...new Set([currency, ...recentCurrencies])].slice(0, MAX_RECENT_CURRENCY_COUNT);
}

export function createSettingSchemas({ baseCurrency }, decimalSeparator) {
  return {
    ...createPricingSchemas(decimalSeparator, baseCurrency),
    numberPrefix: createTextSchema({
      maxLength: MAX_PREFIX_LENGTH,
      tooLongErrorCode: 'prefixTooLong',
    }),
    businessHeader: noteSchema,
    paymentTerms: noteSchema,
    quoteNotes: noteSchema,
    validityDayCount: createCountSchema(decimalSeparator, 0).check(
      z.refine((dayCount) => dayCount <= MAX_VALIDITY_DAY_COUNT, 'validityTooLong'),
    ),
  };
}

/** Returns the Calculator fields that follow a change of the defaults. */
export function getPresetChanges(changedNames, settings, preset) {
  const presetChanges = {};
  for (const name of ['markupPct', 'taxPct', 'feePct']) {
    if (changedNames.includes(name)) presetChanges[name] = settings[name];
  }
  if (changedNames.includes('baseCurrency') && preset.toCurrency !== settings.baseCurrency) {
    presetChanges.toCurrency = settings.baseCurrency;
    presetChanges.shipping = settings.shipping;
    // A reverse total is an amount in the previous target currency.
    if (preset.mode === 'reverse') presetChanges.amount = null;
  }
  if (changedNames.includes('shipping') && preset.toCurrency === settings.baseCurrency) {
    presetChanges.shipping = settings.shipping;
  }
  return presetChanges;
}
