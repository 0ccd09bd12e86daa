import { trainName } from '../model/train.ts';
import type { Call } from '../status/call.ts';
import { formatDelay, type DelayLevel } from '../status/delay.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { berlinDate } from '../time/berlin.ts';
import { formatDate, formatMoment } from '../time/format.ts';
import { callDay, callTime, delayBadge, disruptionText, platformText } from '../wording/call.ts';
import { changeHeading, isWorrying } from '../wording/change.ts';
import { legText, updatedAt } from '../wording/trip.ts';

/** An arrival or a departure, in words. */
export interface GlanceRow {
  /** "Departs", "Arrives Fri 15 Mar", "Arrived" or "Was due" */
  verb: string;
  time: string;
  /** "+12", "On time", "Cancelled" or "No live data" */
  delay: string;
  level: DelayLevel;
  platform: string;
  /** For the compact Dynamic Island: "14:32 +12" and "Pl. 7". */
  brief: { time: string; platform: string };
}

/**
 * What the widget and the live activity say of a trip, as finished text, since their layouts run outside the app and
 * can call none of its code. Nothing is null or undefined: iOS keeps it in a property list, which holds neither.
 */
export interface Glance {
  tripId: string;
  train: string;
  date: string;
  leg: string;
  /** The arrival, and in front of it the departure until the train has left. */
  calls: GlanceRow[];
  /** A cancelled trip's reason, else a change in doubt, else a skipped stop. Empty if there is none. */
  warning: string;
  warningLevel: DelayLevel;
  /** How old the data is, and whether it is demo data. */
  source: string;
}

export function glanceOf(t: Translate, state: TripState): Glance {
  const { journey, now } = state;
  const { trip } = journey;
  const row = (verb: string, call: Call): GlanceRow => describeCall(t, verb, call, trip.boardingDate);
  const departure = state.phase === 'upcoming' ? [row(departureVerb(t, state), state.departure)] : [];
  const time = updatedAt(state);
  const age = time === null ? t('trip.data.asSaved') : t('trip.data.updated', { time: formatMoment(t, time, now) });
  return {
    tripId: trip.id,
    train: trainName(trip),
    date: formatDate(t, trip.boardingDate, berlinDate(now)),
    leg: legText(t, trip),
    calls: [...departure, row(arrivalVerb(t, state), state.arrival)],
    ...warningOf(t, state),
    source: journey.demo ? `${t('common.demoData')} · ${age}` : age,
  };
}

function warningOf(t: Translate, state: TripState): Pick<Glance, 'warning' | 'warningLevel'> {
  const changes = [state.phase === 'upcoming' ? state.changeBefore : null, state.changeAfter];
  const change = changes.find(each => each && isWorrying(each));
  if (change && state.status !== 'cancelled') return { warning: changeHeading(t, change), warningLevel: change.level };
  return { warning: disruptionText(t, state.disruptions), warningLevel: 'veryLate' };
}

function departureVerb(t: Translate, { status }: TripState): string {
  return t(status === 'notBoarded' ? 'trip.status.due' : 'trip.glance.departs');
}

function arrivalVerb(t: Translate, { phase, status }: TripState): string {
  if (phase !== 'over') return t('trip.glance.arrives');
  return t(status === 'arrived' ? 'trip.status.arrived' : 'trip.status.due');
}

function describeCall(t: Translate, verb: string, call: Call, boardingDate: string): GlanceRow {
  const time = callTime(call);
  return {
    verb: [verb, callDay(t, call, boardingDate)].filter(Boolean).join(' '),
    time,
    delay: describeDelay(t, call),
    level: call.level,
    platform: platformText(t, call),
    brief: {
      time: call.delayMin ? `${time} ${formatDelay(call.delayMin)}` : time,
      platform: t('trip.platform.known', { platform: call.platform ?? '?' }),
    },
  };
}

function describeDelay(t: Translate, call: Call): string {
  if (call.cancelled) return t('trip.status.cancelled');
  return call.basis === 'planned' ? t('trip.glance.noLiveData') : (delayBadge(t, call) ?? '');
}
