import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { type Run, shapeSchema } from '@tjt/core/model/run';
import { routeStops } from '@tjt/core/status/stopovers';
import { LRUCache } from 'lru-cache';
import type { Track } from '../track/track.ts';

const CACHE_BYTES = 64e6;

/** A shape reply, validated and compressed once. */
export interface PackedShape {
  gzip: Buffer;
  etag: string;
}

/** Keyed by everything that a shape depends on, so new track or a diversion needs no invalidation. */
export function createShapeCache(): (track: Track, run: Run) => PackedShape {
  const cache = new LRUCache<string, PackedShape>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzip }, key) => gzip.length + key.length,
  });
  return (track, { demo, stopovers }) => {
    const stops = routeStops(stopovers);
    const course = stops.map(stop => `${stop.eva},${stop.lat},${stop.lon},${stop.plannedArr},${stop.plannedDep}`);
    const key = `${track.version};${demo};${course.join(';')}`;
    let shape = cache.get(key);
    if (!shape) {
      const json = JSON.stringify(shapeSchema.parse({ demo, segments: track.shapeOf(stops) }));
      // Weak, because the compressed and the plain reply share it.
      shape = { gzip: gzipSync(json), etag: `W/"${hash('sha1', json, 'base64url')}"` };
      cache.set(key, shape);
    }
    return shape;
  };
}
