// Opens the storage at start-up and keeps the settings current.
import { useCallback, useEffect, useState } from 'react';

import { getSettings } from '@/database/settingsRepository';
import { openStorage } from '@/operations/storage';

/** Takes the storage or a promise of it, so that a failure to open also becomes { error }. */
async function loadSession(storageOrPromise) {
  try {
    const storage = await storageOrPromise;
    return { storage, settings: await storage.database.read(getSettings) };
  } catch (error) {
    return { error };
  }
}

/**
 * session is null while loading, then { storage, settings, key } or { error, key }.
 * restartSession retries a failed open, or reloads after a restore, and changes the key.
 */
export function useStorageSession(services) {
  const [session, setSession] = useState(null);
  const storage = session?.storage;

  useEffect(() => {
    loadSession(openStorage(services)).then((loadedSession) =>
      setSession({ ...loadedSession, key: 0 }),
    );
  }, [services]);

  useEffect(
    () =>
      storage?.database.subscribe(['settings'], async () => {
        const loadedSession = await loadSession(storage);
        setSession(({ key }) => ({ ...loadedSession, key }));
      }),
    [storage],
  );

  const restartSession = useCallback(async () => {
    const loadedSession = await loadSession(openStorage(services, storage));
    setSession(({ key }) => ({ ...loadedSession, key: key + 1 }));
  }, [services, storage]);

  return { session, restartSession };
}
