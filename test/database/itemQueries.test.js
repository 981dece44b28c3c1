import * as fc from 'fast-check';

import { getItemSummary, listItemCards, listTags } from '@/database/itemQueries';
import { Decimal, sumAmounts } from '@/domain/money';

import { amountArbitrary } from '../support/arbitraries';
import { openTestStorage, storeItems } from '../support/builders';

async function queryItems(fieldsOfItems, runQuery) {
  const storage = await openTestStorage();
  await storeItems(storage, fieldsOfItems);
  return storage.database.read(runQuery);
}

async function listNames(fieldsOfItems, filter, sortOrder = 'oldest') {
  const cards = await queryItems(fieldsOfItems, (connection) =>
    listItemCards(connection, { filter, sortOrder }),
  );
  return cards.map((card) => card.name);
}

async function summarizeItems(fieldsOfItems, filter = {}) {
  const summary = await queryItems(fieldsOfItems, (connection) =>
    getItemSummary(connection, filter),
  );
  return JSON.parse(JSON.stringify(summary));
}

describe('search', () => {
  const ITEMS = [
    { name: 'Café ÉCLAIR' },
    { name: 'ＡＢＣ ﾊﾞｯｸﾞ' },
    { name: '宇治抹茶' },
    { name: '50% off_cut' },
    { name: 'Tagged', tags: ['Cadeau Noël'] },
    { name: 'Noted', note: "it's fragile" },
  ];

  test.each([
    ['cafe eclair', 'Café ÉCLAIR'],
    ['éclair  CAFÉ', 'Café ÉCLAIR'],
    ['abc', 'ＡＢＣ ﾊﾞｯｸﾞ'],
    ['バッグ', 'ＡＢＣ ﾊﾞｯｸﾞ'],
    ['茶', '宇治抹茶'],
    ['抹茶', '宇治抹茶'],
    ['%', '50% off_cut'],
    ['_', '50% off_cut'],
    ['noel', 'Tagged'],
    ["'", 'Noted'],
  ])('for %j finds only %j', async (searchText, expectedName) => {
    expect(await listNames(ITEMS, { searchText })).toEqual([expectedName]);
  });
});

describe('filters', () => {
  const ITEMS = [
    { name: 'Free', price: '0', tags: ['Gift'] },
    { name: 'Unpriced', status: 'ordered' },
  ];

  test.each([
    [{ priceFilter: 'priced' }, 'Free'],
    [{ priceFilter: 'unpriced' }, 'Unpriced'],
    [{ status: 'ordered' }, 'Unpriced'],
    [{ tag: 'gift' }, 'Free'],
  ])('%j matches only %j', async (filter, expectedName) => {
    expect(await listNames(ITEMS, filter)).toEqual([expectedName]);
  });
});

describe('sorting', () => {
  const ITEMS = [
    { name: 'Item 10', price: null, currency: 'EUR', createdAt: '2027-01-01T00:00:00.000Z' },
    { name: 'item 2', price: '100', createdAt: '2027-01-02T00:00:00.000Z' },
    { name: 'Item 3', price: '9.5', createdAt: '2027-01-03T00:00:00.000Z' },
    { name: 'Item 4', price: '9.25', createdAt: '2027-01-03T00:00:00.000Z' },
    { name: 'Écharpe', price: '5000', currency: 'JPY', createdAt: '2027-01-04T00:00:00.000Z' },
  ];

  test.each([
    ['newest', ['Écharpe', 'Item 3', 'Item 4', 'item 2', 'Item 10']],
    ['oldest', ['Item 10', 'item 2', 'Item 3', 'Item 4', 'Écharpe']],
    ['priceAscending', ['Écharpe', 'Item 4', 'Item 3', 'item 2', 'Item 10']],
    ['priceDescending', ['Écharpe', 'item 2', 'Item 3', 'Item 4', 'Item 10']],
    ['name', ['Écharpe', 'item 2', 'Item 3', 'Item 4', 'Item 10']],
  ])('by %s', async (sortOrder, expectedNames) => {
    expect(await listNames(ITEMS, {}, sortOrder)).toEqual(expectedNames);
  });
});

describe('summary', () => {
  test('has one total of price × quantity per currency', async () => {
    const items = [
      { price: '0.1', quantity: 3 },
      { price: '0.2' },
      { price: '500', currency: 'JPY' },
      { currency: 'EUR' },
    ];

    expect(await summarizeItems(items)).toEqual({
      itemCount: 4,
      pricedCount: 3,
      totals: [
        { currency: 'JPY', amount: '500' },
        { currency: 'TWD', amount: '0.5' },
      ],
    });
  });

  test('follows the search but not the price filter', async () => {
    const items = [{ name: 'Tea', price: '1' }, { name: 'Tea' }, { name: 'Cup', price: '2' }];

    const summary = await summarizeItems(items, { searchText: 'tea', priceFilter: 'unpriced' });

    expect(summary).toMatchObject({ itemCount: 2, pricedCount: 1 });
  });

  test('equals the exact decimal sum', async () => {
    const itemArbitrary = fc.record({
      price: amountArbitrary,
      quantity: fc.constantFrom(1, 7, 999_999_999_999),
    });
    const maxItems = Array(9100).fill({ price: '999999999999.99999999', quantity: 1 });

    await fc.assert(
      fc.asyncProperty(fc.array(itemArbitrary, { minLength: 1 }), async (items) => {
        const expectedSum = sumAmounts(
          items.map(({ price, quantity }) => new Decimal(price).times(quantity)),
        );

        expect((await summarizeItems(items)).totals[0].amount).toBe(expectedSum.toString());
      }),
      { numRuns: 40, examples: [[maxItems]] },
    );
  });
});

test('lists tags by use, merging those that differ in case', async () => {
  const tags = await queryItems([{ tags: ['Gift', 'Tea'] }, { tags: ['tea'] }], listTags);

  expect(tags).toEqual([
    { tag: 'Tea', itemCount: 2 },
    { tag: 'Gift', itemCount: 1 },
  ]);
});
