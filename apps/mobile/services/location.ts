import type { LatLon } from '@tjt/core/geo/distance';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Asks for permission and takes one position. Null if it is denied; rejects if there is no position to be had. */
export async function locateOnce(): Promise<LatLon | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return [coords.latitude, coords.longitude];
}
