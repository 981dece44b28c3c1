// Imports picked photos in the background, with its progress in the Items store.
import { useTranslation } from 'react-i18next';

import { useItemsStore } from '@/context/ItemsStoreContext';
import { useStorage } from '@/context/StorageContext';
import { EMPTY_ITEM_FILTER } from '@/domain/items';
import { importPhotos } from '@/operations/photos';

import { useToast } from './useToast';

/** Returns importPhotos bound to the storage and language. It reports skipped photos in a toast. */
export function useImportPhotos() {
  const { t } = useTranslation();
  const storage = useStorage();
  const { showProblem } = useToast();

  return async function importNamedPhotos(pickedUris, options) {
    const formatName = (number) => t('items.defaultName', { number });
    const result = await importPhotos(storage, pickedUris, { ...options, formatName });
    if (result.failedCount > 0) showProblem(t('import.skipped', { count: result.failedCount }));
    return result;
  };
}

export function useBackgroundImport() {
  const store = useItemsStore();
  const importNamedPhotos = useImportPhotos();
  const { showError } = useToast();

  return async function startImport(pickedUris) {
    if (pickedUris.length === 0) return;
    const abortController = new AbortController();
    const updateImport = (changes) =>
      store.setState(({ photoImport }) => ({ photoImport: { ...photoImport, ...changes } }));

    // A filter or another order would hide the new cards.
    store.setState({ filter: EMPTY_ITEM_FILTER, sortOrder: 'newest' });
    updateImport({
      itemIds: [],
      processedCount: 0,
      failedCount: 0,
      isRunning: true,
      cancelImport: () => abortController.abort(),
    });
    try {
      const { signal } = abortController;
      updateImport(await importNamedPhotos(pickedUris, { signal, onProgress: updateImport }));
    } catch (error) {
      await showError(error, 'importFailed');
    } finally {
      updateImport({ isRunning: false });
    }
  };
}
