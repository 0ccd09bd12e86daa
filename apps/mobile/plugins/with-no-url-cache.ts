import type { ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './launch-code.ts';

/**
 * Expo's fetch uses iOS's shared URL cache, and passes no `cache` option on. An entry there would name a train long
 * after its trip was deleted.
 */
const withNoUrlCache: ConfigPlugin = config =>
  withLaunchCode(config, {
    tag: 'no-url-cache',
    swift: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
  });

export default withNoUrlCache;
