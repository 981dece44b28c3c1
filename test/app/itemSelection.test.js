import { fireEvent, screen } from '@testing-library/react-native';

import { saveQuote } from '@/operations/quotes';

import {
  fillFields,
  getField,
  openTab,
  pickCurrency,
  pressAndroidBack,
  renderApp,
  runAndSettle,
  tapControl,
  tapControls,
  typeText,
} from '../support/appDriver';
import { buildQuote, readStoredData, storeItems } from '../support/builders';

const YEN_ITEMS = ['1980', '12100', '3300'].map((price) => ({
  name: price,
  price,
  currency: 'JPY',
}));

async function renderItems(items, quote) {
  const app = await renderApp({
    async arrangeData(storage) {
      await storeItems(storage, items);
      if (quote) await saveQuote(storage, quote);
    },
  });
  await openTab('Items');
  return app;
}

async function renderSelection(items, quote) {
  const { storage } = await renderItems(items, quote);
  await tapControls(['Select', 'Select all']);
  return () => readStoredData(storage);
}

test('a long press selects its card', async () => {
  await renderItems([{ name: 'Tea' }]);

  await runAndSettle(() =>
    fireEvent(screen.getByRole('button', { name: 'Tea, New' }), 'longPress'),
  );

  expect(screen.getByRole('checkbox', { name: 'Tea, New' })).toBeChecked();
});

test('Android back leaves select mode', async () => {
  await renderSelection([{ name: 'Tea' }]);

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Items' })).toBeOnTheScreen();
});

test('Select all takes every match, including those not loaded', async () => {
  await renderItems([...Array(150).fill({ name: 'Tea' }), { name: 'Cup' }]);
  await typeText('Search items', 'tea');

  await tapControls(['Select', 'Select all']);

  expect(screen.getByText('150 selected')).toBeOnTheScreen();
});

describe('batch actions', () => {
  test('set the status', async () => {
    const readData = await renderSelection([{}, {}]);

    await tapControl('Set status');
    await tapControl('Arrived');

    expect((await readData()).items).toMatchObject([{ status: 'arrived' }, { status: 'arrived' }]);
  });

  test('add a tag once to each item', async () => {
    const readData = await renderSelection([{ tags: ['gift'] }, {}]);

    await tapControls(['Tags', 'Add tag']);
    await fillFields({ 'Add tags, separated by commas': 'Gift' });
    await tapControl('Add');

    expect((await readData()).items).toMatchObject([{ tags: ['gift'] }, { tags: ['Gift'] }]);
  });

  test('remove a tag', async () => {
    const readData = await renderSelection([{ tags: ['Gift', 'Tea'] }]);

    await tapControls(['Tags', 'Remove tag']);
    await tapControl(/^Gift/, 'radio');

    expect((await readData()).items).toMatchObject([{ tags: ['Tea'] }]);
  });

  test('set the currency', async () => {
    const readData = await renderSelection([{ price: '5' }]);

    await pickCurrency('Currency', 'JPY');

    expect((await readData()).items).toMatchObject([{ price: '5', currency: 'JPY' }]);
  });

  test('delete a large selection', async () => {
    await renderSelection(Array(200).fill({}));

    await tapControls(['Delete', 'Delete']);

    expect(await screen.findByText('200 items deleted')).toBeOnTheScreen();
  });

  test('delete nothing when the confirmation is cancelled', async () => {
    const readData = await renderSelection([{}]);

    await tapControls(['Delete', 'Cancel']);

    expect((await readData()).items).toHaveLength(1);
  });
});

describe('into quotes', () => {
  test('the pricing sheet turns yen prices into a quote of 4,389.00 with a profit of 380.20', async () => {
    await renderSelection(YEN_ITEMS);
    await tapControl('New quote');
    await fillFields({ 'Rate from JPY to TWD': '0.21', Markup: '10', Shipping: '150', Tax: '5' });
    await tapControl('10', 'radio');

    await tapControl('Create quote');

    expect(await screen.findByLabelText('Your profit NT$380.20')).toBeOnTheScreen();
    expect(screen.getByText('NT$4,389.00')).toBeOnTheScreen();
  });

  test('the pricing sheet needs a rate for each source currency', async () => {
    await renderSelection([...YEN_ITEMS, { price: '1', currency: 'EUR' }]);
    await tapControl('New quote');

    await fillFields({ 'Rate from JPY to TWD': '0.21' });

    expect(getField('Rate from EUR to TWD')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Create quote' })).toBeDisabled();
  });

  test('"Price with markup…" can change the currency of the quote', async () => {
    const readData = await renderSelection([{ price: '100' }]);
    await tapControl('Price with markup…');

    await pickCurrency(/^Quote currency/, 'JPY');
    await fillFields({ 'Rate from TWD to JPY': '5' });
    await tapControl('Create quote');

    expect((await readData()).quotes).toMatchObject([
      { currency: 'JPY', lines: [{ unitPrice: '500' }] },
    ]);
  });

  test('an existing quote keeps its lines and its tax rate', async () => {
    const readData = await renderSelection(
      [YEN_ITEMS[0]],
      buildQuote({ taxRate: '8', lines: [{ unitPrice: '1' }] }),
    );

    await tapControls(['Add to quote', /Q2027-0001/]);
    await fillFields({ 'Rate from JPY to TWD': '0.2' });
    await tapControl('Add to quote');

    expect((await readData()).quotes).toMatchObject([
      { taxRate: '8', lines: [{ unitPrice: '1' }, { unitPrice: '396' }] },
    ]);
  });

  test('a price that includes tax is not taxed twice, and a toast says so', async () => {
    await renderSelection([{ price: '403.77', includedTaxPct: '5' }]);

    await tapControl('New quote');

    expect(await screen.findByText('NT$403.77')).toBeOnTheScreen();
    expect(screen.getByText(/isn’t charged twice/)).toBeOnTheScreen();
  });

  test('more than 1,000 items are refused with the limit', async () => {
    const readData = await renderSelection(Array(1001).fill({}));

    await tapControl('New quote');

    expect(await screen.findByText('A quote can have at most 1000 lines.')).toBeOnTheScreen();
    expect((await readData()).quotes).toEqual([]);
  });
});
