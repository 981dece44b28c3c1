// Counted progress of a job that the user waits for, with Cancel.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useOverlays } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Dialog } from './Dialog';

function ProgressDialog({ store, onCancel }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, unit, processedCount, totalCount, isCancellable } = useStore(store);
  const isCounted = totalCount > 0;
  const cancelJob = () => isCancellable && onCancel();
  return (
    <Dialog
      title={title}
      onCancel={cancelJob}
      actions={
        isCancellable && (
          <Button label={t('common.cancel')} variant="secondary" isCompact onPress={cancelJob} />
        )
      }
    >
      {isCounted ? (
        <>
          <ProgressBar label={title} fraction={processedCount / totalCount} />
          <AppText color="textSecondary" isNumeric>
            {t(`progress.${unit}`, { processedCount, totalCount })}
          </AppText>
        </>
      ) : (
        <Row>
          <ActivityIndicator color={colors.primary} aria-label={title} />
          <AppText color="textSecondary" style={styles.message}>
            {t('progress.working')}
          </AppText>
        </Row>
      )}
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
      overlay.closeOverlay();
    }
  };
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
