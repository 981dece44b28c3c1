// The Items tab's UI state. Cards select their own slice, so typing a price re-renders one card.
import { createContext, use, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { EMPTY_ITEM_FILTER } from '@/domain/items';

const ItemsStoreContext = createContext(null);

function createItemsStore() {
  return createStore(() => ({
    filter: EMPTY_ITEM_FILTER,
    sortOrder: 'newest',
    // A Set in select mode, and null otherwise.
    selectedItemIds: null,
    editingItemId: null,
    // { text, errorCode } by item id. FlashList recycles cards, so they cannot hold a draft.
    priceDrafts: {},
    // { itemIds, processedCount, failedCount, isRunning, cancelImport } of the latest import.
    photoImport: null,
  }));
}

export function ItemsStoreProvider({ children }) {
  const [store] = useState(createItemsStore);
  return <ItemsStoreContext value={store}>{children}</ItemsStoreContext>;
}

export function useItemsStore() {
  return use(ItemsStoreContext);
}

export function useItemsState(selectState) {
  return useStore(useItemsStore(), selectState);
}
