// The version 1 backup format. docs/backup-format.md describes it.
import * as z from 'zod/mini';

import {
  MAX_FRACTION_DIGIT_COUNT,
  MAX_HISTORY_ROW_COUNT,
  MAX_INTEGER_DIGIT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PREFIX_LENGTH,
  MAX_QUOTE_LINE_COUNT,
  MAX_VALIDITY_DAY_COUNT,
} from '@/constants/limits';

import { CALCULATOR_MODES } from '../calculator';
import { isKnownCurrency } from '../currencies';
import { ROUNDING_STEPS } from '../itemPricing';
import { ITEM_STATUSES } from '../items';
import { Decimal } from '../money';
import { DISCOUNT_TYPES, STORED_QUOTE_STATUSES } from '../quotes';
import { buildIdentityKey } from '../searchText';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../settings';

export const BACKUP_FORMAT = 'tallytag-backup';
export const BACKUP_VERSION = 1;

function createDecimalSchema(maxIntegerDigitCount, maxFractionDigitCount) {
  const pattern = new RegExp(
    `^\\d{1,${maxIntegerDigitCount}}(\\.\\d{1,${maxFractionDigitCount}})?$`,
  );
  // `abort` keeps later refinements from passing invalid text to Decimal.
  return z.string().check(z.regex(pattern, { abort: true }));
}

function createUniqueCheck(getKey) {
  return z.refine((rows) => new Set(rows.map(getKey)).size === rows.length, 'Duplicate key');
}

const MAX_COMPUTED_DIGIT_COUNT = 1000;
const computedAmount = createDecimalSchema(MAX_COMPUTED_DIGIT_COUNT, MAX_COMPUTED_DIGIT_COUNT);
const typedAmount = createDecimalSchema(MAX_INTEGER_DIGIT_COUNT, MAX_FRACTION_DIGIT_COUNT);
const isPositive = z.refine((amount) => /[1-9]/.test(amount));
const isPercent = (amount) => new Decimal(amount).lte(100);
const percent = typedAmount.check(z.refine(isPercent));
const count = z.int().check(z.gte(1));
const currency = z.string().check(z.refine(isKnownCurrency));
const name = z.string().check(z.maxLength(MAX_NAME_LENGTH));
const key = name.check(z.minLength(1));
const note = z.string().check(z.maxLength(MAX_NOTE_LENGTH));
// Instants are sorted as text, so an offset is converted to UTC.
const instant = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text).toISOString()),
);
const imagePath = z.nullable(key);
const calculatorResult = note.check(z.regex(/^-?\d+(\.\d+)?(E-?\d{1,3})?$/));
const pricingFields = {
  markupPct: percent,
  shipping: typedAmount,
  taxPct: percent,
  feePct: percent,
};

const settingsSchema = z.object({
  baseCurrency: currency,
  ...pricingFields,
  roundingStep: z.enum(ROUNDING_STEPS),
  numberPrefix: z.string().check(z.maxLength(MAX_PREFIX_LENGTH)),
  businessHeader: note,
  logoPath: imagePath,
  paymentTerms: note,
  quoteNotes: note,
  validityDayCount: z.int().check(z.gte(0), z.lte(MAX_VALIDITY_DAY_COUNT)),
  language: z.enum(LANGUAGE_SETTINGS),
  theme: z.enum(THEME_SETTINGS),
  importCurrency: z.nullable(currency),
  nextItemNumber: count,
  recentCurrencies: z.array(currency),
  keypadLayout: z.enum(['basic', 'scientific']),
  angleUnit: z.enum(['degrees', 'radians']),
});

const calcPresetSchema = z.object({
  mode: z.enum(CALCULATOR_MODES),
  fromCurrency: currency,
  toCurrency: currency,
  amount: z.nullable(typedAmount),
  quantity: typedAmount.check(isPositive),
  ...pricingFields,
});

const rateSchema = z.object({
  pair: z.string().check(z.regex(/^[A-Z]{3}-[A-Z]{3}$/)),
  rate: computedAmount.check(isPositive),
  fetchedAt: instant,
  source: note,
});

const historyEntrySchema = z.object({
  id: key,
  expression: note,
  result: calculatorResult,
  unroundedResult: calculatorResult,
  createdAt: instant,
});

const itemSchema = z.object({
  id: key,
  name: key,
  imagePath,
  thumbPath: imagePath,
  price: z.nullable(typedAmount),
  currency,
  quantity: count,
  includedTaxPct: z.nullable(percent),
  status: z.enum(ITEM_STATUSES),
  tags: z.array(key).check(createUniqueCheck(buildIdentityKey)),
  note,
  createdAt: instant,
  updatedAt: instant,
});

const quoteLineSchema = z.object({
  id: key,
  itemId: z.nullable(key),
  description: key,
  quantity: typedAmount.check(isPositive),
  unitPrice: z.nullable(computedAmount),
  unitCost: z.nullable(computedAmount),
  includedTaxPct: z.nullable(percent),
  thumbPath: imagePath,
});

const quoteSchema = z
  .object({
    id: key,
    number: key,
    client: name,
    clientAddress: note,
    project: name,
    issueDate: z.iso.date(),
    validUntil: z.iso.date(),
    paymentTerms: note,
    notes: note,
    currency,
    taxRate: percent,
    discountType: z.enum(DISCOUNT_TYPES),
    discountValue: typedAmount,
    status: z.enum(STORED_QUOTE_STATUSES),
    showsPhotos: z.boolean(),
    createdAt: instant,
    updatedAt: instant,
    lines: z.array(quoteLineSchema).check(z.maxLength(MAX_QUOTE_LINE_COUNT)),
  })
  .check(
    z.refine((quote) => quote.validUntil >= quote.issueDate, { path: ['validUntil'] }),
    z.refine((quote) => quote.discountType === 'amount' || isPercent(quote.discountValue), {
      path: ['discountValue'],
    }),
  );

function hasValidLineKeys({ items, quotes }) {
  const itemIds = new Set(items.map((item) => item.id));
  const lines = quotes.flatMap((quote) => quote.lines);
  return (
    new Set(lines.map((line) => line.id)).size === lines.length &&
    lines.every(({ itemId }) => itemId === null || itemIds.has(itemId))
  );
}

const hasUniqueIds = createUniqueCheck((row) => row.id);

const tablesSchema = z
  .object({
    settings: settingsSchema,
    calcPreset: calcPresetSchema,
    rates: z.array(rateSchema).check(createUniqueCheck((rate) => rate.pair)),
    history: z.array(historyEntrySchema).check(z.maxLength(MAX_HISTORY_ROW_COUNT), hasUniqueIds),
    items: z.array(itemSchema).check(hasUniqueIds),
    quotes: z.array(quoteSchema).check(
      hasUniqueIds,
      createUniqueCheck((quote) => buildIdentityKey(quote.number)),
    ),
    quoteSequences: z
      .array(z.object({ year: z.int(), nextQuoteSeq: count }))
      .check(createUniqueCheck((sequence) => sequence.year)),
    deletedQuoteNumbers: z.array(note).check(createUniqueCheck((numberKey) => numberKey)),
  })
  .check(z.refine(hasValidLineKeys, { path: ['quotes'] }));

export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: count });

export const backupBodySchema = z.object({ createdAt: instant, tables: tablesSchema });

export const backupImageSchema = z.object({
  path: key,
  byteCount: count,
  md5: z.string().check(z.regex(/^[0-9a-f]{32}$/)),
  // A negated search is linear, whereas an anchored pattern can overflow the stack on megabytes.
  base64: z
    .string()
    .check(z.refine((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]/.test(text))),
});
