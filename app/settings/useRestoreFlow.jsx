// Picks a backup, shows what it holds beside what it replaces, restores it and reloads the app.
import { useTranslation } from 'react-i18next';

import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { useProgressDialog } from '@/components/overlays/ProgressDialog';
import { Columns } from '@/components/Row';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useRestart } from '@/context/StorageContext';
import { toCalendarDay } from '@/domain/calendarDays';
import { useToast } from '@/hooks/useToast';
import { tryCleanup } from '@/operations/imageFiles';

import { BackupCounts } from './BackupCounts';

/** restoreFile(backupUri, options) calls a function of operations/restoreBackup.js. */
export function useRestoreFlow(restoreFile) {
  const { t } = useTranslation();
  const { documentPicker, fileStore } = useServices();
  const { formatDay, formatTime } = useFormatter();
  const { askChoice, confirmAction } = useChoiceDialog();
  const { describeError, showSuccess } = useToast();
  const runWithProgress = useProgressDialog();
  const restartSession = useRestart();

  function askToReplace({ createdAt, backupCounts, storedCounts }) {
    const date = new Date(createdAt);
    const madeAt = { day: formatDay(toCalendarDay(date)), time: formatTime(date) };
    return confirmAction({
      title: t('restore.confirmTitle'),
      message: t(storedCounts ? 'restore.replaceMessage' : 'restore.recoverMessage', madeAt),
      content: (
        <Columns minColumnWidth={110}>
          <BackupCounts title={t('restore.inBackup')} counts={backupCounts} />
          {storedCounts && (
            <BackupCounts
              title={t('restore.onPhone')}
              counts={storedCounts}
              background="errorContainer"
            />
          )}
        </Columns>
      ),
      confirmLabel: t(storedCounts ? 'restore.replace' : 'restore.recover'),
      isDestructive: storedCounts !== null,
    });
  }

  function restoreWithProgress(backupUri) {
    return runWithProgress({ title: t('restore.checking'), unit: 'megabytes' }, (job) =>
      restoreFile(backupUri, {
        ...job,
        async confirmRestore(preview) {
          const isConfirmed = await askToReplace(preview);
          if (isConfirmed)
            job.onProgress({ title: t('restore.restoring'), totalCount: 0, isCancellable: false });
          return isConfirmed;
        },
      }),
    );
  }

  return async function startRestore() {
    const file = await documentPicker.pickFile();
    if (!file) return;
    try {
      if (!(await restoreWithProgress(file.uri))) return;
      await restartSession();
      showSuccess(t('restore.done'));
    } catch (error) {
      if (error.code === 'cancelled') return;
      await askChoice({
        title: t('restore.failedTitle'),
        message: await describeError(error, 'restoreFailed'),
        cancelLabel: t('common.ok'),
      });
    } finally {
      if (file.isTemporaryCopy) await tryCleanup(fileStore.deleteFile(file.uri));
    }
  };
}
