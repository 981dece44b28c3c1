// One line in the editor. Its handle drags it; screen readers get Move up and Move down instead.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LabelledValue } from '@/components/LabelledValue';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { buildStatementLine } from '@/domain/quoteStatement';

export const DRAG_DELAY_MS = 250;

const MIN_DESCRIPTION_WIDTH = 100;
const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

export const QuoteLineRow = memo(function QuoteLineRow({ line, index, currency, onEdit, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatNumber, formatUnitPrice } = useFormatter();
  const startDrag = useReorderableDrag();
  const { description, quantity, unitPrice, lineTotal } = buildStatementLine(line, currency);
  const isPriced = unitPrice !== null;
  const detailText = `${formatNumber(quantity)} × ${isPriced ? formatUnitPrice(unitPrice, currency) : '—'}`;
  const totalText = isPriced ? formatAmount(lineTotal, currency) : t('document.noPrice');
  const label = (
    <>
      <AppText variant="label" numberOfLines={2}>
        {description}
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric>
        {detailText}
      </AppText>
    </>
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${description}, ${detailText}, ${totalText}`}
        accessibilityActions={Object.keys(MOVE_OFFSETS).map((name) => ({
          name,
          label: t(`lines.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index, index + MOVE_OFFSETS[nativeEvent.actionName])
        }
        onPress={() => onEdit(index)}
        style={styles.summary}
      >
        <Thumbnail path={line.thumbPath} />
        <LabelledValue label={label} minLabelWidth={MIN_DESCRIPTION_WIDTH} style={styles.texts}>
          <AppText variant="strong" color={isPriced ? 'text' : 'error'} isNumeric>
            {totalText}
          </AppText>
        </LabelledValue>
      </Touchable>
      <IconButton
        label={t('lines.drag', { description })}
        icon="reorder-two-outline"
        color="textSecondary"
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => onEdit(index)}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: 5,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
