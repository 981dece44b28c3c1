// Mocks of the UI libraries that need native views.

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

// FlashList's own jestSetup is broken in 2.0.2. These sizes give a screen of about eight cards.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 200 }),
  };
});

// The iOS preset's BackHandler does nothing, and the Android one has no way to press the button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const handlers = [];
  return {
    __esModule: true,
    default: {
      addEventListener(_eventName, handler) {
        handlers.unshift(handler);
        return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
      },
      pressBack: () => handlers.some((handler) => handler()),
    },
  };
});
