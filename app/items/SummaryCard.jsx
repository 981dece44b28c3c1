// The cyan summary: one total per currency, the priced count and Copy.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { buildItemSummaryText } from '@/domain/documents/chatText';
import { useCopyText } from '@/hooks/useCopyText';
import { useItemSummary } from '@/hooks/useItemList';

export function SummaryCard({ filter }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const copyText = useCopyText();
  const { data: summary, error, reloadData } = useItemSummary(filter);
  const { totals = [], pricedCount = 0, itemCount = 0 } = summary ?? {};
  const buttonProps = error
    ? { label: t('common.retry'), icon: 'refresh', onPress: reloadData }
    : {
        label: t('common.copy'),
        icon: 'copy-outline',
        disabled: !summary,
        onPress: () => copyText(buildItemSummaryText(summary, { t, formatter })),
      };

  return (
    <Card background="summary" style={styles.card}>
      <View style={styles.figures}>
        <ScrollView style={styles.totals} persistentScrollbar>
          {totals.map(({ currency, amount }) => (
            <FittedAmount
              key={currency}
              amountText={formatter.formatAmount(amount, currency)}
              currency={currency}
              maxFontSize={totals.length === 1 ? 28 : 20}
            />
          ))}
        </ScrollView>
        {(error || summary?.totals.length === 0) && (
          <AppText variant="value" color="onAccent" isCompact>
            {t(error ? 'states.loadFailedTitle' : 'items.noTotal')}
          </AppText>
        )}
        {summary && (
          <AppText variant="caption" color="onAccent" isCompact>
            {t('items.pricedCount', { pricedCount, itemCount })}
          </AppText>
        )}
      </View>
      <Button variant="onAccent" isCompact style={styles.button} {...buttonProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  figures: { flex: 1 },
  // Three and a half totals, so that the cut-off line shows that the rest scrolls.
  totals: { flexGrow: 0, maxHeight: 86 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
