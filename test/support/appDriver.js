// Renders the whole App on fake services, and operates it by roles and labels as a user does.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/app/App';
import { changeSettings } from '@/operations/settings';
import { openStorage } from '@/operations/storage';

import { createFakeServices } from './fakeServices';

configure({ asyncUtilTimeout: 10_000 });

const EVENT_LOOP_TURN_COUNT = 3;
const appStateListeners = new Set();

beforeEach(() => {
  // Queries and timers update the app at times that no test controls, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs action, and then the queries, writes and renders that follow from it. */
export async function runAndSettle(action) {
  // A handler's promise is not awaited, because it may be waiting for a sheet to close.
  await act(async () => {
    action();
  });
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

export async function startApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await runAndSettle(() => {});
}

/**
 * Starts an install whose welcome was already seen. arrangeData(storage) stores data first.
 * Returns the services and an open storage on the same data, for assertions.
 */
export async function renderApp({ arrangeData, settings, services = createFakeServices() } = {}) {
  const storage = await openStorage(services);
  await changeSettings(storage, { lastSeenVersion: services.appVersion, ...settings });
  await arrangeData?.(storage);
  await startApp(services);
  return { services, storage, device: services.device };
}

export async function restartApp(services) {
  screen.unmount();
  await startApp(services);
}

export async function tapControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export async function tapControls(names, role) {
  for (const name of names) await tapControl(name, role);
}

export function openTab(name) {
  return tapControl(name, 'tab');
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Focuses a field and replaces its text. The field keeps the focus. */
export async function typeText(label, text) {
  await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent(getField(label), 'focus', { nativeEvent: {} }));
  await runAndSettle(() => fireEvent.changeText(getField(label), text));
}

export function blurField(label) {
  return runAndSettle(() => fireEvent(getField(label), 'blur', { nativeEvent: {} }));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
    await blurField(label);
  }
}

export async function pickCurrency(fieldName, currency) {
  await tapControl(fieldName);
  await tapControl(new RegExp(`^${currency},`), 'radio');
}

export async function addQuoteLine(description, unitPrice, quantity = '1') {
  await tapControl('Add line');
  await fillFields({ Description: description, Quantity: quantity, 'Unit price': unitPrice });
  await tapControl('Add');
}

export function pressAndroidBack() {
  return runAndSettle(() => BackHandler.pressBack());
}

export function changeAppState(appState) {
  return runAndSettle(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** While failure.sqlFragment is set, every statement whose SQL includes it throws. */
export function createFailingServices() {
  const services = createFakeServices();
  const { openConnection } = services.databaseDriver;
  const failure = { sqlFragment: null };
  services.databaseDriver.openConnection = async (fileName) => {
    const methods = Object.entries(await openConnection(fileName)).map(([name, runMethod]) => [
      name,
      async (sql, params) => {
        if (failure.sqlFragment && sql?.includes(failure.sqlFragment))
          throw new Error('disk I/O error');
        return runMethod(sql, params);
      },
    ]);
    return Object.fromEntries(methods);
  };
  return { services, failure };
}
