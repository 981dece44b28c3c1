// Keeps image files and rows consistent: a file is written before its row and deleted after it.
import { listUnreferencedImagePaths } from '@/database/imageRepository';
import { getImageFormat, joinUri } from '@/domain/files';

import { createCheckpoint } from './scheduling';

// iOS changes the document directory URI on update, so rows store paths relative to it.
export function getImageUri({ imageDirectoryUri }, imagePath) {
  return imagePath === null ? null : joinUri(imageDirectoryUri, imagePath);
}

/** Returns an unused path for a copy of sourcePath. Only the image format carries over. */
export function generateImagePath({ generateId }, sourcePath) {
  return `${generateId()}.${getImageFormat(sourcePath)}`;
}

/** Awaits cleanup whose failure must not change the result, because the next start repeats it. */
export async function tryCleanup(cleanupPromise) {
  await Promise.allSettled([cleanupPromise]);
}

/** The caller holds imageMutex. */
async function deleteUnreferencedImages(context, imagePaths, onProgress) {
  const unreferencedPaths = await context.database.read((connection) =>
    listUnreferencedImagePaths(connection, imagePaths),
  );
  const awaitCheckpoint = createCheckpoint();
  for (const [index, imagePath] of unreferencedPaths.entries()) {
    onProgress?.({ processedCount: index, totalCount: unreferencedPaths.length });
    await context.fileStore.deleteFile(getImageUri(context, imagePath));
    await awaitCheckpoint();
  }
}

/** Deletes every file that no row refers to. The caller holds imageMutex. */
export async function deleteOrphanedImages(context) {
  const imagePaths = await context.fileStore.listFileNames(context.imageDirectoryUri);
  await deleteUnreferencedImages(context, imagePaths);
}

/**
 * Copies sourceUris into the image directory, then runs writeRows(connection, addedPaths) in one
 * transaction. writeRows returns the paths that it may have released. Whether it commits or fails,
 * the added and released files that no row refers to are deleted; onProgress counts those.
 */
export function writeRowsWithImages(
  context,
  { changedTopics, sourceUris = [], onProgress },
  writeRows,
) {
  const { database, fileStore, imageMutex } = context;
  const addedPaths = sourceUris.map((sourceUri) => generateImagePath(context, sourceUri));
  return imageMutex.runExclusive(async () => {
    let releasedPaths = [];
    try {
      for (const [index, sourceUri] of sourceUris.entries()) {
        await fileStore.copyFile(sourceUri, getImageUri(context, addedPaths[index]));
      }
      releasedPaths = await database.write(changedTopics, (connection) =>
        writeRows(connection, addedPaths),
      );
    } finally {
      await tryCleanup(
        deleteUnreferencedImages(context, [...addedPaths, ...releasedPaths], onProgress),
      );
    }
  });
}
