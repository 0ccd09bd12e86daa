// Filters db-hafas-stations (125 MB) into the committed station lists. Run it after upgrading that package.
import { writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from './paths.ts';

interface SourceStation {
  id: string;
  name: string;
  type: string;
  weight: number;
  ifoptId?: string;
  location?: { latitude: number; longitude: number };
  products?: Record<string, boolean>;
  station?: { id: string; name: string };
}

const CREDIT = 'DB InfraGO (CC BY 4.0) and © OpenStreetMap contributors (ODbL), via db-hafas-stations';
const GERMANY = '80';
const FRANCE = '87';
/** Where trains from Germany call at stations that the source lists as regional or idle: PL, CZ, HR, SI, LU, IT, DK. */
const PATCHY_COUNTRIES = new Set(['51', '54', '78', '79', '82', '83', '86']);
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

/** The source shows a few weeks' service. In other seasons, and on diversions, trains call at any of these. */
function isMinor(station: SourceStation): boolean {
  if (isForTravellers(station) || isPartOfAnother(station) || /togbus/i.test(station.name)) return false;
  if (station.id.startsWith(GERMANY)) return isRegional(station);
  const isIdle = station.type === 'station' && !Object.values(station.products ?? {}).includes(true);
  return PATCHY_COUNTRIES.has(station.id.slice(0, 2)) && (isRegional(station) || isIdle);
}

function row({ id, name, location }: SourceStation, decimals: number): (string | number)[] {
  return [id, name, ...[location!.latitude, location!.longitude].map(degrees => Number(degrees.toFixed(decimals)))];
}

function write(name: string, text: string): void {
  writeFileSync(path.join(ROOT, 'packages', 'core', 'stations', name), text);
  console.log(`${name}: ${Math.round(Buffer.byteLength(text) / 1000)} kB`);
}

/** One text costs the app's start nothing, where thousands of arrays would have to be built. */
function tableOf(stations: SourceStation[], decimals: number): string {
  const lines = stations.map(station => row(station, decimals).join('|'));
  return `\`${lines.join('\n').replaceAll('`', "'")}\``;
}

const stations: SourceStation[] = [];
const source = await open(new URL('full.ndjson', import.meta.resolve('db-hafas-stations')));
for await (const line of source.readLines()) {
  const station = JSON.parse(line) as SourceStation;
  if (/^\d{7}$/.test(station.id) && station.location) stations.push(station);
}

// Each list puts the more important station first, which settles ties in search and matching.
stations.sort(
  (a, b) => Number(isLongDistance(b)) - Number(isLongDistance(a)) || b.weight - a.weight || Number(a.id) - Number(b.id)
);
const served = stations.filter(station => isLongDistance(station) || isRegional(station));

write(
  'stations.generated.ts',
  `// Written by scripts/build-stations.ts. Each line is "EVA number|name|latitude|longitude".

export const CREDIT: string = '${CREDIT}';

export const MAJOR: string = ${tableOf(served.filter(isForTravellers), 5)};

export const MINOR: string = ${tableOf(stations.filter(isMinor), 3)};
`
);

const rows = served.map(station => JSON.stringify([...row(station, 4), ...(station.ifoptId ? [station.ifoptId] : [])]));
write('all-rail.generated.json', `{"credit":${JSON.stringify(CREDIT)},"stations":[\n${rows.join(',\n')}\n]}\n`);
