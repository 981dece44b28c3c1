// Zod schemas that turn the text of one field into its stored value. Issue messages are error codes.
import * as z from 'zod/mini';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';

import { getCurrencyDigits } from './currencies';
import { parseDecimalInput } from './decimalInput';
import { Decimal } from './money';

/** Returns the options of parseDecimalInput and formatDecimalInput for an amount in currency. */
export function getAmountInputOptions(decimalSeparator, currency) {
  return { decimalSeparator, currencyDigits: getCurrencyDigits(currency) };
}

/** Builds a schema from parseText(text), which returns { value } or { errorCode }. */
export function createParsingSchema(parseText) {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const { value, errorCode } = parseText(text);
      if (errorCode) context.issues.push({ code: 'custom', message: errorCode, input: text });
      return value;
    }),
  );
}

/** Empty text gives emptyValue, or the error "required" when emptyValue is undefined. */
function createDecimalSchema(inputOptions, { emptyValue, findErrorCode, unitPattern }) {
  return createParsingSchema((text) => {
    const result = parseDecimalInput(
      unitPattern ? text.replace(unitPattern, '') : text,
      inputOptions,
    );
    if (result.errorCode === 'required' && emptyValue !== undefined) return { value: emptyValue };
    if (result.errorCode) return result;
    return { value: result.value, errorCode: findErrorCode?.(new Decimal(result.value)) };
  });
}

export function createAmountSchema(decimalSeparator, currency, emptyValue) {
  return createDecimalSchema(getAmountInputOptions(decimalSeparator, currency), { emptyValue });
}

export function createPercentSchema(decimalSeparator) {
  return createDecimalSchema(
    { decimalSeparator },
    {
      emptyValue: '0',
      unitPattern: /[%％]\s*$/,
      findErrorCode: (percent) => (percent.gt(100) ? 'percentOutOfRange' : undefined),
    },
  );
}

export function createPositiveNumberSchema(decimalSeparator) {
  return createDecimalSchema(
    { decimalSeparator },
    { findErrorCode: (number) => (number.isZero() ? 'notPositive' : undefined) },
  );
}

/** The output is a number; 12 digits are exact in a double. */
export function createCountSchema(decimalSeparator, minimumCount) {
  function findErrorCode(count) {
    if (!count.isInteger()) return 'notWholeNumber';
    return count.lt(minimumCount) ? 'notPositive' : undefined;
  }
  return z.pipe(
    createDecimalSchema({ decimalSeparator, currencyDigits: 0 }, { findErrorCode }),
    z.transform(Number),
  );
}

/** Trims text and removes NUL and U+FEFF, which SQLite and TextDecoder would not preserve. */
export function createTextSchema({ maxLength, tooLongErrorCode, isRequired = false }) {
  return createParsingSchema((text) => {
    const value = text.replace(/[\0\uFEFF]/g, '').trim();
    if (isRequired && value === '') return { errorCode: 'required' };
    return value.length > maxLength ? { errorCode: tooLongErrorCode } : { value };
  });
}

const nameLimit = { maxLength: MAX_NAME_LENGTH, tooLongErrorCode: 'nameTooLong' };

export const optionalNameSchema = createTextSchema(nameLimit);
export const requiredNameSchema = createTextSchema({ ...nameLimit, isRequired: true });
export const noteSchema = createTextSchema({
  maxLength: MAX_NOTE_LENGTH,
  tooLongErrorCode: 'noteTooLong',
});

/** Parses one field. Returns { value } or { errorCode }. */
export function parseField(schema, text) {
  const result = schema.safeParse(text);
  return result.success ? { value: result.data } : { errorCode: result.error.issues[0].message };
}

/**
 * Parses each form value with its schema in fieldSchemas; a value without a schema passes through.
 * `data` omits the invalid fields, so live results can use the valid ones.
 */
export function parseFields(fieldSchemas, formValues) {
  const data = {};
  const errorCodes = {};
  for (const [name, formValue] of Object.entries(formValues)) {
    const { value, errorCode } = fieldSchemas[name]
      ? parseField(fieldSchemas[name], formValue)
      : { value: formValue };
    if (errorCode) errorCodes[name] = errorCode;
    else data[name] = value;
  }
  return { data, errorCodes, isValid: Object.keys(errorCodes).length === 0 };
}
