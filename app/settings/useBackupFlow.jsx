// Creates a backup, and then saves or shares it.
import { useTranslation } from 'react-i18next';

import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { useProgressDialog } from '@/components/overlays/ProgressDialog';
import { useStorage } from '@/context/StorageContext';
import { useToast } from '@/hooks/useToast';
import { createBackup, saveBackupToDirectory } from '@/operations/createBackup';
import { toMegabytes } from '@/operations/diskSpace';
import { tryCleanup } from '@/operations/imageFiles';

import { BackupCounts } from './BackupCounts';

export function useBackupFlow() {
  const { t } = useTranslation();
  const storage = useStorage();
  const { askChoice } = useChoiceDialog();
  const { showSuccess, showError } = useToast();
  const runWithProgress = useProgressDialog();

  function askForDestination(backup) {
    const { byteCount, missingImageCount } = backup;
    const messages = [
      t('backup.readyMessage', { megabytes: toMegabytes(byteCount) }),
      missingImageCount > 0 && t('backup.missingImages', { count: missingImageCount }),
    ];
    return askChoice({
      title: t('backup.readyTitle'),
      message: messages.filter(Boolean).join('\n\n'),
      content: <BackupCounts title={t('restore.inBackup')} counts={backup} />,
      choices: [
        { value: 'save', label: t('backup.saveToDirectory'), icon: 'folder-open-outline' },
        { value: 'share', label: t('backup.share'), icon: 'share-outline', variant: 'secondary' },
      ],
    });
  }

  /** Resolves to false if the user cancelled the picker or the copy failed. */
  async function saveToDirectory(backup) {
    try {
      const directoryUri = await storage.documentPicker.pickDirectory();
      if (!directoryUri) return false;
      await runWithProgress({ title: t('backup.saving'), isCancellable: false }, () =>
        saveBackupToDirectory(storage, backup, directoryUri),
      );
    } catch (error) {
      await showError(error, 'backupNotSaved');
      return false;
    }
    showSuccess(t('backup.saved'));
    return true;
  }

  return async function startBackup() {
    const backup = await runWithProgress({ title: t('backup.creating'), unit: 'images' }, (job) =>
      createBackup(storage, job),
    );
    let destination = await askForDestination(backup);
    while (destination === 'save' && !(await saveToDirectory(backup))) {
      destination = await askForDestination(backup);
    }
    // The receiving app may read a shared file later, so only an unshared one is deleted now.
    if (destination === 'share') await storage.shareSheet.shareFile(backup.uri, backup.mimeType);
    else await tryCleanup(storage.fileStore.deleteFile(backup.uri));
  };
}
