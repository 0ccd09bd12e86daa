import { metresBetween, type Point } from '../geometry/plane.ts';
import { CONVENTIONAL_KMH, TRAIT } from '../network/line.ts';
import { edgeOf, type Network } from '../network/network.ts';
import { FULL_SPEED, secondsPerMetre } from './costs.ts';
import type { Way } from './search.ts';

/** The stretch from one stop to the next. */
export interface Hop {
  from: Point;
  to: Point;
  /** By the timetable; null where it does not say. */
  minutes: number | null;
}

/** A train needs a top speed of this many times its average along the straight line. */
const TOP_SPEED_FACTOR = 1.3;
const SLOWEST_TOP_KMH = 120;
const UNSCHEDULED_TOP_KMH = 200;
/** These two are fitted so that the estimate matches the tightest tenth of real timetabled hops. */
const RUNNING_SUPPLEMENT = 1.1;
const STARTING_AND_STOPPING_MINUTES = 3;
/** A timetable this much slower than a high-speed way may mean the old line. */
const SLACK_FACTOR = 1.2;
const LEAST_HIGH_SPEED_METRES = 15_000;
/** Timetables cannot tell ways apart whose running times differ by less. */
const LEAST_DIFFERENCE_MINUTES = 8;
/** A way relies on its guessed speeds if it takes this much longer without them. */
const GUESSED_SPEED_FACTOR = 1.1;
const SECONDS_PER_MINUTE_LATE = 300;

/** A train gains nothing from a line faster than its timetable needs, so it does not go out of its way for one. */
export function topKmh({ from, to, minutes }: Hop): number {
  if (minutes === null) return UNSCHEDULED_TOP_KMH;
  const average = metresBetween(from, to) / 1000 / (minutes / 60);
  return Math.min(FULL_SPEED.topKmh, Math.max(SLOWEST_TOP_KMH, TOP_SPEED_FACTOR * average));
}

export interface Timing {
  metres: number;
  /** The least that a timetable would allow. */
  minutes: number;
  /** The same with guessed speeds capped, since old lines across a plain are as straight as high-speed ones. */
  cautiousMinutes: number;
  highSpeedMetres: number;
}

export function timeWay({ edgeMetres, edgeKmh, edgeTraits }: Network, way: Way): Timing {
  const { arcs, departure, arrival } = way;
  let seconds = 0;
  let cautiousSeconds = 0;
  let highSpeedMetres = 0;
  arcs.forEach((arc, index) => {
    const edge = edgeOf(arc);
    const metres = (index === arcs.length - 1 ? arrival.along : edgeMetres[edge]) - (index === 0 ? departure.along : 0);
    const cautiousKmh =
      edgeTraits[edge] & TRAIT.speedGuessed ? Math.min(edgeKmh[edge], CONVENTIONAL_KMH) : edgeKmh[edge];
    seconds += metres * secondsPerMetre(edgeKmh[edge]);
    cautiousSeconds += metres * secondsPerMetre(cautiousKmh);
    if (edgeTraits[edge] & TRAIT.highSpeed) highSpeedMetres += metres;
  });
  const scheduled = (running: number): number => (running / 60) * RUNNING_SUPPLEMENT + STARTING_AND_STOPPING_MINUTES;
  return {
    metres: way.metres,
    minutes: scheduled(seconds),
    cautiousMinutes: scheduled(cautiousSeconds),
    highSpeedMetres,
  };
}

export function isTooSlow(timing: Timing, { minutes }: Hop): boolean {
  return minutes !== null && timing.minutes > minutes;
}

/** The penalty for a way on which the train cannot keep time, so that no detour is taken just to smooth a joint. */
export function latenessSeconds(timing: Timing, { minutes }: Hop): number {
  return minutes === null ? 0 : SECONDS_PER_MINUTE_LATE * Math.max(0, timing.cautiousMinutes - minutes);
}

/** Whether the timetable is too slow for a train that takes the high-speed line. */
export function suggestsOldLine(fast: Timing, { minutes }: Hop): boolean {
  const isHighSpeed = fast.highSpeedMetres >= LEAST_HIGH_SPEED_METRES;
  return minutes !== null && isHighSpeed && minutes >= SLACK_FACTOR * fast.cautiousMinutes;
}

/** Whether it is only the way's straightness that suggests a high-speed line. */
export function reliesOnGuessedSpeeds({ minutes, cautiousMinutes }: Timing): boolean {
  return cautiousMinutes > GUESSED_SPEED_FACTOR * minutes;
}

/** The limit on the old line's length. It grows with the slack in the timetable, which may just be spare time. */
export function longestOldLineMetres(fast: Timing, { minutes }: Hop): number {
  return fast.metres * Math.sqrt((minutes ?? 0) / fast.cautiousMinutes);
}

/** Whether the old line explains the timetable: it is clearly slower, and the train can still keep time on it. */
export function confirmsOldLine(old: Timing, fast: Timing, { minutes }: Hop): boolean {
  if (minutes === null || old.highSpeedMetres >= LEAST_HIGH_SPEED_METRES) return false;
  return old.minutes - fast.minutes >= LEAST_DIFFERENCE_MINUTES && old.cautiousMinutes <= minutes;
}
