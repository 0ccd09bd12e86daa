import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE } from '@tjt/core/geo/distance';
import type { Pass, Segment } from '@tjt/core/model/run';
import { measurePath, nearestOnPath, pointAt } from '@tjt/core/position/path';
import list from '@tjt/core/stations/all-rail.generated.json' with { type: 'json' };
import Flatbush from 'flatbush';

/** A station's coordinates are those of its building, and the built-in track cuts its bends. */
const REACH_METRES = 400;
/** Of stations this close along the line, such as the levels of one, only the most important counts. */
const APART_METRES = 1000;
/** The line is searched in pieces of this length. */
const PIECE_METRES = 4000;
const SEARCH_DEGREES = (PIECE_METRES / 2 + REACH_METRES) / EARTH_RADIUS_METRES / RADIANS_PER_DEGREE;

/** The more important station comes first. */
const stations = list.stations as [eva: string, name: string, lat: number, lon: number][];

let index: Flatbush | undefined;

function indexStations(): Flatbush {
  const built = new Flatbush(stations.length);
  for (const [, , lat, lon] of stations) built.add(lat, lon);
  built.finish();
  return built;
}

/** The stations along a segment, in order. None on a straight one, since no train runs there. */
export function stationsPassed({ points, straight }: Segment): Pass[] {
  if (straight) return [];
  index ??= indexStations();
  const path = measurePath(points);

  const found: { rank: number; distance: number; offset: number }[] = [];
  for (let from = 0; from < path.length; from += PIECE_METRES) {
    const [lat, lon] = pointAt(path, from + PIECE_METRES / 2);
    const degreesEast = SEARCH_DEGREES / Math.cos(lat * RADIANS_PER_DEGREE);
    for (const rank of index.search(lat - SEARCH_DEGREES, lon - degreesEast, lat + SEARCH_DEGREES, lon + degreesEast)) {
      const [, , stationLat, stationLon] = stations[rank];
      const foot = nearestOnPath(path, [stationLat, stationLon], from, from + PIECE_METRES);
      if (foot.offset <= REACH_METRES) found.push({ rank, ...foot });
    }
  }

  const passes: Pass[] = [];
  for (const { rank, distance } of found.sort((a, b) => a.rank - b.rank || a.offset - b.offset)) {
    const isAtStop = distance < APART_METRES || distance > path.length - APART_METRES;
    if (isAtStop || passes.some(({ metres }) => Math.abs(metres - distance) < APART_METRES)) continue;
    const [eva, name] = stations[rank];
    passes.push({ eva, name, metres: Math.round(distance), rank });
  }
  return passes.sort((a, b) => a.metres - b.metres);
}
