// The live totals as the client will see them, and the private profit beneath.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/AmountRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { buildQuoteStatement, formatSummaryRow } from '@/domain/quoteStatement';
import { calculateQuoteProfit } from '@/domain/quoteTotals';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Returns null while the discount or the tax rate is invalid. */
function useQuoteFigures({ lines, currency, discountType, discountValue, taxRate }) {
  return useMemo(() => {
    if (discountValue === undefined || taxRate === undefined) return null;
    const quote = { lines, currency, discountType, discountValue, taxRate };
    return { ...buildQuoteStatement(quote), profit: calculateQuoteProfit(quote) };
  }, [lines, currency, discountType, discountValue, taxRate]);
}

export function QuoteTotalsCard({ quote }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figures = useQuoteFigures(quote);
  const rows = figures?.summaryRows.map((row) => formatSummaryRow(row, quote, { t, formatter }));
  const totalRow = rows?.pop();
  useAnnouncement(totalRow && `${totalRow.label} ${totalRow.amountText}`);

  if (!figures) {
    return (
      <Card background="result" style={[styles.card, styles.promptCard]}>
        <AppText variant="value" color="onAccentSecondary">
          {t('prompts.fixFields')}
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <Card background="result" style={styles.card}>
        {rows.map(({ kind, label, amountText }) => (
          <AmountRow key={kind} label={label} amountText={amountText} color="onAccent" />
        ))}
        <Row accessible>
          <AppText variant="strong" color="onAccent" isCompact>
            {totalRow.label}
          </AppText>
          <FittedAmount
            amountText={totalRow.amountText}
            currency={quote.currency}
            maxFontSize={30}
            align="right"
            style={styles.total}
          />
        </Row>
      </Card>
      {figures.profit && (
        <View style={styles.profit}>
          <AmountRow
            variant="label"
            label={t('quotes.profit')}
            detail={t('quotes.profitIsPrivate')}
            amountText={formatter.formatMoney(figures.profit, quote.currency)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 18 },
  // The usual height of the totals, so that the field being typed in does not move.
  promptCard: { minHeight: 140, justifyContent: 'center' },
  total: { flex: 1 },
  profit: { paddingHorizontal: 18 },
});
