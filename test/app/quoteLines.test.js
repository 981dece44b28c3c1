import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, runAndSettle, tapControl, tapControls } from '../support/appDriver';
import { writePickedPhoto } from '../support/fakeServices';
import { openQuote } from '../support/quoteEditorDriver';

async function saveAndReadLines(readQuotes) {
  await tapControl('Save');
  return (await readQuotes())[0].lines;
}

describe('lines', () => {
  test('editing a quantity updates the total and keeps the exact cost', async () => {
    const { readQuotes } = await openQuote({
      lines: [{ unitPrice: '100', unitCost: '33.333333333333' }],
    });
    await tapControl(/^Tea,/);
    await fillFields({ Quantity: '3' });

    await tapControl('Done');

    expect(screen.getByText('NT$300.00')).toBeOnTheScreen();
    expect(await saveAndReadLines(readQuotes)).toMatchObject([{ unitCost: '33.333333333333' }]);
  });

  test('Remove deletes the line', async () => {
    const { readQuotes } = await openQuote();

    await tapControls([/^First,/, 'Remove']);

    expect(await saveAndReadLines(readQuotes)).toMatchObject([{ description: 'Second' }]);
  });

  test('Move down in the sheet reorders the lines', async () => {
    const { readQuotes } = await openQuote();

    await tapControls([/^First,/, 'Move down', 'Done']);

    expect(await saveAndReadLines(readQuotes)).toMatchObject([
      { description: 'Second' },
      { description: 'First' },
    ]);
  });

  test('the screen reader action Move up reorders the lines', async () => {
    const { readQuotes } = await openQuote();
    const row = screen.getByRole('button', { name: /^Second,/ });

    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );

    expect(await saveAndReadLines(readQuotes)).toMatchObject([
      { description: 'Second' },
      { description: 'First' },
    ]);
  });

  test('From items copies name, quantity and price', async () => {
    const { readQuotes } = await openQuote(
      { lines: [] },
      { items: [{ name: 'Cup', price: '7', quantity: 2 }] },
    );

    await tapControl('From items');
    await tapControl(/^Cup/, 'checkbox');
    await tapControl('Add');

    expect(await saveAndReadLines(readQuotes)).toMatchObject([
      { description: 'Cup', quantity: '2', unitPrice: '7' },
    ]);
  });

  test('From items keeps a tax rate that was typed into a new quote', async () => {
    await openQuote({}, { items: [{ name: 'Cup', price: '105', includedTaxPct: '5' }] });
    await tapControls(['Back', 'New quote']);
    await fillFields({ Tax: '8' });

    await tapControl('From items');
    await tapControl(/^Cup/, 'checkbox');
    await tapControl('Add');

    expect(screen.getByText('NT$108.00')).toBeOnTheScreen();
  });

  test('From photos adds unpriced lines with thumbnails', async () => {
    const { services, device, readQuotes } = await openQuote({ lines: [] });
    device.pickedPhotoUris = [writePickedPhoto(services, 'shelf')];

    await tapControl('From photos');

    await screen.findByText('No price');
    expect(await saveAndReadLines(readQuotes)).toMatchObject([
      { thumbPath: expect.stringContaining('shelf') },
    ]);
  });

  test('a tax rate entered later takes the included tax out of a line', async () => {
    await openQuote({ lines: [{ unitPrice: '403.77', includedTaxPct: '5' }] });

    await fillFields({ Tax: '5' });

    expect(screen.getByLabelText('Subtotal 384.54')).toBeOnTheScreen();
  });
});
