// The value of the open and the accepted quotes that match the search, per currency.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { Columns } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { useQuoteOverview } from '@/hooks/useQuoteList';

const LONG_AMOUNT_LENGTH = 12;
const WIDE_COLUMN_WIDTH = 220;

export function QuoteOverview({ filter }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { data, error } = useQuoteOverview(filter);
  const overview = data ?? { open: [], accepted: [] };
  if (error) return null;

  const hasLongAmount = [...overview.open, ...overview.accepted].some(
    ({ amount, currency }) => formatAmount(amount, currency).length > LONG_AMOUNT_LENGTH,
  );
  return (
    <Card background="summary" style={styles.card}>
      <Columns minColumnWidth={hasLongAmount ? WIDE_COLUMN_WIDTH : undefined}>
        {Object.entries(overview).map(([group, totals]) => (
          <View key={group} accessible>
            <AppText variant="caption" color="onAccent">
              {t(`quotes.overview.${group}`)}
            </AppText>
            {totals.map(({ currency, amount }) => (
              <FittedAmount
                key={currency}
                amountText={formatAmount(amount, currency)}
                currency={currency}
                maxFontSize={20}
              />
            ))}
            {totals.length === 0 && (
              <AppText variant="value" color="onAccentSecondary">
                {data ? t('common.none') : '…'}
              </AppText>
            )}
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
