import { LANGUAGES, translate, type Translate } from '@tjt/core/text/translate';
import type { ExpoConfig } from 'expo/config';
import { colors } from './constants/theme.ts';
import { APP_VERSION } from './constants/version.ts';
import { URL_SCHEME, WIDGET_NAME } from './widgets/names.ts';

const APP_ID = process.env.APP_ID || 'org.trainjourneytracker.app';
const APP_GROUP = `group.${APP_ID}`;

const english = translate.en;
const widget = {
  name: WIDGET_NAME,
  label: english('shell.widget.name'),
  description: english('shell.widget.description'),
};

/** The name of a string resource. react-native-android-widget makes the one for the description by this pattern. */
const widgetString = (part: string): string => `widget_${WIDGET_NAME.toLowerCase()}_${part}`;

/** What the system itself shows of the app. SwiftUI looks a text up by its English wording. */
function systemTexts(t: Translate): { ios: object; android: object } {
  const label = t('shell.widget.name');
  const description = t('shell.widget.description');
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: t('shell.location.permission'),
      'Localizable.strings': { [widget.label]: label, [widget.description]: description },
    },
    android: { [widgetString('label')]: label, [widgetString('description')]: description },
  };
}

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
  locales: Object.fromEntries(LANGUAGES.map(language => [language, systemTexts(translate[language])])),
  experiments: { reactCompiler: true },
  plugins: [
    // Listed first, so that it runs last and sees what the others added.
    './plugins/with-least-capabilities.ts',
    ['./plugins/with-no-backup.ts', { appGroup: APP_GROUP }],
    './plugins/with-no-url-cache.ts',
    './plugins/with-background-start.ts',
    ['./plugins/with-android-strings.ts', systemTexts(english).android],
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
    './plugins/with-google-maps.ts',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english('shell.location.permission'),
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
            label: `@string/${widgetString('label')}`,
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
