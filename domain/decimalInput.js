// Converts between the text of a numeric field and a canonical decimal string.
import { MAX_FRACTION_DIGIT_COUNT, MAX_INTEGER_DIGIT_COUNT } from '@/constants/limits';

import { getCurrencyDigits, isKnownCurrency } from './currencies';

const FULL_WIDTH_OFFSET = 0xfee0;
// The full stop of "Rs.500" belongs to the abbreviation.
const NUMBER_WITH_AFFIXES_PATTERN = /^((?:rs|rp|kr)\. ?|[^\d.,]*)([\d., ']*[\d.,])([^\d]*)$/i;
const CURRENCY_SYMBOL_PATTERN =
  /^([A-Z]{0,3}[$¥]|[¢£₠-₿￠￡￦฿円元圓원]|RM|RP|RS|KR|ZŁ|KČ|FT|NT)\.?$/;
const ZERO_DIGIT_SYMBOLS = ['¥', 'JP¥', '₩', '￦', '₫', '円', '원'];

// Groups of three digits, or the Indian grouping (12,34,567), with "_" for the separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

// One separator that can mark either thousands or a three-digit fraction.
const THOUSANDS_OR_FRACTION_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// NFKC is unsuitable here: it would turn "10²" into "102".
function normalizeCharacters(inputText) {
  return inputText
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[٠-٩۰-۹]/g, (arabicDigit) => String(arabicDigit.charCodeAt(0) % 16))
    .replace(/[。٫]/g, '.')
    .replace(/￥/g, '¥')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits text into its number and the upper-case words around it, or returns null. */
function splitAffixes(text) {
  const match = NUMBER_WITH_AFFIXES_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, numberText, suffix] = match;
  const affixes = `${prefix} ${suffix}`.toUpperCase().split(' ').filter(Boolean);
  return { numberText, affixes };
}

function isCurrencyAffix(affix) {
  return CURRENCY_SYMBOL_PATTERN.test(affix) || isKnownCurrency(affix);
}

function isZeroDigitAffix(affix) {
  return ZERO_DIGIT_SYMBOLS.includes(affix) || getCurrencyDigits(affix) === 0;
}

/** Returns the index of the decimal separator in numberText, or -1 when all separators group. */
function findDecimalIndex(numberText, decimalSeparator, hasNoMinorUnit) {
  const lastIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (lastIndex === -1) return -1;
  const separator = numberText[lastIndex];
  if (THOUSANDS_OR_FRACTION_PATTERN.test(numberText)) {
    return separator === decimalSeparator && !hasNoMinorUnit ? lastIndex : -1;
  }
  return numberText.indexOf(separator) === lastIndex ? lastIndex : -1;
}

function isValidIntegerText(integerText) {
  const separators = new Set(integerText.replace(/\d/g, ''));
  if (separators.size === 0) return true;
  return separators.size === 1 && GROUPED_INTEGER_PATTERN.test(integerText.replace(/\D/g, '_'));
}

function parseNumberText(numberText, decimalIndex) {
  const integerText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  if (!/\d/.test(numberText) || !isValidIntegerText(integerText) || /\D/.test(fractionText)) {
    return { errorCode: 'invalidNumber' };
  }

  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionText.replace(/0+$/, '');
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { errorCode: 'tooManyIntegerDigits' };
  if (fractionDigits.length > MAX_FRACTION_DIGIT_COUNT) {
    return { errorCode: 'tooManyFractionDigits' };
  }
  return { value: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits };
}

/**
 * Parses a typed or pasted non-negative number. docs/pricing.md lists the accepted forms.
 *
 * @returns {{ value: string } | { errorCode: string }} value has no grouping and no redundant zeros.
 */
export function parseDecimalInput(inputText, { decimalSeparator, currencyDigits }) {
  const text = normalizeCharacters(inputText);
  if (text === '') return { errorCode: 'required' };
  if (/^\D*[-−–]\D*\d/.test(text)) return { errorCode: 'negativeNumber' };

  const parts = splitAffixes(text);
  if (!parts || !parts.affixes.every(isCurrencyAffix)) return { errorCode: 'invalidNumber' };

  const { numberText, affixes } = parts;
  const hasNoMinorUnit = currencyDigits === 0 || affixes.some(isZeroDigitAffix);
  const isAmbiguous =
    decimalSeparator === ',' &&
    !hasNoMinorUnit &&
    numberText.includes('.') &&
    THOUSANDS_OR_FRACTION_PATTERN.test(numberText);
  if (isAmbiguous) return { errorCode: 'ambiguousSeparator' };

  return parseNumberText(
    numberText,
    findDecimalIndex(numberText, decimalSeparator, hasNoMinorUnit),
  );
}

/** Returns both readings of text that failed with ambiguousSeparator: "1980" and "1,98". */
export function getAmbiguousReadings(inputText) {
  const { numberText } = splitAffixes(normalizeCharacters(inputText));
  return {
    integerReading: numberText.replace('.', ''),
    fractionReading: numberText.replace(/\.?0+$/, '').replace('.', ','),
  };
}

/** Returns field text that parseDecimalInput reads back as value. A null value is ''. */
export function formatDecimalInput(value, { decimalSeparator, currencyDigits }) {
  if (value === null) return '';
  const text = String(value).replace('.', decimalSeparator);
  // Without a fourth fraction digit, a currency with no minor unit would read 1.985 as 1985.
  return currencyDigits === 0 && THOUSANDS_OR_FRACTION_PATTERN.test(text) ? `${text}0` : text;
}
