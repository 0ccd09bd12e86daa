import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { MOBILE, ROOT } from './paths.ts';
import { EXPO_ENV, run } from './run.ts';

const require = createRequire(path.join(MOBILE, 'package.json'));
const plist = require('@expo/plist').default;
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');

const APP_ID = 'org.example.trains';
const SETTINGS = { APP_ID, GOOGLE_MAPS_IOS_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };
const INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'constants', 'widgets/names.ts'];

const scratch = mkdtempSync(path.join(tmpdir(), 'tjt-prebuild-'));

function copyProject() {
  const copy = mkdtempSync(path.join(scratch, 'app-'));
  for (const name of INPUTS) cpSync(path.join(MOBILE, name), path.join(copy, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  return copy;
}

const project = copyProject();
const read = name => readFileSync(path.join(project, name), 'utf8');
const readPlist = name => plist.parse(read(`ios/${name}`));

before(async () => {
  await run('expo', ['prebuild', '--no-install'], { cwd: project, env: { ...EXPO_ENV, ...SETTINGS }, quiet: true });
});
after(() => rmSync(scratch, { recursive: true }));

for (const platform of ['ios', 'android']) {
  test(`${platform} links no native Sentry SDK, and its build needs no Sentry account`, () => {
    const linked = ['resolve', 'react-native-config'].map(command => {
      const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
      return execFileSync(process.execPath, args, { cwd: project, encoding: 'utf8' });
    });
    assert.match(linked[0], /expo-sqlite/);
    assert.match(linked[1], /react-native-maps/);
    assert.doesNotMatch(linked.join(), /@sentry/);
    assert.deepEqual(globSync(`${platform}/sentry.properties`, { cwd: project }), []);
  });
}

for (const [platform, key] of [
  ['ios', 'GOOGLE_MAPS_IOS_KEY'],
  ['android', 'GOOGLE_MAPS_ANDROID_KEY'],
]) {
  test(`${platform} is not generated with an empty map key`, () => {
    const args = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform];
    const env = { ...process.env, ...EXPO_ENV, ...SETTINGS, [key]: ' ' };
    const cwd = copyProject();
    const { status, stderr } = spawnSync(process.execPath, args, { cwd, env, encoding: 'utf8' });
    assert.notEqual(status, 0);
    assert.ok(stderr.includes(`${key} is empty`), stderr);
  });
}

describe('iOS', () => {
  const info = () => readPlist('TrainJourneyTracker/Info.plist');

  test('has targets for the widget with its live activity, and for sharing', () => {
    const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(project));
    assert.deepEqual(targets.map(([, { name }]) => name.replaceAll('"', '')).sort(), [
      'ExpoWidgetsTarget',
      'ShareExtension',
      'TrainJourneyTracker',
    ]);
    assert.match(read('ios/ExpoWidgetsTarget/index.swift'), /UpcomingTrip\(\)\s+WidgetLiveActivity\(\)/);
    assert.equal(info().NSSupportsLiveActivities, true);
  });

  test('gives all three targets the one app group, and no other entitlement', () => {
    const files = globSync('*/*.entitlements', { cwd: path.join(project, 'ios') });
    assert.equal(files.length, 3);
    for (const file of files) {
      assert.deepEqual({ ...readPlist(file) }, { 'com.apple.security.application-groups': [`group.${APP_ID}`] }, file);
    }
  });

  test('is offered only PDFs and text', () => {
    const { NSExtension } = readPlist('ShareExtension/ShareExtension-Info.plist');
    const rule = NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    assert.deepEqual(rule.match(/UTI-CONFORMS-TO "[^"]+"/g), [
      'UTI-CONFORMS-TO "com.adobe.pdf"',
      'UTI-CONFORMS-TO "public.plain-text"',
    ]);
  });

  test('takes the map key from the environment', () => {
    assert.match(read('ios/TrainJourneyTracker/AppDelegate.swift'), /provideAPIKey\("ios-key"\)/);
  });

  test('asks only for the location while in use, and runs only its task in the background', () => {
    // A build phase takes the development client's local network text out of release builds.
    const usages = Object.keys(info()).filter(key => key.includes('UsageDescription') && !key.includes('LocalNetwork'));
    assert.deepEqual(usages, ['NSLocationWhenInUseUsageDescription']);
    assert.deepEqual(info().UIBackgroundModes, ['processing']);
  });

  test('keeps the database folder and the app group out of backups', () => {
    const appDelegate = read('ios/TrainJourneyTracker/AppDelegate.swift');
    assert.match(appDelegate, /isExcludedFromBackup = true/);
    assert.ok(appDelegate.includes(`"group.${APP_ID}"`));
    const sqlite = read('node_modules/expo-sqlite/ios/SQLiteModule.swift');
    const [folder] = sqlite.match(/(?<=documentDirectory\?\.)appendingPathComponent\("\w+"\)/);
    assert.ok(appDelegate.includes(folder));
  });

  test('starts React Native for a background task, which Expo leaves to the scene', () => {
    const appDelegate = read('ios/TrainJourneyTracker/AppDelegate.swift');
    assert.doesNotMatch(appDelegate, /startReactNative/);
    assert.match(appDelegate, /self\.window == nil[^]*rootViewFactory\.initializeReactHost\(/);
    assert.match(
      read('node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/
    );
  });

  test('has the permission text and the widget in German too', () => {
    const german = name => read(`ios/TrainJourneyTracker/Supporting/de.lproj/${name}.strings`);
    assert.deepEqual(info().CFBundleLocalizations, ['en', 'de']);
    assert.match(german('InfoPlist'), /"NSLocationWhenInUseUsageDescription" = "Dein Standort/);
    assert.match(read('ios/ExpoWidgetsTarget/UpcomingTrip.swift'), /configurationDisplayName\("Next trip"\)/);
    assert.match(german('Localizable'), /"Next trip" = "Nächste Reise"/);

    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const [widgetTarget] = IOSConfig.Target.findNativeTargetByName(xcode, 'ExpoWidgetsTarget');
    assert.equal(xcode.pbxResourcesBuildPhaseObj(widgetTarget).files.length, 2);
  });

  test('keeps no HTTP cache', () => {
    assert.match(read('ios/TrainJourneyTracker/AppDelegate.swift'), /URLCache\(memoryCapacity: 0, diskCapacity: 0/);
    assert.match(read('node_modules/expo/ios/Expo/Fetch/ExpoFetchModule.swift'), /URLSessionConfiguration\.default/);
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const readManifest = async file => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
  const nameOf = ({ $ }) => $['android:name'];
  const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
  let manifest, application;

  before(async () => {
    manifest = await readManifest(path.join(project, MAIN, 'AndroidManifest.xml'));
    [application] = manifest.application;
  });

  test('has the widget, which redraws every 30 minutes', () => {
    assert.deepEqual(application.receiver.map(nameOf), ['.widget.UpcomingTrip']);
    assert.match(read(`${MAIN}/res/xml/widgetprovider_upcomingtrip.xml`), /updatePeriodMillis="1800000"/);
  });

  test('names and describes the widget in English and German', () => {
    const [, description] = read(`${MAIN}/res/xml/widgetprovider_upcomingtrip.xml`).match(/description="(.+?)"/);
    const texts = folder =>
      [application.receiver[0].$['android:label'], description].map(reference => {
        const name = reference.replace('@string/', '');
        return read(`${MAIN}/res/${folder}/strings.xml`).match(`name="${name}">(.+?)<`)[1];
      });
    assert.deepEqual(texts('values'), ['Next trip', 'Times, delay and platform of your next train.']);
    assert.deepEqual(texts('values-b+de'), ['Nächste Reise', 'Zeiten, Verspätung und Gleis deines nächsten Zuges.']);
  });

  test('serves the picture of the widget through its own guarded provider', () => {
    const [library, ours] = application.provider;
    const declared = read('node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml');
    assert.ok(isRemoved(library) && declared.includes(nameOf(library).split('.').at(-1)));
    assert.ok(declared.includes(`android:authorities="${ours.$['android:authorities']}"`));
    assert.ok(read(`${MAIN}/java/${nameOf(ours).replaceAll('.', '/')}.java`).includes(`extends ${nameOf(library)}`));
  });

  test('is offered only PDFs and text', () => {
    const filters = application.activity.flatMap(activity => activity['intent-filter']);
    const sharing = filters.filter(({ action }) => action.some(item => nameOf(item).includes('.SEND')));
    assert.deepEqual(
      sharing.flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType'])),
      ['application/pdf', 'text/plain']
    );
  });

  test('takes the map key from the environment', () => {
    const key = application['meta-data'].find(item => nameOf(item) === 'com.google.android.geo.API_KEY');
    assert.equal(key.$['android:value'], 'android-key');
  });

  test('asks for no needless permission, counting those that Gradle merges in from the libraries', async () => {
    const files = globSync('{*,@*/*}/android/src/main/AndroidManifest*.xml', { cwd: path.join(ROOT, 'node_modules') });
    const libraries = await Promise.all(files.map(file => readManifest(path.join(ROOT, 'node_modules', file))));
    const declared = [manifest, ...libraries].flatMap(each => each['uses-permission'] ?? []);
    const merged = new Set(declared.map(nameOf)).difference(new Set(declared.filter(isRemoved).map(nameOf)));
    assert.deepEqual([...merged].map(name => name.replace('android.permission.', '')).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('allows neither a backup nor a transfer to a new phone', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    const rules = read(`${MAIN}/res/${application.$['android:dataExtractionRules'].slice(1)}.xml`);
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [body] = rules.match(new RegExp(`<${section}>[^]*</${section}>`));
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        assert.ok(body.includes(`<exclude domain="${domain}" path="." />`), `${section} ${domain}`);
      }
    }
  });
});
