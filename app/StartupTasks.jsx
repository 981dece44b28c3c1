// Work that follows the first render: file cleanup, an interrupted photo pick, and What's new.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStorage } from '@/context/StorageContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useBackgroundImport } from '@/hooks/usePhotoImport';
import { useToast } from '@/hooks/useToast';
import { cleanUpAfterPreviousRun } from '@/operations/startup';

import { useWhatsNew } from './settings/useWhatsNew';

export function StartupTasks() {
  const storage = useStorage();
  const navigation = useNavigation();
  const { showError } = useToast();
  const startImport = useBackgroundImport();
  const showWhatsNewOnce = useWhatsNew();

  async function resumePreviousRun() {
    const pendingPhotoUris = await cleanUpAfterPreviousRun(storage);
    if (pendingPhotoUris.length === 0) return;
    navigation.navigate('Items');
    await startImport(pendingPhotoUris);
  }

  const runStartupTasks = useLatestCallback(() => {
    showWhatsNewOnce().catch(showError);
    resumePreviousRun().catch((error) => showError(error, 'cleanupFailed'));
  });
  useEffect(runStartupTasks, [runStartupTasks]);

  return null;
}
