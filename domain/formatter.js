// Display formats. Number separators come from the device, and date formats from the language.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhTW } from 'date-fns/locale/zh-TW';

import { parseCalendarDay } from './calendarDays';
import { getCurrencyPrefix } from './currencies';
import { toFixedAmount, toFixedUnitPrice } from './money';

const DATE_FORMATS = {
  en: { locale: enGB, dayPattern: 'd MMM yyyy', shortDayPattern: 'd MMM' },
  'zh-Hant': { locale: zhTW, dayPattern: 'yyyy年M月d日', shortDayPattern: 'M月d日' },
};

export function createFormatter({ decimalSeparator, groupingSeparator, language }) {
  const { locale, dayPattern, shortDayPattern } = DATE_FORMATS[language];

  /** Groups and localises a decimal without rounding. Intl.NumberFormat would make it a double. */
  function formatNumber(decimal) {
    const [integerText, fractionText] = String(decimal).replace(/-/g, '−').split('.');
    const groupedText = integerText.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return fractionText === undefined ? groupedText : groupedText + decimalSeparator + fractionText;
  }

  function prefixCurrency(amountText, currency) {
    return amountText.replace(/^−?/, (sign) => sign + getCurrencyPrefix(currency));
  }

  const formatAmount = (amount, currency) => formatNumber(toFixedAmount(amount, currency));
  const formatUnitPrice = (price, currency) => formatNumber(toFixedUnitPrice(price, currency));
  const formatDay = (day) => format(parseCalendarDay(day), dayPattern, { locale });

  return {
    language,
    decimalSeparator,
    formatNumber,
    formatExpression: (expression) => expression.replace(/-|[\d.]+/g, formatNumber),
    formatAmount,
    formatUnitPrice,
    formatMoney: (amount, currency) => prefixCurrency(formatAmount(amount, currency), currency),
    formatUnitMoney: (price, currency) =>
      prefixCurrency(formatUnitPrice(price, currency), currency),
    formatPercent: (percent) => `${formatNumber(percent)}%`,
    formatDay,
    /** Omits the year when day is in the year of today. */
    formatShortDay: (day, today) =>
      day.slice(0, 4) === today.slice(0, 4)
        ? format(parseCalendarDay(day), shortDayPattern, { locale })
        : formatDay(day),
    formatTime: (date) => format(date, 'HH:mm'),
  };
}
