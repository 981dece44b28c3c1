// Detects a full disk. Native errors have no common code for it, so free space decides.
import { AppError } from '@/domain/appError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MIN_AVAILABLE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;

export function toMegabytes(byteCount) {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE);
}

export async function assertAvailableSpace(fileStore, requiredByteCount) {
  const availableByteCount = await fileStore.getAvailableByteCount();
  const missingByteCount = requiredByteCount + MIN_AVAILABLE_BYTE_COUNT - availableByteCount;
  if (missingByteCount > 0) {
    throw new AppError(
      'insufficientSpace',
      `requiredByteCount ${requiredByteCount} exceeds availableByteCount ${availableByteCount}`,
      { params: { megabytes: toMegabytes(missingByteCount) } },
    );
  }
}

/** Returns a "diskFull" error if that explains error. Call it before cleanup frees any space. */
export async function classifyWriteError(fileStore, error) {
  if (error instanceof AppError) return error;
  const isDiskFull = (await fileStore.getAvailableByteCount()) < MIN_AVAILABLE_BYTE_COUNT;
  return isDiskFull ? new AppError('diskFull', 'No space left on device', { cause: error }) : error;
}
