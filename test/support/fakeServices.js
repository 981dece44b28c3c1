// The services of a Taiwanese phone set to English: real SQLite and files, and fakes for the rest.
// A fake photo is a JSON file of { width, height, label }.
import { randomUUID } from 'node:crypto';

import { createFakeRateSource } from '@/dev/fakeRateSource';
import { getResizeTarget } from '@/domain/files';

import { createNodeFileStore, readFileText, writeFileContent } from './nodeFileStore';
import { createSqlJsDriver } from './sqlJsDriver';

function doNothing() {}

function writeCacheFile(fileStore, directoryName, content, extension = 'jpeg') {
  const uri = `${fileStore.cacheDirectoryUri}/${directoryName}/${randomUUID()}.${extension}`;
  writeFileContent(uri, content);
  return uri;
}

export function writePickedPhoto({ fileStore }, label = 'photo') {
  return writeCacheFile(
    fileStore,
    'ImagePicker',
    JSON.stringify({ width: 4000, height: 3000, label }),
  );
}

export function writeCorruptPhoto({ fileStore }) {
  return writeCacheFile(fileStore, 'ImagePicker', 'not an image');
}

function createFakeImageProcessor(fileStore) {
  return {
    cacheDirectoryName: 'ImageManipulator',
    async createResizedCopy(sourceUri, { maxSide, format, quality }) {
      const photo = JSON.parse(readFileText(sourceUri));
      const { width } = getResizeTarget(photo, maxSide) ?? photo;
      const copy = { ...photo, width, height: (photo.height * width) / photo.width, quality };
      return writeCacheFile(fileStore, 'ImageManipulator', JSON.stringify(copy), format);
    },
  };
}

/** `device` holds what tests arrange and inspect: the time, picked files, clipboard and shares. */
export function createFakeServices(overrides = {}) {
  const fileStore = createNodeFileStore();
  const device = {
    now: new Date(2027, 0, 10, 9, 41),
    isOffline: false,
    clipboardText: '',
    pickedPhotoUris: [],
    pickedFileUri: null,
    pickedDirectoryUri: null,
    sharedFiles: [],
  };
  const clock = { getNow: () => device.now };

  return {
    device,
    storageName: 'tallytag',
    appVersion: '1.0.0',
    generateId: randomUUID,
    clock,
    locale: {
      languageTag: 'en-TW',
      regionCode: 'TW',
      currencyCode: 'TWD',
      decimalSeparator: '.',
      groupingSeparator: ',',
    },
    databaseDriver: createSqlJsDriver(),
    fileStore,
    imageProcessor: createFakeImageProcessor(fileStore),
    rateSource: createFakeRateSource({ clock }),
    networkStatus: { isOffline: async () => device.isOffline },
    appWindow: { hideSplashScreen: doNothing, applyTheme: doNothing },
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    datePicker: { isDialog: false, Picker: 'DatePicker' },
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: async (clipboardText) => Object.assign(device, { clipboardText }),
    },
    photoPicker: {
      cacheDirectoryName: 'ImagePicker',
      isLibraryDenied: async () => false,
      requestCameraPermission: async () => true,
      openSystemSettings: async () => {},
      pickPhotos: async () => device.pickedPhotoUris,
      takePhoto: async () => device.pickedPhotoUris,
      getPendingPhotos: async () => [],
    },
    documentPicker: {
      pickFile: async () =>
        device.pickedFileUri && { uri: device.pickedFileUri, isTemporaryCopy: false },
      pickDirectory: async () => device.pickedDirectoryUri,
    },
    // The "PDF" holds the HTML. The browser tests read real PDFs.
    pdfRenderer: {
      cacheDirectoryName: 'Print',
      renderPdf: async (html) => writeCacheFile(fileStore, 'Print', html, 'pdf'),
    },
    shareSheet: {
      async shareFile(uri, mimeType) {
        const name = decodeURIComponent(uri.split('/').pop());
        device.sharedFiles.push({ uri, name, mimeType, text: readFileText(uri) });
      },
    },
    ...overrides,
  };
}
