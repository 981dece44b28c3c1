// A field that opens the currency picker.
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { useCurrencyPicker } from '../overlays/CurrencyPickerSheet';

export function CurrencyField({ label, currency, onChange }) {
  const { t } = useTranslation();
  const pickCurrency = useCurrencyPicker();

  async function changeCurrency() {
    const pickedCurrency = await pickCurrency({ selectedCurrency: currency });
    if (pickedCurrency && pickedCurrency !== currency) onChange(pickedCurrency);
  }

  return (
    <SelectField
      label={label ?? t('fields.currency')}
      valueText={currency}
      onPress={changeCurrency}
    />
  );
}
