import type { Call } from '../status/call.ts';
import type { DelayLevel } from '../status/delay.ts';
import type { TripState } from '../status/trip-state.ts';
import { SECOND } from '../time/instant.ts';
import type { MeasuredPath } from './path.ts';
import type { Route } from './route.ts';

interface CourseStop {
  name: string;
  distance: number;
  arr: number;
  dep: number;
  arrival: Call;
  departure: Call;
}

/** Where one reading puts the train at any instant, and for how long that may be shown. */
export interface Course {
  tripId: string;
  path: MeasuredPath;
  stops: CourseStop[];
  shownFrom: number;
  shownUntil: number;
  /** From then on the train's own data is old, and the dot is grey. */
  colouredUntil: number;
}

export interface Position {
  /** Metres along the course's path. */
  distance: number;
  /** Metres a second; 0 while the train stands. */
  speed: number;
  /** The stop that the train stands at or has last left. */
  lastStop: string;
  /** Null while it stands. */
  nextStop: string | null;
  delayMin: number | null;
  level: DelayLevel;
  /** The next arrival or departure, until which only the distance changes. */
  steadyUntil: number;
}

/** Null for a trip that has no dot. The route must be that of the state's stops. */
export function buildCourse(
  tripId: string,
  { stops, timeline, dot }: Pick<TripState, 'stops' | 'timeline' | 'dot'>,
  route: Route
): Course | null {
  if (!dot || timeline.length < 2) return null;
  return {
    tripId,
    path: route.path,
    stops: timeline.map(({ index, arr, dep }) => {
      const { stopover, arrival, departure } = stops[index];
      return { name: stopover.name, distance: route.stops[index].distance, arr, dep, arrival, departure };
    }),
    shownFrom: dot.start,
    shownUntil: dot.end,
    colouredUntil: dot.colouredUntil,
  };
}

/** The train waits at its first stop until it leaves, and stays at its last. Between stops its speed is even. */
export function positionAt({ stops, colouredUntil }: Course, now: number): Position {
  let i = 0;
  while (i + 1 < stops.length && stops[i + 1].arr <= now) i++;
  const last = stops[i];
  const next = stops.at(i + 1);

  if (!next || now < last.dep) {
    const call = next && !last.departure.cancelled ? last.departure : last.arrival;
    return {
      distance: last.distance,
      speed: 0,
      lastStop: last.name,
      nextStop: null,
      delayMin: call.delayMin,
      level: now < colouredUntil ? call.level : 'unknown',
      steadyUntil: next ? last.dep : Infinity,
    };
  }

  const metresPerMs = (next.distance - last.distance) / (next.arr - last.dep);
  return {
    distance: Math.min(next.distance, last.distance + metresPerMs * (now - last.dep)),
    speed: metresPerMs * SECOND,
    lastStop: last.name,
    nextStop: next.name,
    delayMin: next.arrival.delayMin,
    level: now < colouredUntil ? next.arrival.level : 'unknown',
    steadyUntil: next.arr,
  };
}

/** Only on the travel day, and only while the reading is fresh. */
export function isShownAt(course: Course, now: number): boolean {
  return now >= course.shownFrom && now < course.shownUntil;
}

/** Milliseconds until the dot has moved by `stepMetres`, or starts, stops, fades, appears or vanishes. Infinity if never. */
export function timeToNextChange(course: Course, now: number, stepMetres: number): number {
  if (now >= course.shownUntil || course.shownFrom >= course.shownUntil) return Infinity;
  if (now < course.shownFrom) return course.shownFrom - now;
  const { speed, steadyUntil } = positionAt(course, now);
  const turnsGrey = now < course.colouredUntil ? course.colouredUntil : Infinity;
  return Math.min((stepMetres / speed) * SECOND, steadyUntil - now, turnsGrey - now, course.shownUntil - now);
}
