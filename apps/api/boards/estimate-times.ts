import { distanceMetres } from '@tjt/core/geo/distance';
import type { Station } from '@tjt/core/stations/catalog';
import { HOUR } from '@tjt/core/time/instant';

/** A long-distance train's usual progress as the crow flies, stops included. */
const METRES_PER_MS = 100_000 / HOUR;

/**
 * Fills the gaps in a run's times by distance; one time at least must be known. The estimates only say which board and
 * hour to ask for. No traveller sees them.
 */
export function estimateTimes(stations: readonly Station[], times: readonly (number | undefined)[]): number[] {
  const metres = [0];
  for (let i = 1; i < stations.length; i++) {
    const [from, to] = [stations[i - 1], stations[i]];
    metres.push(metres[i - 1] + distanceMetres(from.lat, from.lon, to.lat, to.lon));
  }
  const known = times.flatMap((time, index) => (time === undefined ? [] : { time, index }));

  return times.map((time, index) => {
    if (time !== undefined) return time;
    const before = known.findLast(each => each.index < index);
    const after = known.find(each => each.index > index);
    if (!before || !after) {
      const nearest = (before ?? after)!;
      return nearest.time + (metres[index] - metres[nearest.index]) / METRES_PER_MS;
    }
    const share = (metres[index] - metres[before.index]) / (metres[after.index] - metres[before.index] || 1);
    return before.time + share * (after.time - before.time);
  });
}
