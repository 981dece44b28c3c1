// The rows that create and restore a backup.
import { useTranslation } from 'react-i18next';

import { useItemsStore } from '@/context/ItemsStoreContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useToast } from '@/hooks/useToast';
import { restoreBackup } from '@/operations/restoreBackup';

import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { useBackupFlow } from './useBackupFlow';
import { useRestoreFlow } from './useRestoreFlow';

export function BackupSettings() {
  const { t } = useTranslation();
  const storage = useStorage();
  const itemsStore = useItemsStore();
  const { lastBackupAt } = useSettings();
  const formatDayLabel = useDayLabel();
  const { showProblem } = useToast();
  const { runAction } = useActionRunner('backupFailed');
  const startBackup = useBackupFlow();
  const startRestore = useRestoreFlow((backupUri, options) =>
    restoreBackup(storage, backupUri, options),
  );

  function runUnlessImporting(name, action) {
    if (itemsStore.getState().photoImport?.isRunning) showProblem(t('backup.waitForImport'));
    else runAction(name, action);
  }

  return (
    <SettingsGroup title={t('settings.dataGroup')}>
      <SettingsRow
        icon="archive-outline"
        label={t('backup.title')}
        description={
          lastBackupAt
            ? t('backup.lastSaved', { day: formatDayLabel(lastBackupAt) })
            : t('backup.neverSaved')
        }
        onPress={() => runUnlessImporting('backup', startBackup)}
      />
      <SettingsRow
        icon="arrow-undo-outline"
        label={t('restore.title')}
        onPress={() => runUnlessImporting('restore', startRestore)}
      />
    </SettingsGroup>
  );
}
