// Creates the i18next instance of a language.
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as limits from '@/constants/limits';

import englishCurrencies from './en/currencies.json';
import englishMessages from './en/messages.json';
import englishReleases from './en/releases.json';
import chineseCurrencies from './zh-Hant/currencies.json';
import chineseMessages from './zh-Hant/messages.json';
import chineseReleases from './zh-Hant/releases.json';

export const CATALOGUES = {
  en: { ...englishMessages, currencyNames: englishCurrencies, releases: englishReleases },
  'zh-Hant': { ...chineseMessages, currencyNames: chineseCurrencies, releases: chineseReleases },
};

// An explicit script decides; otherwise the region does.
const TRADITIONAL_CHINESE_TAG_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

export function resolveLanguage(languageSetting, deviceLanguageTag) {
  if (languageSetting !== 'system') return languageSetting;
  return TRADITIONAL_CHINESE_TAG_PATTERN.test(deviceLanguageTag) ? 'zh-Hant' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text as text, and the PDF template escapes its own values.
    interpolation: { escapeValue: false, defaultVariables: { ...limits } },
  });
  return i18n;
}
