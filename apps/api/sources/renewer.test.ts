import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { DAY, HOUR, MINUTE } from '@tjt/core/time/instant';
import { scratchDir } from '../testing/cli.ts';
import { writeFolder, zipOf } from '../testing/feeds.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { followDataFiles } from './data-files.ts';
import { createRenewer } from './renewer.ts';
import { importedHealth } from './source-health.ts';
import type { Sources } from './sources-file.ts';
import { feedOf, historyOf, startPublisher } from './testing/publisher.ts';

async function open(t: TestContext, sourcesAt = (url: string): Sources => daily(`${url}/gtfs.zip`)) {
  const publisher = await startPublisher(t);
  const dataDir = scratchDir();
  const files = await followDataFiles({ dataDir, allowsDemo: false, log() {} });
  t.after(files.close);
  let now = Date.parse('2030-03-10T12:00Z');
  const start = (sources = sourcesAt(publisher.url)) =>
    createRenewer({ sources, files, dataDir, clock: () => now, log() {} });
  let renewer = start();

  return {
    published: publisher.files,
    url: publisher.url,
    dataDir,
    restart: (sources?: Sources) => void (renewer = start(sources)),
    health: (later = 0) => importedHealth(files, renewer.schedule, now + later),
    /** What the source answers when that much time has passed. */
    async answersAfter(ms: number) {
      now += ms;
      await files.timetable.refresh();
      await renewer.renewDue();
      return publisher.takeAnswers();
    },
  };
}

function daily(...from: string[]): Sources {
  return { timetable: { from, everySeconds: 86_400 } };
}

test('a source is asked on schedule and conditionally, also after a restart', async t => {
  const { published, answersAfter, restart, health, url } = await open(t);
  published['gtfs.zip'] = zipOf(feedOf());
  assert.deepEqual(await answersAfter(0), ['gtfs.zip 200']);
  restart();
  assert.deepEqual(await answersAfter(23 * HOUR), []);
  assert.deepEqual(await answersAfter(HOUR), ['gtfs.zip 304']);
  assert.equal(health().timetable.problem, null);
  assert.match(health(2 * DAY).timetable.problem!, /stale/);

  // A second feed: a new list is due at once, and later a change of one feed imports both.
  published['more.zip'] = zipOf(feedOf({ trains: 11 }));
  restart(daily(`${url}/gtfs.zip`, `${url}/more.zip`));
  assert.deepEqual(await answersAfter(0), ['gtfs.zip 200', 'more.zip 200']);
  published['more.zip'] = zipOf(feedOf({ trains: 12 }));
  assert.deepEqual(await answersAfter(DAY), ['gtfs.zip 304', 'more.zip 200', 'gtfs.zip 200']);
});

test('failures are retried ever more slowly, and never before Retry-After, also after a restart', async t => {
  const { published, answersAfter, restart } = await open(t);
  await answersAfter(0);
  const triedAt: number[] = [];
  for (let minute = 1; minute <= 15; minute++) {
    if ((await answersAfter(MINUTE)).length > 0) triedAt.push(minute);
  }
  assert.deepEqual(triedAt, [1, 3, 7, 15]);

  published['gtfs.zip'] = (_request, response) => response.writeHead(429, { 'retry-after': 36_000 }).end();
  assert.deepEqual(await answersAfter(HOUR), ['gtfs.zip 429']);
  restart();
  assert.deepEqual(await answersAfter(9 * HOUR), []);
  assert.deepEqual(await answersAfter(HOUR), ['gtfs.zip 429']);
});

test('a refused release is not fetched again until it is forced in, or the timetable has run out', async t => {
  const { published, answersAfter, health, dataDir } = await open(t);
  await importTimetable([writeFolder(feedOf({ to: '2030-03-20' }))], dataDir, () => {});
  published['gtfs.zip'] = zipOf(feedOf({ trains: 5 }));
  await answersAfter(0);
  assert.deepEqual(await answersAfter(DAY), ['gtfs.zip 304']);
  assert.match(health().timetable.problem!, /refused/);
  assert.match(health(6 * DAY).timetable.problem!, /ends on 2030-03-20/);
  await answersAfter(10 * DAY);
  assert.deepEqual([health().timetable.problem, health().timetable.lastDay], [null, '2030-12-31']);

  published['gtfs.zip'] = zipOf(feedOf({ trains: 2 }));
  await answersAfter(DAY);
  assert.match(health().timetable.problem!, /refused/);
  await importTimetable([writeFolder(feedOf({ trains: 2 }))], dataDir, () => {});
  await answersAfter(MINUTE);
  assert.equal(health().timetable.problem, null);
});

test('a release that begins later is taken as soon as its first day has come', async t => {
  const { published, answersAfter, health, dataDir } = await open(t);
  await importTimetable([writeFolder(feedOf({ to: '2030-06-30' }))], dataDir, () => {});
  published['gtfs.zip'] = zipOf(feedOf({ from: '2030-03-11' }));
  await answersAfter(0);
  assert.match(health().timetable.problem!, /begins only on 2030-03-11/);
  assert.deepEqual(await answersAfter(10 * HOUR), []);
  assert.deepEqual(await answersAfter(HOUR), ['gtfs.zip 200']);
  assert.deepEqual([health().timetable.problem, health().timetable.lastDay], [null, '2030-12-31']);
});

test('an unchanged file without validators is not imported again, but a damaged data file is rebuilt at once', async t => {
  const { published, answersAfter, health, dataDir } = await open(t);
  const zip = zipOf(feedOf());
  published['gtfs.zip'] = (_request, response) => response.end(zip);
  await answersAfter(0);
  const { updatedAt } = health().timetable;
  await answersAfter(DAY);
  assert.equal(health().timetable.updatedAt, updatedAt);

  const file = path.join(dataDir, 'timetable.sqlite');
  const whole = readFileSync(file);
  writeFileSync(file, Buffer.from(whole).fill(0, 4096, 8192));
  assert.deepEqual(await answersAfter(MINUTE), ['gtfs.zip 200']);
  assert.deepEqual(readFileSync(file), whole);
  assert.equal(health().timetable.problem, null);
});

test('a bad month keeps no other out, and only two missing months are a fault', async t => {
  const { published, answersAfter, health } = await open(t, url => ({
    punctuality: { from: [`${url}/{month}.parquet`], everySeconds: 86_400, months: 3 },
  }));
  published['2030-02.parquet'] = Buffer.from('<html>');
  published['2030-01.parquet'] = historyOf('2030-01', 1);
  await answersAfter(0);
  assert.match(health().punctuality.problem!, /2030-02\.parquet: /);
  assert.notEqual(health().punctuality.updatedAt, null);

  delete published['2030-02.parquet'];
  assert.deepEqual(await answersAfter(MINUTE), ['2030-02.parquet 404', '2030-01.parquet 304', '2029-12.parquet 404']);
  assert.equal(health().punctuality.problem, null);
  await answersAfter(30 * DAY);
  assert.match(health().punctuality.problem!, /no file for 2030-03 or 2030-02/);
});
