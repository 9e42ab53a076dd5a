/* global beforeEach */
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The icon font is loaded before the app renders; without this each icon would load it again.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Every test starts with fake timers, since the store and the toasts keep timers running.
beforeEach(() => jest.useFakeTimers());
