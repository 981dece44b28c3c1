// Replaces all data with a backup's. Both functions return false when the user declines.
// options: { signal, onProgress, confirmRestore({ createdAt, backupCounts, storedCounts }) }.
import { countStoredContents, replaceAllTables } from '@/database/backupRepository';
import { updateSettings } from '@/database/settingsRepository';
import { countBackupContents } from '@/domain/backup/backupContents';

import { classifyWriteError } from './diskSpace';
import { deleteOrphanedImages, tryCleanup } from './imageFiles';
import { stageBackup } from './stageBackup';
import { activateGeneration, getActiveGeneration, openStorageGeneration } from './storage';

export function restoreBackup(context, backupUri, options) {
  const { appVersion, database, fileStore, imageMutex } = context;
  return imageMutex.runExclusive(async () => {
    try {
      const { createdAt, tables } = await stageBackup(context, backupUri, options);
      const backupCounts = countBackupContents(tables);
      const storedCounts = await database.read(countStoredContents);
      if (!(await options.confirmRestore({ createdAt, backupCounts, storedCounts }))) return false;

      // The caller reloads every screen afterwards, so no topic is notified.
      await database.write([], async (connection) => {
        await replaceAllTables(connection, tables);
        await updateSettings(connection, { lastBackupAt: createdAt, lastSeenVersion: appVersion });
      });
      return true;
    } catch (error) {
      throw await classifyWriteError(fileStore, error);
    } finally {
      // After a commit the orphans are the old images. Otherwise they are the staged ones.
      await tryCleanup(deleteOrphanedImages(context));
    }
  });
}

/** Restores into a new storage generation, leaving an unreadable database and its images as is. */
export async function restoreIntoNewStorage(services, backupUri, options) {
  const generation = (await getActiveGeneration(services)) + 1;
  const context = await openStorageGeneration(services, generation);
  const isRestored = await restoreBackup(context, backupUri, {
    ...options,
    confirmRestore: (preview) => options.confirmRestore({ ...preview, storedCounts: null }),
  }).finally(context.database.close);
  if (isRestored) await activateGeneration(services, generation);
  return isRestored;
}
