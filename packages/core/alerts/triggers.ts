import type { AlertKind } from '../model/alerts.ts';
import type { Reading, Stopover } from '../model/run.ts';
import { arrivalAt, departureAt, type Call } from '../status/call.ts';
import { readingExpiry } from '../status/freshness.ts';
import type { Leg } from '../journey/leg.ts';
import { hasLiveData } from '../status/stopovers.ts';
import { expectedTimeline, type TimedStop } from '../status/timeline.ts';
import { AFTER_ARRIVAL } from '../status/travel-day.ts';
import { formatTime } from '../time/format.ts';
import { MINUTE } from '../time/instant.ts';
import { cancellationUpdate } from './cancellation.ts';
import type { Told, Update } from './told.ts';

const DELAY_STEP_MIN = 5;

export interface Alert {
  kind: AlertKind;
  body: string;
}

export interface Findings {
  alerts: Alert[];
  /** The very object that was given, if nothing has changed. */
  told: Told;
}

// Readings are immutable, and one serves every traveller on its train.
const timelines = new WeakMap<Reading, TimedStop[]>();

function timelineOf(reading: Reading): TimedStop[] {
  const timeline = timelines.get(reading) ?? expectedTimeline(reading.stopovers);
  timelines.set(reading, timeline);
  return timeline;
}

/** What a reading means to a traveller on that leg, given what they were last told. Missing data is no event. */
export function findAlerts(reading: Reading, leg: Leg, told: Told, now: number): Findings {
  const findings: Findings = { alerts: [], told };
  if (now >= readingExpiry(reading.fetchedAt)) return findings;

  const { stopovers } = reading;
  const timeline = timelineOf(reading);
  const [origin, destination] = [stopovers[leg.from], stopovers[leg.to]];
  const arrival = arrivalAt(destination);
  const reached = timeline.filter(stop => stop.arr <= now).at(-1)?.index ?? -1;
  // A cancelled stop has no live time, so the ride lasts as long as the traveller was led to expect.
  const hopedFor = (arrival.planned ?? Infinity) + (told.delay ?? 0) * MINUTE;
  if (arrival.cancelled ? reached > leg.to || now >= hopedFor + AFTER_ARRIVAL : reached >= leg.to) return findings;

  const apply = <Kind extends AlertKind>(kind: Kind, update: Update<Kind> | null): void => {
    if (!update) return;
    findings.told = { ...findings.told, [kind]: update.told };
    if (update.body !== null) findings.alerts.push({ kind, body: update.body });
  };
  apply('cancellation', cancellationUpdate(stopovers, leg, reached, told.cancellation));
  apply('delay', delayUpdate(arrival, told.delay));
  if (!timeline.some(stop => stop.index >= leg.from && stop.dep <= now)) {
    apply('departurePlatform', platformUpdate('Leaves', origin, departureAt(origin), told.departurePlatform));
  }
  apply('arrivalPlatform', platformUpdate('Reaches', destination, arrival, told.arrivalPlatform));
  return findings;
}

function delayUpdate({ station, delayMin, expected }: Call, told: number | undefined): Update<'delay'> | null {
  if (delayMin === null) return null;
  const change = told === undefined ? delayMin : Math.abs(delayMin - told);
  if (change < DELAY_STEP_MIN) return null;

  const state = delayMin === 0 ? 'on time' : `${Math.abs(delayMin)} min ${delayMin > 0 ? 'late' : 'early'}`;
  return { told: delayMin, body: `Now ${state}. Reaches ${station} at ${formatTime(expected)}` };
}

function platformUpdate(
  verb: string,
  stop: Stopover,
  { platform, cancelled }: Call,
  told: string | undefined
): Update<'departurePlatform' | 'arrivalPlatform'> | null {
  const known = told ?? stop.plannedPlatform;
  if (cancelled || platform === null || platform === known) return null;
  if (known === null) return { told: platform, body: null };

  // A stop that the source is silent about shows its planned platform, which is no change back.
  if (platform === stop.plannedPlatform && !hasLiveData([stop])) return null;
  return { told: platform, body: `${verb} ${stop.name} on platform ${platform} instead of ${known}` };
}
