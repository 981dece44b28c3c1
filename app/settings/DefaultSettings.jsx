// The base currency and the pricing defaults.
import { useTranslation } from 'react-i18next';

import { useCurrencyPicker } from '@/components/overlays/CurrencyPickerSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { formatPricingFields } from '@/domain/pricingFields';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useToast } from '@/hooks/useToast';
import { changeDefaults } from '@/operations/settings';

import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { TypedSettingRow } from './TypedSettingRow';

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
