// Big Calc's history, newest first and grouped by day. It closes with the entry to reuse.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState, PendingQueryState } from '@/components/EmptyState';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import { clearHistory, listHistory } from '@/database/historyRepository';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDayLabel } from '@/hooks/useDayLabel';

function HistoryRow({ entry, onPress }) {
  const { formatExpression } = useFormatter();
  const expressionText = formatExpression(entry.expression);
  const resultText = formatExpression(entry.result);
  return (
    <Touchable
      aria-label={`${expressionText} = ${resultText}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText color="textSecondary" isNumeric>
        {`${expressionText} = `}
        <AppText variant="value" isNumeric>
          {resultText}
        </AppText>
      </AppText>
    </Touchable>
  );
}

export function HistorySheet({ onClose }) {
  const { t } = useTranslation();
  const { database } = useStorage();
  const formatDayLabel = useDayLabel();
  const { confirmAction } = useChoiceDialog();
  const { runAction } = useActionRunner();
  const historyQuery = useDatabaseQuery(['history'], listHistory);
  const entries = [...(historyQuery.data ?? [])].reverse();

  async function confirmAndClear() {
    const isConfirmed = await confirmAction({
      title: t('history.clearTitle'),
      message: t('history.clearMessage', { count: entries.length }),
      confirmLabel: t('history.clear'),
      isDestructive: true,
    });
    if (isConfirmed) await database.write(['history'], clearHistory);
  }

  function renderEntry({ item: entry, index }) {
    const dayLabel = formatDayLabel(entry.createdAt);
    const startsDay = index === 0 || dayLabel !== formatDayLabel(entries[index - 1].createdAt);
    return (
      <>
        {startsDay && (
          <AppText variant="captionStrong" color="primary" role="heading" style={styles.day}>
            {dayLabel}
          </AppText>
        )}
        <HistoryRow entry={entry} onPress={() => onClose(entry)} />
      </>
    );
  }

  const emptyState = (
    <EmptyState
      illustration="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button label={t('common.ok')} variant="secondary" onPress={() => onClose()} />
    </EmptyState>
  );
  return (
    <BottomSheet title={t('history.title')} isList>
      <BottomSheetFlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={16}
        ListEmptyComponent={
          historyQuery.data ? emptyState : <PendingQueryState query={historyQuery} />
        }
      />
      {entries.length > 0 && (
        <Button
          label={t('history.clear')}
          icon="trash-outline"
          variant="danger"
          onPress={() => runAction('clear', confirmAndClear)}
          style={styles.clearButton}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md },
  row: { minHeight: 46, justifyContent: 'center', paddingVertical: 6 },
  clearButton: { marginBottom: spacing.md },
});
