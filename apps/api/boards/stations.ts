import list from '@tjt/core/stations/all-rail.generated.json' with { type: 'json' };
import { keyedStations, type Station, stationByName } from '@tjt/core/stations/catalog';
import { placeKey } from '@tjt/core/stations/names';
import { LRUCache } from 'lru-cache';

/** Stations with a board for each level or wing, the main one first. */
const BOARD_GROUPS = [
  ['8011160', '8098160'],
  ['8000105', '8098105'],
  ['8000261', '8098261', '8098262', '8098263'],
  ['8003368', '8073368'],
];
const groupOf = new Map(BOARD_GROUPS.flatMap(group => group.map(eva => [eva, group])));

const rows = list.stations as [eva: string, name: string, lat: number, lon: number][];
/** The more important station comes first. */
const stations = rows.map(([eva, name, lat, lon]): Station => ({ eva, name, lat, lon }));
const byEva = new Map(stations.map(station => [station.eva, station]));
const byName = Map.groupBy(stations, station => station.name);
let byPlace: Map<string, Station[]> | undefined;

/** The EVA numbers of a station's boards. Only German stations have any. */
export function boardsOf({ eva }: Station): string[] {
  return groupOf.get(eva) ?? (/^80\d{5}$/.test(eva) ? [eva] : []);
}

/** The boards of all stations that long-distance trains are known to serve, the more important first. */
export function longDistanceBoards(): string[] {
  return [...new Set(keyedStations().flatMap(({ station }) => boardsOf(station)))];
}

function stationNamed(name: string): Station | null {
  const exact = byName.get(name);
  if (exact) return exact[0];
  byPlace ??= Map.groupBy(stations, station => placeKey(station.name));
  return byPlace.get(placeKey(name))?.[0] ?? stationByName(name);
}

/** The station of a board, as other boards' paths name it. */
export function stationOfBoard(eva: string): Station | undefined {
  const station = byEva.get(eva);
  const main = byEva.get(groupOf.get(eva)?.[0] ?? '');
  return !station || station.name === main?.name ? main : station;
}

const paths = new LRUCache<string, Station[]>({
  max: 20_000,
  memoMethod: path => path.split('|').flatMap(name => (name && stationNamed(name)) || []),
});

/** The stations of a path. A name that the station list lacks has no place on the map, and is left out. */
export function stationsOnPath(path = ''): readonly Station[] {
  return paths.memo(path);
}
