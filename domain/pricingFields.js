// The markup, shipping, tax and fee fields, shared by the Calculator, pricing sheet and Settings.
import { formatDecimalInput } from './decimalInput';
import { createAmountSchema, createPercentSchema, getAmountInputOptions } from './fieldSchemas';

export function createPricingSchemas(decimalSeparator, currency) {
  const percentSchema = createPercentSchema(decimalSeparator);
  return {
    markupPct: percentSchema,
    shipping: createAmountSchema(decimalSeparator, currency, '0'),
    taxPct: percentSchema,
    feePct: percentSchema,
  };
}

/** Formats a value whose empty field means 0. Leaving it empty saves deleting a "0" first. */
export function formatOptionalInput(value, inputOptions) {
  return value === '0' ? '' : formatDecimalInput(value, inputOptions);
}

export function formatPricingFields(
  { markupPct, shipping, taxPct, feePct },
  decimalSeparator,
  currency,
) {
  return {
    markupPct: formatOptionalInput(markupPct, { decimalSeparator }),
    shipping: formatOptionalInput(shipping, getAmountInputOptions(decimalSeparator, currency)),
    taxPct: formatOptionalInput(taxPct, { decimalSeparator }),
    feePct: formatOptionalInput(feePct, { decimalSeparator }),
  };
}

/** The default shipping is an amount in the base currency, so any other currency starts at 0. */
export function getDefaultShipping(settings, currency) {
  return currency === settings.baseCurrency ? settings.shipping : '0';
}

export function formatDefaultShipping(settings, decimalSeparator, currency) {
  return formatOptionalInput(
    getDefaultShipping(settings, currency),
    getAmountInputOptions(decimalSeparator, currency),
  );
}
