import type { ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './launch-code.ts';

// With scenes, every launch starts in the background state. One for a task is known by the window that never comes.
// A development build is left out, since its launcher chooses the bundle.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) { [weak self] in
      guard let self, self.window == nil, let factory = self.reactNativeFactory else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts React Native when a scene connects, and iOS connects none when it launches the app for a background task.
 * The task would wait for JavaScript until its time is up. This runs the bundle without a screen; a scene that connects
 * later uses the same host.
 */
const withBackgroundStart: ConfigPlugin = config =>
  withLaunchCode(config, { tag: 'background-start', swift: START_WITHOUT_SCENE });

export default withBackgroundStart;
