import * as fc from 'fast-check';

import { listItems } from '@/database/itemQueries';
import { getSettings } from '@/database/settingsRepository';
import { noteSchema } from '@/domain/fieldSchemas';
import { createBackup, saveBackupToDirectory } from '@/operations/createBackup';
import { getImageUri } from '@/operations/imageFiles';
import { deleteItems } from '@/operations/items';
import { saveQuote } from '@/operations/quotes';
import { restoreBackup } from '@/operations/restoreBackup';

import { amountArbitrary, currencyArbitrary, quoteFiguresArbitrary } from '../support/arbitraries';
import {
  buildQuote,
  openTestStorage,
  readStoredData,
  storeItems,
  storePhotoItems,
} from '../support/builders';
import { createTemporaryDirectoryUri, listFilePaths } from '../support/nodeFileStore';
import { CONFIRMING_OPTIONS, populateStorage } from '../support/populatedStorage';

async function openPopulatedStorage() {
  return populateStorage(await openTestStorage(), 'original');
}

async function restoreIntoFreshInstall(backupUri, maxReadByteCount = Infinity) {
  const storage = await openTestStorage();
  storage.fileStore.maxReadByteCount = maxReadByteCount;
  await restoreBackup(storage, backupUri, CONFIRMING_OPTIONS);
  return readStoredData(storage);
}

function listExportedFiles({ fileStore }) {
  return listFilePaths(`${fileStore.cacheDirectoryUri}/exports`);
}

test('a restore into a fresh install equals the original, whatever the text and chunk size', async () => {
  const characterArbitrary = fc.oneof(
    fc.constantFrom('茶', '🍵', '👨‍👩‍👧', '"', '\\', '\n', '\uFEFF', '\0'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const textArbitrary = fc
    .array(characterArbitrary)
    .map((characters) => noteSchema.parse(`${characters.join('')}.`));
  const itemArbitrary = fc.record({
    name: textArbitrary,
    note: textArbitrary,
    tags: fc.array(textArbitrary, { maxLength: 1 }),
    price: fc.option(amountArbitrary),
    currency: currencyArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary),
      fc.array(fc.tuple(quoteFiguresArbitrary, textArbitrary), { maxLength: 3 }),
      fc.array(textArbitrary, { maxLength: 2 }),
      fc.integer({ min: 1, max: 9 }),
      async (items, quotes, photoLabels, maxReadByteCount) => {
        const storage = await openPopulatedStorage();
        await storeItems(storage, items);
        await storePhotoItems(storage, photoLabels);
        for (const [index, [figures, notes]] of quotes.entries()) {
          await saveQuote(storage, buildQuote({ ...figures, notes, number: String(index) }));
        }

        const { uri } = await createBackup(storage);

        expect(await restoreIntoFreshInstall(uri, maxReadByteCount)).toEqual(
          await readStoredData(storage),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('reports a missing image and backs up the rest', async () => {
  const storage = await openPopulatedStorage();
  const [item] = await storage.database.read(listItems);
  await storage.fileStore.deleteFile(getImageUri(storage, item.imagePath));

  const { uri, missingImageCount } = await createBackup(storage);

  expect(missingImageCount).toBe(1);
  expect((await restoreIntoFreshInstall(uri)).items[0]).toMatchObject({
    imagePath: null,
    thumbPath: expect.any(String),
  });
});

test('holds a consistent snapshot while items are deleted', async () => {
  const storage = await openPopulatedStorage();
  const originalData = await readStoredData(storage);

  const [{ uri }] = await Promise.all([
    createBackup(storage),
    deleteItems(
      storage,
      originalData.items.map((item) => item.id),
    ),
  ]);

  expect(await restoreIntoFreshInstall(uri)).toEqual(originalData);
});

test('deletes the partial file when cancelled', async () => {
  const storage = await openPopulatedStorage();
  const abortController = new AbortController();

  const backup = createBackup(storage, {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
  expect(listExportedFiles(storage)).toEqual([]);
});

test('refuses to start without enough free space', async () => {
  const storage = await openPopulatedStorage();
  storage.fileStore.getAvailableByteCount = async () => 1000;

  await expect(createBackup(storage)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

test('records the date once the backup is saved to a directory', async () => {
  const storage = await openPopulatedStorage();
  const backup = await createBackup(storage);

  await saveBackupToDirectory(storage, backup, createTemporaryDirectoryUri());

  expect((await storage.database.read(getSettings)).lastBackupAt).toBe(backup.createdAt);
});

test('records no date when the copy to a directory fails', async () => {
  const storage = await openPopulatedStorage();

  const saving = saveBackupToDirectory(
    storage,
    await createBackup(storage),
    `${createTemporaryDirectoryUri()}/missing`,
  );

  await expect(saving).rejects.toMatchObject({ code: 'backupNotSaved' });
  expect((await storage.database.read(getSettings)).lastBackupAt).toBeNull();
});
