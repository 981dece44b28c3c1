// Quote creation, numbering, status and currency rules.
import { addCalendarDays, countCalendarDays } from './calendarDays';
import { Decimal, roundToCurrency, roundUnitPrice } from './money';

export const STORED_QUOTE_STATUSES = ['draft', 'sent', 'accepted'];
export const DISPLAY_STATUSES = [...STORED_QUOTE_STATUSES, 'expired'];
export const DISCOUNT_TYPES = ['percent', 'amount'];

const SEQUENCE_DIGIT_COUNT = 4;

export function formatQuoteNumber(prefix, year, sequence) {
  return `${prefix}${year}-${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}

/** A quote is valid through the whole of validUntil, and an accepted quote never expires. */
export function getDisplayStatus({ status, validUntil }, today) {
  return status !== 'accepted' && validUntil < today ? 'expired' : status;
}

export function createDraftQuote({ id, number, today, settings }) {
  return {
    id,
    number,
    client: '',
    clientAddress: '',
    project: '',
    issueDate: today,
    validUntil: addCalendarDays(today, settings.validityDayCount),
    paymentTerms: settings.paymentTerms,
    notes: settings.quoteNotes,
    currency: settings.baseCurrency,
    taxRate: settings.taxPct,
    discountType: 'percent',
    discountValue: '0',
    status: 'draft',
    showsPhotos: true,
    lines: [],
  };
}

/** Returns a draft issued today and valid for as many days as the original was. */
export function createQuoteCopy(quote, { number, today, generateId }) {
  return {
    ...quote,
    id: generateId(),
    number,
    issueDate: today,
    validUntil: addCalendarDays(today, countCalendarDays(quote.issueDate, quote.validUntil)),
    status: 'draft',
    lines: quote.lines.map((line) => ({ ...line, id: generateId() })),
  };
}

/** Returns the lines and discountValue of a quote, converted to currency at rate. */
export function convertQuoteAmounts({ lines, discountType, discountValue }, currency, rate) {
  const convertAmount = (amount) => new Decimal(amount).times(rate);
  return {
    lines: lines.map(({ unitPrice, unitCost, ...line }) => ({
      ...line,
      unitPrice:
        unitPrice === null ? null : roundUnitPrice(convertAmount(unitPrice), currency).toString(),
      unitCost: unitCost === null ? null : convertAmount(unitCost).toString(),
    })),
    discountValue:
      discountType === 'amount'
        ? roundToCurrency(convertAmount(discountValue), currency).toString()
        : discountValue,
  };
}
