import { distanceMetres, lengthMetres } from '@tjt/core/geo/distance';
import type { Segment } from '@tjt/core/model/run';
import { asPlanned } from '@tjt/core/status/stopovers';
import { MINUTE, toIso } from '@tjt/core/time/instant';
import { formatCount, type Log } from '../input/progress.ts';
import { isPlausible } from './routing/plausible.ts';
import type { Track } from './track.ts';

export interface PairStop {
  eva: string;
  name: string;
  lat: number;
  lon: number;
}

/** Two consecutive stops of some run, and the scheduled time between them. */
export interface StopPair {
  from: PairStop;
  to: PairStop;
  minutes: number;
}

export interface Miss {
  pair: StopPair;
  reason: string;
}

export interface Coverage {
  pairs: number;
  misses: Miss[];
}

/** The built-in track misses whole regions, and listing them all would say nothing new. */
const LISTED_MISSES = { imported: 100, builtIn: 5 };

export function segmentOf(track: Track, { from, to, minutes }: StopPair): Segment {
  return track.shapeOf([
    asPlanned({ ...from, seq: 0, plannedArr: null, plannedDep: toIso(0), plannedPlatform: null }),
    asPlanned({ ...to, seq: 1, plannedArr: toIso(minutes * MINUTE), plannedDep: null, plannedPlatform: null }),
  ])[0];
}

function reasonForMiss(track: Track, pair: StopPair): string | null {
  const { from, to, minutes } = pair;
  const { points, straight } = segmentOf(track, pair);
  if (straight) return 'no track, drawn straight';
  const metres = lengthMetres(points);
  const direct = distanceMetres(from.lat, from.lon, to.lat, to.lon);
  return isPlausible(metres, direct, minutes > 0 ? minutes : null)
    ? null
    : `${Math.round(metres / 1000)} km in ${minutes} min is not plausible`;
}

/** EVA numbers start with the country's code. */
function isDomestic({ from, to }: StopPair): boolean {
  return [from, to].every(stop => /^80\d{5}$/.test(stop.eva));
}

export function measureCoverage(track: Track, pairs: Iterable<StopPair>): Record<'domestic' | 'abroad', Coverage> {
  const domestic: Coverage = { pairs: 0, misses: [] };
  const abroad: Coverage = { pairs: 0, misses: [] };
  for (const pair of pairs) {
    const coverage = isDomestic(pair) ? domestic : abroad;
    const reason = reasonForMiss(track, pair);
    coverage.pairs++;
    if (reason) coverage.misses.push({ pair, reason });
  }
  return { domestic, abroad };
}

function describeShare(...parts: Coverage[]): string {
  const pairs = parts.reduce((sum, part) => sum + part.pairs, 0);
  const onTrack = pairs - parts.reduce((sum, part) => sum + part.misses.length, 0);
  if (pairs === 0) return 'none';
  // Rounded down, so that 100 % means all.
  const percent = Math.floor((1000 * onTrack) / pairs) / 10;
  return `${percent.toFixed(1)} % (${formatCount(onTrack)} of ${formatCount(pairs)})`;
}

function describeMisses(title: string, { misses }: Coverage, limit: number): string[] {
  if (misses.length === 0) return [];
  const listed = misses.slice(0, limit).map(({ pair, reason }) => `  ${pair.from.name} – ${pair.to.name}: ${reason}`);
  return [title, ...listed, ...(misses.length > limit ? [`  and ${formatCount(misses.length - limit)} more`] : [])];
}

export function reportCoverage(track: Track, pairs: Iterable<StopPair>, log: Log): void {
  const { domestic, abroad } = measureCoverage(track, pairs);
  const limit = track.builtIn ? LISTED_MISSES.builtIn : LISTED_MISSES.imported;
  log(`Stop pairs plausibly on track: domestic ${describeShare(domestic)}, all ${describeShare(domestic, abroad)}.`);
  for (const line of describeMisses('Missed in Germany:', domestic, limit)) log(line);
  for (const line of describeMisses('Missed abroad or across the border:', abroad, limit)) log(line);
}
