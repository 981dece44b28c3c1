// Interrupts each operation at every file and database step, restarts, and inspects the data.
import { listReferencedImagePaths } from '@/database/imageRepository';
import { createBackup } from '@/operations/createBackup';
import { deleteItems } from '@/operations/items';
import { importPhotos } from '@/operations/photos';
import { deleteQuote } from '@/operations/quotes';
import { restoreBackup, restoreIntoNewStorage } from '@/operations/restoreBackup';
import { cleanUpAfterPreviousRun } from '@/operations/startup';
import { openStorage } from '@/operations/storage';

import { formatItemName, readStoredData } from '../support/builders';
import { createFakeServices, writePickedPhoto } from '../support/fakeServices';
import { injectFault } from '../support/faultInjection';
import { listFilePaths } from '../support/nodeFileStore';
import {
  CONFIRMING_OPTIONS,
  createPopulatedBackup,
  populateStorage,
} from '../support/populatedStorage';

const MIN_STEP_COUNT = 6;

let backupUri;
let backupData;

beforeAll(async () => {
  ({ backupUri, backupData } = await createPopulatedBackup());
});

async function restartAndExpectConsistentFiles(services) {
  const storage = await openStorage(services);
  await cleanUpAfterPreviousRun(storage);
  const referencedPaths = await storage.database.read(listReferencedImagePaths);
  expect(listFilePaths(storage.imageDirectoryUri)).toEqual(referencedPaths.sort());
  expect(listFilePaths(services.fileStore.cacheDirectoryUri)).toEqual([]);
  return storage;
}

/** Calls expectOutcome({ oldData, data, outcome }) after a fault at each step, and after none. */
async function interruptEveryStep(faultKind, runOperation, expectOutcome) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = createFakeServices();
    const { faultyServices, controller } = injectFault(services, { faultIndex, faultKind });
    const storage = await populateStorage(await openStorage(faultyServices), 'stored');
    const oldData = await readStoredData(storage);

    controller.startCounting();
    const outcome = await Promise.race([
      runOperation(storage, oldData).then(
        () => 'succeeded',
        () => 'failed',
      ),
      controller.crashPromise.then(() => 'crashed'),
    ]);

    const data = await readStoredData(await restartAndExpectConsistentFiles(services));
    expectOutcome({ oldData, data, outcome });
    if (!controller.wasReached()) {
      expect([outcome, faultIndex >= MIN_STEP_COUNT]).toEqual(['succeeded', true]);
      return;
    }
  }
}

/** The data must be new after a success, old after a reported failure, and either after a crash. */
function expectOldOrNew(getNewData) {
  return ({ oldData, data, outcome }) => {
    const newData = getNewData(oldData);
    const allowedData = { succeeded: [newData], failed: [oldData], crashed: [oldData, newData] };
    expect(allowedData[outcome]).toContainEqual(data);
  };
}

describe.each(['failure', 'crash', 'tornWrite'])('a %s at any step', (faultKind) => {
  test('of a backup leaves the data unchanged', () =>
    interruptEveryStep(
      faultKind,
      (storage) => createBackup(storage),
      expectOldOrNew((oldData) => oldData),
    ));

  test('of a restore leaves the data wholly old or wholly new', () =>
    interruptEveryStep(
      faultKind,
      (storage) => restoreBackup(storage, backupUri, CONFIRMING_OPTIONS),
      expectOldOrNew(() => backupData),
    ));

  test('of a restore into new storage activates it wholly or not at all', () =>
    interruptEveryStep(
      faultKind,
      (storage) => restoreIntoNewStorage(storage, backupUri, CONFIRMING_OPTIONS),
      expectOldOrNew(() => backupData),
    ));

  test('of deleting items deletes all or none', () =>
    interruptEveryStep(
      faultKind,
      (storage, { items }) =>
        deleteItems(
          storage,
          items.map((item) => item.id),
        ),
      expectOldOrNew(({ quotes: [quote], ...oldData }) => ({
        ...oldData,
        items: [],
        quotes: [{ ...quote, lines: [{ ...quote.lines[0], itemId: null }] }],
      })),
    ));

  test('of deleting a quote deletes it wholly or not at all', () =>
    interruptEveryStep(
      faultKind,
      (storage, { quotes }) => deleteQuote(storage, quotes[0].id),
      expectOldOrNew((oldData) => ({
        ...oldData,
        quotes: [],
        deletedQuoteNumbers: ['deleted', 'q2027-0001'],
      })),
    ));

  test('of an import leaves each photo wholly imported or absent', () =>
    interruptEveryStep(
      faultKind,
      (storage) => {
        const pickedUris = [writePickedPhoto(storage, 'new'), writePickedPhoto(storage, 'new')];
        return importPhotos(storage, pickedUris, { formatName: formatItemName });
      },
      ({ oldData, data }) => {
        const addedItems = data.items.slice(oldData.items.length);
        const images = addedItems.flatMap(({ imagePath, thumbPath }) => [imagePath, thumbPath]);
        expect(data.items.slice(0, oldData.items.length)).toEqual(oldData.items);
        expect(images.filter((image) => JSON.parse(image).label !== 'new')).toEqual([]);
        expect(data.settings.nextItemNumber).toBe(
          oldData.settings.nextItemNumber + addedItems.length,
        );
      },
    ));
});
