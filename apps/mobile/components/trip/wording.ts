import type { Journey, Trip } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { shortStationName } from '@tjt/core/stations/names';
import type { Call } from '@tjt/core/status/call';
import { readingExpiry } from '@tjt/core/status/freshness';
import type { JourneySummary, NextStop } from '@tjt/core/status/summary';
import { berlinDate, berlinInstant, berlinTime } from '@tjt/core/time/berlin';
import { formatDate, formatTime, timeLeft } from '@tjt/core/time/format';
import { MINUTE } from '@tjt/core/time/instant';
import { t } from '../../constants/language';
import type { IconName } from '../ui/Icon';

/** "ICE 598 · Thu 14 Mar" */
export function trainAndDate(trip: Trip, now: number): string {
  return `${trainName(trip)} · ${formatDate(t, trip.boardingDate, berlinDate(now))}`;
}

export type CountdownText = ({ value: string } | { icon: IconName }) & { caption: string; isAlarming?: boolean };

export function countdownOf(trip: Trip, { status, phase, times }: JourneySummary, now: number): CountdownText {
  if (status === 'cancelled') return { icon: 'close-circle-outline', caption: 'Cancelled', isAlarming: true };
  if (phase === 'over') return { icon: 'checkmark-circle-outline', caption: status === 'arrived' ? 'Arrived' : 'Past' };

  const until = phase === 'underWay' ? times.arrival : times.departure;
  if (until === null) {
    if (phase === 'underWay') return { icon: 'train-outline', caption: 'Departed' };
    if (trip.boardingDate === berlinDate(now)) return { icon: 'today-outline', caption: 'Today' };
    // From midnight to the next noon or later is always counted in days.
    const { value, unit } = timeLeft(berlinInstant(trip.boardingDate, '12:00'), berlinInstant(berlinDate(now)));
    return { value, caption: unit };
  }

  const { value, unit } = timeLeft(until, now);
  const goal = phase === 'underWay' ? 'to go' : 'to depart';
  if (unit === 'hours') return { value, caption: goal };
  return { value, caption: unit === 'min' ? `min\n${goal}` : unit };
}

/** The call whose delay matters now: the departure until the train has left, then the arrival. */
export function leadingCall({ phase, departure, arrival }: JourneySummary): Call {
  return phase === 'upcoming' ? departure : arrival;
}

export function nextStopText({ call, isStanding }: NextStop): string {
  const [station, time] = [shortStationName(call.station), formatTime(call.expected)];
  return isStanding ? `At ${station}, leaves ${time}` : `Next stop ${station}, ${time}`;
}

/** Why there is no live data, or null where there is some. */
export function liveDataNote({ match, fetchedAt }: Journey, summary: JourneySummary): string | null {
  if (match === 'ambiguous') return 'The train runs, but your stops need choosing';
  if (match === 'missing') return 'This run is not in the timetable';
  if (match === 'pending') return 'Route and times follow once you are online';
  if (!summary.isTravelDay) return 'Live data on travel day';
  if (summary.hasLiveData) return null;
  return fetchedAt === null ? 'No live data' : 'No live data: following the timetable';
}

/** "Updated 15:00", and how long ago once the reading is too old for the dot. */
export function readingAge({ fetchedAt }: Journey, { isTravelDay }: JourneySummary, now: number): string | null {
  if (fetchedAt === null || !isTravelDay) return null;
  const takenAt = Date.parse(fetchedAt);
  const updated = `Updated ${berlinTime(takenAt)}`;
  if (now < readingExpiry(fetchedAt)) return updated;
  const minutes = Math.floor((now - takenAt) / MINUTE);
  return `${updated}, ${minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`} ago`;
}

/** An arrival or departure in full words, for a screen reader. */
export function spokenCall(verb: string, call: Call): string {
  const { station, expected, delayMin, platform, formerPlatform, cancelled } = call;
  const parts = [
    `${verb} ${station}${expected === null ? '' : ` at ${berlinTime(expected)}`}`,
    cancelled && 'cancelled',
    delayMin === 0 && 'on time',
    delayMin && `${Math.abs(delayMin)} minutes ${delayMin > 0 ? 'late' : 'early'}`,
    platform && `platform ${platform}`,
    formerPlatform && `no longer platform ${formerPlatform}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function spokenTrip({ trip, demo }: Journey, summary: JourneySummary, now: number): string {
  const countdown = countdownOf(trip, summary, now);
  const parts = [
    trainAndDate(trip, now),
    demo && 'Demo data',
    'value' in countdown ? `${countdown.value} ${countdown.caption.replace('\n', ' ')}` : countdown.caption,
    summary.disruption,
    spokenCall('From', summary.departure),
    spokenCall('To', summary.arrival),
  ];
  return parts.filter(Boolean).join('. ');
}

export function spokenProgress(journey: Journey, summary: JourneySummary, now: number): string {
  const nextStop = summary.nextStop && nextStopText(summary.nextStop);
  return [nextStop, liveDataNote(journey, summary), readingAge(journey, summary, now)].filter(Boolean).join('. ');
}
