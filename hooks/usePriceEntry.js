// Inline price entry on the item cards. Drafts are keyed by item id, never by card.
import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import { listItemCards } from '@/database/itemQueries';
import { parseField } from '@/domain/fieldSchemas';
import { createItemPriceSchema, findNextUnpricedItem } from '@/domain/items';
import { saveItemPrice } from '@/operations/items';

import { useBackgroundHandler } from './useBackgroundHandler';
import { useLatestCallback } from './useLatestCallback';
import { useToast } from './useToast';

const savesByDraft = new WeakMap();

function setPriceDraft(store, itemId, draft) {
  store.setState(({ priceDrafts }) => ({ priceDrafts: { ...priceDrafts, [itemId]: draft } }));
}

/** Returns the first unpriced item that matches the grid but is not among loadedItems. */
async function listUnloadedUnpricedItems(database, loadedItems, { filter, sortOrder }) {
  if (filter.priceFilter === 'priced') return [];
  const loadedIds = new Set(loadedItems.map((item) => item.id));
  const limit = loadedItems.filter((item) => item.price === null).length + 1;
  const unpricedItems = await database.read((connection) =>
    listItemCards(connection, { filter: { ...filter, priceFilter: 'unpriced' }, sortOrder, limit }),
  );
  return unpricedItems.filter((item) => !loadedIds.has(item.id));
}

/** itemList is the grid's useItemList. The returned object and its functions are stable. */
export function usePriceEntry(itemList) {
  const storage = useStorage();
  const store = useItemsStore();
  const { decimalSeparator } = useFormatter();
  const { showError } = useToast();
  const editingItemId = useItemsState((state) => state.editingItemId);
  const { data: items = [], hasMore, loadMore, reloadData, updateData } = itemList;

  /** Returns { value }, or { errorCode } after showing that error on the card. */
  function parseDraft(itemId, draft) {
    const result = parseField(createItemPriceSchema(decimalSeparator, draft.currency), draft.text);
    if (result.errorCode) setPriceDraft(store, itemId, { ...draft, errorCode: result.errorCode });
    return result;
  }

  /** A draft that is invalid or fails to store stays on its card. */
  async function storeDraft(itemId, draft) {
    const { value: price, errorCode } = parseDraft(itemId, draft);
    if (errorCode) return;
    const isCurrentDraft = () => store.getState().priceDrafts[itemId] === draft;
    try {
      const changes = await saveItemPrice(storage, itemId, price);
      updateData((rows) => rows.map((row) => (row.id === itemId ? { ...row, ...changes } : row)));
      if (isCurrentDraft()) setPriceDraft(store, itemId, undefined);
    } catch (error) {
      if (isCurrentDraft()) setPriceDraft(store, itemId, { ...draft, errorCode: 'notSaved' });
      await showError(error);
    }
  }

  /** Blur, Next and Done can all report the same draft, which is written only once. */
  function saveDraft(itemId) {
    const draft = store.getState().priceDrafts[itemId];
    if (draft && !savesByDraft.has(draft)) savesByDraft.set(draft, storeDraft(itemId, draft));
    return savesByDraft.get(draft);
  }

  const finishEditing = useLatestCallback(async (itemId) => {
    await saveDraft(itemId);
    // Another card may have taken the focus during the save.
    if (store.getState().editingItemId !== itemId) return;
    store.setState({ editingItemId: null });
    const { filter, sortOrder } = store.getState();
    if (filter.priceFilter !== 'all' || sortOrder.startsWith('price')) reloadData();
  });

  const closeKeyboard = useLatestCallback(async () => {
    Keyboard.dismiss();
    if (editingItemId) await finishEditing(editingItemId);
  });

  // The focus moves without waiting for the write, so that the next digits reach the next card.
  const focusNextUnpriced = useLatestCallback(async () => {
    const draft = store.getState().priceDrafts[editingItemId];
    if (draft && parseDraft(editingItemId, draft).errorCode) return;

    const laterItems = items.slice(items.findIndex((item) => item.id === editingItemId) + 1);
    const needsQuery = hasMore && laterItems.every((item) => item.price !== null);
    const unloadedItems = needsQuery
      ? await listUnloadedUnpricedItems(storage.database, items, store.getState())
      : [];
    const nextItem = findNextUnpricedItem([...items, ...unloadedItems], editingItemId);
    if (nextItem) store.setState({ editingItemId: nextItem.id });
    else await closeKeyboard();
  });

  // Next can name a card beyond the loaded pages.
  const isEditingItemUnloaded = editingItemId && !items.some((item) => item.id === editingItemId);
  useEffect(() => {
    if (isEditingItemUnloaded) loadMore();
  }, [isEditingItemUnloaded, loadMore]);

  useBackgroundHandler(() => saveDraft(editingItemId));

  return useMemo(
    () => ({
      startEditing: (itemId) => store.setState({ editingItemId: itemId }),
      changeDraft: ({ id, currency }, text) => setPriceDraft(store, id, { text, currency }),
      discardDraft: (itemId) => setPriceDraft(store, itemId, undefined),
      finishEditing,
      closeKeyboard,
      focusNextUnpriced,
    }),
    [store, finishEditing, closeKeyboard, focusNextUnpriced],
  );
}
