// NetInfo's real JavaScript runs here, over a native module that reports Wi-Fi as iOS does.
import NetInfo from '@react-native-community/netinfo';
import { NativeModules } from 'react-native';

import { createHttpRateSource } from '@/services/httpRateSource';
import { createNetworkStatus } from '@/services/networkStatus';

import { addQuoteLine, openTab, renderApp, tapControl, tapControls } from '../support/appDriver';
import { createFakeServices, writePickedPhoto } from '../support/fakeServices';

function setNativeState(state) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
}

let requestedUrls;

beforeEach(() => {
  NativeModules.RNCNetInfo.configure = () => {};
  setNativeState({ type: 'wifi', isConnected: true });
  requestedUrls = [];
  globalThis.fetch = async (url) => {
    requestedUrls.push(url);
    return { ok: true, status: 204, json: async () => ({ rate: 32 }) };
  };
  globalThis.XMLHttpRequest = globalThis.WebSocket = function recordConnection() {
    requestedUrls.push('XMLHttpRequest or WebSocket');
  };
});

afterEach(() => {
  jest.useRealTimers();
});

test('NetInfo probes a remote host unless it is configured not to', async () => {
  jest.useFakeTimers();
  NetInfo.configure({ reachabilityShouldRun: () => true });

  await NetInfo.fetch();
  await jest.advanceTimersByTimeAsync(1);

  expect(requestedUrls).toContainEqual(expect.stringContaining('google.com'));
});

test('the rate request is the only network call', async () => {
  const services = createFakeServices({ networkStatus: createNetworkStatus() });
  services.rateSource = createHttpRateSource({
    ...services,
    urlTemplate: 'https://rates.example/{from}/{to}',
  });
  services.device.pickedPhotoUris = [writePickedPhoto(services)];
  await renderApp({ services });

  await tapControl('Update rate');
  await openTab('Items');
  await tapControl('Add photos');
  await openTab('Big Calc');
  await openTab('Quotes');
  await tapControl('New quote');
  await addQuoteLine('Tea', '1');
  await tapControls(['Export PDF', 'Export CSV', 'Back', 'Settings', /^Create backup/, 'Share']);

  expect(requestedUrls).toEqual(['https://rates.example/USD/TWD']);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('when isConnected is %s, isOffline is %s', async (isConnected, expectedIsOffline) => {
  setNativeState({ type: 'unknown', isConnected });

  expect(await createNetworkStatus().isOffline()).toBe(expectedIsOffline);
});
