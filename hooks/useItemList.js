// The loaded cards and the summary for a filter.
import { useCallback } from 'react';

import { getItemSummary, listItemCards } from '@/database/itemQueries';
import { mergeReloadedItems } from '@/domain/items';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';

/** getPinnedItemId is a stable function that names the card that a reload must not move. */
export function useItemList(filter, sortOrder, getPinnedItemId) {
  const listRows = useCallback(
    (connection, limit) => listItemCards(connection, { filter, sortOrder, limit }),
    [filter, sortOrder],
  );
  const mergeRows = useCallback(
    (currentItems, reloadedItems) =>
      mergeReloadedItems(currentItems ?? [], reloadedItems, getPinnedItemId?.()),
    [getPinnedItemId],
  );
  return usePagedQuery(['items'], listRows, mergeRows);
}

export function useItemSummary({ searchText, status, tag }) {
  const runQuery = useCallback(
    (connection) => getItemSummary(connection, { searchText, status, tag }),
    [searchText, status, tag],
  );
  return useDatabaseQuery(['items', 'itemPrices'], runQuery);
}
