// Removes what earlier runs left behind.
import { joinUri } from '@/domain/files';

import { EXPORT_DIRECTORY_NAME } from './exportFiles';
import { deleteOrphanedImages } from './imageFiles';

/** Returns the photos of an interrupted pick, whose cache files are kept for their import. */
export async function cleanUpAfterPreviousRun(context) {
  const { fileStore, imageMutex, imageProcessor, pdfRenderer, photoPicker } = context;
  const pendingPhotoUris = await photoPicker.getPendingPhotos();
  const directoryNames = [
    EXPORT_DIRECTORY_NAME,
    imageProcessor.cacheDirectoryName,
    pdfRenderer.cacheDirectoryName,
    ...(pendingPhotoUris.length === 0 ? [photoPicker.cacheDirectoryName] : []),
  ];
  for (const directoryName of directoryNames) {
    await fileStore.deleteDirectory(joinUri(fileStore.cacheDirectoryUri, directoryName));
  }
  await imageMutex.runExclusive(() => deleteOrphanedImages(context));
  return pendingPhotoUris;
}
