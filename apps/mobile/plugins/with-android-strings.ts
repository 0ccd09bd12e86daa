import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/** Adds translatable strings in the default language. `locales` writes only their translations. */
const withAndroidStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, mod => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value })
    );
    AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export default withAndroidStrings;
