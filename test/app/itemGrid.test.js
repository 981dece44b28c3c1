import { screen } from '@testing-library/react-native';

import {
  blurField,
  changeAppState,
  createFailingServices,
  fillFields,
  getField,
  openTab,
  renderApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/appDriver';
import { readStoredData, storeItems } from '../support/builders';

const UNPRICED_ITEMS = [{ name: 'A' }, { name: 'B', price: '5' }, { name: 'C' }];

async function renderItems(items, options) {
  const app = await renderApp({ arrangeData: (storage) => storeItems(storage, items), ...options });
  await openTab('Items');
  return app;
}

function listCardNames() {
  return screen
    .queryAllByLabelText(/^Price of/)
    .map((input) => /^Price of (.*) in/.exec(input.props['aria-label'])[1]);
}

async function listStoredPrices(storage) {
  return (await readStoredData(storage)).items.map((item) => item.price);
}

describe('filters', () => {
  const ITEMS = [
    { name: 'Tea', price: '9', status: 'ordered' },
    { name: 'Cup', price: '100', tags: ['Gift'] },
    { name: 'Pot', price: '1980', currency: 'JPY' },
  ];

  test('search narrows the cards and the summary', async () => {
    await renderItems(ITEMS);

    await typeText('Search items', 'TEA');

    expect(listCardNames()).toEqual(['Tea']);
    expect(screen.getByText('priced 1 / 1')).toBeOnTheScreen();
  });

  test.each([
    ['Status', 'Ordered', 'Tea'],
    ['Tag', /^Gift/, 'Cup'],
  ])('the %s chip filters the cards', async (chipName, optionName, expectedName) => {
    await renderItems(ITEMS);

    await tapControl(chipName);
    await tapControl(optionName, 'radio');

    expect(listCardNames()).toEqual([expectedName]);
  });

  test('Show all leaves the no-results state', async () => {
    await renderItems(ITEMS);
    await typeText('Search items', 'nothing');

    await tapControl('Show all');

    expect(listCardNames()).toHaveLength(3);
  });

  test('Copy gives a total per currency and the priced count', async () => {
    const { device } = await renderItems(ITEMS);

    await tapControl('Copy');

    expect(device.clipboardText).toBe('Total: ¥1,980\nTotal: NT$109.00\npriced 3 / 3');
  });

  test.each([
    [/^CSV/, 'Items 2027-01-10.csv'],
    [/^PDF/, 'Price list 2027-01-10.pdf'],
  ])('the export %s holds only the matching items', async (optionName, expectedFileName) => {
    const { device } = await renderItems(ITEMS);
    await typeText('Search items', 'cup');

    await tapControls(['Export list', optionName]);

    const [{ name, text }] = device.sharedFiles;
    expect([name, text.match(/Tea|Cup|Pot/g)]).toEqual([expectedFileName, ['Cup']]);
  });
});

test('retries a failed load', async () => {
  const { services, failure } = createFailingServices();
  await renderApp({ services, arrangeData: (storage) => storeItems(storage, [{ name: 'Tea' }]) });
  failure.sqlFragment = 'FROM Item WHERE';
  await openTab('Items');
  failure.sqlFragment = null;

  await tapControl('Try again');

  expect(listCardNames()).toEqual(['Tea']);
});

describe('price entry', () => {
  test('Next saves the price and moves to the next unpriced card', async () => {
    const { storage } = await renderItems(UNPRICED_ITEMS);
    await typeText('Price of A in TWD', '1,200');

    await tapControl('Next');

    expect(await listStoredPrices(storage)).toEqual(['1200', '5', null]);
    expect(getField('Price of A in TWD')).toHaveDisplayValue('1,200.00');
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });

  test('Next keeps the focus on a card whose text is invalid', async () => {
    await renderItems(UNPRICED_ITEMS);
    await typeText('Price of A in TWD', '1.2.3');

    await tapControl('Next');
    // This blur ends the entry only if the focus is still on A.
    await blurField('Price of A in TWD');

    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('Next ends the entry when no unpriced card is left', async () => {
    await renderItems([{ name: 'A' }]);
    await typeText('Price of A in TWD', '1');

    await tapControl('Next');

    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('going to the background saves the price', async () => {
    const { storage } = await renderItems(UNPRICED_ITEMS);
    await typeText('Price of C in TWD', '7');

    await changeAppState('background');

    expect(await listStoredPrices(storage)).toEqual([null, '5', '7']);
  });

  test('clearing the text makes the item unpriced', async () => {
    const { storage } = await renderItems(UNPRICED_ITEMS);

    await fillFields({ 'Price of B in TWD': '' });

    expect(await listStoredPrices(storage)).toEqual([null, null, null]);
  });

  test('invalid text stays on its card with a message, and the stored price is kept', async () => {
    const { storage } = await renderItems(UNPRICED_ITEMS);

    await fillFields({ 'Price of B in TWD': '12abc' });

    expect(screen.getByText(/This isn’t a number/)).toBeOnTheScreen();
    expect(getField('Price of B in TWD')).toHaveDisplayValue('12abc');
    expect(await listStoredPrices(storage)).toEqual([null, '5', null]);
  });

  test('a failed write keeps the text on its card', async () => {
    const { services, failure } = createFailingServices();
    await renderItems(UNPRICED_ITEMS, { services });
    failure.sqlFragment = 'UPDATE Item';

    await fillFields({ 'Price of A in TWD': '12' });

    expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
    expect(getField('Price of A in TWD')).toHaveDisplayValue('12');
  });

  test('under the Unpriced filter, a priced card stays until the entry ends', async () => {
    await renderItems(UNPRICED_ITEMS);
    await tapControl('Unpriced');
    await typeText('Price of A in TWD', '1');

    await tapControl('Next');
    const namesDuringEntry = listCardNames();
    await blurField('Price of C in TWD');

    expect([namesDuringEntry, listCardNames()]).toEqual([['A', 'C'], ['C']]);
  });

  test('typing re-renders only the edited card', async () => {
    await renderItems(UNPRICED_ITEMS);
    await typeText('Price of A in TWD', '1');
    // React creates a new props object whenever an input's parent renders.
    const listInputProps = () => screen.getAllByLabelText(/^Price of/).map((input) => input.props);
    const propsBefore = listInputProps();

    await typeText('Price of A in TWD', '12');

    expect(listInputProps().map((props, index) => props !== propsBefore[index])).toEqual([
      true,
      false,
      false,
    ]);
  });
});
