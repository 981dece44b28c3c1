// Acceptance checks 4 to 10. Each starts from the data of the checks before it.
import { screen } from '@testing-library/react-native';

import { saveQuote } from '@/operations/quotes';

import {
  addQuoteLine,
  fillFields,
  openTab,
  renderApp,
  tapControl,
  tapControls,
} from '../support/appDriver';
import { buildQuote, readStoredData } from '../support/builders';
import { writePickedPhoto } from '../support/fakeServices';

async function importThreePhotos() {
  const app = await renderApp();
  await openTab('Items');
  app.device.pickedPhotoUris = ['a', 'b', 'c'].map((label) =>
    writePickedPhoto(app.services, label),
  );
  await tapControl('Add photos');
  await screen.findByText('3 photos added');
  return app;
}

async function priceTwoItems() {
  const app = await importThreePhotos();
  await fillFields({ 'Price of Item 1 in TWD': '100', 'Price of Item 2 in TWD': '50' });
  return app;
}

async function writeQuote() {
  const app = await priceTwoItems();
  await tapControl('Select');
  await tapControls([/^Item 1,/, /^Item 2,/], 'checkbox');
  await tapControl('New quote');
  await fillFields({ Client: '小日子選物', Project: 'Tokyo trip', Discount: '10', Tax: '5' });
  return app;
}

async function createBackup() {
  const app = await writeQuote();
  await tapControls(['Save', 'Back', 'Settings', /^Create backup/, 'Share', 'Back']);
  return {
    ...app,
    backupUri: app.device.sharedFiles[0].uri,
    originalData: await readStoredData(app.storage),
  };
}

async function restoreBackup(device, backupUri) {
  device.pickedFileUri = backupUri;
  await tapControls(['Settings', 'Restore backup', 'Replace my data']);
  await screen.findByText('Backup restored');
}

test('check 4: three photos become three unpriced cards with files within the limits', async () => {
  const { storage } = await importThreePhotos();

  const { items } = await readStoredData(storage);
  expect(screen.getAllByLabelText(/^Price of Item/)).toHaveLength(3);
  expect(screen.getByText('priced 0 / 3')).toBeOnTheScreen();
  expect(items.map(({ imagePath }) => JSON.parse(imagePath).width)).toEqual([1600, 1600, 1600]);
  expect(items.map(({ thumbPath }) => JSON.parse(thumbPath).width)).toEqual([400, 400, 400]);
});

test('check 5: the Unpriced filter shows one card under an unchanged summary', async () => {
  await priceTwoItems();

  await tapControl('Unpriced');

  expect(screen.getAllByLabelText(/^Price of Item/)).toHaveLength(1);
  expect(screen.getByText('NT$150.00')).toBeOnTheScreen();
  expect(screen.getByText('priced 2 / 3')).toBeOnTheScreen();
});

test('check 6: a quote from two items totals 141.75 with 10% discount and 5% tax', async () => {
  await writeQuote();

  expect(screen.getByLabelText('Subtotal 150.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount 10% −15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 5% 6.75')).toBeOnTheScreen();
  expect(screen.getByText('NT$141.75')).toBeOnTheScreen();
});

test('check 7: a duplicate quote number shows an error and is not saved', async () => {
  const { storage } = await renderApp({
    arrangeData: (context) => saveQuote(context, buildQuote({ number: 'Q2025-0001' })),
  });
  await openTab('Quotes');
  await tapControl('New quote');
  await fillFields({ Number: 'Q2025-0001' });

  await tapControl('Save');

  expect(screen.getByText('Another quote already has this number.')).toBeOnTheScreen();
  expect((await readStoredData(storage)).quotes).toHaveLength(1);
});

test('check 8: Export PDF shares the header fields, the lines and the four totals', async () => {
  const { device } = await writeQuote();

  await tapControl('Export PDF');

  const [{ name, text }] = device.sharedFiles;
  expect(name).toBe('Q2027-0001.pdf');
  expect(text).toMatch(/Q2027-0001[^]*10 Jan 2027[^]*24 Jan 2027[^]*小日子選物[^]*Tokyo trip/);
  expect(text).toMatch(/Item 1[^]*Item 2[^]*150\.00[^]*15\.00[^]*6\.75[^]*141\.75/);
});

test('check 9: Export CSV shares UTF-8 with a BOM, CJK text and the totals rows', async () => {
  const { device } = await writeQuote();

  await tapControl('Export CSV');

  expect(device.sharedFiles[0].text.split('\r\n')).toEqual([
    '\uFEFF"Number","Client","Description","Qty","Unit price","Line total"',
    '"Q2027-0001","小日子選物","Item 1","1","100.00","100.00"',
    '"Q2027-0001","小日子選物","Item 2","1","50.00","50.00"',
    '"Q2027-0001","小日子選物","Subtotal","","","150.00"',
    '"Q2027-0001","小日子選物","Discount","","","15.00"',
    '"Q2027-0001","小日子選物","Tax","","","6.75"',
    '"Q2027-0001","小日子選物","Total (TWD)","","","141.75"',
    '',
  ]);
});

test('check 9: the CSV of a quote with typed lines has the same totals', async () => {
  const { device } = await renderApp();
  await openTab('Quotes');
  await tapControl('New quote');
  await addQuoteLine('抹茶', '100');
  await addQuoteLine('Cup', '50');
  await fillFields({ Discount: '10', Tax: '5' });

  await tapControl('Export CSV');

  expect(device.sharedFiles[0].text).toMatch(
    /"抹茶"[^]*"150\.00"[^]*"15\.00"[^]*"6\.75"[^]*"141\.75"/,
  );
});

test('check 10: a restore brings back deleted items, their images and the quotes', async () => {
  const { device, storage, backupUri, originalData } = await createBackup();
  await tapControls(['Select', 'Select all', 'Delete', 'Delete']);
  await screen.findByText('No items yet');

  await restoreBackup(device, backupUri);

  await openTab('Items');
  expect(await screen.findByText('priced 2 / 3')).toBeOnTheScreen();
  expect(await readStoredData(storage)).toEqual(originalData);
});

test('check 10: a restore into a fresh install shows the same data', async () => {
  const { backupUri, originalData } = await createBackup();
  screen.unmount();
  const { device, storage } = await renderApp();

  await restoreBackup(device, backupUri);

  await openTab('Quotes');
  expect(await screen.findByLabelText(/^小日子選物, Q2027-0001, NT\$141.75/)).toBeOnTheScreen();
  expect(await readStoredData(storage)).toEqual(originalData);
});
