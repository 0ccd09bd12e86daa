import { hash } from 'node:crypto';
import { distanceMetres, type LatLon } from '@tjt/core/geo/distance';
import list from '@tjt/core/stations/all-rail.generated.json' with { type: 'json' };
import type { Station } from '@tjt/core/stations/catalog';
import { placeKey } from '@tjt/core/stations/names';
import { PLATFORM_METRES } from '@tjt/core/stations/same-station';

/** A stop or parent station as a feed describes it. */
export interface StopPlace {
  id: string;
  name: string;
  position: LatLon | null;
}

export interface StationMatch {
  station: Station;
  hasEva: boolean;
}

/** An id or a name counts only this close to the listed station: arbitrary ids can look like EVA numbers. */
const SAME_TOWN_METRES = 3000;
const METRES_PER_DEGREE_NORTH = 111_000;
const SWISS_EVA_BASE = 8_500_000;

const rows = list.stations as [eva: string, name: string, lat: number, lon: number, ifoptId?: string][];

// The more important station comes first in each of these, so a station is preferred to its levels.
const stations = rows.map(([eva, name, lat, lon]): Station => ({ eva, name, lat, lon }));
const byEva = new Map(stations.map(station => [station.eva, station]));
const byIfoptId = Map.groupBy(stations, (_, index) => rows[index][4]);
let byName: Map<string, Station[]> | undefined;

/** The EVA number that an id spells: "8010191", "000008010191" or "ch:1:sloid:10". */
function evaIn(id: string): string | undefined {
  const swissNumber = /^ch:1:sloid:(\d{1,5})(?::|$)/.exec(id)?.[1];
  return swissNumber ? String(SWISS_EVA_BASE + Number(swissNumber)) : /^0*([1-9]\d{6})$/.exec(id)?.[1];
}

/** A platform's IFOPT id is its station's with two more parts. */
export function ifoptStationOf(id: string): string {
  return id.split(':', 3).join(':');
}

function withId({ id }: StopPlace): Station[] {
  const station = byEva.get(evaIn(id) ?? '');
  return station ? [station] : (byIfoptId.get(ifoptStationOf(id)) ?? []);
}

/** The station that an id spells by itself, for stops that live data names and the timetable does not have. */
export function stationWithId(id: string): Station | undefined {
  return withId({ id, name: '', position: null }).at(0);
}

function withName({ name }: StopPlace): Station[] {
  byName ??= Map.groupBy(stations, station => placeKey(station.name));
  return byName.get(placeKey(name)) ?? [];
}

/** The nearest station, or rather its main level. */
function nearest([lat, lon]: LatLon): Station | undefined {
  const metresTo = (station: Station): number => distanceMetres(lat, lon, station.lat, station.lon);
  const near = stations.filter(
    station =>
      Math.abs(station.lat - lat) * METRES_PER_DEGREE_NORTH <= PLATFORM_METRES && metresTo(station) <= PLATFORM_METRES
  );
  const [closest] = near.toSorted((a, b) => metresTo(a) - metresTo(b));
  return closest && near.find(station => placeKey(station.name) === placeKey(closest.name));
}

function confirmed(candidates: Station[], position: LatLon | null): Station | undefined {
  return candidates.find(({ lat, lon }) => !position || distanceMetres(...position, lat, lon) <= SAME_TOWN_METRES);
}

/** Whether a feed's stop ids are plain EVA numbers, as in the operator's own data. */
export function isKeyedByEva(stops: StopPlace[]): boolean {
  return stops.filter(stop => confirmed(withId(stop), stop.position)?.eva === stop.id).length > stops.length / 2;
}

/** Finds a stop's station by id, then by name, then by distance. Null if it is unknown and has no coordinates. */
export function matchStation(stop: StopPlace, parent: StopPlace | undefined, keyedByEva: boolean): StationMatch | null {
  const places = parent ? [stop, parent] : [stop];
  const name = parent?.name || stop.name;
  const position = parent?.position ?? stop.position;
  const asInFeed = (eva: string, [lat, lon]: LatLon): Station => ({ eva, name, lat, lon });

  // Such a feed knows stations that our list lacks, and its names are those on the tickets.
  if (keyedByEva && evaIn(stop.id) === stop.id && position && name) {
    return { station: asInFeed(stop.id, position), hasEva: true };
  }

  const listed =
    confirmed(places.flatMap(withId), position) ??
    confirmed(places.flatMap(withName), position) ??
    (position && nearest(position));
  if (listed) return { station: listed, hasEva: true };
  if (!position) return null;

  // Not the feed's id, which may change with every edition.
  const place = `${placeKey(name)} ${position.map(degrees => degrees.toFixed(1))}`;
  return { station: asInFeed(`x${hash('sha1', place).slice(0, 10)}`, position), hasEva: false };
}
