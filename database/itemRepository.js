// Writes items and their tags. itemQueries.js reads them.
import {
  buildIdentityKey,
  buildNameSortKey,
  buildSearchText,
  normalizeSearchText,
} from '@/domain/searchText';

import { ITEM_COLUMNS } from './itemQueries';
import { IN_JSON_LIST, insertRows, updateRows } from './sql';

const STORED_COLUMNS = [...ITEM_COLUMNS, 'searchText', 'nameSortKey'];

function buildTagColumns(tag) {
  return { tag, tagKey: buildIdentityKey(tag), searchText: normalizeSearchText(tag) };
}

/** Inserts or updates complete items, including their tags. */
export async function saveItems(connection, items) {
  await insertRows(connection, {
    table: 'Item',
    columns: STORED_COLUMNS,
    rows: items.map((item) => ({
      ...item,
      searchText: buildSearchText([item.name, item.note]),
      nameSortKey: buildNameSortKey(item.name),
    })),
    keyColumn: 'id',
  });
  await connection.runAsync(`DELETE FROM ItemTag WHERE itemId ${IN_JSON_LIST}`, [
    JSON.stringify(items.map((item) => item.id)),
  ]);
  await insertRows(connection, {
    table: 'ItemTag',
    columns: ['itemId', 'tag', 'tagKey', 'searchText'],
    rows: items.flatMap((item) =>
      item.tags.map((tag) => ({ itemId: item.id, ...buildTagColumns(tag) })),
    ),
  });
}

/** changes holds updatedAt and any of price, includedTaxPct, currency and status. */
export function updateItems(connection, itemIds, changes) {
  return updateRows(connection, {
    table: 'Item',
    columns: ['price', 'includedTaxPct', 'currency', 'status', 'updatedAt'],
    ids: itemIds,
    changes,
  });
}

export async function addItemTags(connection, itemIds, tags, updatedAt) {
  for (const { tag, tagKey, searchText } of tags.map(buildTagColumns)) {
    await connection.runAsync(
      `INSERT OR IGNORE INTO ItemTag (itemId, tag, tagKey, searchText)
       SELECT id, ?, ?, ? FROM Item WHERE id ${IN_JSON_LIST}`,
      [tag, tagKey, searchText, JSON.stringify(itemIds)],
    );
  }
  await updateItems(connection, itemIds, { updatedAt });
}

export async function removeItemTag(connection, itemIds, tag, updatedAt) {
  await connection.runAsync(`DELETE FROM ItemTag WHERE tagKey = ? AND itemId ${IN_JSON_LIST}`, [
    buildIdentityKey(tag),
    JSON.stringify(itemIds),
  ]);
  await updateItems(connection, itemIds, { updatedAt });
}

/** Returns the image paths that the deleted items referred to. */
export async function deleteItemRows(connection, itemIds) {
  const deletedRows = await connection.getAllAsync(
    `DELETE FROM Item WHERE id ${IN_JSON_LIST} RETURNING imagePath, thumbPath`,
    [JSON.stringify(itemIds)],
  );
  return deletedRows.flatMap(({ imagePath, thumbPath }) => [imagePath, thumbPath]);
}
