import type { LatLon } from '../geo/distance.ts';
import { remember } from '../status/remember.ts';
import { toWorld } from './camera.ts';
import { contains, type Box, type Point } from './geometry.ts';
import type { Place } from './place.ts';

/** For a map that has no names of its own. A list of them has the largest first. */
export interface Town {
  place: Place;
  /** At zoom 0. */
  world: Point;
  fromZoom: number;
}

/** A town of a million is named at this zoom, and each step closer brings those of a third the size. */
const MILLION_ZOOM = 4.6;
const SIZE_STEP = 3;

export function townOf(name: string, point: LatLon, population: number): Town {
  return {
    place: { id: `${name} ${point}`, name, shortName: name, point, role: 'town', line: 'rest', cancelled: false },
    world: toWorld(point),
    fromZoom: MILLION_ZOOM + Math.log(1e6 / population) / Math.log(SIZE_STEP),
  };
}

const firstWord = remember(({ name }: Place): string => name.replace(/^Bad /, '').split(/[ \-(/]/)[0]);

/** The towns worth naming in a part of the world, except those that a station on the map is named after. */
export function townsIn(towns: readonly Town[], world: Box, zoom: number, stations: readonly Place[]): Place[] {
  const named = new Set(stations.map(firstWord));
  const found: Place[] = [];
  for (const town of towns) {
    if (town.fromZoom > zoom) break;
    if (contains(world, town.world) && !named.has(firstWord(town.place))) found.push(town.place);
  }
  return found;
}
