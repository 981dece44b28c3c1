// Prepares picked photos and imports them as items.
import { MAX_PICKED_PHOTO_COUNT } from '@/constants/limits';
import { saveItems, updateItems } from '@/database/itemRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import { AppError } from '@/domain/appError';
import { createItem } from '@/domain/items';

import { classifyWriteError } from './diskSpace';
import { tryCleanup, writeRowsWithImages } from './imageFiles';

const FULL_IMAGE_OPTIONS = { maxSide: 1600, format: 'jpeg', quality: 0.7 };
const THUMBNAIL_OPTIONS = { maxSide: 400, format: 'jpeg', quality: 0.7 };
const LOGO_OPTIONS = { maxSide: 400, format: 'png', quality: 1 };

function deleteCacheFiles({ fileStore }, uris) {
  return tryCleanup(Promise.all(uris.map((uri) => fileStore.deleteFile(uri))));
}

async function resizeImage({ imageProcessor, fileStore }, sourceUri, options) {
  try {
    return await imageProcessor.createResizedCopy(sourceUri, options);
  } catch (error) {
    const writeError = await classifyWriteError(fileStore, error);
    if (writeError instanceof AppError) throw writeError;
    throw new AppError('photoUnreadable', `Cannot decode ${sourceUri}`, { cause: error });
  }
}

/** Returns the cache files { imageUri, thumbUri }, and deletes the picker's copy. */
export async function preparePhoto(context, pickedUri) {
  try {
    const imageUri = await resizeImage(context, pickedUri, FULL_IMAGE_OPTIONS);
    return { imageUri, thumbUri: await resizeImage(context, imageUri, THUMBNAIL_OPTIONS) };
  } finally {
    await deleteCacheFiles(context, [pickedUri]);
  }
}

/** Replaces the logo with the picked image, or removes it when pickedUri is null. */
export async function replaceLogo(context, pickedUri) {
  const sourceUris = pickedUri ? [await resizeImage(context, pickedUri, LOGO_OPTIONS)] : [];
  await writeRowsWithImages(
    context,
    { changedTopics: ['settings'], sourceUris },
    async (connection, [logoPath = null]) => {
      const previousSettings = await getSettings(connection);
      await updateSettings(connection, { logoPath });
      return [previousSettings.logoPath];
    },
  );
}

async function importPhoto(context, pickedUri, { id, createdAt, currency, formatName }) {
  const { imageUri, thumbUri } = await preparePhoto(context, pickedUri);
  const sourceUris = [imageUri, thumbUri];
  try {
    await writeRowsWithImages(
      context,
      { changedTopics: ['items'], sourceUris },
      async (connection, [imagePath, thumbPath]) => {
        const { nextItemNumber, importCurrency, baseCurrency } = await getSettings(connection);
        const item = createItem({
          id,
          name: formatName(nextItemNumber),
          imagePath,
          thumbPath,
          currency: currency ?? importCurrency ?? baseCurrency,
          createdAt,
          updatedAt: createdAt,
        });
        await saveItems(connection, [item]);
        await updateSettings(connection, { nextItemNumber: nextItemNumber + 1 });
        return [];
      },
    );
  } finally {
    await deleteCacheFiles(context, sourceUris);
  }
}

/**
 * Imports one photo at a time, each in its own transaction, and skips those that do not decode.
 * Any other error stops the import and keeps the finished items. Without `currency`, items take
 * the import currency of the moment. onProgress receives what the function returns:
 * { itemIds, processedCount, failedCount }, where itemIds includes the ids of photos still to come.
 */
export async function importPhotos(
  context,
  pickedUris,
  { currency, formatName, signal, onProgress },
) {
  const createdAt = context.clock.getNow().toISOString();
  const itemIds = pickedUris.map(() => context.generateId());
  const progress = { itemIds, processedCount: 0, failedCount: 0 };
  try {
    if (pickedUris.length > MAX_PICKED_PHOTO_COUNT) {
      throw new AppError(
        'tooManyPhotos',
        `Photo count ${pickedUris.length} exceeds the limit of ${MAX_PICKED_PHOTO_COUNT}`,
      );
    }
    for (const [index, pickedUri] of pickedUris.entries()) {
      onProgress?.({ ...progress });
      if (signal?.aborted) break;
      try {
        const id = itemIds[index];
        await importPhoto(context, pickedUri, { id, createdAt, currency, formatName });
      } catch (error) {
        if (error.code !== 'photoUnreadable') throw error;
        progress.failedCount += 1;
      }
      progress.processedCount += 1;
    }
    return progress;
  } finally {
    await deleteCacheFiles(context, pickedUris.slice(progress.processedCount));
  }
}

/** Sets the currency of an import's items, of its photos still to come, and of later imports. */
export function changeImportCurrency({ database, clock }, itemIds, currency) {
  return database.write(['items', 'settings'], async (connection) => {
    await updateSettings(connection, { importCurrency: currency });
    await updateItems(connection, itemIds, { currency, updatedAt: clock.getNow().toISOString() });
  });
}
