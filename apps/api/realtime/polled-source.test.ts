import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { matchRuns, planOf } from '@tjt/core/journey/leg';
import { toIso } from '@tjt/core/time/instant';
import { runTjt, scratchDir, type ServerOptions, startServer } from '../testing/cli.ts';
import { type Files, serveOnLoopback, table, writeFolder, writeScratchFile, zipOf } from '../testing/feeds.ts';
import { liveFeed, serveLiveFeed, tripUpdate } from '../testing/live-feed.ts';
import { dataFolderWith } from '../testing/sources.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { feedAddress } from './feed/address.ts';
import { pollSource } from './polled-source.ts';
import { STATE_FILE } from './state-file.ts';
import { at, DATE, liveBed, PLATFORM_FEED } from './testing/live-bed.ts';

const late = (delayMin: number, madeAt = '10:05', tripId = 't') =>
  liveFeed(at(madeAt), tripUpdate(tripId, [{ stopId: 'F', delayMin }], { date: DATE }));

function withTripId(tripId: string): Files {
  return {
    ...PLATFORM_FEED,
    'trips.txt': table('route_id,service_id,trip_id', `r,daily,${tripId}`),
    'stop_times.txt': PLATFORM_FEED['stop_times.txt']!.replace(/^t,/gm, `${tripId},`),
  };
}

async function serve(t: TestContext, options: ServerOptions) {
  const dataDir = options.dataDir ?? (await dataFolderWith(PLATFORM_FEED));
  const server = await startServer({ dataDir, now: toIso(at('10:10')), ...options });
  t.after(server.stop);
  const get = (address: string) => fetch(server.url + address);
  const [{ id }] = (await (await get(`/v1/runs?type=ICE&number=71&date=${DATE}`)).json()).runs;
  const delayAndAge = async () => {
    const { stopovers, fetchedAt } = await (await get(`/v1/runs/${id}/live`)).json();
    return [stopovers[3].delayMin, Date.parse(fetchedAt)];
  };
  return { ...server, dataDir, get, id, delayAndAge };
}

test('a failed, empty, damaged or older poll keeps the last reading with its age', async t => {
  const source = await serveLiveFeed(t, late(12));
  const server = await serve(t, { args: [...source.args, '--realtime-credit', 'Test Live, CC0'] });
  const faults = [
    500,
    liveFeed(at('10:09')),
    Buffer.from('<html>Busy</html>'),
    late(1, '10:09').slice(0, -3),
    late(1, '10:00'),
  ];
  for (const fault of faults) {
    await source.publish(fault);
    assert.deepEqual(await server.delayAndAge(), [12, at('10:05')]);
  }
  assert.match(server.output(), /answered 500[^]*is empty[^]*not a GTFS-Realtime feed[^]*older/);

  await source.publish(late(20, '10:09'));
  assert.deepEqual(await server.delayAndAge(), [20, at('10:09')]);
  const { notices, sources } = await (await server.get('/health')).json();
  assert.deepEqual(notices[1], { subject: 'Live data', credit: 'Test Live, CC0' });
  assert.equal(sources.realtime.problem, null);
  assert.match(sources.realtime.lastFault.message, /older/);
  assert.equal(await server.stop(), 0);
});

test('after a restart with the source down, a known train keeps its reading; a damaged file is dropped', async t => {
  const source = await serveLiveFeed(t, late(12));
  const first = await serve(t, { args: source.args });
  await source.publish(500);
  await first.stop();

  const again = { args: source.args, dataDir: first.dataDir };
  const second = await serve(t, again);
  assert.deepEqual(await second.delayAndAge(), [12, at('10:05')]);
  await second.stop();

  truncateSync(path.join(first.dataDir, STATE_FILE), 100);
  const third = await serve(t, again);
  assert.match(third.output(), /Dropping the saved live data.*live-reports/);
  assert.equal((await third.get(`/v1/runs/${third.id}/live`)).status, 503);
});

test('a source that has never answered leaves look-up and shape working, and gives no reading', async t => {
  const file = writeScratchFile('huge.pb', '');
  truncateSync(file, 251e6);
  const { get, id, output } = await serve(t, { args: ['--realtime', file] });
  assert.equal((await get(`/v1/runs/${id}/shape`)).status, 200);
  assert.equal((await get(`/v1/runs/${id}/live`)).status, 503);
  assert.match(output(), /larger than 250 MB/);
});

test('one poll serves all; its keys go to their own origin only, and into no log or reply', async t => {
  const elsewhere = await serveLiveFeed(t, late(12));
  const seen: unknown[] = [];
  const origin = await serveOnLoopback(t, (request, response) => {
    seen.push([request.headers['x-key'], request.headers.authorization]);
    response.writeHead(302, { location: seen.length === 1 ? '/moved' : elsewhere.url }).end();
  });
  const server = await serve(t, {
    args: ['--realtime', `${origin.replace('//', '//me:secret@')}/live.pb?key=secret`],
    env: { TJT_REALTIME_HEADER: 'X-Key: secret' },
  });
  for (let user = 0; user < 5; user++) assert.equal((await server.delayAndAge())[0], 12);

  assert.deepEqual(seen, Array(2).fill(['secret', `Basic ${btoa('me:secret')}`]));
  assert.deepEqual(
    elsewhere.requests.map(({ headers }) => headers['x-key'] ?? headers.authorization),
    [undefined]
  );
  assert.doesNotMatch(server.output() + (await (await server.get('/health')).text()), /secret/);
});

