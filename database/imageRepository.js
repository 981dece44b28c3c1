// Which image files the rows refer to.
import { selectValues } from './sql';

export function listReferencedImagePaths(connection) {
  return selectValues(connection, 'SELECT DISTINCT path AS value FROM ImageReference');
}

/** Returns those of imagePaths that no row refers to. Null entries are skipped. */
export function listUnreferencedImagePaths(connection, imagePaths) {
  return selectValues(
    connection,
    `SELECT value FROM json_each(?)
     WHERE value IS NOT NULL AND NOT EXISTS (SELECT 1 FROM ImageReference WHERE ImageReference.path = value)`,
    [JSON.stringify(imagePaths)],
  );
}
