import { BottomTabBar, BottomTabView } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { layOutMarkers } from '@tjt/core/map/markers';
import { buildScene } from '@tjt/core/map/scene';
import { currentTrip } from '@tjt/core/status/current-trip';
import { tripState } from '@tjt/core/status/trip-state';
import { Map } from 'leaflet';
import { Animated, Pressable, Text } from 'react-native';
import { JourneyMap } from './components/map/JourneyMap';
import { measureText } from './components/map/measureText';
import { LANGUAGE, t } from './constants/language';
import { openFirstServices } from './services/app-services';
import { Tabs } from './screens/Tabs';
import { ignoreClicksAfterDrags, ignoreKeysInTextAreas } from './utils/browser-events';

/** What the first screen needs. A module runs when it is first named (see metro.config.js). */
const STEPS: (() => unknown)[] = [
  () => Text,
  () => Pressable,
  () => [JourneyMap, Map],
  () => measureText('Hbf', { size: 14, bold: true }),
  () => t('common.addTrip'),
  () => [currentTrip, tripState, buildScene, layOutMarkers],
  () => Animated,
  () => NavigationContainer,
  () => [Tabs, BottomTabView, BottomTabBar],
];

/**
 * In a browser the database takes a while to open, in a worker. Meanwhile this thread loads the first screen, in steps
 * short enough to pass on the worker's messages in between.
 */
export function prepareStart(): void {
  document.documentElement.lang = LANGUAGE;
  ignoreClicksAfterDrags();
  ignoreKeysInTextAreas();
  // The first screen asks again, and shows what went wrong.
  openFirstServices().catch(() => {});
  const takeStep = (index: number): void => {
    STEPS[index]();
    if (index + 1 < STEPS.length) setTimeout(takeStep, 0, index + 1);
  };
  setTimeout(takeStep, 0, 0);
}
