// Reads and validates a backup, and writes its images under new names. No row changes here.
import { AppError } from '@/domain/appError';
import { mapImagePaths, parseBackupBody } from '@/domain/backup/backupContents';
import { createBackupParser } from '@/domain/backup/backupParser';
import { backupImageSchema } from '@/domain/backup/backupSchema';

import { assertAvailableSpace, toMegabytes } from './diskSpace';
import { generateImagePath, getImageUri } from './imageFiles';
import { createCheckpoint } from './scheduling';

const READ_CHUNK_BYTE_COUNT = 256 * 1024;
const DECODED_SIZE_RATIO = 3 / 4;

/** Returns false if the entry is malformed, repeated, or differs from its size or checksum. */
async function stageImage(context, entry, stagedPaths) {
  const { fileStore } = context;
  const { success, data: image } = backupImageSchema.safeParse(entry);
  if (!success || stagedPaths.has(image.path)) return false;

  const stagedPath = generateImagePath(context, image.path);
  const uri = getImageUri(context, stagedPath);
  stagedPaths.set(image.path, stagedPath);
  await fileStore.writeBase64(uri, image.base64);
  return (
    (await fileStore.getByteCount(uri)) === image.byteCount &&
    (await fileStore.getMd5(uri)) === image.md5
  );
}

async function readDocument(context, reader, { byteCount, signal, onProgress }) {
  const parser = createBackupParser();
  const awaitCheckpoint = createCheckpoint(signal);
  const stagedPaths = new Map();
  let areImagesValid = true;
  let readByteCount = 0;

  let chunk = await reader.readBytes(READ_CHUNK_BYTE_COUNT);
  while (chunk.length > 0) {
    const imageEntries = parser.parseChunk(chunk);
    // Checking after the first chunk reports a large file of another kind as unrecognised.
    if (readByteCount === 0) {
      await assertAvailableSpace(context.fileStore, byteCount * DECODED_SIZE_RATIO);
    }
    for (const entry of imageEntries) {
      areImagesValid = areImagesValid && (await stageImage(context, entry, stagedPaths));
    }
    readByteCount += chunk.length;
    onProgress?.({
      processedCount: toMegabytes(readByteCount),
      totalCount: toMegabytes(byteCount),
    });
    await awaitCheckpoint();
    chunk = await reader.readBytes(READ_CHUNK_BYTE_COUNT);
  }

  // The version may follow the images, and a newer version explains unexpected image entries.
  const document = parser.finishDocument();
  if (!areImagesValid) throw new AppError('backupImageDamaged', 'An image failed verification');
  return { document, stagedPaths };
}

/** Returns { createdAt, tables } with staged image paths. The caller holds imageMutex. */
export async function stageBackup(context, backupUri, { signal, onProgress }) {
  const byteCount = await context.fileStore.getByteCount(backupUri);
  const reader = await context.fileStore.openReader(backupUri);
  const { document, stagedPaths } = await readDocument(context, reader, {
    byteCount,
    signal,
    onProgress,
  }).finally(reader.close);

  const { createdAt, tables } = parseBackupBody(document);
  function getStagedPath(path) {
    if (!stagedPaths.has(path)) throw new AppError('backupImageDamaged', `Missing image ${path}`);
    return stagedPaths.get(path);
  }
  return { createdAt, tables: mapImagePaths(tables, getStagedPath) };
}
