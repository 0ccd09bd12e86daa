import { shortStationName } from '../stations/names.ts';
import type { Route, RouteStation } from './route.ts';

/** Both are measured along the line. Within the first, the more important station wins over the nearer. */
const CLOSE_METRES = 5000;
const NEAR_METRES = 15_000;

/**
 * The place that a train is near, so many metres along its route, as people say it: "Gelnhausen". Null far from any
 * station, as on much of a high-speed line.
 */
export function placeNear({ stops, passes }: Route, distance: number): string | null {
  const gapTo = (station: RouteStation): number => Math.abs(station.distance - distance);
  const isNear = (station: RouteStation): boolean => station.isOnLine && gapTo(station) <= NEAR_METRES;
  const byGap = (a: RouteStation, b: RouteStation): number => gapTo(a) - gapTo(b);

  const byImportance = [...stops.filter(isNear).sort(byGap), ...passes.filter(isNear).sort((a, b) => a.rank - b.rank)];
  const station = byImportance.find(near => gapTo(near) <= CLOSE_METRES) ?? byImportance.sort(byGap).at(0);
  return station ? shortStationName(station.name) : null;
}
