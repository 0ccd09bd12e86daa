import type { LatLon } from '../geo/distance.ts';
import type { Segment, Stopover } from '../model/run.ts';
import { routeStops } from '../status/stopovers.ts';

export const pointOf = ({ lat, lon }: { lat: number; lon: number }): LatLon => [lat, lon];

/** A shape that bows to one side between stops. Its points crowd towards the start, so counting them is not measuring. */
export function curvedShape(stopovers: readonly Stopover[], pointsEach = 40): Segment[] {
  const stops = routeStops(stopovers);
  return stops.slice(1).map((to, hop) => {
    const from = stops[hop];
    const [north, east] = [to.lat - from.lat, to.lon - from.lon];
    const points = Array.from({ length: pointsEach + 1 }, (_, i): LatLon => {
      const share = (i / pointsEach) ** 2;
      const bow = 0.6 * share * (1 - share);
      return [from.lat + north * share + east * bow * 0.6, from.lon + east * share - north * bow];
    });
    points[pointsEach] = pointOf(to);
    return { fromEva: from.eva, toEva: to.eva, points, straight: false };
  });
}
