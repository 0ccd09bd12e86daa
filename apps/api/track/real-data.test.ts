import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { TRAIN_TYPES } from '@tjt/core/model/train';
import { nameFaultsOfRun } from '@tjt/core/testing/map-views';
import Papa from 'papaparse';
import { openData, REAL_TIMETABLE, REAL_TRACK_FILES, withoutOpenData } from '../../../scripts/open-data.ts';
import { stationsPassed } from '../service/stations-passed.ts';
import { scratchDir } from '../testing/cli.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { openTimetable } from '../timetable/open-timetable.ts';
import type { ImportedTimetable } from '../timetable/timetable.ts';
import { measureCoverage, type PairStop, segmentOf } from './coverage.ts';
import { importTrack } from './import-track.ts';
import { assertJoined, assertKm, kmOf, sharpestTurn } from './testing/sketch.ts';
import { openTrack, type Track } from './track.ts';

describe('the real track and the 2019 timetable', { skip: withoutOpenData }, () => {
  let track: Track;
  let timetable: ImportedTimetable;
  let stations: Map<string, PairStop>;

  before(async () => {
    const dataDir = scratchDir();
    await importTrack(REAL_TRACK_FILES, dataDir, () => {});
    await importTimetable([REAL_TIMETABLE], dataDir, () => {});
    track = await openTrack(dataDir);
    timetable = openTimetable(dataDir)!;
    stations = new Map(
      timetable
        .stopPairs()
        .flatMap(({ from, to }) => [from, to])
        .map(stop => [stop.eva, stop])
    );
  });
  after(() => timetable.close());

  const between = (from: string, to: string, minutes: number) =>
    segmentOf(track, { from: stations.get(from)!, to: stations.get(to)!, minutes });
  const iceOn14March = (number: number) =>
    timetable.runsOn({ trainType: 'ICE', trainNumber: `${number}` }, '2019-03-14');

  test('99.5 % of domestic pairs and 93 % of all lie plausibly on track', () => {
    const { domestic, abroad } = measureCoverage(track, timetable.stopPairs());
    assert.ok(domestic.pairs > 700);
    assert.ok(domestic.misses.length <= 0.005 * domestic.pairs, `${domestic.misses.length} domestic misses`);
    const misses = domestic.misses.length + abroad.misses.length;
    assert.ok(misses <= 0.07 * (domestic.pairs + abroad.pairs), `${misses} misses`);
  });

  test('57 of the 58 reference distances are met within 2 %, in both directions', () => {
    const text = readFileSync(openData('track', 'reference-distances.csv'), 'utf8');
    const rows = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
    const missed = rows.filter(({ from_eva: from, to_eva: to, scheduled_minutes: minutes, km }) =>
      [between(from, to, +minutes), between(to, from, +minutes)].some(
        segment => segment.straight || Math.abs(kmOf(segment) / +km - 1) > 0.02
      )
    );
    assert.equal(rows.length, 58);
    assert.ok(missed.length <= 1, JSON.stringify(missed));
  });

  test('Stuttgart to Ulm takes the old line in 56 minutes and the new one in 42', () => {
    assertKm([between('8000096', '8000170', 56)], 93);
    assertKm([between('8000096', '8000170', 42)], 88);
  });

  test('München Hbf to München Ost goes round by the south, not through the S-Bahn tunnel', () => {
    assertKm([between('8000261', '8000262', 9)], 9.8, 0.05);
  });

  test('ICE 598 has 15 stops and about 979 km', () => {
    const [{ stopovers }] = iceOn14March(598);
    assert.equal(stopovers.length, 15);
    assertKm(track.shapeOf(stopovers), 979);
  });

  test("in Germany a day's ICEs turn sharply only where they reverse at a stop", () => {
    const runs = Array.from({ length: 2000 }, (_, number) => iceOn14March(number)).flat();
    assert.ok(runs.length > 300);
    for (const { trainNumber, stopovers } of runs) {
      const shape = track.shapeOf(stopovers);
      assertJoined(shape);
      const isDomestic = shape.map(({ fromEva, toEva }) => fromEva.startsWith('80') && toEva.startsWith('80'));
      shape.forEach((segment, i) => {
        if (!isDomestic[i]) return;
        const where = `ICE ${trainNumber} from ${stopovers[i].name}`;
        assert.ok(!segment.straight && sharpestTurn(segment) < 60, where);
        const atStop = isDomestic[i - 1] ? sharpestTurn(shape[i - 1], segment) : 0;
        assert.ok(atStop < 60 || atStop > 140, where);
      });
    }
  });

  test('on the map of every run of a day, each name stands by its own marker and inside the screen', () => {
    const runs = TRAIN_TYPES.flatMap(trainType =>
      Array.from({ length: 3000 }, (_, n) => timetable.runsOn({ trainType, trainNumber: `${n}` }, '2019-03-14')).flat()
    );
    assert.ok(runs.length > 600);
    const faults = runs.flatMap((run, index) => {
      const segments = track.shapeOf(run.stopovers).map(segment => ({ ...segment, passes: stationsPassed(segment) }));
      // Every other traveller boards on the way.
      return nameFaultsOfRun(run, segments, (index % 2) * Math.floor(run.stopovers.length / 3));
    });
    assert.deepEqual(faults, []);
  });
});
