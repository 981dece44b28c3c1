// Each step from the cost to the total, or from the total back to the cost.
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/AmountRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { priceComponentColors } from '@/constants/colors';
import { useFormatter } from '@/context/LocaleContext';
import { getPriceComponents } from '@/domain/pricing';

const STEP_NAMES = {
  forward: ['cost', 'markup', 'markedUpCost', 'shipping', 'taxableAmount', 'tax', 'fee'],
  reverse: ['total', 'fee', 'tax', 'taxableAmount', 'shipping', 'markedUpCost', 'markup', 'cost'],
};
const SUBTRACTED_STEP_NAMES = ['fee', 'tax', 'shipping', 'markup'];

export function PriceBreakdown({ preset, rate, result }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatNumber, formatPercent } = useFormatter();
  const { mode, quantity, toCurrency } = preset;
  const isForward = mode === 'forward';
  const amounts = { ...result.steps, ...getPriceComponents(result.steps) };
  const details = {
    cost: isForward ? [result.price, quantity, rate].map(formatNumber).join(' × ') : null,
    markup: formatPercent(preset.markupPct),
    tax: formatPercent(preset.taxPct),
    fee: formatPercent(preset.feePct),
  };

  function renderStep(name) {
    const isSubtracted = !isForward && SUBTRACTED_STEP_NAMES.includes(name);
    const markerColor = priceComponentColors[name];
    return (
      <AmountRow
        key={name}
        label={t(`calculator.steps.${name}`)}
        detail={details[name]}
        amountText={formatAmount(isSubtracted ? amounts[name].neg() : amounts[name], toCurrency)}
        markerColor={markerColor}
        color={markerColor ? 'text' : 'textSecondary'}
      />
    );
  }

  return (
    <Card>
      <AppText variant="strong" role="heading">
        {t('calculator.breakdown', { currency: toCurrency })}
      </AppText>
      {STEP_NAMES[mode].map(renderStep)}
      <Divider />
      <AmountRow
        variant="value"
        label={t(isForward ? 'calculator.steps.total' : 'fields.price')}
        detail={isForward ? null : `÷ ${formatNumber(rate)} ÷ ${formatNumber(quantity)}`}
        amountText={formatMoney(result.amount, result.currency)}
      />
    </Card>
  );
}
