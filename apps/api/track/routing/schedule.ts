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

/** The speed that a train needs, over its average in a straight line. */
const TOP_SPEED_FACTOR = 1.3;
const SLOWEST_TOP_KMH = 120;
const UNSCHEDULED_TOP_KMH = 200;
/** With these two, the estimate is what the tightest tenth of real timetabled hops take. */
const RUNNING_SUPPLEMENT = 1.1;
const STARTING_AND_STOPPING_MINUTES = 3;
/** A timetable this much slower than a high-speed route may mean the old line. */
const SLACK_FACTOR = 1.2;
const TELLING_HIGH_SPEED_METRES = 15_000;
/** Timetables cannot tell routes apart whose running times differ by less. */
const TELLING_MINUTES = 8;
/** A way is this much slower without its guessed speeds if it owes its pace to them. */
const GUESSWORK_FACTOR = 1.1;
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
  /** The same if the lines that only look fast are not: old lines across a plain are straight too. */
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
    const surestKmh = edgeTraits[edge] & TRAIT.speedGuessed ? Math.min(edgeKmh[edge], CONVENTIONAL_KMH) : edgeKmh[edge];
    seconds += metres * secondsPerMetre(edgeKmh[edge]);
    cautiousSeconds += metres * secondsPerMetre(surestKmh);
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

/** The cost of a way on which the train cannot keep time. It stops a neat joint from being bought with a detour. */
export function latenessSeconds(timing: Timing, { minutes }: Hop): number {
  return minutes === null ? 0 : SECONDS_PER_MINUTE_LATE * Math.max(0, timing.cautiousMinutes - minutes);
}

/** Whether the timetable is too slow for a train that takes the high-speed line. */
export function suggestsOldLine(fast: Timing, { minutes }: Hop): boolean {
  const isHighSpeed = fast.highSpeedMetres >= TELLING_HIGH_SPEED_METRES;
  return minutes !== null && isHighSpeed && minutes >= SLACK_FACTOR * fast.cautiousMinutes;
}

/** Whether it is only the way's straightness that suggests a high-speed line. */
export function onlyLooksFast({ minutes, cautiousMinutes }: Timing): boolean {
  return cautiousMinutes > GUESSWORK_FACTOR * minutes;
}

/** A train may just have time to spare, so the further round the old line goes, the more slack it takes to believe. */
export function longestOldLineMetres(fast: Timing, { minutes }: Hop): number {
  return fast.metres * Math.sqrt((minutes ?? 0) / fast.cautiousMinutes);
}

/** Whether the old line explains the timetable: it is clearly slower, and the train can still keep time on it. */
export function confirmsOldLine(old: Timing, fast: Timing, { minutes }: Hop): boolean {
  if (minutes === null || old.highSpeedMetres >= TELLING_HIGH_SPEED_METRES) return false;
  return old.minutes - fast.minutes >= TELLING_MINUTES && old.cautiousMinutes <= minutes;
}
