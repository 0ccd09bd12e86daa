import type { TripState } from '../status/trip-state.ts';
import { isShownAt, positionAt, type Course } from './course.ts';
import type { Route } from './route.ts';
import { placeNear } from './whereabouts.ts';

/** A trip in kilometres along its route. */
export interface Whereabouts {
  legKm: number;
  /** Null unless the train has a dot. */
  train: {
    /** Null far from any station. */
    place: string | null;
    isStanding: boolean;
    kmToOrigin: number;
    kmToDestination: number;
  } | null;
}

const km = (metres: number): number => Math.max(0, Math.round(metres / 1000));

export function whereaboutsOf({ leg, now }: TripState, route: Route, course: Course | null): Whereabouts | null {
  if (!leg) return null;
  const [origin, destination] = [route.stops[leg.from].distance, route.stops[leg.to].distance];
  const legKm = km(destination - origin);
  if (!course || !isShownAt(course, now)) return { legKm, train: null };

  const { distance, speed } = positionAt(course, now);
  const train = {
    place: placeNear(route, distance),
    isStanding: speed === 0,
    kmToOrigin: km(origin - distance),
    kmToDestination: km(destination - distance),
  };
  return { legKm, train };
}
