// Assembles the adapters of a phone. docs/architecture.md lists their contracts.
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { appWindow } from './appWindow';
import { clipboard } from './clipboard';
import { databaseDriver } from './databaseDriver';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { createHttpRateSource } from './httpRateSource';
import { imageProcessor } from './imageProcessor';
import { getDeviceLocale } from './locale';
import { createNetworkStatus } from './networkStatus';
import { pdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';

export function createDeviceServices() {
  const { version, extra } = Constants.expoConfig;
  const clock = { getNow: () => new Date() };
  appWindow.keepSplashScreen();

  return {
    storageName: 'tallytag',
    appVersion: version,
    generateId: randomUUID,
    clock,
    locale: getDeviceLocale(),
    networkStatus: createNetworkStatus(),
    rateSource: createHttpRateSource({ urlTemplate: extra.rateUrlTemplate, clock }),
    fileStore: createFileStore(),
    appWindow,
    clipboard,
    databaseDriver,
    datePicker,
    documentPicker,
    haptics,
    imageProcessor,
    pdfRenderer,
    photoPicker,
    shareSheet,
  };
}
