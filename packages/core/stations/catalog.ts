import { abbreviates, placeKey, shortStationName } from './names.ts';
import { CREDIT, MAJOR, MINOR } from './stations.generated.ts';

export interface Station {
  eva: string;
  name: string;
  lat: number;
  lon: number;
}

export interface KeyedStation {
  station: Station;
  /** The name's `placeKey`. */
  key: string;
}

/** Stations by the first word of their key. */
type TownIndex = Map<string, KeyedStation[]>;

export const STATIONS_CREDIT = CREDIT;

// Each index is built on first use, so that none of them delays the app's start.
let major: Station[] | undefined;
let minor: Station[] | undefined;
let majorByEva: Map<string, Station> | undefined;
let keyed: KeyedStation[] | undefined;
let majorByTown: TownIndex | undefined;
const minorByInitial = new Map<string, TownIndex>();

const withKey = (station: Station): KeyedStation => ({ station, key: placeKey(station.name) });

function parseTable(table: string): Station[] {
  return table.split('\n').map(line => {
    const [eva, name, lat, lon] = line.split('|');
    return { eva, name, lat: Number(lat), lon: Number(lon) };
  });
}

function majorStations(): Station[] {
  return (major ??= parseTable(MAJOR));
}

/** Long-distance trains call at these in some seasons, on diversions, or never. The more important come first. */
export function minorStations(): readonly Station[] {
  return (minor ??= parseTable(MINOR));
}

/** The stations that have long-distance trains as a rule, and the junctions. The more important come first. */
export function keyedStations(): readonly KeyedStation[] {
  return (keyed ??= majorStations().map(withKey));
}

export function stationByEva(eva: string): Station | null {
  majorByEva ??= new Map(majorStations().map(station => [station.eva, station]));
  return majorByEva.get(eva) ?? minorStations().find(station => station.eva === eva) ?? null;
}

/** The station that a printed or typed name stands for; null if it is unknown or could be several. */
export function stationByName(name: string): Station | null {
  const key = placeKey(name);
  const town = townOf(key);
  const inTown = (majorByTown ??= byTown(keyedStations())).get(town) ?? [];
  const exact = inTown.filter(entry => entry.key === key);
  if (exact.length > 0) return soleStation(exact);

  // A bare "Berlin" could be any of its stations.
  if (key === town && inTown.length > 1) return null;
  const short = shortKey(name);
  const similar = inTown.filter(entry => shortKey(entry.station.name) === short && agrees(key, entry.key));
  return soleStation(similar.length > 0 ? similar : minorStationsCalled(name, key));
}

/** Making every key takes long on a phone, so only the names with this one's first letter get theirs. */
function minorStationsCalled(name: string, key: string): KeyedStation[] {
  const initial = name.trim().charAt(0).toUpperCase();
  if (!minorByInitial.has(initial)) {
    const stations = minorStations().filter(station => station.name[0] === initial);
    minorByInitial.set(initial, byTown(stations.map(withKey)));
  }
  const inTown = minorByInitial.get(initial)?.get(townOf(key)) ?? [];
  return inTown.filter(entry => entry.key === key);
}

const townOf = (key: string): string => key.split(' ', 1)[0];

function byTown(entries: readonly KeyedStation[]): TownIndex {
  const towns: TownIndex = new Map();
  for (const entry of entries) {
    const town = townOf(entry.key);
    towns.set(town, [...(towns.get(town) ?? []), entry]);
  }
  return towns;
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
