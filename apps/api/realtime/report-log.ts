import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { DAY, MINUTE } from '@tjt/core/time/instant';
import type { PlacedTrip } from './place-updates.ts';
import { type DatedTrip, tripKey } from './trip-index.ts';
import { type LiveStopTime, reportOf, type TripReport } from './trip-report.ts';

/** How long a trip that has vanished from the feed keeps its last report: as long as that can place the train. */
const HOLD = READING_LIFETIME;
/** A feed may drop a stop a little before the time that it last gave for it. */
const PASSING_SLACK = 2 * MINUTE;

export interface DatedReport extends TripReport {
  /** When the source last vouched for it. */
  asOf: number;
}

interface Entry extends DatedReport {
  endsAt: number;
}

function isBlank({ arr, dep, skipped, moved }: LiveStopTime): boolean {
  return arr === null && dep === null && !skipped && moved === null;
}

/** Feeds may drop the stops that a train has passed. What was last said of those stays; of later ones it does not. */
function withPassedStops(
  report: TripReport,
  earlier: TripReport,
  { trip, stops }: PlacedTrip,
  now: number
): TripReport {
  const wasCancelled = earlier.stopTimes.every(stopTime => stopTime.skipped);
  if (wasCancelled || report.stopTimes.every(stopTime => stopTime.skipped)) return report;
  const firstNamed = stops.find(placed => placed.kind === 'call')?.index ?? Infinity;
  const isPast = (time: number | null): boolean => time !== null && time <= now + PASSING_SLACK;

  const stopTimes = report.stopTimes.map((stopTime, index) => {
    const before = earlier.stopTimes[index];
    const isPassed = index < firstNamed && isPast(before.dep ?? before.arr ?? trip.stopTimes[index].dep);
    if (isPassed && !isBlank(before)) return before;
    const lacksArrival = index === firstNamed && stopTime.arr === null && stopTime.dep !== null;
    return lacksArrival && isPast(before.arr) ? { ...stopTime, arr: Math.min(before.arr!, stopTime.dep!) } : stopTime;
  });
  const passedExtras = earlier.extras.filter(
    extra =>
      extra.dep <= now && !stops.some(placed => placed.kind === 'extra' && placed.station.eva === extra.station.eva)
  );
  return { stopTimes, extras: [...passedExtras, ...report.extras] };
}

/** The latest report of each trip, across polls. */
export class ReportLog {
  private readonly entries = new Map<string, Entry>();

  record(trips: PlacedTrip[], asOf: number): void {
    for (const placed of trips) {
      const key = tripKey(placed.trip);
      const earlier = this.entries.get(key);
      const report = earlier ? withPassedStops(reportOf(placed), earlier, placed, asOf) : reportOf(placed);
      const ends = report.stopTimes.map((stopTime, index) => stopTime.arr ?? placed.trip.stopTimes[index].arr);
      this.entries.set(key, { ...report, asOf, endsAt: Math.max(...ends) });
    }
    for (const [key, entry] of this.entries) {
      const isOver = entry.endsAt <= entry.asOf + HOLD;
      const age = asOf - entry.asOf;
      // A trip that left the feed because it had arrived keeps its times for the rest of its travellers' day.
      if (age > (isOver ? DAY : HOLD)) this.entries.delete(key);
    }
  }

  get(trip: DatedTrip): DatedReport | undefined {
    return this.entries.get(tripKey(trip));
  }
}
