import { shortStationName } from '../stations/names.ts';
import type { Route, RouteStation } from './route.ts';

/** Both are measured along the line. A stop reaches further than the halts in its suburbs. */
const NEAR_STOP_METRES = 5000;
const NEAR_METRES = 15_000;

/**
 * The place that a train is near, so many metres along its route, as people say it: "Gelnhausen". Null far from any
 * station, as on much of a high-speed line.
 */
export function placeNear({ stops, passes }: Route, distance: number): string | null {
  const station =
    nearestWithin(stops, distance, NEAR_STOP_METRES) ?? nearestWithin([...stops, ...passes], distance, NEAR_METRES);
  return station && shortStationName(station.name);
}

function nearestWithin(stations: readonly RouteStation[], distance: number, reach: number): RouteStation | null {
  let nearest: RouteStation | null = null;
  let least = reach;
  for (const station of stations) {
    const gap = Math.abs(station.distance - distance);
    if (station.isOnLine && gap <= least) {
      nearest = station;
      least = gap;
    }
  }
  return nearest;
}
