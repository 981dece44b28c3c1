import { screen } from '@testing-library/react-native';

import {
  changeAppState,
  createFailingServices,
  fillFields,
  getField,
  pickCurrency,
  pressAndroidBack,
  renderApp,
  restartApp,
  runAndSettle,
  tapControl,
  tapControls,
  typeText,
} from '../support/appDriver';
import { readStoredData } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';

const USD_RATE = 'Rate from USD to TWD';
const INPUTS = {
  Price: '10',
  Quantity: '2',
  [USD_RATE]: '32',
  Markup: '10',
  Shipping: '50',
  Tax: '5',
  'Platform fee': '2',
};

async function renderFilledCalculator(options) {
  const app = await renderApp(options);
  await fillFields(INPUTS);
  return app;
}

describe('result', () => {
  test('survives a restart', async () => {
    const { services } = await renderFilledCalculator();

    await restartApp(services);

    expect(await screen.findByLabelText('Total NT$807.53')).toBeOnTheScreen();
  });

  test('carries over when the mode changes', async () => {
    await renderFilledCalculator();

    await tapControl('Reverse', 'radio');

    expect(getField('Total')).toHaveDisplayValue('807.53');
  });

  test('is copied with its currency', async () => {
    const { device } = await renderFilledCalculator();

    await tapControl('Copy result');

    expect(device.clipboardText).toBe('NT$807.53');
  });

  test('says when a total is too low', async () => {
    await renderFilledCalculator();
    await tapControl('Reverse', 'radio');

    await fillFields({ Total: '20' });

    expect(screen.getByText('Total too low for these fees')).toBeOnTheScreen();
  });

  test('shows the forward total of the rounded reverse price', async () => {
    await renderFilledCalculator();
    await tapControl('Reverse', 'radio');

    await fillFields({ Total: '810.39' });

    expect(screen.getByText('This price totals NT$810.55 · remainder −NT$0.16')).toBeOnTheScreen();
  });

  test('is withheld while a field is invalid', async () => {
    await renderFilledCalculator();

    await fillFields({ Markup: '101' });

    expect(screen.getByText('Enter 0 to 100.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Total NT/)).toBeNull();
  });
});

test('asks which reading of an ambiguous number is meant', async () => {
  const services = createFakeServices();
  Object.assign(services.locale, { decimalSeparator: ',', groupingSeparator: '.' });
  await renderApp({ services });

  await fillFields({ Price: '1.980' });

  expect(screen.getByText(/Type 1980 or 1,98/)).toBeOnTheScreen();
});

describe('currencies', () => {
  test('swapping asks for the rate of the new pair', async () => {
    await renderFilledCalculator();

    await tapControl('Swap currencies');

    expect(getField('Rate from TWD to USD')).toHaveDisplayValue('');
  });

  test('returning to a pair loads its stored rate', async () => {
    await renderFilledCalculator();

    await tapControls(['Swap currencies', 'Swap currencies']);

    expect(getField(USD_RATE)).toHaveDisplayValue('32');
  });

  test('equal currencies use a rate of 1', async () => {
    await renderApp();
    await fillFields({ Price: '10' });

    await pickCurrency(/^From,/, 'TWD');

    expect(screen.getByLabelText('Total NT$10.00')).toBeOnTheScreen();
  });

  test('a new target currency resets the shipping', async () => {
    await renderFilledCalculator();

    await pickCurrency(/^To,/, 'EUR');

    expect(getField('Shipping')).toHaveDisplayValue('');
  });

  test('the picker finds a currency by name and then lists it first', async () => {
    await renderApp();
    await tapControl(/^From,/);
    await typeText('Search currencies', 'baht');
    await tapControl(/^THB,/, 'radio');

    await tapControl(/^To,/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^THB,/);
  });
});

describe('rate', () => {
  test('typed by hand says so', async () => {
    await renderFilledCalculator();

    expect(screen.getByText(/typed by you/)).toBeOnTheScreen();
  });

  test('becomes outdated after 24 hours with the app open', async () => {
    const { device } = await renderApp();
    await tapControl('Update rate');

    device.now = new Date(2027, 0, 11, 9, 42);
    await changeAppState('active');

    expect(screen.getByText(/^Yesterday 09:41.*outdated$/)).toBeOnTheScreen();
  });

  test('is kept when the source refuses', async () => {
    const { services } = await renderFilledCalculator();
    services.rateSource.mode = 'refuse';

    await tapControl('Update rate');

    expect(await screen.findByText(/Couldn’t get this rate/)).toBeOnTheScreen();
    expect(getField(USD_RATE)).toHaveDisplayValue('32');
  });

  test('that arrives after the pair changed is stored for its own pair only', async () => {
    const { services, storage } = await renderApp();
    const response = await services.rateSource.fetchRate('USD', 'TWD');
    let resolveResponse;
    services.rateSource.fetchRate = () => new Promise((resolve) => (resolveResponse = resolve));
    await tapControls(['Update rate', 'Swap currencies']);

    await runAndSettle(() => resolveResponse(response));

    expect(getField('Rate from TWD to USD')).toHaveDisplayValue('');
    expect((await readStoredData(storage)).rates).toEqual([response]);
  });
});

describe('Save as item', () => {
  async function saveAsItem(storage) {
    await tapControl('Save as item');
    await fillFields({ Name: 'Tea tin' });
    await tapControl('Save item');
    return (await readStoredData(storage)).items;
  }

  test('stores the forward unit price with its quantity and included tax', async () => {
    const { storage } = await renderFilledCalculator();

    expect(await saveAsItem(storage)).toMatchObject([
      {
        name: 'Tea tin',
        price: '403.77',
        currency: 'TWD',
        quantity: 2,
        includedTaxPct: '5',
        imagePath: null,
      },
    ]);
  });

  test('stores the reverse price in the source currency', async () => {
    const { storage } = await renderFilledCalculator();
    await tapControl('Reverse', 'radio');

    expect(await saveAsItem(storage)).toMatchObject([
      { price: '10', currency: 'USD', includedTaxPct: null },
    ]);
  });

  test('keeps the input when the write fails', async () => {
    const { services, failure } = createFailingServices();
    const { storage } = await renderFilledCalculator({ services });
    failure.sqlFragment = 'INSERT INTO Item';

    await saveAsItem(storage);

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Tea tin');
  });

  test('asks before Android back discards typed text', async () => {
    await renderFilledCalculator();
    await tapControl('Save as item');
    await fillFields({ Name: 'Tea tin' });

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
