// Converts and marks up items for a quote. It closes with the quote's { currency, taxRate, lines }.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useFormatter } from '@/context/LocaleContext';
import { ROUNDING_STEPS } from '@/domain/itemPricing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePricingForm } from '@/hooks/usePricingForm';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CurrencyField } from '../fields/CurrencyField';
import { FittedAmount } from '../FittedAmount';
import { BottomSheet } from '../overlays/BottomSheet';
import { SegmentedControl } from '../SegmentedControl';
import { PricingFields } from './PricingFields';
import { RateField } from './RateField';

function PricingResult({ preview, currency, prompt }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatter();
  return (
    <Card background="result" style={styles.result}>
      <AppText variant="strong" color="onAccent">
        {t('pricing.quoteTotal')}
      </AppText>
      {preview ? (
        <FittedAmount
          amountText={formatAmount(preview.total, currency)}
          currency={currency}
          maxFontSize={32}
        />
      ) : (
        <AppText variant="value" color="onAccentSecondary">
          {prompt}
        </AppText>
      )}
      {preview?.profit && (
        <AppText variant="caption" color="onAccent">
          {t('pricing.profit', { amount: formatMoney(preview.profit, currency) })}
        </AppText>
      )}
    </Card>
  );
}

export function PricingSheet({ items, quote, isNewQuote, confirmLabel, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { form, rateInputs, preview, changeCurrency, submitPricing } = usePricingForm(items, quote);
  const { currency, roundingStep } = form.values;
  const totalText = preview && `${t('pricing.quoteTotal')} ${formatMoney(preview.total, currency)}`;
  useAnnouncement(totalText);

  function confirmPricing() {
    const quoteChanges = submitPricing();
    if (quoteChanges) onClose(quoteChanges);
  }

  return (
    <BottomSheet
      title={t('pricing.title', { count: items.length, currency })}
      // The keyboard covers the result card, so the total moves up while it is open.
      subtitle={(isKeyboardVisible && totalText) || t('pricing.subtitle')}
      hasChanges={form.hasChanges}
    >
      {rateInputs.map((rateInput) => (
        <RateField key={rateInput.fromCurrency} rateInput={rateInput} />
      ))}
      <PricingFields form={form} currency={currency} showsTax={isNewQuote} />
      {isNewQuote && (
        <CurrencyField
          label={t('pricing.currency')}
          currency={currency}
          onChange={changeCurrency}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('pricing.roundingStep')}
      </AppText>
      <SegmentedControl
        label={t('pricing.roundingStep')}
        options={ROUNDING_STEPS.map((value) => ({
          value,
          label: value === 'exact' ? t('pricing.exact') : value,
        }))}
        value={roundingStep}
        onChange={(value) => form.setValues({ roundingStep: value })}
      />
      <PricingResult
        preview={preview}
        currency={currency}
        prompt={t(form.isValid ? 'prompts.rate' : 'prompts.fixFields')}
      />
      <Button
        label={confirmLabel ?? t('pricing.addToQuote')}
        disabled={!preview}
        onPress={confirmPricing}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: 2, paddingHorizontal: 18 },
});
