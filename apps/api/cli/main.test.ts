import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runImport, runTjt, scratchDir, startServer } from '../testing/cli.ts';
import { serveOnLoopback, SMALL_FEED, writeScratchFile, zipOf } from '../testing/feeds.ts';
import { parseNow } from './options.ts';

test('a server starts on demo data, takes up an import while running, and stops cleanly', async t => {
  const dataDir = scratchDir();
  const server = await startServer({ dataDir, now: '2030-03-14T15:00:00+01:00' });
  t.after(server.stop);
  const get = (path: string) => fetch(server.url + path);
  assert.match(server.output(), /demo data[^]*import track https:[^]*Listening on http:\/\/127\.0\.0\.1:\d+/);
  const [demoRun] = (await (await get('/v1/demo/runs')).json()).runs;
  assert.equal(demoRun.serviceDate, '2030-03-14');

  const feedUrl = await serveOnLoopback(t, (_request, response) => response.end(zipOf(SMALL_FEED)));
  assert.match(await runImport('timetable', [`${feedUrl}/gtfs.zip`], dataDir), /Kept 1 trips[^]*on track/);
  await t.waitFor(async () => assert.equal((await (await get('/health')).json()).demo, false), { timeout: 20_000 });

  const [run] = (await (await get('/v1/runs?type=ICE&number=71&date=2030-03-14')).json()).runs;
  const reading = await (await get(`/v1/runs/${run.id}/live`)).json();
  assert.match(reading.fetchedAt, /^2030-03-14T14:0/);
  assert.deepEqual([reading.demo, reading.stopovers[1].delayMin], [false, null]);
  assert.equal((await get('/v1/demo/runs')).status, 404);
  assert.equal((await get(`/v1/runs/${demoRun.id}/live`)).status, 404);

  assert.equal(await server.stop(), 0);
  assert.doesNotMatch(server.output(), /ICE|\/v1/);
});

test('each mistake gets one line and a failing exit code', async t => {
  const { port } = new URL(await serveOnLoopback(t, () => {}));
  const file = writeScratchFile('file.txt', 'text');
  const mistakes: [string[], RegExp][] = [
    [['serve', '--port', port], /the port is in use/],
    [['serve', '--port', '70000'], /A port is a number/],
    [['serve', '--data', file], /Cannot write to the data folder/],
    [['serve', '--now', 'teatime'], /Give a date and time/],
    [['import', 'timetable', file], /file\.txt: this is not a GTFS feed/],
    [['import', 'timetable', file, '--data', `${file}/data`], /Cannot write to the data folder/],
  ];
  for (const [args, message] of mistakes) {
    const { code, output } = await runTjt(args, { TJT_DATA: scratchDir() });
    assert.equal(code, 1);
    assert.match(output, /^error: .*\n$/);
    assert.match(output, message);
  }
});

test('--now without an offset is Berlin time', () => {
  for (const text of ['2019-03-14T14:00:00.000Z', '2019-03-14T15:00+01:00', '2019-03-14 15:00']) {
    assert.equal(parseNow(text), Date.UTC(2019, 2, 14, 14));
  }
  assert.throws(() => parseNow('2019-02-30T15:00'));
});
