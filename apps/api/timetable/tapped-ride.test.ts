import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { TRAIN_TYPES, trainKey, type Train } from '@tjt/core/model/train';
import { checkTappedRideIsSaved } from '@tjt/core/testing/tapped-ride';
import { REAL_TIMETABLE, withoutOpenData } from '../../../scripts/open-data.ts';
import { scratchDir } from '../testing/cli.ts';
import { importTimetable } from './import-timetable.ts';
import { openTimetable } from './open-timetable.ts';

/** An ordinary day, and those around both changes of the clocks. */
const DATES = ['2019-03-14', '2019-03-30', '2019-03-31', '2019-08-18', '2019-10-26', '2019-10-27'];

function realTrains(): Train[] {
  const routes = readFileSync(path.join(REAL_TIMETABLE, 'routes.txt'), 'utf8');
  const trains = TRAIN_TYPES.flatMap(trainType =>
    [...routes.matchAll(new RegExp(`,${trainType} (\\d+),`, 'g'))].map(([, trainNumber]) => ({
      trainType,
      trainNumber,
    }))
  );
  return [...new Map(trains.map(train => [trainKey(train), train])).values()];
}

test('in the real timetable, the ride that is tapped is the one that is saved', { skip: withoutOpenData }, async t => {
  const dataDir = scratchDir();
  await importTimetable([REAL_TIMETABLE], dataDir, () => {});
  const timetable = openTimetable(dataDir)!;
  t.after(timetable.close);

  const trains = realTrains();
  const all = await checkTappedRideIsSaved(timetable.runsOn, trains, DATES, 3000);
  assert.ok(all.saved > 300, `${all.saved} rides`);

  const isTricky = (train: Train) => {
    const runs = timetable.runsOn(train, DATES[0]);
    const callsTwice = runs.some(({ stopovers }) => new Set(stopovers.map(stop => stop.eva)).size < stopovers.length);
    return runs.length > 1 || callsTwice;
  };
  const tricky = await checkTappedRideIsSaved(timetable.runsOn, trains.filter(isTricky), DATES, 3000);
  assert.ok(tricky.afterMidnight > 100, `${tricky.afterMidnight} rides after midnight`);
  t.diagnostic(JSON.stringify({ trains: trains.length, all, tricky }));
});
