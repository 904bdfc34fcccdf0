import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Worker Housing',
  slug: 'worker-housing',
  scheme: 'workerhousing',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'sa.workerhousing.app' },
  android: { package: 'sa.workerhousing.app' },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [['expo-localization', { supportedLocales: ['ar', 'en'] }]],
};

export default config;
