import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { strToU8, zipSync } from 'fflate';
import { scratchDir } from '../testing/cli.ts';
import { SMALL_FEED, writeFolder } from '../testing/feeds.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { importTrack } from './import-track.ts';
import { assertKm, collection, km, line, place, sketchRun } from './testing/sketch.ts';
import { openTrack, TRACK_FILE } from './track.ts';

function fileWith(name: string, content: string | Uint8Array | object, folder = scratchDir()) {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  writeFileSync(path.join(folder, name), isRaw ? content : JSON.stringify(content));
  return path.join(folder, name);
}

async function imported(...sources: string[]) {
  const dataDir = scratchDir();
  const log: string[] = [];
  await importTrack(sources, dataDir, text => log.push(text));
  return { dataDir, log: log.join('\n'), track: await openTrack(dataDir) };
}

const wkt = (points: string) =>
  `(${km(points)
    .map(point => place(point).reverse().join(' '))
    .join(', ')})`;

/** An invented table in the format of DB InfraGO's. */
const STRECKENNETZ = [
  '\uFEFFStreckennummer;Richtung;km_von_km;Elektrifizierung;Geschwindigkeit;Bauzustand;DB Betrieb;WKT WGS84 (EPSG 4326)',
  `1000;Richtungsgleis;0,0;Oberleitung;160 km/h;;;LINESTRING ${wkt('0,0 10,0')}`,
  `1000;Gegenrichtungsgleis;0,0;Oberleitung;160 km/h;;;LINESTRING ${wkt('10,0 0,0')}`,
  `1000;Streckenachse;10,0;Oberleitung;160 km/h;;;MULTILINESTRING (${wkt('10,0 20,4')}, ${wkt('20,4 30,0 40,0')})`,
  `1001;Streckenachse;0,5;nicht elektrifiziert;60 km/h;;;LINESTRING ${wkt('10,0 20,-1 30,0')}`,
  `1002;Streckenachse;0,0;Oberleitung;250 km/h;im Bau;;LINESTRING ${wkt('10,0 30,0')}`,
  '1003;Streckenachse;0,0;;;;;',
].join('\r\n');

test("DB InfraGO's zip is read from an address, without its other tables", async t => {
  const bridges = `Bauwerk;WKT WGS84 (EPSG 4326)\r\nBrücke;LINESTRING ${wkt('10,0 30,0')}`;
  const zip = zipSync({ 'M1 Eisenbahnbrücken.csv': strToU8(bridges), 'M1 Streckennetz.csv': strToU8(STRECKENNETZ) });
  const server = createServer((_, response) => response.end(zip)).listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');

  const { track, log } = await imported(`http://127.0.0.1:${(server.address() as AddressInfo).port}/Daten.zip`);
  assertKm(track.shapeOf(sketchRun('0,0 40,0')), 41.5);
  assert.equal(track.builtIn, false);
  assert.match(track.notices[0].credit, /DB InfraGO.*CC BY 4.0/);
  assert.match(log, /Kept 4 lines: 62 km/);
  assert.match(log, /Dropped 1 given twice, 1 under construction, 1 not a line/);
});

test('the table alone is read too, whatever its name', async () => {
  assertKm((await imported(fileWith('netz.txt', STRECKENNETZ))).track.shapeOf(sketchRun('0,0 40,0')), 41.5);
});

test('all sources make one network: a folder, a lone feature and a bare geometry', async () => {
  const folder = scratchDir();
  fileWith('a.geojson', collection(line(km('0,0 10,0'), { railway: 'rail' })), folder);
  fileWith('b.json', line(km('10,0 20,0'), {}), folder);
  fileWith('notes.txt', 'Not track', folder);
  const { track } = await imported(folder, fileWith('download', line(km('20,0 30,0')).geometry));
  assertKm(track.shapeOf(sketchRun('0,0 30,0')), 30);
  assert.match(track.notices[0].credit, /OpenStreetMap/);
});

test('trams, closed lines and stations are dropped from an OpenStreetMap export', async () => {
  const { log } = await imported(
    fileWith(
      'osm.geojson',
      collection(...['rail', 'tram', 'abandoned'].map((railway, i) => line(km(`0,${i} 10,${i}`), { railway })), {
        type: 'Feature',
        properties: null,
        geometry: { type: 'Point', coordinates: [9, 50] },
      })
    )
  );
  assert.match(log, /Kept 1 line: 10 km/);
  assert.match(log, /Dropped 1 not for main-line trains, 1 out of use, 1 not a line/);
});

const good = collection(line(km('0,0 30,0')));
const withCoordinates = (coordinates: unknown) => collection({ geometry: { type: 'LineString', coordinates } });
const star = Array.from({ length: 6000 }, (_, i) => line(km(`0,0 1,${i / 100}`)));

