// The loaded quote rows and the overview for a search.
import { useCallback } from 'react';

import { getQuoteOverview, listQuoteSummaries } from '@/database/quoteQueries';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';

export function useQuoteList({ searchText, status, today }) {
  const listRows = useCallback(
    (connection, limit) =>
      listQuoteSummaries(connection, { filter: { searchText, status, today }, limit }),
    [searchText, status, today],
  );
  return usePagedQuery(['quotes'], listRows);
}

export function useQuoteOverview({ searchText, today }) {
  const runQuery = useCallback(
    (connection) => getQuoteOverview(connection, { searchText, today }),
    [searchText, today],
  );
  return useDatabaseQuery(['quotes'], runQuery);
}
