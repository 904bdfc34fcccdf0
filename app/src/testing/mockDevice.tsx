/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { device as mockDevice } from './device';
import { installPhoneNetwork } from './network';

jest.mock('expo-secure-store', () => ({
  getItem: (key: string) => mockDevice.keychain.get(key) ?? null,
  setItem: (key: string, value: string) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockDevice.languageCode }],
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    mockDevice.connectionListeners.add(listener);
    listener({ isConnected: mockDevice.network.isConnected });
    return () => mockDevice.connectionListeners.delete(listener);
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(80),
  };
});
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));

installPhoneNetwork();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  mockDevice.keychain.clear();
  mockDevice.network = { isConnected: true, losesNextReply: false, sent: [] };
  await AsyncStorage.clear();
});

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));
