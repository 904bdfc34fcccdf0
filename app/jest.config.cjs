// Expo's own fetch needs a phone, and the tests talk to the stand-in with Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  '@sentry',
  '@reduxjs',
  'immer',
  'react-redux',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // There is no XMLHttpRequest here, so calls reach the stand-in through Node's sockets.
    '^axios$': require.resolve('axios'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/mockDevice.tsx'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  testTimeout: 300_000,
};
