// Quote lines and their form fields. A null unitPrice marks a line as "No price".
import { MAX_QUOTE_LINE_COUNT } from '@/constants/limits';

import { AppError } from './appError';
import { formatDecimalInput } from './decimalInput';
import {
  createAmountSchema,
  createPositiveNumberSchema,
  getAmountInputOptions,
  requiredNameSchema,
} from './fieldSchemas';
import { Decimal, roundUnitPrice } from './money';

export function createQuoteLine(fields) {
  return {
    itemId: null,
    description: '',
    quantity: '1',
    unitPrice: null,
    unitCost: null,
    includedTaxPct: null,
    thumbPath: null,
    ...fields,
  };
}

export function assertLineCount(lineCount) {
  if (lineCount > MAX_QUOTE_LINE_COUNT) {
    throw new AppError(
      'tooManyLines',
      `lineCount ${lineCount} exceeds the limit of ${MAX_QUOTE_LINE_COUNT}`,
    );
  }
}

/** Returns lines followed by addedLines, each of which gets a new id. */
export function appendLines(lines, addedLines, generateId) {
  assertLineCount(lines.length + addedLines.length);
  return [...lines, ...addedLines.map((line) => ({ ...line, id: generateId() }))];
}

export function countUnpricedLines(lines) {
  return lines.filter((line) => line.unitPrice === null).length;
}

/** Only edited amounts are parsed, because a computed one may exceed the limits of typed input. */
export function createLineSchemas(decimalSeparator, currency, editedNames) {
  const optionalAmountSchema = createAmountSchema(decimalSeparator, currency, null);
  return {
    description: requiredNameSchema,
    quantity: createPositiveNumberSchema(decimalSeparator),
    unitPrice: editedNames.includes('unitPrice') ? optionalAmountSchema : undefined,
    unitCost: editedNames.includes('unitCost') ? optionalAmountSchema : undefined,
  };
}

export function formatLineFields(line, decimalSeparator, currency) {
  const amountOptions = getAmountInputOptions(decimalSeparator, currency);
  return {
    description: line.description,
    quantity: formatDecimalInput(line.quantity, { decimalSeparator }),
    unitPrice: formatDecimalInput(line.unitPrice, amountOptions),
    unitCost: formatDecimalInput(
      line.unitCost && roundUnitPrice(new Decimal(line.unitCost), currency),
      amountOptions,
    ),
  };
}

/** Applies edited fields. A retyped price is the user's own, so it includes no recorded tax. */
export function applyLineChanges(line, changes) {
  const includedTaxPct = 'unitPrice' in changes ? null : line.includedTaxPct;
  return { ...line, ...changes, includedTaxPct };
}
