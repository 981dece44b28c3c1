// The quote editor's form fields.
import * as z from 'zod/mini';

import {
  createAmountSchema,
  createPercentSchema,
  getAmountInputOptions,
  noteSchema,
  optionalNameSchema,
  requiredNameSchema,
} from './fieldSchemas';
import { formatOptionalInput } from './pricingFields';

export function createQuoteSchemas({ currency, discountType, issueDate }, decimalSeparator) {
  const percentSchema = createPercentSchema(decimalSeparator);
  return {
    number: requiredNameSchema,
    client: optionalNameSchema,
    clientAddress: noteSchema,
    project: optionalNameSchema,
    validUntil: z.string().check(z.refine((day) => day >= issueDate, 'validUntilBeforeIssueDate')),
    paymentTerms: noteSchema,
    notes: noteSchema,
    taxRate: percentSchema,
    discountValue:
      discountType === 'percent'
        ? percentSchema
        : createAmountSchema(decimalSeparator, currency, '0'),
  };
}

export function formatDiscountInput({ discountType, discountValue, currency }, decimalSeparator) {
  const inputOptions =
    discountType === 'amount'
      ? getAmountInputOptions(decimalSeparator, currency)
      : { decimalSeparator };
  return formatOptionalInput(discountValue, inputOptions);
}

export function formatQuoteFields(quote, decimalSeparator) {
  return {
    ...quote,
    taxRate: formatOptionalInput(quote.taxRate, { decimalSeparator }),
    discountValue: formatDiscountInput(quote, decimalSeparator),
  };
}
