import { screen } from '@testing-library/react-native';

import { createBackup } from '@/operations/createBackup';

import {
  createFailingServices,
  openTab,
  renderApp,
  restartApp,
  startApp,
  tapControl,
  tapControls,
} from '../support/appDriver';
import { openTestStorage, storeItems } from '../support/builders';
import { createFakeServices, writePickedPhoto } from '../support/fakeServices';

async function startWithUnreadableDatabase() {
  const services = createFakeServices();
  await services.databaseDriver.loadFile('tallytag-1.db', Buffer.alloc(4096, 'unreadable'));
  await startApp(services);
  return services;
}

test('welcomes a fresh install only once', async () => {
  const services = createFakeServices();
  await startApp(services);
  await tapControl('Get started');

  await restartApp(services);

  expect(screen.queryByText('Welcome to Tallytag')).toBeNull();
});

test('shows What’s new after an update, and Details opens the release notes', async () => {
  await renderApp({ settings: { lastSeenVersion: '0.9.0' } });
  await screen.findByText('What’s new in 1.0.0');

  await tapControl('Details');

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});

test('takes the first base currency from the region', async () => {
  const services = createFakeServices();
  services.locale.currencyCode = 'EUR';

  await renderApp({ services });

  expect(await screen.findByRole('button', { name: 'To, EUR' })).toBeOnTheScreen();
});

test('explains a database from a newer version', async () => {
  const services = createFakeServices();
  await (
    await services.databaseDriver.openConnection('tallytag-1.db')
  ).execAsync('PRAGMA user_version = 99');

  await startApp(services);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('opens the app when a retry of the database succeeds', async () => {
  const { services, failure } = createFailingServices();
  failure.sqlFragment = 'user_version';
  await startApp(services);
  failure.sqlFragment = null;

  await tapControl('Try again');

  expect(await screen.findByText('Welcome to Tallytag')).toBeOnTheScreen();
});

test('restores a backup from the database error screen', async () => {
  const originalStorage = await openTestStorage();
  await storeItems(originalStorage, [{ name: 'Recovered' }]);
  const { device } = await startWithUnreadableDatabase();
  device.pickedFileUri = (await createBackup(originalStorage)).uri;

  await tapControls(['Restore backup', 'Restore']);

  await openTab('Items');
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

test('offers a retry after a render error', async () => {
  console.error.mockImplementation(() => {});
  const { device } = await renderApp();
  const validNow = device.now;
  device.now = new Date(NaN);
  await openTab('Quotes');
  await screen.findByText('Something went wrong');
  device.now = validNow;

  await tapControl('Try again');

  expect(await screen.findByText('Enter a price')).toBeOnTheScreen();
});

test('imports a pick that finished after Android destroyed the activity', async () => {
  const services = createFakeServices();
  const pendingUris = [writePickedPhoto(services)];
  services.photoPicker.getPendingPhotos = async () => pendingUris;

  await renderApp({ services });

  expect(await screen.findByText('Item 1')).toBeOnTheScreen();
});
