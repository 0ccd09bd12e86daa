import { legNames } from '../journey/leg-names.ts';
import type { Trip } from '../model/journey.ts';
import { trainName } from '../model/train.ts';
import { shortStationName } from '../stations/names.ts';
import { minutesBetween } from '../status/delay.ts';
import { readingExpiry } from '../status/freshness.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { berlinDate } from '../time/berlin.ts';
import { formatDate, formatDuration, formatMoment } from '../time/format.ts';
import { callMoment, callTime, delayPhrase, disruptionText, spokenCall } from './call.ts';
import { countdownOf } from './countdown.ts';

/** "ICE 598 · Thu 14 Mar" */
export function trainAndDate(t: Translate, trip: Trip, now: number): string {
  return `${trainName(trip)} · ${formatDate(t, trip.boardingDate, berlinDate(now))}`;
}

/** "Stuttgart to Leipzig" */
export function legText(t: Translate, trip: Trip): string {
  const [origin, destination] = legNames(trip);
  return t('trip.leg', { origin, destination });
}

/** The heading over the current trip. */
export function currentTripTitle(t: Translate, { status, phase, changeBefore, now }: TripState): string {
  if (status === 'cancelled' || status === 'notBoarded') return t('trip.title.disrupted');
  if (phase === 'underWay') return t('trip.title.underWay');
  if (phase === 'over') return t(status === 'arrived' ? 'trip.title.arrived' : 'trip.title.disrupted');
  const isChanging =
    changeBefore && !changeBefore.arrival.cancelled && now >= (changeBefore.arrival.expected ?? Infinity);
  return t(isChanging ? 'trip.title.changing' : 'trip.title.next');
}

/** "Next stop Fulda, 15:19", while the traveller is on board. */
export function nextStopText(t: Translate, { nextStop, phase, liveData }: TripState): string | null {
  if (!nextStop || phase !== 'underWay') return null;
  const values = { station: shortStationName(nextStop.call.station), time: callTime(nextStop.call) };
  if (!nextStop.isStanding) return t('trip.progress.nextStop', values);
  const isSeenThere = liveData === 'fresh' && nextStop.call.basis === 'live';
  return t(isSeenThere ? 'trip.progress.standing' : 'trip.progress.dueToLeave', values);
}

/** "Left Stuttgart Hbf 12:51, platform 9". Without a reading from about then, nobody knows that it has. */
export function departedText(t: Translate, { departure, now }: TripState): string {
  const values = { station: departure.station, time: callMoment(t, departure, berlinDate(now)) };
  const text = t(departure.isConfirmed ? 'trip.call.left' : 'trip.call.wasDueToLeave', values);
  const { platform } = departure;
  return platform === null ? text : `${text}, ${t('trip.platform.spoken', { platform })}`;
}

/** The one line on how a past trip went, if anything was heard of it. */
export function outcomeText(t: Translate, { outcome, journey }: TripState): string | null {
  if (!outcome) return null;
  const { arrival, disruptions } = outcome;
  if (arrival.cancelled) return disruptionText(t, disruptions);
  const time = callMoment(t, arrival, journey.trip.boardingDate);
  const text = t(arrival.isConfirmed ? 'trip.outcome.arrived' : 'trip.outcome.expected', { time });
  // An extra stop has no planned time to be late for.
  return arrival.delayMin === null ? text : `${text}, ${delayPhrase(t, arrival.delayMin)}`;
}

/** Why the times are not live; null where they are. */
export function liveDataNote(t: Translate, state: TripState): string | null {
  const { journey, liveData, status, dot, now } = state;
  if (state.outcome || (status === 'notBoarded' && !state.showsLiveData)) return null;
  if (journey.match === 'differs' && journey.trip.keepsOwnTimes) return t('trip.data.ownTimes');
  if (journey.match !== 'found') return t(`trip.data.${journey.match}`);
  if (!state.showsLiveData) return t(state.phase === 'over' ? 'trip.data.none' : 'trip.data.onTravelDay');
  if (liveData === 'none') return t(dot && now < dot.end ? 'trip.data.timetableOnly' : 'trip.data.none');
  if (liveData === 'old') return status === 'arrived' ? null : t('trip.data.old');
  return state.arrival.basis === 'carried' ? t('trip.data.estimated') : null;
}

/** "Updated 15:00", and how long ago once that is over ten minutes. */
export function readingAge(t: Translate, { reading, now }: TripState): string | null {
  if (!reading) return null;
  const takenAt = Date.parse(reading.fetchedAt);
  const time = formatMoment(t, takenAt, now);
  if (now < readingExpiry(reading.fetchedAt)) return t('trip.data.updated', { time });
  return t('trip.data.updatedAgo', { time, duration: formatDuration(t, minutesBetween(takenAt, now)) });
}

/** When what is shown of a trip was last renewed; null if never. */
export function updatedAt({ reading, journey }: TripState): number | null {
  // An answer that finds no run leaves the times as old as they were.
  const time = reading?.fetchedAt ?? (journey.match === 'found' ? journey.syncedAt : null);
  return time === null ? null : Date.parse(time);
}

/** A trip's card, for a screen reader. */
export function spokenTrip(t: Translate, state: TripState): string {
  const { journey, now } = state;
  const countdown = countdownOf(t, state);
  const parts = [
    trainAndDate(t, journey.trip, now),
    journey.demo && t('common.demoData'),
    ['value' in countdown && countdown.value, ...countdown.caption].filter(Boolean).join(' '),
    disruptionText(t, state.disruptions),
    spokenCall(t, 'departure', state.departure),
    spokenCall(t, 'arrival', state.arrival),
    outcomeText(t, state),
  ];
  return parts.filter(Boolean).join('. ');
}
