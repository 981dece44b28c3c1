// The translations and display formats of the current language.
import { createContext, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter } from '@/domain/formatter';
import { createI18n, resolveLanguage } from '@/locales';

import { useServices } from './ServicesContext';

const FormatterContext = createContext(null);

export function LocaleProvider({ languageSetting, children }) {
  const { locale } = useServices();
  const language = resolveLanguage(languageSetting, locale.languageTag);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(() => createFormatter({ ...locale, language }), [locale, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter() {
  return use(FormatterContext);
}
