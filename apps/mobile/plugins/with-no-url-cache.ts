import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Expo's fetch uses iOS's shared URL cache, and passes no `cache` option on. An entry there would name a train long
 * after its trip was deleted.
 */
const withNoUrlCache: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-url-cache',
      comment: '//',
    }).contents;
    return mod;
  });

export default withNoUrlCache;
