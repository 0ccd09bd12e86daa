import { BottomTabBar, BottomTabView } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { Map } from 'leaflet';
import { Animated, Pressable, Text } from 'react-native';
import { JourneyMap } from '../components/map/JourneyMap';
import { measureText } from '../components/map/measureText';
import { openAppServices } from '../services/app-services';
import { Tabs } from './Tabs';

/** What the first screen needs. A module runs when it is first named (see metro.config.js). */
const STEPS: (() => unknown)[] = [
  () => Text,
  () => Pressable,
  () => Animated,
  () => NavigationContainer,
  () => [Tabs, BottomTabView, BottomTabBar],
  () => [JourneyMap, Map],
  () => measureText('Hbf', { size: 14, bold: true }),
];

/**
 * In a browser the database takes a while to open, in a worker. Meanwhile this thread loads the first screen, in steps
 * short enough to pass on the worker's messages in between.
 */
export function prepareStart(): void {
  // The first screen asks again, and shows what went wrong.
  openAppServices().catch(() => {});
  const takeStep = (index: number): void => {
    STEPS[index]();
    if (index + 1 < STEPS.length) setTimeout(takeStep, 0, index + 1);
  };
  setTimeout(takeStep, 0, 0);
}
