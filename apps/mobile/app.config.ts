import type { ExpoConfig } from 'expo/config';
import { colors } from './constants/theme.ts';
import { APP_VERSION } from './constants/version.ts';
import { URL_SCHEME, WIDGET_NAME } from './widgets/names.ts';

const APP_ID = process.env.APP_ID || 'org.trainjourneytracker.app';
const APP_GROUP = `group.${APP_ID}`;

const widget = { name: WIDGET_NAME, label: 'Next trip', description: 'Times, delay and platform of your next train.' };

/** The share sheet offers the app for exactly one PDF or one text. */
const ONE_PDF_OR_TEXT = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $file,
  ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" OR
  ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "public.plain-text").@count == 1).@count == 1`.replace(
  /\s+/g,
  ' '
);

/** What the template and the libraries' own manifests ask for, and the app never uses. */
const NEEDLESS_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications brings Firebase Messaging, and a library for the icon badges of these launchers.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Train Journey Tracker',
  slug: 'train-journey-tracker',
  version: APP_VERSION,
  scheme: URL_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.map,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, appleTeamId: process.env.APPLE_TEAM_ID || undefined },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: NEEDLESS_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.map,
    },
  },
  web: { output: 'single', themeColor: colors.map, favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    // Listed first, so that it runs last and sees what the others added.
    './plugins/with-least-capabilities.ts',
    ['./plugins/with-no-backup.ts', { appGroup: APP_GROUP }],
    './plugins/with-no-url-cache.ts',
    './plugins/with-private-widget-images.ts',
    'expo-system-ui',
    'expo-sqlite',
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: colors.map }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.amber, enableRemoteNotifications: false },
    ],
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
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-share-intent',
      {
        iosAppGroupIdentifier: APP_GROUP,
        iosActivationRules: ONE_PDF_OR_TEXT,
        androidIntentFilters: ['application/pdf', 'text/plain'],
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: widget.name,
            displayName: widget.label,
            description: widget.description,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            minWidth: '250dp',
            minHeight: '140dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
