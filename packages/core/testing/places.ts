import * as fc from 'fast-check';
import type { LatLon } from '../geo/distance.ts';

export const placeInGermany = fc
  .tuple(fc.integer({ min: 47_500, max: 54_800 }), fc.integer({ min: 6000, max: 15_000 }))
  .map(([lat, lon]): LatLon => [lat / 1000, lon / 1000]);
