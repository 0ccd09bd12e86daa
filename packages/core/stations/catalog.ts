import list from './long-distance.generated.json' with { type: 'json' };
import { abbreviates, placeKey, shortStationName } from './names.ts';

export interface Station {
  eva: string;
  name: string;
  lat: number;
  lon: number;
}

export const STATIONS_CREDIT: string = list.credit;

const rows = list.stations as [eva: string, name: string, lat: number, lon: number][];

// Each index is built on first use, so that none of them delays the app's start.
let stations: Station[] | undefined;
let byEva: Map<string, Station> | undefined;
let keyed: KeyedStation[] | undefined;

export interface KeyedStation {
  station: Station;
  /** The name's `placeKey`. */
  key: string;
}

function allStations(): Station[] {
  return (stations ??= rows.map(([eva, name, lat, lon]) => ({ eva, name, lat, lon })));
}

/** Every station of the bundled list, the more important first. */
export function keyedStations(): readonly KeyedStation[] {
  return (keyed ??= allStations().map(station => ({ station, key: placeKey(station.name) })));
}

export function stationByEva(eva: string): Station | null {
  byEva ??= new Map(allStations().map(station => [station.eva, station]));
  return byEva.get(eva) ?? null;
}

/** The station that a printed or typed name stands for; null if it is unknown or could be several. */
export function stationByName(name: string): Station | null {
  const key = placeKey(name);
  const [town] = key.split(' ');
  const inTown = keyedStations().filter(entry => entry.key === town || entry.key.startsWith(`${town} `));
  const exact = inTown.filter(entry => entry.key === key);
  if (exact.length > 0) return soleStation(exact);

  // A bare "Berlin" could be any of its stations.
  if (key === town && inTown.length > 1) return null;
  const short = shortKey(name);
  return soleStation(inTown.filter(entry => shortKey(entry.station.name) === short && agrees(key, entry.key)));
}

function soleStation(entries: KeyedStation[]): Station | null {
  return entries.length === 1 ? entries[0].station : null;
}

function shortKey(name: string): string {
  return placeKey(shortStationName(name)).replace(/ (hbf|bf)$/, '');
}

/** "Freiburg(Brsg)Hbf" agrees with "Freiburg(Breisgau) Hbf", but "Friedberg(Bay)" not with "Friedberg(Hess)". */
function agrees(key: string, stationKey: string): boolean {
  const stationWords = stationKey.split(' ');
  return key
    .split(' ')
    .filter(word => word !== 'hbf' && word !== 'bf')
    .every(word => stationWords.some(other => abbreviates(word, other) || abbreviates(other, word)));
}