test("the feed's key goes to its timetable too, but only on the same origin", async t => {
  const seen: string[] = [];
  const host = (name: string) =>
    serveOnLoopback(t, ({ url, headers }, response) => {
      if (url === '/live.pb') return void response.end(late(12));
      seen.push(`${name} ${headers['x-key']}`);
      if (url === '/moved') response.writeHead(302, { location: `${other}/gtfs.zip` }).end();
      else response.end(zipOf(PLATFORM_FEED));
    });
  const [own, other] = [await host('own'), await host('other')];
  for (const timetable of [`${own}/moved`, `${other}/gtfs.zip`]) {
    const args = ['--realtime', `${own}/live.pb`, '--realtime-timetable', timetable];
    const server = await serve(t, { args, env: { TJT_REALTIME_HEADER: 'X-Key: secret' } });
    assert.equal((await server.delayAndAge())[0], 12);
  }
  assert.deepEqual(seen, ['own secret', 'other undefined', 'other undefined']);
});

test('a mistyped header or address is refused without being quoted', async t => {
  const { url } = await serveLiveFeed(t, 404);
  const start = (source: string, header: string) =>
    runTjt(['serve', '--data', scratchDir(), '--port', '0', '--realtime', source], { TJT_REALTIME_HEADER: header });
  for (const { code, output } of await Promise.all([
    start(url, 'secret'),
    start('https://[?key=secret', ''),
    start('host/live.pb?key=secret', ''),
  ])) {
    assert.equal(code, 1);
    assert.match(output, /^error: (TJT_REALTIME_HEADER|--realtime): /);
    assert.doesNotMatch(output, /secret/);
  }
});

test('demo data gets no live data', async t => {
  const source = await serveLiveFeed(t, late(12));
  const server = await startServer({ args: source.args });
  t.after(server.stop);
  assert.match(server.output(), /never mixed with demo data/);
  assert.equal(source.requests.length, 0);
});

/** Until the server has the new file, and the poll that it began with the old one has ended. */
async function awaitNewTimetable(server, source) {
  while (!server.output().includes('has changed')) await source.publish(late(12));
  await source.publish(late(12));
}

test("after a new import with other ids, a saved run's id and its live data go on", async t => {
  const source = await serveLiveFeed(t, late(12));
  const server = await serve(t, { args: source.args });
  await importTimetable([writeFolder(withTripId('new'))], server.dataDir, () => {});
  await awaitNewTimetable(server, source);
  assert.equal((await server.delayAndAge())[0], 12);
  await source.publish(late(15, '10:06', 'new'));
  assert.equal((await server.delayAndAge())[0], 15);
});

test('after a new import with other times, a saved trip finds its run again, with live data', async t => {
  const source = await serveLiveFeed(t, late(12));
  const server = await serve(t, { args: source.args });
  const lookUp = async () => (await (await server.get(`/v1/runs?type=ICE&number=71&date=${DATE}`)).json()).runs;
  const plan = planOf({ run: (await lookUp())[0], from: 0, to: 3 });

  const retimed = { ...PLATFORM_FEED, 'stop_times.txt': PLATFORM_FEED['stop_times.txt']!.replace('10:00', '10:04') };
  await importTimetable([writeFolder(retimed)], server.dataDir, () => {});
  await awaitNewTimetable(server, source);
  await source.publish(late(12));
  assert.equal((await server.get(`/v1/runs/${server.id}/live`)).status, 404);
  const rides = matchRuns(await lookUp(), plan);
  assert.deepEqual(
    rides.map(({ run }) => run.stopovers[0].dep),
    [toIso(at('10:16'))]
  );
});

test("a source's own timetable is read again when its ids change", async t => {
  const unnumbered = (tripId: string) => ({
    ...withTripId(tripId),
    'routes.txt': table('route_id,route_short_name', 'r,ICE 20'),
  });
  const folder = writeFolder(unnumbered('old'));
  const source = await serveLiveFeed(t, late(12, '10:05', 'old'));
  const server = await serve(t, { args: [...source.args, '--realtime-timetable', folder] });
  assert.equal((await server.delayAndAge())[0], 12);

  for (const [name, text] of Object.entries(unnumbered('new'))) writeFileSync(path.join(folder, name), text!);
  for (let round = 0; round < 8; round++) await source.publish(late(15, '10:06', 'new'));
  assert.equal((await server.delayAndAge())[0], 15);
});

test('the feed and its timetable are asked conditionally, and Retry-After is honoured', async t => {
  const asked: string[] = [];
  const requests = new EventEmitter();
  let isBusy = false;
  const origin = await serveOnLoopback(t, ({ url, headers }, response) => {
    const status = isBusy ? 429 : headers['if-none-match'] === '"1"' ? 304 : 200;
    const body = url === '/live.pb' ? late(12, '10:05', 'unknown') : zipOf(PLATFORM_FEED);
    response.writeHead(status, { etag: '"1"', 'retry-after': 3600 }).end(status === 200 ? body : undefined);
    asked.push(`${url} ${status}`);
    requests.emit(asked.at(-1)!);
  });
  const { timetable } = await liveBed();
  const source = pollSource({
    address: feedAddress(`${origin}/live.pb`),
    timetableSource: `${origin}/gtfs.zip`,
    intervalMs: 1,
    timetable: { current: timetable },
    dataDir: scratchDir(),
    clock: () => at('10:10'),
    log: line => requests.emit(line.slice(0, 16)),
  });
  t.after(source.close);

  await once(requests, '/gtfs.zip 304');
  assert.deepEqual(asked.slice(0, 3), ['/gtfs.zip 200', '/live.pb 200', '/live.pb 304']);
  assert.deepEqual(source.status(), { readAt: at('10:10'), fault: null, lastFault: null });

  isBusy = true;
  await once(requests, 'No new live data');
  await sleep(500);
  assert.equal(asked.filter(request => request.endsWith('429')).length, 1);
  assert.match(source.status().fault!, /live\.pb: the server answered 429/);
});
