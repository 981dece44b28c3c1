// The settings of new quotes and of the PDF's header.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/context/StorageContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { suggestQuoteNumber } from '@/operations/quotes';

import { LogoSettingRow } from './LogoSettingRow';
import { SettingsGroup } from './SettingsGroup';
import { TypedSettingRow } from './TypedSettingRow';

const PREVIEW_CHARACTER_COUNT = 18;

function MultilineSettingRow({ name, icon }) {
  const { t } = useTranslation();
  const text = useSettings()[name];
  const characters = [...text.split('\n')[0]];
  const ellipsis = characters.length > PREVIEW_CHARACTER_COUNT ? '…' : '';
  const preview = characters.slice(0, PREVIEW_CHARACTER_COUNT).join('') + ellipsis;
  return (
    <TypedSettingRow
      name={name}
      icon={icon}
      value={preview || t('common.none')}
      inputText={text}
      fieldProps={{ multiline: true }}
    />
  );
}

export function QuoteSettings() {
  const { t } = useTranslation();
  const today = useToday();
  const { numberPrefix, validityDayCount } = useSettings();
  const runQuery = useCallback((connection) => suggestQuoteNumber(connection, today), [today]);
  const { data: suggestion } = useDatabaseQuery(['settings', 'quotes'], runQuery);

  return (
    <SettingsGroup title={t('quotes.title')}>
      <TypedSettingRow
        name="numberPrefix"
        icon="bookmark-outline"
        value={suggestion?.number}
        inputText={numberPrefix}
        fieldProps={{ autoCapitalize: 'characters', autoCorrect: false }}
      />
      <MultilineSettingRow name="businessHeader" icon="business-outline" />
      <LogoSettingRow />
      <TypedSettingRow
        name="validityDayCount"
        icon="calendar-outline"
        value={t('counts.days', { count: validityDayCount })}
        inputText={String(validityDayCount)}
        fieldProps={{ isNumeric: true, inputMode: 'numeric' }}
      />
      <MultilineSettingRow name="paymentTerms" icon="wallet-outline" />
      <MultilineSettingRow name="quoteNotes" icon="reader-outline" />
    </SettingsGroup>
  );
}
