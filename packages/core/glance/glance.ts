import { translate } from '../text/translate.ts';
import { legNames } from '../journey/leg-names.ts';
import type { Journey } from '../model/journey.ts';
import { trainName } from '../model/train.ts';
import type { Call } from '../status/call.ts';
import { delayLevel, formatDelay, type DelayLevel } from '../status/delay.ts';
import { summarize, type JourneySummary } from '../status/summary.ts';
import { berlinDate } from '../time/berlin.ts';
import { formatDate, formatMoment, formatTime } from '../time/format.ts';
import { parseInstant } from '../time/instant.ts';

export interface GlanceCall {
  verb: 'Departs' | 'Arrives' | 'Arrived' | 'Was due';
  time: string;
  /** "+12", "On time", "Cancelled" or "No live data" */
  delay: string;
  level: DelayLevel;
  /** "Pl. 7", "Pl. 7, was 5" or "Pl. unknown" */
  platform: string;
  /** For the compact Dynamic Island: "14:32 +12" and "Pl. 7". */
  brief: { time: string; platform: string };
}

/**
 * What the widget and the live activity say of a journey, as finished text, since their layouts run outside the app and
 * can call none of its code. Nothing is null or undefined: iOS keeps it in a property list, which holds neither.
 */
export interface Glance {
  tripId: string;
  train: string;
  date: string;
  leg: string;
  /** The arrival, and in front of it the departure until the train has left. */
  calls: GlanceCall[];
  /** Empty if there is none. */
  disruption: string;
  /** How old the data is, and whether it is demo data. */
  source: string;
}

export function glanceOf(journey: Journey, now: number): Glance {
  const { trip } = journey;
  const summary = summarize(journey, now);
  const departure = summary.phase === 'upcoming' ? [describeCall('Departs', summary.departure)] : [];
  const age = describeAge(journey, summary, now);
  return {
    tripId: trip.id,
    train: trainName(trip),
    date: formatDate(translate.en, trip.boardingDate, berlinDate(now)),
    leg: legNames(trip).join(' to '),
    calls: [...departure, describeCall(arrivalVerb(journey, summary), summary.arrival)],
    disruption: summary.disruption ?? '',
    source: journey.demo ? `Demo data · ${age}` : age,
  };
}

/** Only a reading from after the arrival can tell that the train is in. */
function arrivalVerb({ fetchedAt }: Journey, { phase, arrival }: JourneySummary): GlanceCall['verb'] {
  if (phase !== 'over') return 'Arrives';
  const isWitnessed = arrival.delayMin !== null && (parseInstant(fetchedAt) ?? 0) >= (arrival.expected ?? Infinity);
  return isWitnessed ? 'Arrived' : 'Was due';
}

function describeCall(verb: GlanceCall['verb'], call: Call): GlanceCall {
  const time = formatTime(call.expected);
  return {
    verb,
    time,
    delay: describeDelay(call),
    level: call.cancelled ? 'veryLate' : delayLevel(call.delayMin),
    platform: describePlatform(call),
    brief: {
      time: call.delayMin ? `${time} ${formatDelay(call.delayMin)}` : time,
      platform: `Pl. ${call.platform ?? '?'}`,
    },
  };
}

function describeDelay({ cancelled, delayMin }: Call): string {
  if (cancelled) return 'Cancelled';
  if (delayMin === null) return 'No live data';
  return delayMin === 0 ? 'On time' : formatDelay(delayMin);
}

function describePlatform({ platform, formerPlatform }: Call): string {
  if (platform === null) return 'Pl. unknown';
  return formerPlatform === null ? `Pl. ${platform}` : `Pl. ${platform}, was ${formerPlatform}`;
}

function describeAge({ match, fetchedAt, syncedAt }: Journey, { isTravelDay }: JourneySummary, now: number): string {
  // Answers that find no run leave the times as old as they were.
  const confirmedAt = match === 'found' ? syncedAt : null;
  const takenAt = parseInstant(isTravelDay ? (fetchedAt ?? confirmedAt) : confirmedAt);
  return takenAt === null ? 'As saved' : `Updated ${formatMoment(translate.en, takenAt, now)}`;
}
