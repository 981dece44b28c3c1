// Builders of test data, and shortcuts that store it.
import { randomUUID } from 'node:crypto';

import { readAllTables } from '@/database/backupRepository';
import { saveItems } from '@/database/itemRepository';
import { mapImagePaths } from '@/domain/backup/backupContents';
import { createFormatter } from '@/domain/formatter';
import { createItem } from '@/domain/items';
import { createQuoteLine } from '@/domain/quoteLines';
import { createDraftQuote } from '@/domain/quotes';
import { createI18n } from '@/locales';
import { getImageUri } from '@/operations/imageFiles';
import { importPhotos } from '@/operations/photos';
import { openStorage } from '@/operations/storage';

import { createFakeServices, writePickedPhoto } from './fakeServices';
import { readFileText } from './nodeFileStore';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export function buildItem(fields) {
  const timestamps = { createdAt: CREATED_AT, updatedAt: CREATED_AT };
  return createItem({ id: randomUUID(), name: 'Tea', currency: 'TWD', ...timestamps, ...fields });
}

export function buildQuote({ lines = [], ...fields } = {}) {
  const settings = {
    baseCurrency: 'TWD',
    taxPct: '0',
    validityDayCount: 14,
    paymentTerms: '',
    quoteNotes: '',
  };
  return {
    ...createDraftQuote({ id: randomUUID(), number: 'Q2027-0001', today: '2027-01-10', settings }),
    ...fields,
    lines: lines.map((line) => createQuoteLine({ id: randomUUID(), description: 'Tea', ...line })),
  };
}

export function buildTextOptions(language = 'en') {
  const formatter = createFormatter({ decimalSeparator: '.', groupingSeparator: ',', language });
  return { t: createI18n(language).t, formatter };
}

export function openTestStorage(serviceOverrides) {
  return openStorage(createFakeServices(serviceOverrides));
}

export async function storeItems(context, fieldsOfItems) {
  const items = fieldsOfItems.map(buildItem);
  await context.database.write([], (connection) => saveItems(connection, items));
  return items;
}

export function formatItemName(number) {
  return `Item ${number}`;
}

/** Imports a photo for each label, and returns the item ids. */
export async function storePhotoItems(context, labels) {
  const pickedUris = labels.map((label) => writePickedPhoto(context, label));
  return (await importPhotos(context, pickedUris, { formatName: formatItemName })).itemIds;
}

/** Returns all tables with each image path replaced by the file's content. A missing file throws. */
export async function readStoredData(context) {
  const tables = await context.database.read(readAllTables);
  return mapImagePaths(tables, (path) => readFileText(getImageUri(context, path)));
}
