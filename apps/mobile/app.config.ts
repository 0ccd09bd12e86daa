import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.trainjourneytracker.app';
const BACKGROUND = '#121214';

const config: ExpoConfig = {
  name: 'Train Journey Tracker',
  slug: 'train-journey-tracker',
  version: '0.1.0',
  scheme: 'trainjourneytracker',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single', themeColor: BACKGROUND },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-system-ui',
    'expo-sqlite',
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is shown on the map when you ask for it. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
