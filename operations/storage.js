// Opens the storage: one database and its image directory.
//
// A restore over an unreadable or damaged database must leave its files as they are, so it
// fills a new generation of storage. Creating that generation's marker file activates it.
import { Mutex } from 'async-mutex';

import { openDatabase } from '@/database/openDatabase';
import { getSettings, insertInitialSettings } from '@/database/settingsRepository';
import { joinUri } from '@/domain/files';
import { getInitialCurrencies } from '@/domain/settings';

const FIRST_GENERATION = 1;

function getMarkerDirectoryUri({ fileStore, storageName }) {
  return joinUri(fileStore.documentDirectoryUri, `${storageName}-generations`);
}

function getImageDirectoryUri({ fileStore, storageName }, generation) {
  return joinUri(fileStore.documentDirectoryUri, `${storageName}-${generation}-images`);
}

export async function getActiveGeneration(services) {
  const markerNames = await services.fileStore.listFileNames(getMarkerDirectoryUri(services));
  return Math.max(FIRST_GENERATION, ...markerNames.map(Number).filter(Number.isInteger));
}

export async function activateGeneration(services, generation) {
  const markerDirectoryUri = getMarkerDirectoryUri(services);
  await services.fileStore.createDirectory(markerDirectoryUri);
  await services.fileStore.writeText(joinUri(markerDirectoryUri, String(generation)), '');
}

/**
 * Returns the context that operations take: the services plus generation, database,
 * imageDirectoryUri and imageMutex. Code that adds, deletes or copies out images holds the mutex.
 */
export async function openStorageGeneration(services, generation) {
  const { databaseDriver, fileStore, locale, storageName } = services;
  const database = await openDatabase(databaseDriver, `${storageName}-${generation}.db`);
  const imageDirectoryUri = getImageDirectoryUri(services, generation);
  try {
    if ((await database.read(getSettings)) === null) {
      await database.write([], (connection) =>
        insertInitialSettings(connection, getInitialCurrencies(locale.currencyCode)),
      );
    }
    await fileStore.createDirectory(imageDirectoryUri);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...services, generation, database, imageDirectoryUri, imageMutex: new Mutex() };
}

/** Returns the active generation's context, which is openedStorage if that is still the one. */
export async function openStorage(services, openedStorage) {
  const generation = await getActiveGeneration(services);
  if (openedStorage?.generation === generation) return openedStorage;
  // An interrupted recovery leaves images in a generation that was never activated.
  await services.fileStore.deleteDirectory(getImageDirectoryUri(services, generation + 1));
  return openStorageGeneration(services, generation);
}
