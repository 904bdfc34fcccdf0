/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import type { SecureStoreOptions } from 'expo-secure-store';
import { device as mockDevice, resetDevice } from './device';

jest.mock('expo-secure-store', () => {
  const { keychain } = mockDevice;
  const at = (key: string, options?: SecureStoreOptions): string =>
    `${options?.keychainService}/${key}`;
  return {
    getItem: (key: string, options?: object) => keychain.get(at(key, options)) ?? null,
    setItem: (key: string, value: string, options?: object) =>
      void keychain.set(at(key, options), value),
    deleteItemAsync: async (key: string, options?: object) =>
      void keychain.delete(at(key, options)),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockDevice.languageCode }],
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    mockDevice.connectionListeners.add(listener);
    listener({ isConnected: mockDevice.isConnected });
    return () => mockDevice.connectionListeners.delete(listener);
  },
}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./network').phoneNetwork,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image-picker', () => require('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));

jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-svg', () => new Proxy({}, { get: (_, name) => `Svg${String(name)}` }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(200),
  };
});

// A phone has React Native's own network classes, and Hermes has only three parts of Intl.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
const { Collator, DateTimeFormat, NumberFormat } = Intl;
Object.assign(globalThis, { Intl: { Collator, DateTimeFormat, NumberFormat } });

// On a phone, timers end with the app. Here, those of the libraries would keep Jest running.
const timers: NodeJS.Timeout[] = [];
const tracked =
  (start: (...values: never[]) => NodeJS.Timeout) =>
  (...values: never[]) =>
    timers[timers.push(start(...values)) - 1];
Object.assign(globalThis, { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) });
afterAll(() => timers.forEach(clearTimeout));

configure({ asyncUtilTimeout: 20_000 });

const complaints: string[] = [];
console.error = console.warn = (...parts: unknown[]) => void complaints.push(format(...parts));

beforeEach(async () => {
  resetDevice();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
