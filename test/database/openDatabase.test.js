import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';

import { createSqlJsDriver } from '../support/sqlJsDriver';

const FILE_NAME = 'test.db';
const FIRST_MIGRATION = 'CREATE TABLE Note (text TEXT)';

function listNotes(database) {
  return database.read((connection) => connection.getAllAsync('SELECT * FROM Note'));
}

function insertNote(connection, text) {
  return connection.runAsync('INSERT INTO Note (text) VALUES (?)', [text]);
}

test('applies only the pending migrations, and keeps the rows', async () => {
  const driver = createSqlJsDriver();
  const oldDatabase = await openDatabase(driver, FILE_NAME, [FIRST_MIGRATION]);
  await oldDatabase.write([], (connection) => insertNote(connection, 'kept'));

  const database = await openDatabase(driver, FILE_NAME, [
    FIRST_MIGRATION,
    'ALTER TABLE Note ADD tag TEXT',
  ]);

  expect(await listNotes(database)).toEqual([{ text: 'kept', tag: null }]);
});

test('leaves the file untouched when a migration fails', async () => {
  const driver = createSqlJsDriver();
  await openDatabase(driver, FILE_NAME, [FIRST_MIGRATION]);
  const originalBytes = driver.exportFile(FILE_NAME);

  const opening = openDatabase(driver, FILE_NAME, [
    FIRST_MIGRATION,
    'DROP TABLE Note; INVALID SQL',
  ]);

  await expect(opening).rejects.toThrow('syntax error');
  expect(driver.exportFile(FILE_NAME)).toEqual(originalBytes);
});

test('refuses a newer database and leaves it untouched', async () => {
  const driver = createSqlJsDriver();
  await openDatabase(driver, FILE_NAME, [...MIGRATIONS, FIRST_MIGRATION]);
  const originalBytes = driver.exportFile(FILE_NAME);

  await expect(openDatabase(driver, FILE_NAME)).rejects.toMatchObject({ code: 'databaseTooNew' });
  expect(driver.exportFile(FILE_NAME)).toEqual(originalBytes);
});

test('rolls back a failed write without affecting a concurrent one', async () => {
  const database = await openDatabase(createSqlJsDriver(), FILE_NAME, [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.write([], async (connection) => {
      await insertNote(connection, 'failed');
      throw new Error('Injected failure');
    }),
    database.write([], (connection) => insertNote(connection, 'committed')),
  ]);

  expect(await listNotes(database)).toEqual([{ text: 'committed' }]);
});

test('notifies only the subscribers of a changed topic', async () => {
  const database = await openDatabase(createSqlJsDriver(), FILE_NAME, [FIRST_MIGRATION]);
  const notifiedTopics = [];
  for (const topic of ['notes', 'other'])
    database.subscribe([topic], () => notifiedTopics.push(topic));

  await database.write(['notes'], (connection) => insertNote(connection, 'text'));

  expect(notifiedTopics).toEqual(['notes']);
});
