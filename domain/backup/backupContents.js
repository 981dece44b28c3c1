// Validates and transforms the parsed contents of a backup.
import { AppError } from '../appError';
import { BACKUP_VERSION, backupBodySchema, backupHeaderSchema } from './backupSchema';

/** Throws unless document names the backup format at a version that this release reads. */
export function assertSupportedHeader(document) {
  const { success, data, error } = backupHeaderSchema.safeParse(document);
  if (!success) {
    throw new AppError('backupUnrecognised', 'Invalid format or version', { cause: error });
  }
  if (data.version > BACKUP_VERSION) {
    throw new AppError(
      'backupTooNew',
      `Unsupported backup version: expected ${BACKUP_VERSION}, received ${data.version}`,
    );
  }
}

/** Returns the validated { createdAt, tables }. */
export function parseBackupBody(document) {
  const { success, data, error } = backupBodySchema.safeParse(document);
  if (success) return data;
  const location = error.issues[0].path.join('.');
  throw new AppError('backupInvalidData', `Invalid backup value at ${location}`, {
    params: { location },
    cause: error,
  });
}

/** Returns tables with each non-null image path replaced by mapPath(path). */
export function mapImagePaths(tables, mapPath) {
  const mapOptionalPath = (path) => (path === null ? null : mapPath(path));
  return {
    ...tables,
    settings: { ...tables.settings, logoPath: mapOptionalPath(tables.settings.logoPath) },
    items: tables.items.map((item) => ({
      ...item,
      imagePath: mapOptionalPath(item.imagePath),
      thumbPath: mapOptionalPath(item.thumbPath),
    })),
    quotes: tables.quotes.map((quote) => ({
      ...quote,
      lines: quote.lines.map((line) => ({ ...line, thumbPath: mapOptionalPath(line.thumbPath) })),
    })),
  };
}

export function countBackupContents({ items, quotes }) {
  return {
    itemCount: items.length,
    photoCount: items.filter((item) => item.thumbPath !== null).length,
    quoteCount: quotes.length,
  };
}
