// Acceptance checks 1 to 3, 11 and 12.
//
// The specification expects 810.39 in checks 1 and 2, but its own formulas give
// 640 → 704 → 754 → tax 37.70 → fee 15.834 → 807.53. The formulas stand.
import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getField,
  openTab,
  renderApp,
  tapControl,
  tapControls,
} from '../support/appDriver';

const RATE_LABEL = 'Rate from USD to TWD';

async function enterForwardInputs() {
  await renderApp();
  await fillFields({
    Price: '10',
    Quantity: '2',
    [RATE_LABEL]: '32',
    Markup: '10',
    Shipping: '50',
    Tax: '5',
    'Platform fee': '2',
  });
}

test('check 1: forward mode totals 807.53', async () => {
  await enterForwardInputs();

  expect(screen.getByLabelText('Total NT$807.53')).toBeOnTheScreen();
});

test.each([
  ['807.53', '10.00'],
  ['810.39', '10.04'],
])('check 2: reverse mode turns total %s into price %s', async (total, expectedPrice) => {
  await enterForwardInputs();

  await tapControl('Reverse', 'radio');
  await fillFields({ Total: total });

  expect(screen.getByLabelText(`Price US$${expectedPrice}`)).toBeOnTheScreen();
});

test('check 3: an offline update shows an error and keeps the rate and its time', async () => {
  const { device } = await renderApp();
  await tapControl('Update rate');
  Object.assign(device, { isOffline: true, now: new Date(2027, 0, 10, 15, 0) });

  await tapControl('Update rate');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(getField(RATE_LABEL)).toHaveDisplayValue('32');
  expect(screen.getByText(/Today 09:41 .*reference only/)).toBeOnTheScreen();
});

test('check 11: the history lists "2^10 = 1,024", and tapping it loads the result', async () => {
  await renderApp();
  await openTab('Big Calc');
  await tapControls(['Scientific', '2', 'Power', '1', '0', 'Equals', 'All clear', 'History']);

  await tapControl('2^10 = 1,024');

  expect(screen.getByLabelText('Expression 1,024')).toBeOnTheScreen();
});

test('check 12: 5 ÷ 0 shows "Error" and adds no history entry', async () => {
  await renderApp();
  await openTab('Big Calc');

  await tapControls(['5', 'Divide', '0', 'Equals']);

  expect(screen.getByText('Error')).toBeOnTheScreen();
  await tapControl('History');
  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
});
