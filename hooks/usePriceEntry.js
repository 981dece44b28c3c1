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

  /** Resolves to false if the draft is invalid or was not stored; it then stays on its card. */
  const saveDraft = useLatestCallback(async (itemId) => {
    const draft = store.getState().priceDrafts[itemId];
    if (!draft) return true;
    const schema = createItemPriceSchema(decimalSeparator, draft.currency);
    const { value: price, errorCode } = parseField(schema, draft.text);
    if (errorCode) {
      setPriceDraft(store, itemId, { ...draft, errorCode });
      return false;
    }
    try {
      const changes = await saveItemPrice(storage, itemId, price);
      updateData((rows) => rows.map((row) => (row.id === itemId ? { ...row, ...changes } : row)));
    } catch (error) {
      setPriceDraft(store, itemId, { ...draft, errorCode: 'notSaved' });
      await showError(error);
      return false;
    }
    if (store.getState().priceDrafts[itemId] === draft) setPriceDraft(store, itemId, undefined);
    return true;
  });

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

  const focusNextUnpriced = useLatestCallback(async () => {
    if (!(await saveDraft(editingItemId))) return;
    const unloadedItems = hasMore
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
