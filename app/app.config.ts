import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import english from './locales/en.json' with { type: 'json' };

const BRAND = '#2563EB';
const { APP_ID = 'sa.workerhousing.app', GOOGLE_MAPS_ANDROID_KEY, WEB_BASE_URL } = process.env;

const config: ExpoConfig = {
  name: 'Worker Housing',
  slug: 'worker-housing',
  scheme: 'workerhousing',
  version: '0.1.0',
  orientation: 'portrait',
  primaryColor: BRAND,
  extra: { hasAndroidMapKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  icon: './assets/icon.png',
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: { bundleIdentifier: APP_ID, userInterfaceStyle: 'light' },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    // The saved data is personal, and useless without the token, which never leaves the phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  experiments: { baseUrl: WEB_BASE_URL },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND } } } },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
};

/** Notifications are local only, so the app asks for no push entitlement. */
export default withEntitlementsPlist(config, (ios) => {
  delete ios.modResults['aps-environment'];
  return ios;
});
