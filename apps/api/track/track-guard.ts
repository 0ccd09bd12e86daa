import { InputError } from '../input/input-error.ts';
import { formatCount } from '../input/progress.ts';
import { openTimetable } from '../timetable/open-timetable.ts';
import { measureCoverage, type StopPair } from './coverage.ts';
import { type Point, toPoint } from './geometry/plane.ts';
import { readNetworkFile } from './network/network-file.ts';
import { islandMetres, type Network } from './network/network.ts';
import { builtInTrack, type Track, trackOn } from './track.ts';

/** A good release may lose a few stop pairs to building works. */
const MAX_LOST_PAIRS_SHARE = 0.01;
/** Length is a rougher measure, since a release may leave out sidings. */
const MAX_LOST_LENGTH_SHARE = 0.15;
const EXAMPLES = 3;

type Corners = [southWest: Point, northEast: Point];
const GERMANY: Corners = [toPoint(47.2, 5.8), toPoint(55.1, 15.1)];
/** Where Germany lands if latitude and longitude are swapped: Somalia and the Gulf of Aden, which have no railway. */
const GERMANY_SWAPPED: Corners = [toPoint(5.8, 47.2), toPoint(15.1, 55.1)];

function hasTrackIn({ x, y }: Network, [southWest, northEast]: Corners): boolean {
  return x.some((_, i) => x[i] > southWest.x && x[i] < northEast.x && y[i] > southWest.y && y[i] < northEast.y);
}

/** A file that cannot be read must not stand in the way of the import that repairs it. */
function ifReadable<Value>(read: () => Value | null): Value | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

function storedStopPairs(dataDir: string): StopPair[] {
  const timetable = ifReadable(() => openTimetable(dataDir));
  const pairs = timetable?.stopPairs() ?? [];
  timetable?.close();
  return pairs;
}

function pairsOnTrack(track: Track, pairs: StopPair[]): Set<StopPair> {
  const { domestic, abroad } = measureCoverage(track, pairs);
  const missed = new Set([...domestic.misses, ...abroad.misses].map(({ pair }) => pair));
  return new Set(pairs).difference(missed);
}

function describeLostPairs(current: Track, release: Track, pairs: StopPair[]): string | null {
  const before = pairsOnTrack(current, pairs);
  const after = pairsOnTrack(release, pairs);
  if (after.size >= (1 - MAX_LOST_PAIRS_SHARE) * before.size) return null;

  const examples = [...before.difference(after)].slice(0, EXAMPLES).map(({ from, to }) => `${from.name} – ${to.name}`);
  const counts = `${formatCount(after.size)} of the timetable's stop pairs, and the current track ${formatCount(before.size)}`;
  return `it covers ${counts} (lost: ${examples.join('; ')})`;
}

function largestIslandKm(network: Network): number {
  return Math.round(islandMetres(network)[0] / 1000);
}

function describeLostLength(current: Network, release: Network): string | null {
  const before = largestIslandKm(current);
  const after = largestIslandKm(release);
  if (after >= (1 - MAX_LOST_LENGTH_SHARE) * before) return null;
  return `its largest connected part has ${formatCount(after)} km, and the current track's ${formatCount(before)} km`;
}

/** Why this network is worse than the track that the data folder serves now; null if it is not. */
export async function reasonToRefuse(release: Network, dataDir: string): Promise<string | null> {
  if (hasTrackIn(release, GERMANY_SWAPPED)) return 'its coordinates have the latitude first, not the longitude';
  if (!hasTrackIn(release, GERMANY)) return 'none of it lies in Germany';

  const stored = ifReadable(() => readNetworkFile(dataDir));
  const pairs = storedStopPairs(dataDir);
  if (pairs.length === 0) return stored ? describeLostLength(stored.network, release) : null;

  const current = stored ? trackOn(stored) : await builtInTrack();
  return describeLostPairs(current, trackOn({ network: release, credits: [] }), pairs);
}
