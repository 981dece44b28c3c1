// Picks catalogue items for a quote. It closes with { itemIds, usesMarkup }.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, NoResultsState, PendingQueryState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { SelectionMark } from '@/components/items/SelectionMark';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Row } from '@/components/Row';
import { Thumbnail } from '@/components/Thumbnail';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { EMPTY_ITEM_FILTER, toggleSelection } from '@/domain/items';
import { useItemList } from '@/hooks/useItemList';

function ItemOption({ item, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatUnitMoney } = useFormatter();
  const { name, price, currency, thumbPath } = item;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      label={name}
      description={price === null ? t('document.noPrice') : formatUnitMoney(price, currency)}
      leading={<Thumbnail path={thumbPath} />}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={onPress}
    />
  );
}

export function ItemPickerSheet({ onClose }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_ITEM_FILTER);
  const [selectedIds, setSelectedIds] = useState(new Set());
  const itemList = useItemList(filter, 'newest');
  const count = selectedIds.size;
  const getButtonProps = (usesMarkup) => ({
    isCompact: true,
    disabled: count === 0,
    onPress: () => onClose({ itemIds: [...selectedIds], usesMarkup }),
    style: styles.button,
  });

  function renderEmptyState() {
    if (!itemList.data) return <PendingQueryState query={itemList} />;
    if (filter.searchText) return <NoResultsState onClear={() => setFilter(EMPTY_ITEM_FILTER)} />;
    return (
      <EmptyState
        illustration="photos"
        title={t('items.emptyTitle')}
        message={t('lines.noItemsMessage')}
      >
        <Button label={t('common.ok')} variant="secondary" onPress={() => onClose()} />
      </EmptyState>
    );
  }

  return (
    <BottomSheet title={count > 0 ? t('selection.count', { count }) : t('lines.fromItems')} isList>
      <SearchField
        label={t('items.search')}
        value={filter.searchText}
        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
      />
      <BottomSheetFlatList
        data={itemList.data ?? []}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        onEndReached={itemList.loadMore}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <ItemOption
            item={item}
            isSelected={selectedIds.has(item.id)}
            onPress={() => setSelectedIds(toggleSelection(selectedIds, item.id))}
          />
        )}
      />
      <Row style={styles.buttons}>
        <Button label={t('pricing.withMarkup')} variant="secondary" {...getButtonProps(true)} />
        <Button label={t('common.add')} {...getButtonProps(false)} />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
