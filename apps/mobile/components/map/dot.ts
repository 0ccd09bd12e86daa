import type { LatLon } from '@tjt/core/geo/distance';
import { metresPerPoint } from '@tjt/core/map/camera';
import { isShownAt, positionAt, timeToNextChange, type Course } from '@tjt/core/position/course';
import { carryOver, glideRemainder } from '@tjt/core/position/glide';
import { headingAt, pointAt } from '@tjt/core/position/path';
import type { DelayLevel } from '@tjt/core/status/delay';
import type { Clock } from '@tjt/core/time/clock';
import { SECOND } from '@tjt/core/time/instant';
import { describePosition } from '@tjt/core/wording/position';
import { createStore, type StoreApi } from 'zustand';
import { t } from '../../constants/language';

export interface Dot {
  course: Course;
  distance: number;
  point: LatLon;
  /** What a point of the screen measured when it was placed. */
  pointMetres: number;
  /** Degrees clockwise from north; null while the train stands. */
  heading: number | null;
  level: DelayLevel;
  description: string;
  /** The next arrival or departure. Until then the description is not worded again in every frame. */
  describedUntil: number;
}

/** The dot lives outside React's state, so that a move reaches only its marker and a camera that follows it. */
export type DotStore = StoreApi<Dot | null>;

export function createDotStore(): DotStore {
  return createStore<Dot | null>(() => null);
}

/** The smallest move worth drawing, in points: about half a pixel of a phone's screen. */
const STEP = 0.15;
const HEADING_REACH = 8;
const FRAME = 17;
/** Bounds how long the dot is wrong after the phone's clock was changed. */
const LONGEST_WAIT = 5 * SECOND;

function dotAt(course: Course, now: number, zoom: number, lag = 0, shown: Dot | null = null): Dot | null {
  if (!isShownAt(course, now)) return null;
  const position = positionAt(course, now);
  const distance = position.distance + lag;
  const point = pointAt(course.path, distance);
  const pointMetres = metresPerPoint({ center: point, zoom });
  const isSameStretch = shown?.course === course && shown.describedUntil === position.steadyUntil;
  return {
    course,
    distance,
    point,
    pointMetres,
    heading: position.speed > 0 ? headingAt(course.path, distance, HEADING_REACH * pointMetres) : null,
    level: position.level,
    description: isSameStretch ? shown.description : describePosition(t, position),
    describedUntil: position.steadyUntil,
  };
}

export function placeDot(store: DotStore, course: Course | null, now: number, zoom: number): void {
  store.setState(course && dotAt(course, now, zoom), true);
}

/** Metres along the course from where it puts the train to where the dot is now drawn, if that can be seen. */
function lagBehind(shown: Dot | null, course: Course, now: number): number {
  if (shown?.course.tripId !== course.tripId) return 0;
  const distance = carryOver(shown.distance, shown.course.path, course.path);
  const lag = distance === null ? 0 : distance - positionAt(course, now).distance;
  return Math.abs(lag) > shown.pointMetres ? lag : 0;
}

interface Drive {
  course: Course;
  clock: Clock;
  zoom: number;
  /** Whether to glide from the dot now shown, where this course puts the train elsewhere. */
  glide: boolean;
}

/** Moves the dot whenever that can be seen at this zoom, until the returned function is called. */
export function driveDot(store: DotStore, { course, clock, zoom, glide }: Drive): () => void {
  const pointMetres = metresPerPoint({ center: pointAt(course.path, 0), zoom });
  const lag = glide ? lagBehind(store.getState(), course, clock()) : 0;
  const start = performance.now();
  let cancel = (): void => {};

  const move = (): void => {
    const now = clock();
    const remaining = lag * glideRemainder(performance.now() - start);
    const wait = remaining === 0 ? timeToNextChange(course, now, STEP * pointMetres) : 0;
    // Scheduled first, as a subscriber may stop the drive.
    if (wait <= FRAME) {
      const frame = requestAnimationFrame(move);
      cancel = () => cancelAnimationFrame(frame);
    } else if (wait < Infinity) {
      const timer = setTimeout(move, Math.min(Math.ceil(wait), LONGEST_WAIT));
      cancel = () => clearTimeout(timer);
    }
    store.setState(dotAt(course, now, zoom, remaining, store.getState()), true);
  };

  move();
  return () => cancel();
}
