// The groups of pricing defaults and of quote defaults.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrencyPicker } from '@/components/overlays/CurrencyPickerSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useOverlays } from '@/context/OverlayContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { formatPricingFields } from '@/domain/pricingFields';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';
import { suggestQuoteNumber } from '@/operations/quotes';
import { changeDefaults } from '@/operations/settings';

import { LogoSettingRow } from './LogoSettingRow';
import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { SettingSheet } from './SettingSheet';

const PREVIEW_CHARACTER_COUNT = 18;

/** Opens a sheet with one field that holds inputText. */
function TypedSettingRow({ name, icon, value, inputText, fieldProps }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  return (
    <SettingsRow
      icon={icon}
      label={t(`fields.${name}`)}
      value={value}
      onPress={() => showOverlay(SettingSheet, { name, inputText, fieldProps })}
    />
  );
}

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

function BaseCurrencyRow() {
  const { t } = useTranslation();
  const storage = useStorage();
  const { baseCurrency, shipping } = useSettings();
  const pickCurrency = useCurrencyPicker();
  const { showInfo } = useToast();
  const { runAction } = useActionRunner();

  async function changeBaseCurrency() {
    const currency = await pickCurrency({ selectedCurrency: baseCurrency });
    if (!currency || currency === baseCurrency) return;
    await changeDefaults(storage, { baseCurrency: currency });
    if (shipping !== '0') showInfo(t('settings.shippingReset', { currency }));
  }

  return (
    <SettingsRow
      icon="cash-outline"
      label={t('settings.baseCurrency')}
      value={baseCurrency}
      onPress={() => runAction('currency', changeBaseCurrency)}
    />
  );
}

export function DefaultSettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { decimalSeparator, formatPercent, formatUnitMoney } = useFormatter();
  const { baseCurrency } = settings;
  const inputTexts = formatPricingFields(settings, decimalSeparator, baseCurrency);

  function renderNumberRow(name, icon) {
    const isAmount = name === 'shipping';
    return (
      <TypedSettingRow
        name={name}
        icon={icon}
        value={
          isAmount ? formatUnitMoney(settings[name], baseCurrency) : formatPercent(settings[name])
        }
        inputText={inputTexts[name]}
        fieldProps={{ isNumeric: true, placeholder: '0', unit: isAmount ? baseCurrency : '%' }}
      />
    );
  }

  return (
    <SettingsGroup title={t('settings.defaultsGroup')}>
      <BaseCurrencyRow />
      {renderNumberRow('markupPct', 'trending-up-outline')}
      {renderNumberRow('shipping', 'cube-outline')}
      {renderNumberRow('taxPct', 'receipt-outline')}
      {renderNumberRow('feePct', 'card-outline')}
    </SettingsGroup>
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
