import { fireEvent, screen } from '@testing-library/react-native';

import {
  addQuoteLine,
  changeAppState,
  createFailingServices,
  fillFields,
  getField,
  openTab,
  pickCurrency,
  pressAndroidBack,
  renderApp,
  restartApp,
  runAndSettle,
  tapControl,
  tapControls,
  typeText,
} from '../support/appDriver';
import { createFakeServices } from '../support/fakeServices';
import { openQuote } from '../support/quoteEditorDriver';

function pickDate(date) {
  return runAndSettle(() => screen.UNSAFE_getByType('DatePicker').props.onChange(date));
}

test('a quote of typed lines survives a restart', async () => {
  const { services } = await renderApp();
  await openTab('Quotes');
  await tapControl('New quote');
  await addQuoteLine('Tea', '33.33', '1.5');
  await tapControl('Save');

  await restartApp(services);

  await openTab('Quotes');
  expect(await screen.findByLabelText(/Q2027-0001, NT\$50.00/)).toBeOnTheScreen();
});

describe('fields', () => {
  test('an amount discount is capped at the subtotal', async () => {
    await openQuote();
    await tapControl('Amount off', 'radio');

    await fillFields({ Discount: '500' });

    expect(screen.getByLabelText('Discount −150.00')).toBeOnTheScreen();
  });

  test('an issue date after the validity date is an error', async () => {
    await openQuote();
    await tapControl(/^Issued,/);

    await pickDate(new Date(2027, 1, 1));
    await tapControl('Done');

    expect(screen.getByText('This can’t be before the issue date.')).toBeOnTheScreen();
  });

  test('the system date dialog sets the local day', async () => {
    const services = createFakeServices({ datePicker: { isDialog: true, Picker: 'DatePicker' } });
    await openQuote({}, { services });
    await tapControl(/^Valid until,/);

    await pickDate(new Date(2027, 1, 1, 0, 30));

    expect(screen.getByRole('button', { name: 'Valid until, 1 Feb 2027' })).toBeOnTheScreen();
  });

  test('the number of a new quote follows the year of its issue date', async () => {
    await openQuote();
    await tapControls(['Back', 'New quote', /^Issued,/]);

    await pickDate(new Date(2026, 11, 31));
    await tapControl('Done');

    expect(getField('Number')).toHaveDisplayValue('Q2026-0001');
  });

  test.each([
    ['Convert at this rate', '¥750'],
    ['Keep the figures', '¥150'],
  ])('a new currency with "%s" totals %s', async (choiceName, expectedTotal) => {
    await openQuote();
    await pickCurrency(/^Currency,/, 'JPY');
    await fillFields({ 'Rate from TWD to JPY': '5' });

    await tapControl(choiceName);

    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  test('a client suggestion fills in the address and terms', async () => {
    await openQuote({ clientAddress: 'Main Street\nTaipei', paymentTerms: 'Cash' });
    await tapControls(['Back', 'New quote']);
    await typeText('Client', 'map');

    await tapControl('Use client Maple Books');

    expect(getField('Client address')).toHaveDisplayValue('Main Street\nTaipei');
    expect(getField('Payment terms')).toHaveDisplayValue('Cash');
  });
});

describe('unsaved changes', () => {
  test.each([
    ['Save', 'Changed'],
    ['Discard', 'Maple Books'],
  ])('Android back and then %s leaves the client as %s', async (choiceName, expectedClient) => {
    await openQuote();
    await fillFields({ Client: 'Changed' });

    await pressAndroidBack();
    await tapControl(choiceName);

    expect(await screen.findByLabelText(new RegExp(`^${expectedClient}, Q2027`))).toBeOnTheScreen();
  });

  test('going to the background saves a valid form', async () => {
    const { readQuotes } = await openQuote();
    await typeText('Client', 'Changed');

    await changeAppState('background');

    expect((await readQuotes())[0].client).toBe('Changed');
  });

  test('going to the background does not save an invalid form', async () => {
    const { readQuotes } = await openQuote();
    await fillFields({ Client: 'Changed', Tax: 'abc' });

    await changeAppState('background');

    expect((await readQuotes())[0].client).toBe('Maple Books');
  });

  test('a deleted quote is not written back from the background', async () => {
    const { readQuotes } = await openQuote();
    await fillFields({ Client: 'Changed' });
    await tapControls(['More actions', 'Delete', 'Delete']);

    await changeAppState('background');

    expect(await readQuotes()).toEqual([]);
  });

  test('a failed save keeps the input and stays in the editor', async () => {
    const { services, failure } = createFailingServices();
    await openQuote({}, { services });
    await fillFields({ Client: 'Changed' });
    failure.sqlFragment = 'INSERT INTO QuoteLine';

    await tapControls(['Back', 'Save']);

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getField('Client')).toHaveDisplayValue('Changed');
  });
});

describe('actions', () => {
  test('Duplicate opens the copy', async () => {
    await openQuote();

    await tapControls(['More actions', 'Duplicate']);

    expect(await screen.findByRole('heading', { name: 'Q2027-0002' })).toBeOnTheScreen();
  });

  test('an export saves first', async () => {
    const { readQuotes } = await openQuote();
    await typeText('Project', 'Osaka');

    await tapControl('Export CSV');

    expect((await readQuotes())[0].project).toBe('Osaka');
  });

  test('a double tap on Export PDF shares once', async () => {
    const { device } = await openQuote();
    const button = screen.getByRole('button', { name: 'Export PDF' });

    await runAndSettle(() => [button, button].forEach((control) => fireEvent.press(control)));

    expect(device.sharedFiles).toHaveLength(1);
  });

  test('an export asks before sending an unpriced line', async () => {
    const { device } = await openQuote({ lines: [{ unitPrice: null }] });

    await tapControl('Export PDF');

    expect(screen.getByText('1 line has no price')).toBeOnTheScreen();
    expect(device.sharedFiles).toEqual([]);
  });

  test('a PDF of more than 500 photos is offered without them', async () => {
    const lines = Array(501).fill({ unitPrice: '1', thumbPath: 'photo.jpeg' });
    const { device } = await openQuote({ lines });

    await tapControls(['Export PDF', 'Export without photos']);

    expect(device.sharedFiles).toMatchObject([{ name: 'Q2027-0001.pdf' }]);
  });

  test('a draft can be marked as sent after an export', async () => {
    const { readQuotes } = await openQuote();

    await tapControls(['Export PDF', 'Mark as sent']);

    expect((await readQuotes())[0].status).toBe('sent');
  });

  test('Copy as text puts the quote on the clipboard', async () => {
    const { device } = await openQuote();

    await tapControls(['More actions', 'Copy as text']);

    expect(device.clipboardText).toMatch(/^Quote Q2027-0001[^]*Total: NT\$150.00/);
  });
});
