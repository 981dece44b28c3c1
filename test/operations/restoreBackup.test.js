import { restoreBackup, restoreIntoNewStorage } from '@/operations/restoreBackup';
import { cleanUpAfterPreviousRun } from '@/operations/startup';
import { openStorage, openStorageGeneration } from '@/operations/storage';

import { openTestStorage, readStoredData } from '../support/builders';
import {
  createTemporaryDirectoryUri,
  listFilePaths,
  readFileText,
  writeFileContent,
} from '../support/nodeFileStore';
import {
  CONFIRMING_OPTIONS,
  createPopulatedBackup,
  populateStorage,
} from '../support/populatedStorage';

let backupUri;
let backupText;
let backupData;
let storage;

beforeAll(async () => {
  ({ backupUri, backupData } = await createPopulatedBackup());
  backupText = readFileText(backupUri);
});

beforeEach(async () => {
  storage = await populateStorage(await openTestStorage(), 'stored');
});

function restoreContent(content, options = CONFIRMING_OPTIONS) {
  const uri = `${createTemporaryDirectoryUri()}/backup.json`;
  writeFileContent(uri, content);
  return restoreBackup(storage, uri, options);
}

function editBackup(editDocument) {
  const document = JSON.parse(backupText);
  editDocument(document);
  return JSON.stringify(document);
}

