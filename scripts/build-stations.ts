// Filters db-hafas-stations (125 MB) into the two committed station lists. Run it after upgrading that package.
import { writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from './paths.ts';

interface SourceStation {
  id: string;
  name: string;
  weight: number;
  ifoptId?: string;
  location?: { latitude: number; longitude: number };
  products?: Record<string, boolean>;
  station?: { id: string; name: string };
}

const CREDIT = 'DB InfraGO (CC BY 4.0) and © OpenStreetMap contributors (ODbL), via db-hafas-stations';
const GERMANY = '80';
const FRANCE = '87';
/** The source's weight of a mid-sized German station, where diverted and seasonal trains call. */
const JUNCTION_WEIGHT = 40_000;
/** Served from Germany, though the source lists no trains there: Roma Termini. */
const UNLISTED = new Set(['8300263']);

function isLongDistance({ id, products }: SourceStation): boolean {
  return Boolean(products?.national || products?.nationalExpress) || UNLISTED.has(id);
}

function isPartOfAnother({ id, name, station }: SourceStation): boolean {
  return (station !== undefined && station.id !== id && name.startsWith(station.name)) || name.endsWith('Eurostar');
}

/** Leaves out the bus stops of replacement services, and France's local lines, which no supported train uses. */
function isRegional(station: SourceStation): boolean {
  const isForecourt = station.station !== undefined && station.station.id !== station.id && station.weight < 50;
  const hasTrains = Boolean(station.products?.regional || station.products?.regionalExpress);
  return hasTrains && !isForecourt && !station.id.startsWith(FRANCE);
}

function isForTravellers(station: SourceStation): boolean {
  const isJunction = station.id.startsWith(GERMANY) && (station.weight > JUNCTION_WEIGHT || /Hbf$/.test(station.name));
  return !isPartOfAnother(station) && (isLongDistance(station) || isJunction);
}

function row({ id, name, location }: SourceStation, decimals: number): (string | number)[] {
  return [id, name, ...[location!.latitude, location!.longitude].map(degrees => Number(degrees.toFixed(decimals)))];
}

function write(name: string, rows: unknown[]): void {
  const lines = rows.map(station => JSON.stringify(station)).join(',\n');
  const text = `{"credit":${JSON.stringify(CREDIT)},"stations":[\n${lines}\n]}\n`;
  writeFileSync(path.join(ROOT, 'packages', 'core', 'stations', name), text);
  console.log(`${name}: ${rows.length} stations, ${Math.round(Buffer.byteLength(text) / 1000)} kB`);
}

const stations: SourceStation[] = [];
const source = await open(new URL('full.ndjson', import.meta.resolve('db-hafas-stations')));
for await (const line of source.readLines()) {
  const station = JSON.parse(line) as SourceStation;
  const hasEva = /^\d{7}$/.test(station.id);
  if (hasEva && station.location && (isLongDistance(station) || isRegional(station))) stations.push(station);
}

// Both lists put the more important station first, which settles ties in search and matching.
stations.sort(
  (a, b) => Number(isLongDistance(b)) - Number(isLongDistance(a)) || b.weight - a.weight || Number(a.id) - Number(b.id)
);
write(
  'long-distance.generated.json',
  stations.filter(isForTravellers).map(station => row(station, 5))
);
write(
  'all-rail.generated.json',
  stations.map(station => [...row(station, 4), ...(station.ifoptId ? [station.ifoptId] : [])])
);
