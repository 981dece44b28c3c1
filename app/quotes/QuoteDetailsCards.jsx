// The editor's fields below the totals: discount and tax, then number, status, currency and terms.
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { FormField, OptionalNumberField } from '@/components/fields/FormField';
import { StatusField } from '@/components/fields/StatusField';
import { Columns } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { DISCOUNT_TYPES, getDisplayStatus, STORED_QUOTE_STATUSES } from '@/domain/quotes';
import { useToday } from '@/hooks/useClock';

import { useCurrencyChange } from './useCurrencyChange';

function SwitchRow({ label, value, onChange }) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <AppText variant="label" style={styles.switchLabel}>
        {label}
      </AppText>
      <Switch
        value={value}
        trackColor={{ true: colors.primary, false: colors.textSecondary }}
        thumbColor={colors.accentButton}
        aria-hidden
        style={styles.switch}
      />
    </Touchable>
  );
}

export function QuoteDetailsCards({ quoteForm }) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, numberErrorCode, avoidDoubleTax } = quoteForm;
  const changeCurrency = useCurrencyChange(form);
  const { currency, discountType, status, showsPhotos, lines } = form.values;
  const isExpired = getDisplayStatus(form.values, today) === 'expired';

  return (
    <>
      <Card>
        <Columns>
          <OptionalNumberField
            form={form}
            name="discountValue"
            unit={discountType === 'percent' ? '%' : currency}
          />
          <OptionalNumberField form={form} name="taxRate" unit="%" onBlur={avoidDoubleTax} />
        </Columns>
        <SegmentedControl
          label={t('quotes.discountType')}
          options={DISCOUNT_TYPES.map((value) => ({
            value,
            label: t(`quotes.discountTypes.${value}`),
          }))}
          value={discountType}
          onChange={(value) => form.setValues({ discountType: value })}
        />
      </Card>
      <Card>
        <FormField
          form={form}
          name="number"
          autoCapitalize="characters"
          autoCorrect={false}
          errorCode={numberErrorCode}
        />
        <Columns>
          <StatusField
            statuses={STORED_QUOTE_STATUSES}
            status={status}
            valueText={isExpired ? `${t(`statuses.${status}`)} · ${t('statuses.expired')}` : null}
            onChange={(newStatus) => form.setValues({ status: newStatus })}
          />
          <CurrencyField currency={currency} onChange={changeCurrency} />
        </Columns>
        <FormField form={form} name="clientAddress" multiline />
        <FormField form={form} name="paymentTerms" multiline />
        <FormField form={form} name="notes" multiline />
        {lines.some((line) => line.thumbPath !== null) && (
          <SwitchRow
            label={t('quotes.showsPhotos')}
            value={showsPhotos}
            onChange={(value) => form.setValues({ showsPhotos: value })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  switchLabel: { flex: 1 },
  // The whole row is the target.
  switch: { pointerEvents: 'none' },
});
