import type { Message } from '@tjt/core/model/run';
import type { AlertScope, ServiceAlert } from './feed/snapshot.ts';
import type { DatedTrip } from './trip-index.ts';
import type { TripReport } from './trip-report.ts';

/** What service alerts say of one trip. */
export interface TripTexts {
  /** About the whole train. */
  messages: Message[];
  /** For each of the trip's stop times. */
  remarks: string[][];
}

function concerns({ tripId, serviceDate, routeId }: AlertScope, dated: DatedTrip): boolean {
  return (
    (tripId === null || tripId === dated.trip.tripId) &&
    (routeId === null || routeId === dated.trip.routeId) &&
    (serviceDate === null || serviceDate === dated.serviceDate)
  );
}

/** The alerts that name a trip, by its trip_id. */
export function alertsByTrip(alerts: ServiceAlert[]): Map<string, ServiceAlert[]> {
  const byTrip = new Map<string, ServiceAlert[]>();
  for (const alert of alerts) {
    for (const [tripId, scopes] of Map.groupBy(alert.scopes, scope => scope.tripId)) {
      if (tripId === null) continue;
      if (!byTrip.has(tripId)) byTrip.set(tripId, []);
      byTrip.get(tripId)!.push({ ...alert, scopes });
    }
  }
  return byTrip;
}

/** An alert applies where the train is, by plan or by its report, during one of the alert's periods. */
export function textsOf(alerts: ServiceAlert[], dated: DatedTrip, report: TripReport | undefined): TripTexts {
  const { stopTimes, trip, feed } = dated;
  const messages: Message[] = [];
  const remarks = stopTimes.map((): string[] => []);

  function isActive({ periods }: ServiceAlert, first: number, last: number): boolean {
    const from = stopTimes[first].arr;
    const until = report?.stopTimes[last].dep ?? stopTimes[last].dep;
    return periods.length === 0 || periods.some(({ start, end }) => start <= until && end > from);
  }

  function isAt(stopId: string, index: number): boolean {
    const planned = trip.stopTimes[index].stopId;
    const expected = report?.stopTimes[index].moved?.stopId ?? planned;
    return stopId === expected || stopId === feed.stops.get(planned)?.parentId;
  }

  for (const alert of alerts) {
    for (const scope of alert.scopes) {
      if (!concerns(scope, dated)) continue;
      if (scope.stopId === null) {
        if (isActive(alert, 0, stopTimes.length - 1)) messages.push(alert.message);
        continue;
      }
      for (const index of stopTimes.keys()) {
        if (isAt(scope.stopId, index) && isActive(alert, index, index)) remarks[index].push(alert.message.header);
      }
    }
  }
  return { messages, remarks };
}
