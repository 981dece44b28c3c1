import Papa from 'papaparse';

import { listItems } from '@/database/itemQueries';
import { exportItemListCsv, exportQuoteCsv, exportQuotePdf } from '@/operations/exports';
import { getImageUri } from '@/operations/imageFiles';
import { replaceLogo } from '@/operations/photos';
import { cleanUpAfterPreviousRun } from '@/operations/startup';

import {
  buildItem,
  buildQuote,
  buildTextOptions,
  openTestStorage,
  storePhotoItems,
} from '../support/builders';
import { writePickedPhoto } from '../support/fakeServices';
import { listFilePaths, readFileText } from '../support/nodeFileStore';

let storage;
let quote;

beforeEach(async () => {
  storage = await openTestStorage();
  await storePhotoItems(storage, ['a']);
  const [{ thumbPath }] = await storage.database.read(listItems);
  quote = buildQuote({ lines: [{ thumbPath }] });
});

async function listEmbeddedFormats(includesPhotos) {
  const { uri } = await exportQuotePdf(storage, quote, { ...buildTextOptions(), includesPhotos });
  return [...readFileText(uri).matchAll(/src="data:image\/(\w+);base64,/g)].map(
    ([, format]) => format,
  );
}

test('embeds the logo and the line photos', async () => {
  await replaceLogo(storage, writePickedPhoto(storage));

  expect(await listEmbeddedFormats(true)).toEqual(['png', 'jpeg']);
});

test('keeps the logo when photos are switched off', async () => {
  await replaceLogo(storage, writePickedPhoto(storage));

  expect(await listEmbeddedFormats(false)).toEqual(['png']);
});

test('leaves out a photo whose file is missing', async () => {
  await storage.fileStore.deleteFile(getImageUri(storage, quote.lines[0].thumbPath));

  expect(await listEmbeddedFormats(true)).toEqual([]);
});

test('writes inside the export directory whatever the quote number is', async () => {
  await exportQuoteCsv(storage, { ...quote, number: '../../報價#1' }, buildTextOptions());

  expect(listFilePaths(storage.fileStore.cacheDirectoryUri)).toEqual([
    expect.stringMatching(/^exports\/[\w-]+\/__\.\._報價_1\.csv$/),
  ]);
});

test('writes every item of a list that spans several batches', async () => {
  const items = Array.from({ length: 501 }, (_, index) => buildItem({ name: String(index) }));

  const { uri } = await exportItemListCsv(storage, items, buildTextOptions());

  const names = Papa.parse(readFileText(uri), { skipEmptyLines: true }).data.map(([name]) => name);
  expect(names).toEqual(['Name', ...items.map((item) => item.name)]);
});

test('clears exports at the next start', async () => {
  await exportQuoteCsv(storage, quote, buildTextOptions());

  await cleanUpAfterPreviousRun(storage);

  expect(listFilePaths(storage.fileStore.cacheDirectoryUri)).toEqual([]);
});
