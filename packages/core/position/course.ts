import type { Journey } from '../model/journey.ts';
import { delayLevel, type DelayLevel } from '../status/delay.ts';
import { readingExpiry } from '../status/freshness.ts';
import { expectedTimeline, type TimedStop } from '../status/timeline.ts';
import { travelDay } from '../status/travel-day.ts';
import { SECOND } from '../time/instant.ts';
import type { MeasuredPath } from './path.ts';
import type { Route } from './route.ts';

interface Call extends TimedStop {
  name: string;
  distance: number;
}

/** Where one reading puts the train at any instant, and for how long that may be shown. */
export interface Course {
  tripId: string;
  path: MeasuredPath;
  calls: Call[];
  shownFrom: number;
  shownUntil: number;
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

/** Null for a run that is unknown or cancelled. The route must be that of the journey's stopovers. */
export function buildCourse(journey: Journey, route: Route): Course | null {
  const calls = expectedTimeline(journey.stopovers).map(stop => ({
    ...stop,
    name: journey.stopovers[stop.index].name,
    distance: route.stops[stop.index].distance,
  }));
  if (calls.length < 2) return null;
  const day = travelDay(journey);
  const shownUntil = Math.min(day.end, readingExpiry(journey.fetchedAt));
  return { tripId: journey.trip.id, path: route.path, calls, shownFrom: day.start, shownUntil };
}

/** The train waits at its first stop until it leaves, and stays at its last. Between stops its speed is even. */
export function positionAt({ calls }: Course, now: number): Position {
  let i = 0;
  while (i + 1 < calls.length && calls[i + 1].arr <= now) i++;
  const last = calls[i];
  const next = calls.at(i + 1);

  if (!next || now < last.dep) {
    return {
      distance: last.distance,
      speed: 0,
      lastStop: last.name,
      nextStop: null,
      delayMin: last.depDelayMin,
      level: delayLevel(last.depDelayMin),
      steadyUntil: next ? last.dep : Infinity,
    };
  }

  const metresPerMs = (next.distance - last.distance) / (next.arr - last.dep);
  return {
    distance: Math.min(next.distance, last.distance + metresPerMs * (now - last.dep)),
    speed: metresPerMs * SECOND,
    lastStop: last.name,
    nextStop: next.name,
    delayMin: next.arrDelayMin,
    level: delayLevel(next.arrDelayMin),
    steadyUntil: next.arr,
  };
}

/** Only on the travel day, and only while the reading is fresh. */
export function isShownAt(course: Course, now: number): boolean {
  return now >= course.shownFrom && now < course.shownUntil;
}

/** Milliseconds until the dot has moved by `stepMetres`, or starts, stops, appears or vanishes. Infinity if never. */
export function timeToNextChange(course: Course, now: number, stepMetres: number): number {
  if (now >= course.shownUntil || course.shownFrom >= course.shownUntil) return Infinity;
  if (now < course.shownFrom) return course.shownFrom - now;
  const { speed, steadyUntil } = positionAt(course, now);
  return Math.min((stepMetres / speed) * SECOND, steadyUntil - now, course.shownUntil - now);
}
