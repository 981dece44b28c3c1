// Saves and deletes items. Each function is one transaction.
import { getItem } from '@/database/itemQueries';
import {
  addItemTags,
  deleteItemRows,
  removeItemTag,
  saveItems,
  updateItems,
} from '@/database/itemRepository';

import { writeRowsWithImages } from './imageFiles';

/**
 * Inserts or updates item. newPhoto is a result of preparePhoto; without it, a stored item keeps
 * its stored photo.
 */
export function saveItem(context, item, newPhoto) {
  const updatedAt = context.clock.getNow().toISOString();
  const sourceUris = newPhoto ? [newPhoto.imageUri, newPhoto.thumbUri] : [];
  return writeRowsWithImages(
    context,
    { changedTopics: ['items'], sourceUris },
    async (connection, addedPaths) => {
      const storedItem = (await getItem(connection, item.id)) ?? item;
      const storedPaths = [storedItem.imagePath, storedItem.thumbPath];
      const [imagePath, thumbPath] = newPhoto ? addedPaths : storedPaths;
      const includedTaxPct = item.price === null ? null : item.includedTaxPct;
      await saveItems(connection, [
        { createdAt: updatedAt, ...item, imagePath, thumbPath, includedTaxPct, updatedAt },
      ]);
      return storedPaths;
    },
  );
}

export function deleteItems(context, itemIds, { onProgress } = {}) {
  return writeRowsWithImages(context, { changedTopics: ['items'], onProgress }, (connection) =>
    deleteItemRows(connection, itemIds),
  );
}

function writeItems({ database, clock }, changedTopic, runStatements) {
  const updatedAt = clock.getNow().toISOString();
  return database.write([changedTopic], (connection) => runStatements(connection, updatedAt));
}

/** Returns the changed fields. The "itemPrices" topic refreshes the summary but not the grid. */
export async function saveItemPrice(context, itemId, price) {
  const changes = price === null ? { price, includedTaxPct: null } : { price };
  await writeItems(context, 'itemPrices', (connection, updatedAt) =>
    updateItems(connection, [itemId], { ...changes, updatedAt }),
  );
  return changes;
}

/** changes holds status or currency. */
export function changeItems(context, itemIds, changes) {
  return writeItems(context, 'items', (connection, updatedAt) =>
    updateItems(connection, itemIds, { ...changes, updatedAt }),
  );
}

export function tagItems(context, itemIds, tags) {
  return writeItems(context, 'items', (connection, updatedAt) =>
    addItemTags(connection, itemIds, tags, updatedAt),
  );
}

export function untagItems(context, itemIds, tag) {
  return writeItems(context, 'items', (connection, updatedAt) =>
    removeItemTag(connection, itemIds, tag, updatedAt),
  );
}
