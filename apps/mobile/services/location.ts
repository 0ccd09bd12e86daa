import type { LatLon } from '@tjt/core/geo/distance';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import { logger } from './logger';

const OPTIONS = { accuracy: Accuracy.Balanced, distanceInterval: 20, timeInterval: 3000 };

export async function requestLocationAccess(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}

/** Reports the phone's position until the returned function is called. It asks for no permission. */
export function watchLocation(onMove: (point: LatLon) => void, onDenied: () => void): () => void {
  const start = async (): Promise<LocationSubscription | void> => {
    if (!(await getForegroundPermissionsAsync()).granted) return onDenied();
    return watchPositionAsync(OPTIONS, ({ coords }) => onMove([coords.latitude, coords.longitude]));
  };
  const started = start().catch(error => logger.warn('Could not watch the location', error));
  return () => void started.then(subscription => subscription?.remove());
}
