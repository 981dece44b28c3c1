import { screen } from '@testing-library/react-native';

import {
  changeAppState,
  fillFields,
  getField,
  openTab,
  renderApp,
  tapControl,
  tapControls,
} from '../support/appDriver';
import { readStoredData, storeItems } from '../support/builders';
import { writePickedPhoto } from '../support/fakeServices';

async function openItem(fields) {
  const app = await renderApp({
    arrangeData: (storage) =>
      storeItems(storage, [
        { name: 'Tea', ...fields },
        { name: 'Cup', tags: ['Gift'] },
      ]),
  });
  await openTab('Items');
  await tapControl('Tea, New');
  return { ...app, readItem: async () => (await readStoredData(app.storage)).items[0] };
}

test('saves every field, including a tag that was typed but not confirmed', async () => {
  const { readItem } = await openItem();
  await fillFields({ Name: 'Matcha', Price: '１２．５', Quantity: '3', Note: 'Fragile' });
  await tapControl('Add tag Gift');
  await fillFields({ 'Add tags, separated by commas': 'Green' });
  await tapControl(/^Status,/);
  await tapControl('Ordered', 'radio');

  await tapControl('Save');

  expect(await readItem()).toMatchObject({
    name: 'Matcha',
    price: '12.5',
    quantity: 3,
    note: 'Fragile',
    tags: ['Gift', 'Green'],
    status: 'ordered',
  });
});

test('shows the change in the grid after a save', async () => {
  await openItem();
  await fillFields({ Name: 'Matcha' });

  await tapControl('Save');

  expect(await screen.findByRole('button', { name: 'Matcha, New' })).toBeOnTheScreen();
});

test('refuses a fractional quantity', async () => {
  await openItem();
  await fillFields({ Quantity: '1.5' });

  await tapControl('Save');

  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
});

test('refuses a name of 201 characters and keeps the text', async () => {
  await openItem();
  await fillFields({ Name: 'x'.repeat(201) });

  await tapControl('Save');

  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('x'.repeat(201));
});

test('clears the included tax', async () => {
  const { readItem } = await openItem({ price: '105', includedTaxPct: '5' });

  await tapControls(['Remove incl. 5% tax', 'Save']);

  expect(await readItem()).toMatchObject({ price: '105', includedTaxPct: null });
});

test('keeps an added photo across a background save and a later Save', async () => {
  const { services, device, readItem } = await openItem();
  device.pickedPhotoUris = [writePickedPhoto(services, 'added')];
  await tapControls(['Add photo', 'Choose from library']);

  await changeAppState('background');
  await tapControl('Save');

  expect(JSON.parse((await readItem()).imagePath).label).toBe('added');
});

test('deletes the item after confirmation', async () => {
  const { readItem } = await openItem();

  await tapControls(['Delete item', 'Delete']);

  expect((await readItem()).name).toBe('Cup');
});
