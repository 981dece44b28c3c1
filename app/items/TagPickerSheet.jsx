// Picks a tag of all items or of itemIds. With selectedTag defined, null stands for "any tag".
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState, PendingQueryState } from '@/components/EmptyState';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { OptionRow } from '@/components/overlays/OptionSheet';
import { useOverlays } from '@/context/OverlayContext';
import { listTags } from '@/database/itemQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

function TagPickerSheet({ title, itemIds, selectedTag, onClose }) {
  const { t } = useTranslation();
  const runQuery = useCallback((connection) => listTags(connection, itemIds), [itemIds]);
  const tagsQuery = useDatabaseQuery([], runQuery);
  const tags = tagsQuery.data ?? [];
  const offersAnyTag = selectedTag !== undefined && (tags.length > 0 || selectedTag !== null);

  const noTagsState = (
    <EmptyState
      illustration="photos"
      title={t('items.noTagsTitle')}
      message={t('items.noTagsMessage')}
    >
      <Button label={t('common.ok')} variant="secondary" onPress={() => onClose()} />
    </EmptyState>
  );
  return (
    <BottomSheet title={title} isList>
      <BottomSheetFlatList
        data={offersAnyTag ? [{ tag: null }, ...tags] : tags}
        keyExtractor={({ tag }) => JSON.stringify(tag)}
        ListEmptyComponent={tagsQuery.data ? noTagsState : <PendingQueryState query={tagsQuery} />}
        renderItem={({ item: { tag, itemCount } }) => (
          <OptionRow
            label={tag ?? t('items.anyTag')}
            value={tag && t('counts.items', { count: itemCount })}
            isSelected={tag === selectedTag}
            onPress={() => onClose(tag)}
          />
        )}
      />
    </BottomSheet>
  );
}

export function useTagPicker() {
  const { showOverlay } = useOverlays();
  return (props) => showOverlay(TagPickerSheet, props);
}
