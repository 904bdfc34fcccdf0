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
  '@sentry/react-native',
  '@reduxjs',
  'immer',
  'react-redux',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  globalSetup: '<rootDir>/src/testing/startStandIn.ts',
  globalTeardown: '<rootDir>/src/testing/stopStandIn.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/mockDevice.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The first test of a run also compiles the parts of React Native that load on demand.
  testTimeout: 180_000,
};
