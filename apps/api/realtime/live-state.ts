import type { Reading, Run } from '@tjt/core/model/run';
import { LONGEST_RUN_DAYS } from '@tjt/core/model/train';
import { plannedReading } from '@tjt/core/status/stopovers';
import { inEachLanguage, type Language, type Translated } from '@tjt/core/text/translate';
import { berlinDate, daysBetween } from '@tjt/core/time/berlin';
import { HOUR, toIso } from '@tjt/core/time/instant';
import type { Steps } from '../db/steps.ts';
import type { ServiceAlert, Snapshot } from './feed/snapshot.ts';
import { counterpartsOf, formerCounterpartsOf, overlap } from './join.ts';
import { type LastReport, LastReports } from './last-reports.ts';
import { liveStopovers, messagesOf, type ReportedCounterpart } from './live-stopovers.ts';
import { placeUpdates } from './place-updates.ts';
import { alertsByTrip, textsOf } from './service-alerts.ts';
import type { TripIndex, TripSchedule } from './trip-index.ts';

/** Runs that set out further ahead of the feed have no live data, and are not searched for. */
const DAYS_AHEAD = 1;
/** Saved data that lies further in the future is from another setting of the clock, as with `--now`. */
const CLOCK_SLACK = HOUR;

/** What outlives a restart. */
export interface SavedState {
  /** The time and the digest of the last feed. */
  asOf: number;
  digest: string;
  reports: LastReport[];
}

interface Poll extends Omit<SavedState, 'reports'> {
  /** The timetable whose ids the feed uses; null if the poll was before a restart. */
  source: TripIndex | null;
  alerts: ServiceAlert[];
  tripAlerts: Map<string, ServiceAlert[]>;
  tripCount: number;
  /** Reported trips that `source` does not have, since they are from an earlier edition. */
  formerTrips: TripSchedule[];
  readings: Translated<WeakMap<Run, Reading | null>>;
}

function isCurrent(serviceDate: string, asOf: number): boolean {
  const daysAhead = daysBetween(berlinDate(asOf), serviceDate);
  return daysAhead >= -LONGEST_RUN_DAYS && daysAhead <= DAYS_AHEAD;
}

function reportTime({ report }: ReportedCounterpart): number {
  return report?.asOf ?? -Infinity;
}

/** Everything that the polls so far have said. */
export class LiveState {
  private reports: LastReports;
  private latest: Poll | null = null;

  constructor(saved: SavedState | null = null, now = Infinity) {
    const isUsable = saved !== null && saved.asOf <= now + CLOCK_SLACK;
    this.reports = new LastReports(isUsable ? saved.reports : []);
    if (!isUsable) return;

    this.reports.forgetPastTrips(now);
    this.latest = {
      asOf: saved.asOf,
      digest: saved.digest,
      source: null,
      alerts: [],
      tripAlerts: new Map(),
      tripCount: 0,
      formerTrips: this.reports.all().map(report => report.trip),
      readings: inEachLanguage(() => new WeakMap()),
    };
  }

  /** When the source last spoke of any train. */
  get asOf(): number | null {
    return this.latest?.asOf ?? null;
  }

  /** How many of our trains the last feed named. */
  get tripCount(): number {
    return this.latest?.tripCount ?? 0;
  }

  /**
   * Returns what to save; null if the snapshot is a repeat. Throws if it cannot be trusted. Nothing changes before the
   * last step, so a reading is never made of two polls.
   */
  *take({ digest, madeAt, trips, alerts }: Snapshot, source: TripIndex, now: number): Steps<SavedState | null> {
    const { latest } = this;
    const isRepeat = digest === latest?.digest;
    if (isRepeat && source === latest.source) return null;
    // The same bytes are no fresher for being read again, whatever their clock says.
    const asOf = Math.min(isRepeat ? latest.asOf : (madeAt ?? now), now);
    if (latest?.source && asOf < latest.asOf) throw new Error('the feed is older than the one before');

    const placed = (yield* placeUpdates(trips, source, asOf)).filter(({ trip }) => isCurrent(trip.serviceDate, asOf));
    const tripAlerts = alertsByTrip(alerts);
    const next = new LastReports(this.reports.all());
    for (const each of placed) {
      const { tripId, madeAt: updatedAt } = each.update;
      next.record(each, tripAlerts.get(tripId) ?? [], Math.min(updatedAt ?? asOf, asOf), now);
      yield;
    }
    next.forgetPastTrips(asOf);

    const reports = next.all();
    const formerTrips = reports.map(report => report.trip).filter(trip => !source.has(trip));
    const tripCount = placed.length;
    const readings: Poll['readings'] = inEachLanguage(() => new WeakMap());
    this.reports = next;
    this.latest = { asOf, digest, source, alerts, tripAlerts, tripCount, formerTrips, readings };
    return { asOf, digest, reports };
  }

  /**
   * Null until the source has answered, unless the run's report was saved before a restart.
   * `numbered` is the timetable that the run is from.
   */
  read(run: Run, numbered: () => TripIndex, language: Language): Reading | null {
    const { latest } = this;
    if (!latest) return null;
    const readings = latest.readings[language];
    if (!readings.has(run)) readings.set(run, this.compose(run, latest, numbered, language));
    return readings.get(run)!;
  }

  private compose(run: Run, poll: Poll, numbered: () => TripIndex, language: Language): Reading | null {
    const counterparts = isCurrent(run.serviceDate, poll.asOf) ? this.counterpartsOf(run, poll, numbered()) : [];
    const isReported = counterparts.some(({ report }) => report);
    if (!isReported && !poll.source) return null;
    return {
      ...plannedReading(run, poll.asOf),
      isReported,
      fetchedAt: toIso(isReported ? Math.max(...counterparts.map(reportTime)) : poll.asOf),
      stopovers: liveStopovers(run.stopovers, counterparts, language),
      messages: messagesOf(counterparts, language),
    };
  }

  private counterpartsOf(run: Run, poll: Poll, numbered: TripIndex): ReportedCounterpart[] {
    const current = (poll.source ? counterpartsOf(run, poll.source, numbered) : []).map(counterpart => {
      const { trip } = counterpart;
      const report = this.reports.get(trip);
      const texts = [textsOf(poll.alerts, trip, report)];
      // A trip's own alerts often leave the feed together with its updates.
      if (report && !poll.tripAlerts.has(trip.trip.tripId)) texts.push(report.texts);
      return { ...counterpart, report, texts };
    });
    const former = formerCounterpartsOf(run, poll.formerTrips, numbered).map(counterpart => {
      const report = this.reports.get(counterpart.trip)!;
      return { ...counterpart, report, texts: [report.texts] };
    });

    // Of two editions of one trip, the newer word counts.
    const all: ReportedCounterpart[] = [...current, ...former];
    const isReplaced = (old: ReportedCounterpart): boolean =>
      all.some(other => other !== old && overlap(old, other) && reportTime(other) > reportTime(old));
    return [...current, ...former.filter(each => !isReplaced(each))];
  }
}
