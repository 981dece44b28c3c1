// Full-screen errors: a render that crashed, and a database that does not open.
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FullEmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/context/ServicesContext';
import { useRestart } from '@/context/StorageContext';
import { useActionRunner } from '@/hooks/useActionRunner';
import { restoreIntoNewStorage } from '@/operations/restoreBackup';

import { useRestoreFlow } from './settings/useRestoreFlow';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <FullEmptyState
        illustration="error"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={resetErrorBoundary} />
      </FullEmptyState>
    </Screen>
  );
}

export function DatabaseErrorScreen({ error }) {
  const { t } = useTranslation();
  const services = useServices();
  const restartSession = useRestart();
  const { runAction, runningActionName } = useActionRunner('restoreFailed');
  const startRestore = useRestoreFlow((backupUri, options) =>
    restoreIntoNewStorage(services, backupUri, options),
  );
  const errorCode = error.code === 'databaseTooNew' ? error.code : 'databaseUnreadable';

  return (
    <Screen title={t('common.appName')}>
      <FullEmptyState
        illustration="error"
        title={t('states.databaseErrorTitle')}
        message={t(`errors.${errorCode}`)}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          isBusy={runningActionName === 'retry'}
          onPress={() => runAction('retry', restartSession)}
        />
        <Button
          label={t('restore.title')}
          variant="secondary"
          onPress={() => runAction('restore', startRestore)}
        />
      </FullEmptyState>
    </Screen>
  );
}