const BROKEN: [name: string, content: string | object, cause: RegExp][] = [
  ['cut.geojson', JSON.stringify(good).slice(0, 80), /not valid JSON/],
  ['empty.csv', '', /the file is empty/],
  ['other.json', { trains: [] }, /not GeoJSON/],
  ['no-lines.geojson', collection(), /no LineString/],
  ['utm.geojson', withCoordinates([[500000, 5540000]]), /feature 1: 500000, 5540000 .* WGS 84/],
  ['text.geojson', withCoordinates([['9', '50']]), /feature 1: a position is not a pair of numbers/],
  ['columns.csv', 'Streckennummer;Richtung\n1000;Streckenachse', /no column WKT WGS84/],
  ['wkt.csv', 'Nr;WKT WGS84 (EPSG 4326)\n1;LINESTRING (9 50, 9.1', /row 2: .* not a valid WKT/],
  ['commas.csv', 'Nr;WKT WGS84 (EPSG 4326)\n1;LINESTRING (9,1 50,2, 9,3 50,4)', /row 2: /],
  ['star.geojson', collection(...star), /more than 5000 pieces of line/],
];

for (const [name, content, cause] of BROKEN) {
  test(`${name} is refused by name and cause, and the earlier network stays`, async () => {
    const goodFile = fileWith('good.geojson', good);
    const { dataDir, track } = await imported(goodFile);
    await assert.rejects(
      importTrack([goodFile, fileWith(name, content)], dataDir, () => {}),
      (error: Error) => {
        assert.equal(error.name, 'InputError');
        assert.ok(error.message.includes(name), error.message);
        assert.match(error.message, cause);
        return true;
      }
    );
    assert.equal((await openTrack(dataDir)).version, track.version);
    assert.deepEqual(readdirSync(dataDir), [TRACK_FILE]);
  });
}

test('an import replaces the earlier network, and the version shows it', async () => {
  const { dataDir, track } = await imported(fileWith('a.geojson', good));
  await importTrack([fileWith('b.geojson', line(km('0,20 30,20')))], dataDir, () => {});
  const replaced = await openTrack(dataDir);
  assert.notEqual(replaced.version, track.version);
  assert.equal(replaced.shapeOf(sketchRun('0,0 30,0'))[0].straight, true);
});

test('a damaged network file is refused, not routed on', async () => {
  const { dataDir } = await imported(fileWith('a.geojson', good));
  const location = path.join(dataDir, TRACK_FILE);
  new Database(location).exec("UPDATE columns SET bytes = zeroblob(8) WHERE name = 'x'").close();
  await assert.rejects(openTrack(dataDir), /track\.sqlite: the file is damaged/);
  writeFileSync(location, readFileSync(location).subarray(0, 5000));
  await assert.rejects(openTrack(dataDir), /track\.sqlite: /);
});

test('an empty or damaged network file can be imported over', async () => {
  const { dataDir, track } = await imported(fileWith('a.geojson', good));
  const location = path.join(dataDir, TRACK_FILE);
  for (const content of ['', 'no database', readFileSync(location).subarray(0, 5000)]) {
    writeFileSync(location, content);
    await importTrack([fileWith('a.geojson', good)], dataDir, () => {});
    assert.equal((await openTrack(dataDir)).version, track.version);
  }
});

const lineString = (...coordinates: number[][]) => ({ type: 'LineString', coordinates });

test('track with the latitude first, or wholly abroad, is refused even as the first import', async () => {
  const swapped = fileWith('swapped.geojson', lineString([50, 9], [50, 10]));
  await assert.rejects(imported(fileWith('good.geojson', good), swapped), /refused, because .* latitude first/);
  await assert.rejects(
    imported(fileWith('spain.geojson', lineString([-3, 40], [-3, 41]))),
    /none of it lies in Germany/
  );
});

test('without a timetable, track that falls apart is refused, unless forced', async () => {
  const { dataDir, track } = await imported(fileWith('a.geojson', good));
  const holed = fileWith('holed.geojson', collection(line(km('0,0 14,0')), line(km('16,0 40,0'))));
  await assert.rejects(
    importTrack([holed], dataDir, () => {}),
    /holed.geojson: refused, because .* 24 km, .* 30 km/
  );
  assert.equal((await openTrack(dataDir)).version, track.version);
  await importTrack([holed], dataDir, () => {}, { force: true });
  assert.notEqual((await openTrack(dataDir)).version, track.version);
});

test("track that loses the timetable's stop pairs is refused, also in place of the built-in track", async () => {
  const dataDir = scratchDir();
  await importTimetable([writeFolder(SMALL_FEED)], dataDir, () => {});
  const load = (...stops: number[][]) => importTrack([fileWith('a.geojson', lineString(...stops))], dataDir, () => {});
  const [frankfurt, mannheim, karlsruhe] = [
    [8.6638, 50.1071],
    [8.4689, 49.4794],
    [8.4018, 48.9935],
  ];
  const refusal =
    /covers 1 of the timetable's stop pairs, and the current track 2 \(lost: Mannheim Hbf – Karlsruhe Hbf\)/;

  await assert.rejects(load(frankfurt, mannheim), refusal);
  await load([10, 53.5], frankfurt, mannheim, karlsruhe);
  await assert.rejects(load([10, 53.5], frankfurt, mannheim), refusal);
  await load(frankfurt, mannheim, karlsruhe);
});
