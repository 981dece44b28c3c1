import { screen } from '@testing-library/react-native';

import {
  getField,
  openTab,
  pressAndroidBack,
  renderApp,
  restartApp,
  tapControl,
  tapControls,
} from '../support/appDriver';

const MENU = 'Copy, paste or use as price';

async function openBigCalc() {
  const app = await renderApp();
  await openTab('Big Calc');
  return app;
}

test('shows a grouped live result under the expression', async () => {
  await openBigCalc();

  await tapControls(['9', '9', '9', 'Multiply', '9']);

  expect(screen.getByLabelText('Result 8,991')).toBeOnTheScreen();
});

test('RAD changes the angle unit', async () => {
  await openBigCalc();

  await tapControls(['Scientific', 'DEG', 'Cosine', 'Pi']);

  expect(screen.getByLabelText('Result −1')).toBeOnTheScreen();
});

test('INV switches to the inverse functions', async () => {
  await openBigCalc();

  await tapControls(['Scientific', 'Inverse functions', 'Inverse tangent', '1']);

  expect(screen.getByLabelText('Result 45')).toBeOnTheScreen();
});

test('copies the result without grouping', async () => {
  const { device } = await openBigCalc();

  await tapControls(['9', '9', '9', 'Multiply', '9', 'Equals', MENU, 'Copy result']);

  expect(device.clipboardText).toBe('8991');
});

test('pastes a number as the next operand', async () => {
  const { device } = await openBigCalc();
  device.clipboardText = 'NT$1,200';

  await tapControls(['2', 'Multiply', MENU, 'Paste a number']);

  expect(screen.getByLabelText('Result 2,400')).toBeOnTheScreen();
});

test('sends the result to the Calculator’s price field', async () => {
  await openBigCalc();

  await tapControls(['7', 'Divide', '2', 'Equals', MENU, 'Use as the Calculator’s price']);

  expect(getField('Price')).toHaveDisplayValue('3.5');
});

test('keeps the history across a restart, grouped by day', async () => {
  const { services, device } = await openBigCalc();
  await tapControls(['2', 'Minus', '5', 'Equals']);
  device.now = new Date(2027, 0, 11);

  await restartApp(services);

  await openTab('Big Calc');
  await tapControl('History');
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2−5 = −3' })).toBeOnTheScreen();
});

test('clears the history after confirmation', async () => {
  await openBigCalc();
  await tapControls(['1', 'Plus', '1', 'Equals', 'History']);

  await tapControls(['Clear history', 'Clear history']);

  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
});

test('Android back closes the history and stays on the tab', async () => {
  await openBigCalc();
  await tapControl('History');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Big Calc' })).toBeOnTheScreen();
});
