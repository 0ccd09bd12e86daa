import { withAndroidManifest, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const readKey = (name: string): string | undefined => process.env[name]?.trim();

/** A mod runs only when its platform's project is generated, so the preview and the other platform need no key. */
const requireKey =
  (name: string) =>
  <Mod>(mod: Mod): Mod => {
    if (readKey(name)) return mod;
    throw new Error(`${name} is empty, and the app cannot show its map without it. Set it in apps/mobile/.env.`);
  };

/** react-native-maps with Google's map. Its own plugin takes an empty key, and the app then crashes as it starts. */
const withGoogleMaps: ConfigPlugin = config =>
  withPlugins(config, [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: readKey('GOOGLE_MAPS_IOS_KEY'),
        androidGoogleMapsApiKey: readKey('GOOGLE_MAPS_ANDROID_KEY'),
      },
    ],
    [withInfoPlist, requireKey('GOOGLE_MAPS_IOS_KEY')],
    [withAndroidManifest, requireKey('GOOGLE_MAPS_ANDROID_KEY')],
  ]);

export default withGoogleMaps;
