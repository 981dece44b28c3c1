// ISO 4217 currency codes, minor-unit digits and symbols.
import { data as isoCurrencies } from 'currency-codes';

// The currency-codes package holds the ISO list of June 2024; these two lists bring it up to date.
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2 }];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];

// Funds, metals, units of account and test codes: nobody prices goods in them.
const NON_TENDER_CODES = [
  ...['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'XDR', 'XSU', 'XUA'],
  ...['XAG', 'XAU', 'XPD', 'XPT', 'XBA', 'XBB', 'XBC', 'XBD', 'XTS', 'XXX'],
];

// Each symbol identifies one currency, so that a client cannot mistake one dollar for another.
const SYMBOLS_BY_CODE = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  MYR: 'RM',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: 'US$',
  VND: '₫',
};

const digitsByCode = new Map(
  [...isoCurrencies, ...ADDED_CURRENCIES].map(({ code, digits }) => [code, digits]),
);

export const SELECTABLE_CURRENCIES = [...digitsByCode.keys()]
  .filter((code) => !WITHDRAWN_CODES.includes(code) && !NON_TENDER_CODES.includes(code))
  .sort();

export const COMMON_CURRENCIES = ['USD', 'JPY', 'EUR', 'TWD', 'KRW', 'CNY', 'HKD', 'GBP'];

export function isKnownCurrency(code) {
  return digitsByCode.has(code);
}

export function getCurrencyDigits(code) {
  return digitsByCode.get(code);
}

/** Returns the text that precedes an amount: a symbol, or the code and a no-break space. */
export function getCurrencyPrefix(code) {
  return SYMBOLS_BY_CODE[code] ?? `${code}\u00A0`;
}
