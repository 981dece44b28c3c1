// Converts Big Calc values to and from the text of other fields and apps.
import { MAX_FRACTION_DIGIT_COUNT, MAX_INTEGER_DIGIT_COUNT } from '@/constants/limits';

import { parseDecimalInput } from '../decimalInput';
import { evaluateExpression } from '../expression';
import { Decimal } from '../money';

// What Copy produces and the field parser cannot read: an exponent, or more digits than an amount.
const COPIED_RESULT_PATTERN = /^\d+([.,]\d+)?(E-?\d+)?$/;

export function formatCopiedValue(value, decimalSeparator) {
  return value.replace('.', decimalSeparator);
}

/** Returns { value, unroundedValue } or { errorCode }. Unlike a price, it may be negative. */
export function parsePastedNumber(pastedText, decimalSeparator) {
  const [, sign, unsignedText] = /^([-−]?)([^]*)$/.exec(pastedText.trim());
  const { value, errorCode } = parseDecimalInput(unsignedText, { decimalSeparator });
  if (value) return evaluateExpression(sign + value);
  if (errorCode === 'ambiguousSeparator' || !COPIED_RESULT_PATTERN.test(unsignedText)) {
    return { errorCode };
  }
  return evaluateExpression(sign + unsignedText.replace(',', '.'));
}

/** Returns { value } within the limits of a price field, or { errorCode }. */
export function convertResultToPrice(resultValue) {
  const price = new Decimal(resultValue).toDecimalPlaces(MAX_FRACTION_DIGIT_COUNT);
  if (price.lt(0)) return { errorCode: 'negativeNumber' };
  if (price.e >= MAX_INTEGER_DIGIT_COUNT) return { errorCode: 'tooManyIntegerDigits' };
  if (price.isZero() && !new Decimal(resultValue).isZero()) {
    return { errorCode: 'tooManyFractionDigits' };
  }
  return { value: price.toFixed() };
}