function reverseKeys(text) {
  const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
  return JSON.stringify(JSON.parse(text), (_key, value) =>
    isObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
}

async function readState() {
  return { data: await readStoredData(storage), files: listFilePaths(storage.imageDirectoryUri) };
}

async function expectRejectionWithoutChange(startRestore, expectedError) {
  const originalState = await readState();
  await expect(startRestore()).rejects.toMatchObject(expectedError);
  expect(await readState()).toEqual(originalState);
}

test.each([
  ['as written', (text) => text],
  ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with its keys reversed', reverseKeys],
  ['with time zone offsets', (text) => text.replaceAll('01:41:00.000Z', '09:41:00+08:00')],
  ['with CRLF', (text) => text.replace(/\n/g, '\r\n')],
  ['with a BOM', (text) => `\uFEFF${text}`],
  [
    'with escaped non-ASCII text',
    (text) =>
      text.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
])('restores the backup %s', async (_title, transformText) => {
  await restoreContent(transformText(backupText));

  expect(await readStoredData(storage)).toEqual(backupData);
});

test.each([
  ['an empty file', () => '', 'backupUnrecognised'],
  ['a JPEG', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'backupUnrecognised'],
  ['other JSON', () => '{"version":1,"items":[]}', 'backupUnrecognised'],
  ['a file cut inside an image', () => backupText.slice(0, -30), 'backupTruncated'],
  ['a file without its last brace', () => backupText.trim().slice(0, -1), 'backupTruncated'],
  ['a syntax error', () => backupText.replace('"quotes":', '"quotes"'), 'backupDamaged'],
  ['trailing text', () => `${backupText}garbage`, 'backupDamaged'],
  ['a newer version', () => backupText.replace('"version":1', '"version":2'), 'backupTooNew'],
  [
    'a newer version that follows unknown image entries',
    () =>
      reverseKeys(
        editBackup((document) => Object.assign(document, { version: 2, images: [{ blob: 1 }] })),
      ),
    'backupTooNew',
  ],
  [
    'nine levels of nesting',
    () => backupText.replace('"tables"', '"x":[[[[[[[[]]]]]]]],"tables"'),
    'backupTooDeep',
  ],
  [
    'a 17 MB value',
    () => backupText.replace('"note":"', `"note":"${'x'.repeat(17 * 2 ** 20)}`),
    'backupValueTooLarge',
  ],
])('rejects %s and changes nothing', async (_title, buildContent, code) => {
  await expectRejectionWithoutChange(() => restoreContent(buildContent()), { code });
});

test.each([
  ['a wrong size', ({ images }) => (images[1].byteCount += 1)],
  ['a wrong checksum', ({ images }) => (images[1].md5 = '0'.repeat(32))],
  [
    'an invalid base64 character',
    ({ images }) => (images[1].base64 = `!${images[1].base64.slice(1)}`),
  ],
  ['a repeated path', ({ images }) => images.push(images[0])],
  ['no entry', ({ images }) => images.pop()],
])('rejects an image with %s and changes nothing', async (_title, editDocument) => {
  await expectRejectionWithoutChange(() => restoreContent(editBackup(editDocument)), {
    code: 'backupImageDamaged',
  });
});

test.each([
  ['tables.rates', (tables) => delete tables.rates],
  ['tables.rates.0.rate', ({ rates }) => (rates[0].rate = '0')],
  ['tables.items.0.price', ({ items }) => (items[0].price = '1e5')],
  ['tables.items.0.currency', ({ items }) => (items[0].currency = 'ZZZ')],
  ['tables.items.0.quantity', ({ items }) => (items[0].quantity = 0)],
  ['tables.items', ({ items }) => items.push(items[0])],
  ['tables.quotes.0.taxRate', ({ quotes }) => (quotes[0].taxRate = '101')],
  ['tables.quotes.0.discountValue', ({ quotes }) => (quotes[0].discountValue = 'ten')],
  ['tables.quotes.0.validUntil', ({ quotes }) => (quotes[0].validUntil = '2026-01-01')],
  ['tables.quotes.0.issueDate', ({ quotes }) => (quotes[0].issueDate = '2026-02-30')],
  ['tables.quotes', ({ quotes }) => (quotes[0].lines[0].itemId = 'unknown')],
  [
    'tables.quotes',
    ({ quotes }) => quotes.push({ ...quotes[0], id: 'other', number: 'q2027-0001', lines: [] }),
  ],
])('rejects invalid data at %s and changes nothing (case %#)', async (location, editTables) => {
  const content = editBackup((document) => editTables(document.tables));

  await expectRejectionWithoutChange(() => restoreContent(content), {
    code: 'backupInvalidData',
    params: { location },
  });
});

test('rejects a backup that exceeds the free space and changes nothing', async () => {
  storage.fileStore.getAvailableByteCount = async () => 1000;

  await expectRejectionWithoutChange(() => restoreContent(backupText), {
    code: 'insufficientSpace',
  });
});

test('reports a disk that fills up during staging and changes nothing', async () => {
  storage.fileStore.writeBase64 = async () => {
    storage.fileStore.getAvailableByteCount = async () => 0;
    throw new Error('ENOSPC');
  };

  await expectRejectionWithoutChange(() => restoreContent(backupText), { code: 'diskFull' });
});

test('changes nothing when cancelled', async () => {
  const abortController = new AbortController();
  const options = { signal: abortController.signal, onProgress: () => abortController.abort() };

  await expectRejectionWithoutChange(() => restoreContent(backupText, options), {
    code: 'cancelled',
  });
});

test('changes nothing when the user declines', async () => {
  const originalState = await readState();

  await restoreContent(backupText, { confirmRestore: async () => false });

  expect(await readState()).toEqual(originalState);
});

test('writes images under generated names whatever paths the file holds', async () => {
  const { logoPath } = JSON.parse(backupText).tables.settings;

  await restoreContent(backupText.replaceAll(logoPath, '../escaped.png'));

  expect(listFilePaths(storage.fileStore.documentDirectoryUri)).toEqual(
    Array(5).fill(expect.stringMatching(/^tallytag-1-images\/[0-9a-f-]{36}\.(jpeg|png)$/)),
  );
});

test('restores over a database that opens but has damaged pages', async () => {
  const { rootpage } = await storage.database.read((connection) =>
    connection.getFirstAsync("SELECT rootpage FROM sqlite_schema WHERE name = 'Item'"),
  );
  const pageByteCount = 4096;
  const bytes = storage.databaseDriver.exportFile('tallytag-1.db');
  await storage.databaseDriver.loadFile(
    'tallytag-1.db',
    bytes.fill(0xff, (rootpage - 1) * pageByteCount, rootpage * pageByteCount),
  );
  const damagedStorage = await openStorage(storage);

  await restoreBackup(damagedStorage, backupUri, CONFIRMING_OPTIONS);

  expect(await readStoredData(await openStorage(storage, damagedStorage))).toEqual(backupData);
});

describe('when the database does not open', () => {
  const UNREADABLE_BYTES = Buffer.alloc(4096, 'unreadable');

  async function recoverAndRestart() {
    await storage.databaseDriver.loadFile('tallytag-1.db', UNREADABLE_BYTES);
    await restoreIntoNewStorage(storage, backupUri, CONFIRMING_OPTIONS);
    const recoveredStorage = await openStorage(storage);
    await cleanUpAfterPreviousRun(recoveredStorage);
    return recoveredStorage;
  }

  test('the next start opens the restored data', async () => {
    expect(await readStoredData(await recoverAndRestart())).toEqual(backupData);
  });

  test('the unreadable database and its images are kept', async () => {
    const originalFiles = listFilePaths(storage.imageDirectoryUri);

    await recoverAndRestart();

    await expect(openStorageGeneration(storage, 1)).rejects.toThrow('not a database');
    expect(listFilePaths(storage.imageDirectoryUri)).toEqual(originalFiles);
  });
});
