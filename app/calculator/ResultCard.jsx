// The Calculator's yellow result, or what is still missing for one.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { IconButton } from '@/components/IconButton';
import { priceComponentColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { getPriceComponents } from '@/domain/pricing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

function CompositionBar({ steps }) {
  const components = Object.entries(getPriceComponents(steps)).filter(([, amount]) => amount.gt(0));
  return (
    <View style={styles.bar} aria-hidden>
      {components.map(([name, amount]) => (
        <View
          key={name}
          style={[
            styles.segment,
            {
              flexGrow: amount.div(steps.total).times(100).toNumber(),
              backgroundColor: priceComponentColors[name],
            },
          ]}
        />
      ))}
    </View>
  );
}

function ResultDetails({ preset, result }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { mode, toCurrency } = preset;
  const { steps, unitPrice, roundingCheck } = result;
  const { cost, markup } = getPriceComponents(steps);
  const captions = [
    mode === 'forward'
      ? t('calculator.each', { amount: formatMoney(unitPrice, toCurrency) })
      : t('calculator.totalCost', { amount: formatMoney(cost, toCurrency) }),
    t('calculator.yourMarkup', { amount: formatMoney(markup, toCurrency) }),
  ];
  if (roundingCheck) {
    captions.push(
      t('calculator.roundingCheck', {
        forwardTotal: formatMoney(roundingCheck.forwardTotal, toCurrency),
        remainder: formatMoney(roundingCheck.remainder, toCurrency),
      }),
    );
  }

  return (
    <>
      <CompositionBar steps={steps} />
      <View style={styles.captions}>
        {captions.map((caption) => (
          <AppText
            key={caption}
            variant="caption"
            color="onAccent"
            isCompact
            style={styles.caption}
          >
            {caption}
          </AppText>
        ))}
      </View>
    </>
  );
}

export function ResultCard({ preset, result, promptKey }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatter();
  const copyText = useCopyText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSmallWindow = useIsSmallWindow();
  // On a short phone, the whole card and the keyboard would leave no room for the field.
  const isCompact = isKeyboardVisible && isSmallWindow;

  const title = t(`calculator.${preset.mode}.result`);
  const resultText = result
    ? formatMoney(result.amount, result.currency)
    : t(`prompts.${promptKey}`);
  useAnnouncement(`${title} ${resultText}`);

  return (
    <Card background="result" style={[styles.card, !isCompact && styles.fullCard]}>
      <AppText variant="strong" color="onAccent" isCompact style={styles.title}>
        {title}
      </AppText>
      {result ? (
        <>
          <FittedAmount
            amountText={formatAmount(result.amount, result.currency)}
            currency={result.currency}
          />
          {!isCompact && <ResultDetails preset={preset} result={result} />}
          <IconButton
            label={t('common.copyResult')}
            icon="copy-outline"
            color="onAccent"
            onPress={() => copyText(resultText)}
            style={styles.copyButton}
          />
        </>
      ) : (
        <View style={styles.prompt}>
          <AppText variant="heading" color="onAccentSecondary" isCompact>
            {resultText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 18, paddingVertical: 14 },
  // A fixed minimum keeps the fields below from moving when the result appears.
  fullCard: { minHeight: 142 },
  title: { marginRight: 36 },
  copyButton: { position: 'absolute', top: spacing.xs, right: 6 },
  prompt: { flexGrow: 1, minHeight: 46, justifyContent: 'center' },
  bar: { height: 8, flexDirection: 'row', gap: 2, marginVertical: spacing.xs },
  segment: { flexBasis: 0, minWidth: 6, borderRadius: radii.pill },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  caption: { flexShrink: 1 },
});
