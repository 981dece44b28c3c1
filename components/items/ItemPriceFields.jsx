// The name, price, currency and quantity of a useItemForm.
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';

import { Chip, ChipGroup } from '../Chip';
import { CurrencyField } from '../fields/CurrencyField';
import { FormField } from '../fields/FormField';
import { Columns } from '../Row';

/** children fills the column beside the quantity. */
export function ItemPriceFields({ form, children }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { currency, includedTaxPct } = form.values;
  const taxLabel =
    includedTaxPct !== null && t('items.includedTax', { percent: formatPercent(includedTaxPct) });

  return (
    <>
      <FormField form={form} name="name" />
      <Columns>
        <FormField form={form} name="price" isNumeric placeholder={t('items.addPrice')} />
        <CurrencyField
          currency={currency}
          onChange={(newCurrency) => form.setValues({ currency: newCurrency })}
        />
      </Columns>
      {taxLabel && (
        <ChipGroup>
          <Chip
            label={taxLabel}
            aria-label={t('common.removeNamed', { name: taxLabel })}
            icon="close"
            onPress={() => form.setValues({ includedTaxPct: null })}
          />
        </ChipGroup>
      )}
      <Columns>
        <FormField form={form} name="quantity" isNumeric inputMode="numeric" />
        {children}
      </Columns>
    </>
  );
}
