import { screen } from '@testing-library/react-native';

import {
  openTab,
  pickCurrency,
  renderApp,
  runAndSettle,
  tapControl,
  tapControls,
} from '../support/appDriver';
import { readStoredData } from '../support/builders';
import { writeCorruptPhoto, writePickedPhoto } from '../support/fakeServices';

async function renderEmptyItems(photoCount) {
  const app = await renderApp();
  await openTab('Items');
  app.device.pickedPhotoUris = Array.from({ length: photoCount }, () =>
    writePickedPhoto(app.services),
  );
  return app;
}

/** Holds the import at the photo pausedUri, and returns the function that resumes it. */
function pauseAtPhoto({ imageProcessor }, pausedUri) {
  const { createResizedCopy } = imageProcessor;
  let resumeImport;
  const resumePromise = new Promise((resolve) => (resumeImport = resolve));
  imageProcessor.createResizedCopy = async (uri, options) => {
    if (uri === pausedUri) await resumePromise;
    return createResizedCopy(uri, options);
  };
  return resumeImport;
}

test('shows finished cards and counted progress while the import runs', async () => {
  const { services, device } = await renderEmptyItems(3);
  pauseAtPhoto(services, device.pickedPhotoUris[1]);

  await tapControl('Add photos');

  expect(await screen.findByText('Adding photos: 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Item 1')).toBeOnTheScreen();
});

test('Cancel stops after the current photo', async () => {
  const { services, device } = await renderEmptyItems(3);
  const resumeImport = pauseAtPhoto(services, device.pickedPhotoUris[1]);
  await tapControls(['Add photos', 'Cancel']);

  await runAndSettle(resumeImport);

  expect(await screen.findByText('2 photos added')).toBeOnTheScreen();
});

test('reports the count of skipped files', async () => {
  const { services, device } = await renderEmptyItems(1);
  device.pickedPhotoUris.push(writeCorruptPhoto(services));

  await tapControl('Add photos');

  expect(await screen.findByText('1 photo added · 1 skipped')).toBeOnTheScreen();
});

test('changes the currency of the whole import, and the next import uses it', async () => {
  const { services, device, storage } = await renderEmptyItems(2);
  await tapControl('Add photos');

  await pickCurrency('Prices in TWD', 'JPY');
  device.pickedPhotoUris = [writePickedPhoto(services)];
  await tapControl('Take photo');

  await screen.findByText('1 photo added');
  expect((await readStoredData(storage)).items.map((item) => item.currency)).toEqual([
    'JPY',
    'JPY',
    'JPY',
  ]);
});

test('a denied camera permission leads to the system settings', async () => {
  const { services } = await renderEmptyItems(1);
  Object.assign(services.photoPicker, {
    requestCameraPermission: async () => false,
    openSystemSettings: jest.fn(),
  });

  await tapControls(['Take photo', 'Open settings']);

  expect(services.photoPicker.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a denied library permission still offers the system picker', async () => {
  const { services } = await renderEmptyItems(1);
  services.photoPicker.isLibraryDenied = async () => true;

  await tapControls(['Add photos', 'Choose photos']);

  expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
});
