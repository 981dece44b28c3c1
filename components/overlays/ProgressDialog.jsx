// Counted progress of a job that the user waits for, with Cancel.
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { useOverlays } from '@/context/OverlayContext';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

function ProgressDialog({ store, onCancel }) {
  const { t } = useTranslation();
  const { title, unit, processedCount, totalCount, isCancellable } = useStore(store);
  const cancel = () => isCancellable && onCancel();
  return (
    <Dialog
      title={title}
      onCancel={cancel}
      actions={
        isCancellable && <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
      }
    >
      <ProgressBar label={title} fraction={totalCount > 0 ? processedCount / totalCount : 0} />
      <AppText color="textSecondary" isNumeric>
        {totalCount > 0 && isCancellable
          ? t(`progress.${unit}`, { processedCount, totalCount })
          : t('progress.working')}
      </AppText>
    </Dialog>
  );
}

/**
 * Returns runWithProgress({ title, unit }, runJob). runJob receives { signal, onProgress }, and
 * onProgress takes any of { processedCount, totalCount, title, isCancellable }.
 */
export function useProgressDialog() {
  const { openOverlay } = useOverlays();

  return async function runWithProgress(initialState, runJob) {
    const abortController = new AbortController();
    const store = createStore(() => ({
      processedCount: 0,
      totalCount: 0,
      isCancellable: true,
      ...initialState,
    }));
    const overlay = openOverlay(ProgressDialog, { store, onCancel: () => abortController.abort() });
    try {
      return await runJob({ signal: abortController.signal, onProgress: store.setState });
    } finally {
      overlay.close();
    }
  };
}
