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

/** In points: a pointer that moved further was dragging. */
const TAP_SLOP = 10;

/** A browser reports the end of a drag as a click on whatever moved along under the pointer, such as a sheet. */
function ignoreClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  const checkClick = (event: MouseEvent): void => {
    const isByPointer = event.detail > 0;
    if (isByPointer && Math.hypot(event.x - start.x, event.y - start.y) > TAP_SLOP) event.stopPropagation();
  };
  addEventListener('click', checkClick, true);
}

/**
 * In a browser the database takes a while to open, in a worker. Meanwhile this thread loads the first screen, in steps
 * short enough to pass on the worker's messages in between.
 */
export function prepareStart(): void {
  document.documentElement.lang = LANGUAGE;
  ignoreClicksAfterDrags();
  // The first screen asks again, and shows what went wrong.
  openFirstServices().catch(() => {});
  const takeStep = (index: number): void => {
    STEPS[index]();
    if (index + 1 < STEPS.length) setTimeout(takeStep, 0, index + 1);
  };
  setTimeout(takeStep, 0, 0);
}
