import { DAY, HOUR, MINUTE } from '@tjt/core/time/instant';
import type { ServiceAlert } from './feed/snapshot.ts';
import type { PlacedTrip } from './place-updates.ts';
import { textsOf, type TripTexts } from './service-alerts.ts';
import type { TripSchedule } from './trip-index.ts';
import { isCancelled, type LiveStopTime, reportOf, type TripReport } from './trip-report.ts';

/** After its last arrival a train is still looked up for the rest of that day, which may have 25 hours. */
const KEPT_AFTER_ARRIVAL = DAY + HOUR;
/** A feed may drop a stop a little before the time that it last gave for it. */
const PASSING_SLACK = 2 * MINUTE;

/** The last that the source said of a trip. It holds the trip's plan too, and so outlives the timetable. */
export interface LastReport extends TripReport {
  trip: TripSchedule;
  asOf: number;
  /** From the alerts that named the trip at that time. */
  texts: TripTexts;
}

function saysWhen({ arr, dep, skipped }: LiveStopTime): boolean {
  return arr !== null || dep !== null || skipped;
}

/** Feeds may drop the stops that a train has passed. What was last said of those stays; of later ones it does not. */
function withPassedStops(report: TripReport, earlier: LastReport, { stops }: PlacedTrip, now: number): TripReport {
  if (isCancelled(earlier) || isCancelled(report)) return report;
  const firstNamed = stops.find(placed => placed.kind === 'planned')?.index ?? Infinity;
  const isPast = (time: number | null): time is number => time !== null && time <= now + PASSING_SLACK;

  const stopTimes = report.stopTimes.map((live, index) => {
    const before = earlier.stopTimes[index];
    const isPassed = index < firstNamed && isPast(before.dep ?? before.arr ?? earlier.trip.stopTimes[index].dep);
    if (isPassed && (saysWhen(before) || before.moved)) return before;
    if (index === firstNamed && live.arr === null && live.dep !== null && isPast(before.arr)) {
      return { ...live, arr: Math.min(before.arr, live.dep) };
    }
    return live;
  });
  const passedExtras = earlier.extras.filter(
    extra =>
      extra.dep <= now && !stops.some(placed => placed.kind === 'extra' && placed.station.eva === extra.station.eva)
  );
  return { stopTimes, extras: [...passedExtras, ...report.extras] };
}

/** Null if the update is no news. */
function nextReport(
  placed: PlacedTrip,
  earlier: LastReport | undefined,
  asOf: number
): (TripReport & { asOf: number }) | null {
  const report = reportOf(placed);
  if (report.extras.length > 0 || report.stopTimes.some(saysWhen)) {
    return { ...(earlier ? withPassedStops(report, earlier, placed, asOf) : report), asOf };
  }
  if (!report.stopTimes.some(live => live.moved)) return null;
  if (!earlier || isCancelled(earlier)) return { ...report, asOf };

  // Word of a platform alone leaves the known times as they are, and as old as they are.
  const stopTimes = earlier.stopTimes.map((live, index) => ({
    ...live,
    moved: report.stopTimes[index].moved ?? live.moved,
  }));
  return { ...earlier, stopTimes };
}

function isOver({ trip, stopTimes }: LastReport, now: number): boolean {
  return stopTimes.every((live, index) => (live.arr ?? trip.stopTimes[index].arr) + KEPT_AFTER_ARRIVAL < now);
}

/** The last report of each trip. Silence is no news: only newer word of a trip replaces its report. */
export class LastReports {
  private readonly byKey: Map<string, LastReport>;

  constructor(saved: LastReport[]) {
    this.byKey = new Map(saved.map(report => [report.trip.key, report]));
  }

  /** `alerts` are those that name the trip. */
  record(placed: PlacedTrip, alerts: ServiceAlert[], asOf: number, now: number): void {
    const { key, types, number, serviceDate, stopTimes } = placed.trip;
    const earlier = this.byKey.get(key);
    // A report from the future was saved before the clock was set back, and must not block those that follow.
    if (earlier && asOf < earlier.asOf && earlier.asOf <= now) return;

    const report = nextReport(placed, earlier, asOf);
    if (!report) return;
    const trip = { key, types, number, serviceDate, stopTimes };
    this.byKey.set(key, { ...report, trip, texts: textsOf(alerts, placed.trip, report) });
  }

  forgetPastTrips(now: number): void {
    for (const [key, report] of this.byKey) {
      if (isOver(report, now)) this.byKey.delete(key);
    }
  }

  get({ key }: TripSchedule): LastReport | undefined {
    return this.byKey.get(key);
  }

  all(): LastReport[] {
    return [...this.byKey.values()];
  }
}
