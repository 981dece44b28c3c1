// Runs a query, and runs it again after each write to one of its topics.
import { useCallback, useEffect, useState } from 'react';

import { useStorage } from '@/context/StorageContext';

function replaceData(_previousData, loadedData) {
  return loadedData;
}

/**
 * runQuery(connection) and mergeData(previousData, loadedData) must be stable functions.
 * `data` is undefined until the first result, and keeps the previous result during a reload.
 */
export function useDatabaseQuery(topics, runQuery, mergeData = replaceData) {
  const { database } = useStorage();
  const [result, setResult] = useState({ data: undefined, error: null });
  const [reloadCount, setReloadCount] = useState(0);
  const topicsKey = topics.join();

  useEffect(() => {
    let isCurrent = true;
    async function loadData() {
      try {
        const loadedData = await database.read(runQuery);
        if (isCurrent)
          setResult(({ data }) => ({ data: mergeData(data, loadedData), error: null }));
      } catch (error) {
        if (isCurrent) setResult({ data: undefined, error });
      }
    }

    loadData();
    const unsubscribe = database.subscribe(topicsKey.split(','), loadData);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, topicsKey, runQuery, mergeData, reloadCount]);

  const reloadData = useCallback(() => {
    setResult(({ data }) => ({ data, error: null }));
    setReloadCount((count) => count + 1);
  }, []);
  const updateData = useCallback(
    (transformData) =>
      setResult(({ data, error }) => ({ data: data && transformData(data), error })),
    [],
  );
  return { ...result, reloadData, updateData };
}
