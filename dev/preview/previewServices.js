// Browser stand-ins for the device adapters. docs/development.md lists the URL options.

import { clipboard } from '@/services/clipboard';
import { databaseDriver } from '@/services/databaseDriver';
import { getDeviceLocale } from '@/services/locale';
import Constants from 'expo-constants';

import { applyBrowserShims } from './browserShims';
import { previewDatePicker } from './previewDatePicker';
import { createPreviewExports } from './previewExports';
import { addPreviewFaults } from './previewFaults';
import { createPreviewFileStore } from './previewFileStore';
import { createPreviewImageProcessor } from './previewImageProcessor';
import { createPreviewPickers } from './previewPickers';

// Browsers do not report the currency of the region.
const CURRENCIES_BY_REGION = { DE: 'EUR', FR: 'EUR', GB: 'GBP', HK: 'HKD', JP: 'JPY', TW: 'TWD' };

function doNothing() {}

export async function createPreviewServices() {
  const options = Object.fromEntries(new URLSearchParams(location.search));
  applyBrowserShims(Number(options.fontScale ?? 1));
  const fileStore = await createPreviewFileStore();
  const locale = getDeviceLocale();

  const services = {
    storageName: 'tallytag',
    appVersion: options.version ?? Constants.expoConfig.version,
    generateId: () => crypto.randomUUID(),
    clock: { getNow: () => new Date() },
    locale: { ...locale, currencyCode: CURRENCIES_BY_REGION[locale.regionCode] },
    networkStatus: { isOffline: async () => !navigator.onLine },
    appWindow: { hideSplashScreen: doNothing, applyTheme: doNothing },
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    clipboard,
    databaseDriver,
    datePicker: previewDatePicker,
    fileStore,
    imageProcessor: createPreviewImageProcessor(fileStore),
    ...createPreviewPickers(fileStore),
    ...createPreviewExports(fileStore),
  };
  return { services: addPreviewFaults(services), options };
}
