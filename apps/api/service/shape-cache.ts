import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Run, Shape, Stopover } from '@tjt/core/model/run';
import { remember } from '@tjt/core/status/remember';
import { routeStops } from '@tjt/core/status/stopovers';
import { LRUCache } from 'lru-cache';
import type { Track } from '../track/track.ts';
import { stationsPassed } from './stations-passed.ts';

/** Of JSON, which takes a third of this once it is compressed. */
const CACHE_BYTES = 200e6;

const gzipInBackground = promisify(gzip);

/** A shape reply, compressed once. */
export interface PackedShape {
  gzip: Promise<Buffer>;
  etag: string;
}

/** The stops with their times counted from the start, so that a train has the same course on every day. */
const courseOf = remember((stopovers: Stopover[]): string => {
  const stops = routeStops(stopovers);
  const start = Date.parse(stops.find(stop => stop.plannedDep !== null)?.plannedDep ?? '');
  const since = (time: string | null): number => Date.parse(time ?? '') - start;
  return stops
    .map(stop => `${stop.eva},${stop.lat},${stop.lon},${since(stop.plannedArr)},${since(stop.plannedDep)}`)
    .join(';');
});

/** Keyed by everything that a shape depends on, so new track or a diversion needs no invalidation. */
export function createShapeCache(): (track: Track, run: Run) => PackedShape {
  const cache = new LRUCache<string, PackedShape>({ maxSize: CACHE_BYTES });
  return (track, { demo, stopovers }) => {
    const key = `${track.version};${demo};${courseOf(stopovers)}`;
    let shape = cache.get(key);
    if (!shape) {
      const segments = track
        .shapeOf(routeStops(stopovers))
        .map(segment => ({ ...segment, passes: stationsPassed(segment) }));
      const json = JSON.stringify({ demo, segments } satisfies Shape);
      // Weak, because the compressed and the plain reply share it.
      shape = { gzip: gzipInBackground(json), etag: `W/"${hash('sha1', json, 'base64url')}"` };
      cache.set(key, shape, { size: json.length + key.length });
    }
    return shape;
  };
}
