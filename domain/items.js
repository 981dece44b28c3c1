// Item statuses, form fields and list rules.
import { formatDecimalInput } from './decimalInput';
import {
  createAmountSchema,
  createCountSchema,
  getAmountInputOptions,
  noteSchema,
  requiredNameSchema,
} from './fieldSchemas';
import { tagListSchema } from './tags';

export const ITEM_STATUSES = ['new', 'sourcing', 'ordered', 'arrived', 'delivered'];
export const ITEM_SORT_ORDERS = ['newest', 'oldest', 'priceAscending', 'priceDescending', 'name'];
export const PRICE_FILTERS = ['all', 'priced', 'unpriced'];

export const EMPTY_ITEM_FILTER = { searchText: '', priceFilter: 'all', status: null, tag: null };

export function createItem(fields) {
  return {
    name: '',
    imagePath: null,
    thumbPath: null,
    price: null,
    quantity: 1,
    includedTaxPct: null,
    status: 'new',
    note: '',
    tags: [],
    ...fields,
  };
}

export function createItemPriceSchema(decimalSeparator, currency) {
  return createAmountSchema(decimalSeparator, currency, null);
}

export function formatItemPriceInput({ price, currency }, decimalSeparator) {
  return formatDecimalInput(price, getAmountInputOptions(decimalSeparator, currency));
}

export function createItemSchemas({ currency }, decimalSeparator) {
  return {
    name: requiredNameSchema,
    price: createItemPriceSchema(decimalSeparator, currency),
    quantity: createCountSchema(decimalSeparator, 1),
    note: noteSchema,
    newTags: tagListSchema,
  };
}

/** Returns a copy of selectedIds with itemId added or removed. */
export function toggleSelection(selectedIds, itemId) {
  const newSelectedIds = new Set(selectedIds);
  if (!newSelectedIds.delete(itemId)) newSelectedIds.add(itemId);
  return newSelectedIds;
}

/** Returns the next unpriced item after currentItemId, wrapping around, or undefined. */
export function findNextUnpricedItem(items, currentItemId) {
  const currentIndex = items.findIndex((item) => item.id === currentItemId);
  const candidates = [...items.slice(currentIndex + 1), ...items.slice(0, currentIndex)];
  return candidates.find((item) => item.price === null);
}

/**
 * Applies a reloaded list. An unchanged item keeps its object, so its card does not re-render.
 * The items up to pinnedItemId keep their indexes, so the card being edited does not move.
 */
export function mergeReloadedItems(currentItems, reloadedItems, pinnedItemId) {
  const currentItemsById = new Map(currentItems.map((item) => [item.id, item]));
  const mergedItemsById = new Map(
    reloadedItems.map((item) => {
      const currentItem = currentItemsById.get(item.id);
      const isUnchanged =
        currentItem && Object.keys(item).every((key) => item[key] === currentItem[key]);
      return [item.id, isUnchanged ? currentItem : item];
    }),
  );

  const pinnedCount = currentItems.findIndex((item) => item.id === pinnedItemId) + 1;
  const pinnedItems = currentItems
    .slice(0, pinnedCount)
    .map((item) => mergedItemsById.get(item.id) ?? item);
  pinnedItems.forEach((item) => mergedItemsById.delete(item.id));
  return [...pinnedItems, ...mergedItemsById.values()];
}
