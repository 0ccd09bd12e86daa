import type { Stopover } from '../model/run.ts';
import { MINUTE, parseInstant } from '../time/instant.ts';
import { asCancelled, plannedCall, withoutGreen, type Call } from './call.ts';
import { delayLevel, minutesBetween } from './delay.ts';
import { expectTimes, type ExpectedTime, type TimedEvent } from './expected-times.ts';
import { isSamePlatform } from './platform.ts';

/** Sources drop a train a moment before its last time, so a reading this much earlier still confirms a call. */
const CONFIRMING_LEAD = 2 * MINUTE;

const NO_EVENT: TimedEvent = { planned: null, live: null };

/** A stopover with its two calls. The first stop's arrival and the last one's departure have no time. */
export interface ExpectedStop {
  stopover: Stopover;
  arrival: Call;
  departure: Call;
}

/** When the train is at a stop that it serves. */
export interface TimedStop {
  /** Position in the run's stopovers. */
  index: number;
  arr: number;
  dep: number;
}

function eventOf(planned: string | null, live: string | null, isCancelled: boolean): TimedEvent {
  return isCancelled ? NO_EVENT : { planned: parseInstant(planned), live: parseInstant(live) };
}

function onPlatform(call: Call, planned: string | null, expected: string | null): Call {
  return { ...call, platform: expected, formerPlatform: isSamePlatform(planned, expected) ? null : planned };
}

function isConfirmedAt({ basis, expected }: Pick<Call, 'basis' | 'expected'>, readAt: number): boolean {
  return basis === 'live' && expected !== null && readAt >= expected - CONFIRMING_LEAD;
}

function atTime(call: Call, expected: ExpectedTime | null, readAt: number): Call {
  if (!expected) return call;
  const { time, basis } = expected;
  const delayMin = basis === 'planned' || call.planned === null ? null : minutesBetween(call.planned, time);
  const isConfirmed = isConfirmedAt({ basis, expected: time }, readAt);
  const timed = { ...call, expected: time, basis, delayMin, level: delayLevel(delayMin), isConfirmed };
  // Punctual so far does not say that it will be punctual here.
  return basis === 'carried' ? withoutGreen(timed) : timed;
}

/** Every stop of a run with its expected times. `readAt` is when the source last spoke of the train. */
export function expectedStops(stopovers: readonly Stopover[], readAt = -Infinity): ExpectedStop[] {
  const times = expectTimes(
    stopovers.flatMap(stop => [
      eventOf(stop.plannedArr, stop.arr, stop.cancelled || stop.arrCancelled),
      eventOf(stop.plannedDep, stop.dep, stop.cancelled || stop.depCancelled),
    ])
  );

  return stopovers.map((stop, index) => {
    const platforms = stop.arrPlatform ?? { planned: stop.plannedPlatform, expected: stop.platform };
    const arrival = onPlatform(plannedCall(stop.name, stop.plannedArr), platforms.planned, platforms.expected);
    const departure = onPlatform(plannedCall(stop.name, stop.plannedDep), stop.plannedPlatform, stop.platform);
    return {
      stopover: stop,
      arrival: stop.cancelled || stop.arrCancelled ? asCancelled(arrival) : atTime(arrival, times[2 * index], readAt),
      departure:
        stop.cancelled || stop.depCancelled ? asCancelled(departure) : atTime(departure, times[2 * index + 1], readAt),
    };
  });
}

/** Whether the same stopovers, read at another time, give the same stops. */
export function stillHoldAt(stops: readonly ExpectedStop[], readAt: number): boolean {
  const holds = (call: Call): boolean => call.isConfirmed === isConfirmedAt(call, readAt);
  return stops.every(({ arrival, departure }) => holds(arrival) && holds(departure));
}

/** The stops that the train serves, in order. Where it only arrives or only leaves, both times are that one. */
export function timelineOf(stops: readonly ExpectedStop[]): TimedStop[] {
  return stops.flatMap(({ arrival, departure }, index) => {
    const [arr, dep] = [arrival, departure].map(call => (call.cancelled ? null : call.expected));
    const either = arr ?? dep;
    return either === null ? [] : { index, arr: either, dep: dep ?? either };
  });
}

export function expectedTimeline(stopovers: readonly Stopover[]): TimedStop[] {
  return timelineOf(expectedStops(stopovers));
}
