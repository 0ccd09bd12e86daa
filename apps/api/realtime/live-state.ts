import type { Reading, Run } from '@tjt/core/model/run';
import { plannedReading } from '@tjt/core/status/stopovers';
import { berlinDate, daysBetween } from '@tjt/core/time/berlin';
import { toIso } from '@tjt/core/time/instant';
import type { Snapshot } from './feed/snapshot.ts';
import { counterpartsOf } from './join.ts';
import { liveStopovers } from './live-stopovers.ts';
import { placeUpdate } from './place-updates.ts';
import { ReportLog } from './report-log.ts';
import type { TripIndex } from './trip-index.ts';

/** Runs whose service date lies further from the feed's have no live data, and are not searched for. */
const DAYS_BACK = 3;
const DAYS_AHEAD = 1;

interface Poll extends Pick<Snapshot, 'digest' | 'alerts'> {
  asOf: number;
  /** The timetable whose ids it uses. */
  source: TripIndex;
  tripCount: number;
  readings: WeakMap<Run, Reading>;
}

/** Everything that the polls so far have said. */
export class LiveState {
  private readonly reports = new ReportLog();
  private latest: Poll | null = null;

  /** Returns how many of our trains the snapshot names. Throws, and changes nothing, if it cannot be trusted. */
  take(snapshot: Snapshot, source: TripIndex, now: number): number {
    const { latest } = this;
    const isRepeat = snapshot.digest === latest?.digest;
    if (isRepeat && source === latest.source) return latest.tripCount;
    // The same bytes are no fresher for being read again, whatever their clock says.
    const asOf = isRepeat ? latest.asOf : Math.min(snapshot.madeAt ?? now, now);
    if (latest && asOf < latest.asOf) throw new Error('the feed is older than the one before');

    const placed = snapshot.trips.map(update => placeUpdate(update, source, asOf));
    const trips = placed.filter(each => each !== null && each !== 'misfit');
    // Updates that name no stop, such as cancellations, fit any trip, and so are no evidence.
    const confirmed = trips.filter(({ stops }) => stops.some(({ update }) => update.stopId !== null));
    if (placed.filter(each => each === 'misfit').length > confirmed.length) {
      throw new Error("its ids are those of another timetable; give the source's own with --realtime-timetable");
    }

    this.reports.record(trips, asOf);
    const { digest, alerts } = snapshot;
    this.latest = { asOf, source, digest, alerts, tripCount: trips.length, readings: new WeakMap() };
    return trips.length;
  }

  /** Null before the first snapshot. `numbered` is the timetable that the run is from. */
  read(run: Run, numbered: () => TripIndex): Reading | null {
    const { latest } = this;
    if (!latest) return null;
    if (!latest.readings.has(run)) latest.readings.set(run, this.compose(run, latest, numbered));
    return latest.readings.get(run)!;
  }

  private compose(run: Run, { asOf, source, alerts }: Poll, numbered: () => TripIndex): Reading {
    const daysAhead = daysBetween(berlinDate(asOf), run.serviceDate);
    const isCurrent = daysAhead >= -DAYS_BACK && daysAhead <= DAYS_AHEAD;
    const counterparts = (isCurrent ? counterpartsOf(run, source, numbered()) : []).map(counterpart => ({
      ...counterpart,
      report: this.reports.get(counterpart.trip),
    }));
    const reportTimes = counterparts.flatMap(({ report }) => report?.asOf ?? []);
    return {
      ...plannedReading(run, asOf),
      isReported: reportTimes.length > 0,
      fetchedAt: toIso(reportTimes.length > 0 ? Math.max(...reportTimes) : asOf),
      stopovers: liveStopovers(run.stopovers, counterparts, alerts),
    };
  }
}
