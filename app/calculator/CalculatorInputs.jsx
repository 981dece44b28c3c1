// The Calculator's currency pair, amount, rate and pricing fields.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { FormField } from '@/components/fields/FormField';
import { IconButton } from '@/components/IconButton';
import { PricingFields } from '@/components/pricing/PricingFields';
import { RateField } from '@/components/pricing/RateField';
import { Columns, Row } from '@/components/Row';
import { getAmountCurrency } from '@/domain/calculator';

export function CalculatorInputs({ form, rateInput, onChangePair }) {
  const { t } = useTranslation();
  const { mode, fromCurrency, toCurrency } = form.values;
  return (
    <Card>
      <Row>
        <View style={styles.currency}>
          <CurrencyField
            label={t('calculator.from')}
            currency={fromCurrency}
            onChange={(currency) => onChangePair(currency, toCurrency)}
          />
        </View>
        <IconButton
          label={t('calculator.swap')}
          icon="swap-horizontal"
          background="primaryContainer"
          onPress={() => onChangePair(toCurrency, fromCurrency)}
        />
        <View style={styles.currency}>
          <CurrencyField
            label={t('calculator.to')}
            currency={toCurrency}
            onChange={(currency) => onChangePair(fromCurrency, currency)}
          />
        </View>
      </Row>
      <Columns>
        <FormField
          form={form}
          name="amount"
          label={t(`calculator.${mode}.amount`)}
          isNumeric
          placeholder="0"
          unit={getAmountCurrency(form.values)}
        />
        <FormField form={form} name="quantity" isNumeric />
      </Columns>
      <RateField rateInput={rateInput} />
      <PricingFields form={form} currency={toCurrency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  currency: { flex: 1 },
});
