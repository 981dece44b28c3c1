// The Calculator's form values and the result that it shows for them.
import { formatDecimalInput } from './decimalInput';
import {
  createAmountSchema,
  createPositiveNumberSchema,
  getAmountInputOptions,
} from './fieldSchemas';
import { roundToCurrency } from './money';
import { calculateForwardPrice, calculateReversePrice } from './pricing';
import { createPricingSchemas, formatPricingFields } from './pricingFields';

export const CALCULATOR_MODES = ['forward', 'reverse'];

/** `amount` is the foreign price in forward mode and the charged total in reverse mode. */
export function getAmountCurrency({ mode, fromCurrency, toCurrency }) {
  return mode === 'forward' ? fromCurrency : toCurrency;
}

export function createCalculatorSchemas(formValues, decimalSeparator) {
  return {
    amount: createAmountSchema(decimalSeparator, getAmountCurrency(formValues), null),
    quantity: createPositiveNumberSchema(decimalSeparator),
    ...createPricingSchemas(decimalSeparator, formValues.toCurrency),
  };
}

export function formatCalculatorFields(preset, decimalSeparator) {
  return {
    ...preset,
    amount: formatDecimalInput(
      preset.amount,
      getAmountInputOptions(decimalSeparator, getAmountCurrency(preset)),
    ),
    quantity: formatDecimalInput(preset.quantity, { decimalSeparator }),
    ...formatPricingFields(preset, decimalSeparator, preset.toCurrency),
  };
}

function calculateForwardResult(preset, rate) {
  const { amount: price, quantity, toCurrency, taxPct } = preset;
  const steps = calculateForwardPrice({ ...preset, price, rate });
  return {
    steps,
    price,
    amount: roundToCurrency(steps.total, toCurrency),
    currency: toCurrency,
    unitPrice: roundToCurrency(steps.total.div(quantity), toCurrency),
    includedTaxPct: taxPct === '0' ? null : taxPct,
    roundingCheck: null,
  };
}

function calculateReverseResult(preset, rate) {
  const { amount: total, fromCurrency, toCurrency } = preset;
  const steps = calculateReversePrice({ ...preset, total, rate });
  if (!steps) return null;

  const price = roundToCurrency(steps.price, fromCurrency);
  const forwardTotal = roundToCurrency(
    calculateForwardPrice({ ...preset, price, rate }).total,
    toCurrency,
  );
  const remainder = roundToCurrency(total, toCurrency).minus(forwardTotal);
  return {
    steps,
    price,
    amount: price,
    currency: fromCurrency,
    unitPrice: price,
    includedTaxPct: null,
    roundingCheck: remainder.isZero() ? null : { forwardTotal, remainder },
  };
}

/**
 * Returns the result for a valid preset, or null when a reverse total is too low.
 * `amount` is the rounded headline figure in `currency`. `roundingCheck` is set when the rounded
 * reverse price does not reproduce the entered total.
 */
export function calculateResult(preset, rate) {
  return preset.mode === 'forward'
    ? calculateForwardResult(preset, rate)
    : calculateReverseResult(preset, rate);
}
