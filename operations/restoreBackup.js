// Replaces all data with a backup's. Each function returns false when the user declines.
// options: { signal, onProgress, confirmRestore({ createdAt, backupCounts, storedCounts }) }.
import {
  countStoredContents,
  isDatabaseIntact,
  replaceAllTables,
} from '@/database/backupRepository';
import { updateSettings } from '@/database/settingsRepository';
import { countBackupContents } from '@/domain/backup/backupContents';

import { classifyWriteError } from './diskSpace';
import { deleteOrphanedImages, tryCleanup } from './imageFiles';
import { stageBackup } from './stageBackup';
import { activateGeneration, getActiveGeneration, openStorageGeneration } from './storage';

function restoreInPlace(context, backupUri, options) {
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
  const isRestored = await restoreInPlace(context, backupUri, {
    ...options,
    confirmRestore: (preview) => options.confirmRestore({ ...preview, storedCounts: null }),
  }).finally(context.database.close);
  if (isRestored) await activateGeneration(services, generation);
  return isRestored;
}

/** A database can open and still have damaged pages, whose rows could not be replaced. */
export async function restoreBackup(context, backupUri, options) {
  return (await context.database.read(isDatabaseIntact))
    ? restoreInPlace(context, backupUri, options)
    : restoreIntoNewStorage(context, backupUri, options);
}
