import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../memory-async-storage').memoryAsyncStorage,
);
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('../fake-device').fakeNetInfo,
);
jest.mock('expo-localization', () => jest.requireActual('../fake-device').fakeLocalization);
jest.mock('expo-location', () => jest.requireActual('../fake-device').fakeLocation);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// FlashList renders no rows until it has measured itself. The setup file that it ships also
// replaces FlashList with an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// The router's test library installs Reanimated's mock, which lacks useReducedMotion.
jest.requireActual('expo-router/testing-library');
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });
