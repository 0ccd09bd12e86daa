import type { ServiceAlert, AlertScope } from './feed/snapshot.ts';
import type { DatedTrip } from './trip-index.ts';
import type { TripReport } from './trip-report.ts';

function concerns({ tripId, serviceDate, routeId }: AlertScope, dated: DatedTrip): boolean {
  return (
    (tripId === null || tripId === dated.trip.tripId) &&
    (routeId === null || routeId === dated.trip.routeId) &&
    (serviceDate === null || serviceDate === dated.serviceDate)
  );
}

/** The alerts' texts for each of a trip's calls. Those about the whole trip or its route stand at the call `lead`. */
export function remarksOf(
  alerts: ServiceAlert[],
  dated: DatedTrip,
  report: TripReport | undefined,
  lead: number
): string[][] {
  const { stopTimes, trip, feed } = dated;
  const remarks = stopTimes.map((): string[] => []);
  const stopIds = trip.stopTimes.map(({ stopId }, index) => [
    report?.stopTimes[index].moved?.stopId ?? stopId,
    feed.stops.get(stopId)?.parentId,
  ]);

  for (const { text, scopes, periods } of alerts) {
    const isActive = (from: number, to: number): boolean =>
      periods.length === 0 ||
      periods.some(
        ({ start, end }) => start <= (report?.stopTimes[to].dep ?? stopTimes[to].dep) && end > stopTimes[from].arr
      );

    for (const { stopId } of scopes.filter(scope => concerns(scope, dated))) {
      if (stopId === null && isActive(0, stopTimes.length - 1)) remarks[lead].push(text);
      stopIds.forEach((ids, index) => {
        if (stopId !== null && ids.includes(stopId) && isActive(index, index)) remarks[index].push(text);
      });
    }
  }
  return remarks;
}
