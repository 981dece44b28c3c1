// Changes a quote's currency. A quote with amounts asks whether to convert them or keep the figures.
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { RateField } from '@/components/pricing/RateField';
import { useFormatter } from '@/context/LocaleContext';
import { useOverlays } from '@/context/OverlayContext';
import { formatDiscountInput } from '@/domain/quoteFields';
import { convertQuoteAmounts } from '@/domain/quotes';
import { useRateInputs } from '@/hooks/useRateInputs';

/** Closes with { rate }, where null keeps the figures. */
function ConversionSheet({ fromCurrency, toCurrency, onClose }) {
  const { t } = useTranslation();
  const rateInput = useRateInputs()(fromCurrency, toCurrency);
  return (
    <BottomSheet
      title={t('conversion.title', { toCurrency })}
      subtitle={t('conversion.subtitle', { fromCurrency })}
    >
      <RateField rateInput={rateInput} />
      <Button
        label={t('conversion.convert')}
        disabled={rateInput.rate === undefined}
        onPress={() => onClose({ rate: rateInput.rate })}
      />
      <Button
        label={t('conversion.keepFigures')}
        variant="secondary"
        onPress={() => onClose({ rate: null })}
      />
    </BottomSheet>
  );
}

export function useCurrencyChange(form) {
  const { decimalSeparator } = useFormatter();
  const { showOverlay } = useOverlays();

  return async function changeCurrency(currency) {
    const quote = { discountValue: '0', ...form.data };
    const hasAmountDiscount = quote.discountType === 'amount' && quote.discountValue !== '0';
    const choice =
      quote.lines.length > 0 || hasAmountDiscount
        ? await showOverlay(ConversionSheet, { fromCurrency: quote.currency, toCurrency: currency })
        : { rate: null };
    if (!choice) return;

    const amounts = choice.rate ? convertQuoteAmounts(quote, currency, choice.rate) : quote;
    form.setValues({ currency, lines: amounts.lines });
    if (hasAmountDiscount) {
      const discount = { discountType: 'amount', discountValue: amounts.discountValue, currency };
      form.setValues({ discountValue: formatDiscountInput(discount, decimalSeparator) });
    }
  };
}
