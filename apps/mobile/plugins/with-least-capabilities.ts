import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const APP_GROUPS = 'com.apple.security.application-groups';

/** expo-widgets and expo-share-intent each add the app group, whether or not it is listed already. */
const withOneAppGroup: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    mod.modResults[APP_GROUPS] = [...new Set(mod.modResults[APP_GROUPS] as string[])];
    return mod;
  });

/** expo-task-manager always adds background fetch, though expo-background-task runs as a processing task. */
const withoutBackgroundFetch: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    mod.modResults.UIBackgroundModes = (mod.modResults.UIBackgroundModes as string[]).filter(mode => mode !== 'fetch');
    return mod;
  });

/** Takes back what other plugins add to the iOS app without need. */
const withLeastCapabilities: ConfigPlugin = config => withoutBackgroundFetch(withOneAppGroup(config));

export default withLeastCapabilities;
