// Writes the backup file, one row or one image at a time.
import { lightFormat } from 'date-fns/lightFormat';

import { readAllTables } from '@/database/backupRepository';
import { listReferencedImagePaths } from '@/database/imageRepository';
import { AppError } from '@/domain/appError';
import { countBackupContents, mapImagePaths } from '@/domain/backup/backupContents';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/backupSchema';

import { assertAvailableSpace, classifyWriteError } from './diskSpace';
import { createExportUri } from './exportFiles';
import { getImageUri, tryCleanup } from './imageFiles';
import { createCheckpoint } from './scheduling';
import { changeSettings } from './settings';

const BASE64_SIZE_RATIO = 4 / 3;

/** Returns the tables and the sizes of their images. A missing image's references become null. */
async function takeSnapshot(context, awaitCheckpoint) {
  const [tables, imagePaths] = await context.database.read(async (connection) => [
    await readAllTables(connection),
    await listReferencedImagePaths(connection),
  ]);
  const byteCountsByPath = new Map();
  for (const imagePath of imagePaths) {
    const byteCount = await context.fileStore.getByteCount(getImageUri(context, imagePath));
    if (byteCount > 0) byteCountsByPath.set(imagePath, byteCount);
    await awaitCheckpoint();
  }
  return {
    tables: mapImagePaths(tables, (path) => (byteCountsByPath.has(path) ? path : null)),
    byteCountsByPath,
    missingImageCount: imagePaths.length - byteCountsByPath.size,
  };
}

async function writeArray(writer, elements, serializeElement) {
  await writer.writeText('[');
  for (const [index, element] of elements.entries()) {
    await writer.writeText(`${index === 0 ? '' : ','}\n${await serializeElement(element, index)}`);
  }
  await writer.writeText(']');
}

async function writeDocument(
  context,
  writer,
  snapshot,
  { createdAt, awaitCheckpoint, onProgress },
) {
  const { fileStore } = context;
  const { items, quotes, ...smallTables } = snapshot.tables;
  const images = [...snapshot.byteCountsByPath];

  async function serializeRow(row) {
    await awaitCheckpoint();
    return JSON.stringify(row);
  }

  async function serializeImage([path, byteCount], index) {
    onProgress?.({ processedCount: index, totalCount: images.length });
    const uri = getImageUri(context, path);
    const md5 = await fileStore.getMd5(uri);
    return serializeRow({ path, byteCount, md5, base64: await fileStore.readBase64(uri) });
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt };
  // Dropping the closing brace leaves each object open for the members that follow.
  await writer.writeText(JSON.stringify(header).slice(0, -1));
  await writer.writeText(`,\n"tables":${JSON.stringify(smallTables).slice(0, -1)},\n"items":`);
  await writeArray(writer, items, serializeRow);
  await writer.writeText(',\n"quotes":');
  await writeArray(writer, quotes, serializeRow);
  await writer.writeText('},\n"images":');
  await writeArray(writer, images, serializeImage);
  await writer.writeText('}\n');
}

/**
 * Writes a backup to the cache. Returns { uri, mimeType, createdAt, byteCount, missingImageCount }
 * and the counts of countBackupContents. onProgress receives { processedCount, totalCount } images.
 */
export function createBackup(context, { signal, onProgress } = {}) {
  const { clock, fileStore, imageMutex } = context;
  // Holding imageMutex keeps the snapshot's images from being deleted before they are read.
  return imageMutex.runExclusive(async () => {
    const now = clock.getNow();
    const createdAt = now.toISOString();
    const awaitCheckpoint = createCheckpoint(signal);
    const snapshot = await takeSnapshot(context, awaitCheckpoint);
    const imageByteCount = [...snapshot.byteCountsByPath.values()].reduce(
      (sum, byteCount) => sum + byteCount,
      0,
    );
    await assertAvailableSpace(fileStore, imageByteCount * BASE64_SIZE_RATIO);

    const title = `Tallytag-backup-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}`;
    const uri = await createExportUri(context, title, 'json');
    try {
      const writer = await fileStore.openWriter(uri);
      await writeDocument(context, writer, snapshot, {
        createdAt,
        awaitCheckpoint,
        onProgress,
      }).finally(writer.close);
      return {
        uri,
        mimeType: 'application/json',
        createdAt,
        byteCount: await fileStore.getByteCount(uri),
        missingImageCount: snapshot.missingImageCount,
        ...countBackupContents(snapshot.tables),
      };
    } catch (error) {
      const writeError = await classifyWriteError(fileStore, error);
      await tryCleanup(fileStore.deleteFile(uri));
      throw writeError;
    }
  });
}

/** Copies backup to a directory that the user picked, and records it as the last saved backup. */
export async function saveBackupToDirectory(context, backup, directoryUri) {
  try {
    await context.fileStore.copyToDirectory(backup.uri, directoryUri);
  } catch (error) {
    throw new AppError('backupNotSaved', `Cannot copy to ${directoryUri}`, { cause: error });
  }
  await changeSettings(context, { lastBackupAt: backup.createdAt });
}
