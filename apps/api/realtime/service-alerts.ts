import type { Message } from '@tjt/core/model/run';
import { inEachLanguage, type Translated } from '@tjt/core/text/translate';
import type { AlertScope, ServiceAlert } from './feed/snapshot.ts';
import type { DatedTrip } from './trip-index.ts';
import type { TripReport } from './trip-report.ts';

/** What service alerts say of one trip. */
export interface TripTexts {
  /** About the whole train. */
  messages: Translated<Message>[];
  /** For each of the trip's stop times. */
  remarks: Translated<string>[][];
}

/** Railways as a whole, in GTFS's basic and in its extended route types. */
const ANY_RAIL = [2, 100];

function concerns(scope: AlertScope, { trip, serviceDate }: DatedTrip): boolean {
  if (scope.tripId !== null && scope.tripId !== trip.tripId) return false;
  if (scope.routeId !== null && scope.routeId !== trip.routeId) return false;
  if (scope.serviceDate !== null && scope.serviceDate !== serviceDate) return false;

  // Where the timetable does not give a trip's agency or type, they can neither rule an alert out nor bring one in.
  const isNamed = (scope.tripId ?? scope.routeId ?? scope.stopId) !== null;
  const fits = <Value>(wanted: Value | null, ours: Value | null): boolean =>
    wanted === null || (ours === null ? isNamed : wanted === ours);
  const routeType = scope.routeType !== null && ANY_RAIL.includes(scope.routeType) ? null : scope.routeType;
  return fits(scope.agencyId, trip.agencyId) && fits(routeType, trip.routeType);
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
  const messages: Translated<Message>[] = [];
  const remarks = stopTimes.map((): Translated<string>[] => []);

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
        if (!isAt(scope.stopId, index) || !isActive(alert, index, index)) continue;
        remarks[index].push(inEachLanguage(language => alert.message[language].header));
      }
    }
  }
  return { messages, remarks };
}
