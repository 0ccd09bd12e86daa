import type { AlertKind } from '../model/alerts.ts';
import type { Stopover } from '../model/run.ts';
import { lostStops } from '../status/disruption.ts';
import { isSamePlatform } from '../status/platform.ts';
import { AFTER_ARRIVAL, endOf } from '../status/travel-day.ts';
import type { TripState } from '../status/trip-state.ts';
import { MINUTE } from '../time/instant.ts';
import type { Alert, DelayAlert, PlatformAlert } from './alert.ts';
import type { Notified } from './notified.ts';

const DELAY_STEP_MIN = 5;

export interface Findings {
  alerts: Alert[];
  /** The very object that was given, if nothing has changed. */
  notified: Notified;
}

/** What the traveller knows from now on, and the alert that tells them, if one is due. */
type Finding = { notified: Notified; alert: Alert | null } | null;

/** What a trip's state means to a traveller, given what they were told before. Silence is no event. */
export function findAlerts(state: TripState, notified: Notified): Findings {
  const findings: Findings = { alerts: [], notified };
  if (!state.journey.reading?.isReported || !isOfUse('cancellation', state, notified)) return findings;

  const found = [
    checkCancellations(state, notified),
    isOfUse('delay', state, notified) ? checkDelay(state, notified) : null,
    ...(['departurePlatform', 'arrivalPlatform'] as const).map(kind =>
      isOfUse(kind, state, notified) ? checkPlatform(kind, state, notified) : null
    ),
  ];
  for (const finding of found) {
    if (!finding) continue;
    findings.notified = { ...findings.notified, ...finding.notified };
    if (finding.alert) findings.alerts.push(finding.alert);
  }
  return findings;
}

/** Whether an alert of that kind can still help the traveller. */
export function isOfUse(kind: AlertKind, state: TripState, notified: Notified): boolean {
  const { journey, status, phase, arrival, now } = state;
  // A cancelled or silent train has no live time, so its trip lasts as long as the traveller was led to expect.
  const hopedFor = Math.max(endOf(journey), (arrival.planned ?? 0) + (notified.delay ?? 0) * MINUTE);
  if (!journey.reading?.isReported) return now < hopedFor + AFTER_ARRIVAL;
  if (!state.showsLiveData) return false;

  if (kind === 'departurePlatform') return state.isRideable && phase === 'upcoming';
  if (status !== 'cancelled') return phase !== 'over';
  if (kind !== 'cancellation') return false;
  return state.isRideable ? phase !== 'over' : now < hopedFor + AFTER_ARRIVAL;
}

/** An alert that was not collected yet, in the trip's present figures; null if nothing is left to say. */
export function renewAlert(alert: Alert, state: TripState): Alert | null {
  if (!state.journey.reading?.isReported) return alert;
  if (alert.kind === 'delay') return delayAlert(state);
  if (alert.kind !== 'cancellation') return alert;
  const { disruptions } = state;
  return disruptions.length > 0 || alert.restored.length > 0 ? { ...alert, disruptions } : null;
}

function delayAlert({ arrival: { station, delayMin, expected, basis } }: TripState): DelayAlert | null {
  return delayMin === null ? null : { kind: 'delay', station, delayMin, expected, basis };
}

function checkDelay(state: TripState, notified: Notified): Finding {
  const alert = delayAlert(state);
  if (!alert) return null;
  const change = notified.delay === undefined ? alert.delayMin : Math.abs(alert.delayMin - notified.delay);
  return change < DELAY_STEP_MIN ? null : { notified: { delay: alert.delayMin }, alert };
}

function checkPlatform(kind: PlatformAlert['kind'], state: TripState, notified: Notified): Finding {
  if (!state.leg) return null;
  const isDeparture = kind === 'departurePlatform';
  const { station, platform, formerPlatform, basis } = isDeparture ? state.departure : state.arrival;
  const { stopover } = state.stops[isDeparture ? state.leg.from : state.leg.to];
  const planned = !isDeparture && stopover.arrPlatform ? stopover.arrPlatform.planned : stopover.plannedPlatform;
  const known = notified[kind] === undefined ? planned : notified[kind];
  if (isSamePlatform(platform, known)) return null;

  // A stop that the source says nothing of shows its planned platform, or none. That is no change back.
  const isAsPlanned = formerPlatform === null && isSamePlatform(platform, planned);
  if (isAsPlanned && (platform === null || basis !== 'live')) return null;

  // A platform that merely becomes known is no change.
  const former = known ?? (isAsPlanned ? '?' : planned);
  return { notified: { [kind]: platform }, alert: former === null ? null : { kind, station, platform, former } };
}

/** Stays the same when stops are added or retimed, and tells two stops at one station apart. */
function stopKey(stopovers: readonly Stopover[], index: number): string {
  const { eva } = stopovers[index];
  return `${eva}/${stopovers.slice(0, index).filter(stop => stop.eva === eva).length}`;
}

function checkCancellations({ journey, leg, reached, disruptions }: TripState, notified: Notified): Finding {
  const known = notified.cancellation ?? [];
  if (!leg || (known.length === 0 && disruptions.length === 0)) return null;
  const { stopovers } = journey;
  const lost = lostStops(stopovers, leg);
  // What the train has passed is no news, except at the ends of the leg.
  const stops = stopovers
    .map(({ name }, index) => ({ name, index, key: stopKey(stopovers, index) }))
    .filter(
      ({ index }) => index === leg.from || index === leg.to || (index > Math.max(leg.from, reached) && index < leg.to)
    );

  const added = stops.filter(({ index, key }) => lost.includes(index) && !known.includes(key));
  const restored = stops.filter(({ index, key }) => !lost.includes(index) && known.includes(key));
  if (added.length === 0 && restored.length === 0) return null;

  const kept = known.filter(key => !restored.some(stop => stop.key === key));
  return {
    notified: { cancellation: [...kept, ...added.map(stop => stop.key)] },
    alert: { kind: 'cancellation', disruptions, restored: restored.map(stop => stop.name) },
  };
}
