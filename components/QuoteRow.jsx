// A quote in a list: client, total, number, validity and status.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { countCalendarDays } from '@/domain/calendarDays';
import { getDisplayStatus } from '@/domain/quotes';

import { AppText } from './AppText';
import { LabelledValue } from './LabelledValue';
import { Row } from './Row';
import { StatusBadge } from './StatusBadge';
import { Touchable } from './Touchable';

const MAX_COUNTDOWN_DAY_COUNT = 3;
const MIN_TITLE_WIDTH = 110;

function describeValidity(quote, status, today, { t, formatter }) {
  const day = formatter.formatShortDay(quote.validUntil, today);
  if (status === 'expired') return t('quotes.expiredOn', { day });
  const dayCount = countCalendarDays(today, quote.validUntil);
  if (status === 'accepted' || dayCount > MAX_COUNTDOWN_DAY_COUNT) {
    return t('quotes.validUntil', { day });
  }
  return dayCount === 0 ? t('quotes.expiresToday') : t('quotes.expiresIn', { count: dayCount });
}

export const QuoteRow = memo(function QuoteRow({ quote, today, onPress, style }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = getDisplayStatus(quote, today);
  const title = quote.client || quote.project || t('quotes.noClient');
  const totalText = formatter.formatMoney(quote.total, quote.currency);
  const validityText = describeValidity(quote, status, today, { t, formatter });

  return (
    <Touchable
      aria-label={[title, quote.number, totalText, validityText, t(`statuses.${status}`)].join(
        ', ',
      )}
      onPress={() => onPress(quote.id)}
      style={[styles.row, style]}
    >
      <LabelledValue
        minLabelWidth={MIN_TITLE_WIDTH}
        label={
          <AppText variant="value" numberOfLines={1}>
            {title}
          </AppText>
        }
      >
        <AppText variant="value" isNumeric>
          {totalText}
        </AppText>
      </LabelledValue>
      <Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={3} style={styles.details}>
          {`${quote.number} · ${validityText}`}
        </AppText>
        <StatusBadge status={status} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: 14 },
  details: { flex: 1 },
});
