import { screen } from '@testing-library/react-native';

import { saveQuote } from '@/operations/quotes';

import {
  fillFields,
  getField,
  openTab,
  pickCurrency,
  renderApp,
  restartApp,
  tapControl,
  tapControls,
} from '../support/appDriver';
import { buildQuote } from '../support/builders';
import { createFakeServices, writeCorruptPhoto, writePickedPhoto } from '../support/fakeServices';
import { createTemporaryDirectoryUri, listFilePaths } from '../support/nodeFileStore';

async function openSettings(options) {
  const app = await renderApp(options);
  await tapControl('Settings');
  return app;
}

async function changeSetting(label, text) {
  await tapControl(new RegExp(`^${label},`));
  await fillFields({ [label]: text });
  await tapControl('Save');
}

describe('defaults', () => {
  test('a changed default updates the Calculator’s field', async () => {
    await openSettings();

    await changeSetting('Markup', '12.5%');

    await tapControl('Back');
    expect(getField('Markup')).toHaveDisplayValue('12.5');
  });

  test('a new base currency resets the default shipping', async () => {
    await openSettings({ settings: { shipping: '150' } });

    await pickCurrency(/^Base currency/, 'EUR');

    expect(screen.getByRole('button', { name: 'Shipping, €0.00' })).toBeOnTheScreen();
  });

  test('the number prefix shows the next number', async () => {
    await openSettings();

    await changeSetting('Number prefix', 'TP-');

    expect(screen.getByRole('button', { name: 'Number prefix, TP-2027-0001' })).toBeOnTheScreen();
  });

  test('the business header and logo reach the PDF', async () => {
    const { services, device } = await openSettings({
      arrangeData: (storage) => saveQuote(storage, buildQuote({ lines: [{ unitPrice: '1' }] })),
    });
    device.pickedPhotoUris = [writePickedPhoto(services)];

    await changeSetting('Business header', 'Tokyo Picks');
    await tapControls([/^Logo/, 'Back']);
    await openTab('Quotes');
    await tapControls([/Q2027-0001/, 'Export PDF']);

    expect(device.sharedFiles[0].text).toMatch(/class="logo"[^]*Tokyo Picks/);
  });
});

describe('language', () => {
  test('follows a device in Traditional Chinese', async () => {
    const services = createFakeServices();
    services.locale.languageTag = 'zh-Hant-TW';

    await renderApp({ services });

    expect(screen.getByRole('tab', { name: '報價單' })).toBeOnTheScreen();
  });

  test('an override applies at once and survives a restart', async () => {
    const { services } = await openSettings();
    await tapControl(/^Language/);
    await tapControl('繁體中文', 'radio');
    await screen.findByRole('heading', { name: '設定' });

    await restartApp(services);

    expect(screen.getByRole('heading', { name: '算價' })).toBeOnTheScreen();
  });
});

test('the dark override applies the dark theme', async () => {
  const { services } = await openSettings();
  services.appWindow.applyTheme = jest.fn();
  await tapControl(/^Appearance/);

  await tapControl('Dark', 'radio');

  expect(services.appWindow.applyTheme).toHaveBeenCalledWith('dark', '#0F1511');
});

describe('backup', () => {
  test('saved to a directory sets the date of the last backup', async () => {
    const { device } = await openSettings();
    device.pickedDirectoryUri = createTemporaryDirectoryUri();

    await tapControls([/^Create backup/, 'Save to a folder']);

    expect(await screen.findByText('Last saved: Today')).toBeOnTheScreen();
    expect(listFilePaths(device.pickedDirectoryUri)).toEqual([
      'Tallytag-backup-2027-01-10-094100.json',
    ]);
  });

  test('that is only shared sets no date', async () => {
    await openSettings();

    await tapControls([/^Create backup/, 'Share']);

    expect(screen.getByText('No saved backup yet')).toBeOnTheScreen();
  });

  test('is offered again when the directory picker is cancelled', async () => {
    await openSettings();

    await tapControls([/^Create backup/, 'Save to a folder']);

    expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
  });

  test('restoring another kind of file names the cause', async () => {
    const { services, device } = await openSettings();
    device.pickedFileUri = writeCorruptPhoto(services);

    await tapControl('Restore backup');

    expect(await screen.findByText('This file isn’t a Tallytag backup.')).toBeOnTheScreen();
  });
});
