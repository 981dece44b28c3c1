// A list query whose row limit grows as the user scrolls.
import { useCallback, useState } from 'react';

import { FIRST_PAGE_ROW_COUNT } from '@/constants/paging';

import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * listRows(connection, limit) must be stable; a new function starts again at the first page.
 * Each page doubles the limit and reloads from the top. Unlike an offset, that cannot skip or
 * repeat rows after a write, and the total work stays linear.
 */
export function usePagedQuery(topics, listRows, mergeRows) {
  const [page, setPage] = useState({ listRows, limit: FIRST_PAGE_ROW_COUNT });
  if (page.listRows !== listRows) setPage({ listRows, limit: FIRST_PAGE_ROW_COUNT });
  const { limit } = page;

  const runQuery = useCallback((connection) => listRows(connection, limit), [listRows, limit]);
  const query = useDatabaseQuery(topics, runQuery, mergeRows);
  const hasMore = query.data !== undefined && query.data.length >= limit;

  const loadMore = useCallback(() => {
    if (hasMore) setPage({ listRows, limit: limit * 2 });
  }, [hasMore, listRows, limit]);

  return { ...query, hasMore, loadMore };
}
