import type { LatLon } from '@tjt/core/geo/distance';
import { logger } from './logger';

// In a browser expo-location keeps answering with its first position, and its watch reports no refusal.

/** A browser asks when the watch starts. */
export async function requestLocationAccess(): Promise<boolean> {
  return true;
}

export function watchLocation(onMove: (point: LatLon) => void, onDenied: () => void): () => void {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onMove([coords.latitude, coords.longitude]),
    error => (error.code === error.PERMISSION_DENIED ? onDenied() : logger.warn('No location', error))
  );
  const stopping = new AbortController();
  navigator.permissions.query({ name: 'geolocation' }).then(
    permission => permission.addEventListener('change', () => permission.state !== 'granted' && onDenied(), stopping),
    error => logger.warn('Could not watch the location permission', error)
  );
  return () => {
    navigator.geolocation.clearWatch(watch);
    stopping.abort();
  };
}
