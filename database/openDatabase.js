// Opens a database and applies its pending migrations.
import { AppError } from '@/domain/appError';

import { createDatabase, runInTransaction } from './database';
import { MIGRATIONS } from './migrations';

// SQLite's default of 2 MB is less than one search of 10,000 items reads.
const PAGE_CACHE_KIB = 16_384;

async function migrateSchema(connection, migrations) {
  // The version is read first, so that a newer or unreadable file is never written to.
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Unsupported database version: expected at most ${migrations.length}, received ${storedVersion}`,
    );
  }

  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

export async function openDatabase(databaseDriver, fileName, migrations = MIGRATIONS) {
  const connection = await databaseDriver.openConnection(fileName);
  try {
    await migrateSchema(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
