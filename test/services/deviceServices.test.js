import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getPageFormat } from '@/domain/documents/printLayout';
import { createDeviceServices } from '@/services/deviceServices';

import { createFakeServices } from '../support/fakeServices';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));
jest.mock('expo-file-system', () => ({ Paths: { document: { uri: '' }, cache: { uri: '' } } }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{}]) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'printed' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

const TEST_ONLY_MEMBERS = [
  'databaseDriver.loadFile',
  'databaseDriver.exportFile',
  'fileStore.maxReadByteCount',
  'rateSource.mode',
];

function listMembers(services) {
  return Object.entries(services).flatMap(([name, service]) =>
    typeof service === 'object' ? Object.keys(service).map((key) => `${name}.${key}`) : [name],
  );
}

test('provides every member that the fakes stand in for', () => {
  const { device, ...fakeServices } = createFakeServices();
  const fakedMembers = listMembers(fakeServices).filter(
    (member) => !TEST_ONLY_MEMBERS.includes(member),
  );

  expect(listMembers(createDeviceServices())).toEqual(expect.arrayContaining(fakedMembers));
});

test('never groups with the decimal separator when the device reports no grouping', () => {
  getLocales.mockReturnValueOnce([{ decimalSeparator: ',', digitGroupingSeparator: null }]);

  expect(createDeviceServices().locale).toMatchObject({
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});

test('prints A4 with explicit dimensions, because the default is Letter', async () => {
  await createDeviceServices().pdfRenderer.renderPdf('<p>', getPageFormat('TW'));

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('shares with the MIME type that Android needs', async () => {
  await createDeviceServices().shareSheet.shareFile('file:///a.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});
