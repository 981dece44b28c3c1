// The device's language, region and number separators.
import { getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [locale] = getLocales();
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
  };
}
