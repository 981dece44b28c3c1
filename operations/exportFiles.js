// Locates exported files. They stay in the cache until the next start, because the app that
// receives a share may read the file after the share sheet has closed.
import { buildFileName, joinUri } from '@/domain/files';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** Returns an unused URI that ends in the readable file name. */
export async function createExportUri({ fileStore, generateId }, title, extension) {
  const exportsUri = joinUri(fileStore.cacheDirectoryUri, EXPORT_DIRECTORY_NAME);
  const directoryUri = joinUri(exportsUri, generateId());
  await fileStore.createDirectory(directoryUri);
  return joinUri(directoryUri, buildFileName(title, extension));
}
