import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Adds Swift to the start of the iOS app's `didFinishLaunchingWithOptions`. */
export const withLaunchCode: ConfigPlugin<{ tag: string; swift: string }> = (config, { tag, swift }) =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: swift,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag,
      comment: '//',
    }).contents;
    return mod;
  });
