// The files in fixtures/version1 were written by version 1.0.0. Never regenerate them.
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { restoreBackup } from '@/operations/restoreBackup';
import { openStorage } from '@/operations/storage';

import { openTestStorage, readStoredData } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';
import { CONFIRMING_OPTIONS } from '../support/populatedStorage';

const FIXTURE_DIRECTORY = 'test/fixtures/version1';
const expectedData = JSON.parse(fs.readFileSync(`${FIXTURE_DIRECTORY}/expectedData.json`, 'utf8'));

test('opens a version 1 database and its images whole', async () => {
  const services = createFakeServices();
  await services.databaseDriver.loadFile(
    'tallytag-1.db',
    fs.readFileSync(`${FIXTURE_DIRECTORY}/tallytag-1.db`),
  );
  const imageDirectoryUrl = new URL(`${services.fileStore.documentDirectoryUri}/tallytag-1-images`);
  fs.cpSync(`${FIXTURE_DIRECTORY}/tallytag-1-images`, imageDirectoryUrl, { recursive: true });

  expect(await readStoredData(await openStorage(services))).toMatchObject(expectedData);
});

test('restores a version 1 backup whole', async () => {
  const storage = await openTestStorage();

  await restoreBackup(
    storage,
    pathToFileURL(`${FIXTURE_DIRECTORY}/backup.json`).href,
    CONFIRMING_OPTIONS,
  );

  expect(await readStoredData(storage)).toMatchObject(expectedData);
});
