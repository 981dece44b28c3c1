// Fills the sample storage on its first use, through the app's own operations.

import { addHistoryEntries } from '@/database/historyRepository';
import { hasAnyItem, listItemCards } from '@/database/itemQueries';
import { updateCalcPreset } from '@/database/settingsRepository';
import { evaluateExpression } from '@/domain/expression';
import { joinUri } from '@/domain/files';
import { priceItemsToLines } from '@/domain/itemPricing';
import { createItem } from '@/domain/items';
import { appendLines, createQuoteLine } from '@/domain/quoteLines';
import { saveItem } from '@/operations/items';
import { preparePhoto, replaceLogo } from '@/operations/photos';
import { prepareDraftQuote, saveQuote } from '@/operations/quotes';
import { updateRate } from '@/operations/rates';
import { changeSettings } from '@/operations/settings';
import { openStorage } from '@/operations/storage';
import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';

import { createFakeRateSource } from '../fakeRateSource';
import {
  LONG_SAMPLE,
  SAMPLE_EXPRESSIONS,
  SAMPLE_ITEMS,
  SAMPLE_PRESET,
  SAMPLE_QUOTES,
  SAMPLE_SETTINGS,
} from './sampleData';

const requirePhoto = require.context('./photos');

/** Returns a cache copy, as a picker would. */
async function copySamplePhoto({ fileStore, generateId }, fileName) {
  const asset = await Asset.fromModule(requirePhoto(`./${fileName}`)).downloadAsync();
  const uri = joinUri(fileStore.cacheDirectoryUri, `${generateId()}-${fileName}`);
  if (process.env.EXPO_OS === 'web')
    await fileStore.writeBlob(uri, await (await fetch(asset.uri)).blob());
  else await fileStore.copyFile(asset.localUri, uri);
  return uri;
}

function moveClockBack(context, dayCount) {
  const date = subDays(context.clock.getNow(), dayCount);
  return { ...context, clock: { getNow: () => date } };
}

async function seedItems(context, isLong) {
  const createdAt = context.clock.getNow().toISOString();
  for (const [index, { photo, ...fields }] of SAMPLE_ITEMS.entries()) {
    const longFields = isLong &&
      index === 0 && { name: LONG_SAMPLE.name, price: LONG_SAMPLE.amount };
    const item = createItem({
      id: context.generateId(),
      currency: 'JPY',
      createdAt,
      ...fields,
      ...longFields,
    });
    await saveItem(
      context,
      item,
      await preparePhoto(context, await copySamplePhoto(context, `${photo}.jpeg`)),
    );
  }
}

async function seedQuotes(context, isLong) {
  const storedItems = await context.database.read((connection) =>
    listItemCards(connection, { filter: {}, sortOrder: 'oldest' }),
  );
  const pricing = { ...SAMPLE_SETTINGS, currency: 'TWD', ratesByCurrency: { JPY: '0.21' } };

  for (const { ageInDays, items, lines, ...fields } of SAMPLE_QUOTES) {
    const pastContext = moveClockBack(context, ageInDays);
    const draft = await context.database.read((connection) =>
      prepareDraftQuote(connection, pastContext),
    );
    const newLines = lines
      ? lines.map(createQuoteLine)
      : priceItemsToLines(
          items.map((index) => storedItems[index]),
          pricing,
          'Shipping',
        );
    const longFields = isLong && ageInDays === 0 && { client: LONG_SAMPLE.name };
    await saveQuote(pastContext, {
      ...draft,
      ...fields,
      ...longFields,
      lines: appendLines([], newLines, context.generateId),
    });
  }
}

function buildHistoryEntry(context, expression, ageInDays) {
  const { value, unroundedValue } = evaluateExpression(expression);
  const createdAt = subDays(context.clock.getNow(), ageInDays).toISOString();
  return {
    id: context.generateId(),
    expression,
    result: value,
    unroundedResult: unroundedValue,
    createdAt,
  };
}

/** The variant "long" swaps in long names and 12-digit amounts. */
export async function seedSampleData(services, variant) {
  const isLong = variant === 'long';
  const context = await openStorage({ ...services, rateSource: createFakeRateSource(services) });
  if (!(await context.database.read(hasAnyItem))) {
    await changeSettings(context, { ...SAMPLE_SETTINGS, lastSeenVersion: services.appVersion });
    await replaceLogo(context, await copySamplePhoto(context, 'logo.png'));
    await seedItems(context, isLong);
    await seedQuotes(context, isLong);
    await updateRate({ ...context, networkStatus: { isOffline: async () => false } }, 'USD', 'TWD');

    const historyEntries = SAMPLE_EXPRESSIONS.map((expression, index) =>
      buildHistoryEntry(context, expression, index < 2 ? 1 : 0),
    );
    await context.database.write([], async (connection) => {
      await updateCalcPreset(connection, {
        ...SAMPLE_PRESET,
        ...(isLong && { amount: LONG_SAMPLE.amount }),
      });
      await addHistoryEntries(connection, historyEntries);
    });
  }
  await context.database.close();
}
