// The scrolling grid of cards, below the filters.
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoResultsState } from '@/components/EmptyState';
import { KeyboardScrollView } from '@/components/ScreenScrollView';
import { FLOATING_BUTTON_CLEARANCE, spacing } from '@/constants/layout';
import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { EMPTY_ITEM_FILTER, toggleSelection } from '@/domain/items';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { CARD_MARGIN, ItemCard } from './ItemCard';
import { ItemFilters } from './ItemFilters';

const MIN_CARD_WIDTH = 150;
const MAX_COLUMN_COUNT = 4;

// Distance between the caret and the keyboard, enough to clear the bar with Next.
const PRICE_BOTTOM_OFFSET = 120;

// Keeping the visible position would shift the scroll on a sort and hide new items.
const DISABLED_POSITION_MAINTENANCE = { disabled: true };

function GridScrollView(props) {
  return <KeyboardScrollView bottomOffset={PRICE_BOTTOM_OFFSET} {...props} />;
}

/** Scrolls to the card that Next named if it lies outside the visible rows. */
function useScrollToEditingCard(listRef, items) {
  const editingItemId = useItemsState((state) => state.editingItemId);
  const index = editingItemId ? items.findIndex((item) => item.id === editingItemId) : -1;
  useEffect(() => {
    if (index === -1) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex) listRef.current.scrollToIndex({ index });
  }, [index, listRef]);
}

/** An import's banner and cards appear at the top. */
function useScrollToImport(listRef) {
  const isImporting = useItemsState((state) => state.photoImport?.isRunning);
  useEffect(() => {
    if (isImporting) listRef.current.scrollToTop();
  }, [isImporting, listRef]);
}

export function ItemGrid({ itemList, priceEntry, banner, onStartSelecting }) {
  const navigation = useNavigation();
  const store = useItemsStore();
  const isFiltered = useItemsState((state) => state.filter !== EMPTY_ITEM_FILTER);
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_CARD_WIDTH * Math.sqrt(fontScale)));
  const listRef = useRef(null);
  useScrollToEditingCard(listRef, itemList.data);
  useScrollToImport(listRef);

  const pressCard = useLatestCallback(async (itemId) => {
    const { selectedItemIds } = store.getState();
    if (selectedItemIds) {
      store.setState({ selectedItemIds: toggleSelection(selectedItemIds, itemId) });
      return;
    }
    await priceEntry.closeKeyboard();
    // The detail screen takes over the price, so an invalid draft must not hide what it saves.
    priceEntry.discardDraft(itemId);
    navigation.navigate('ItemDetail', { itemId });
  });
  const longPressCard = useLatestCallback((itemId) =>
    store.getState().selectedItemIds ? pressCard(itemId) : onStartSelecting([itemId]),
  );
  const renderCard = useCallback(
    ({ item }) => (
      <ItemCard
        item={item}
        priceEntry={priceEntry}
        onPress={pressCard}
        onLongPress={longPressCard}
      />
    ),
    [priceEntry, pressCard, longPressCard],
  );

  return (
    <FlashList
      ref={listRef}
      data={itemList.data}
      keyExtractor={getItemId}
      renderItem={renderCard}
      numColumns={Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT))}
      renderScrollComponent={GridScrollView}
      maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
      onEndReached={itemList.loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          <ItemFilters priceEntry={priceEntry} />
        </View>
      }
      ListEmptyComponent={
        isFiltered ? (
          <NoResultsState onClear={() => store.setState({ filter: EMPTY_ITEM_FILTER })} />
        ) : null
      }
    />
  );
}

function getItemId(item) {
  return item.id;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CARD_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { gap: spacing.md, paddingHorizontal: CARD_MARGIN, paddingTop: spacing.sm },
});
