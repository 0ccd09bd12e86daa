import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Validator } from '@seriousme/openapi-schema-validator';
import { DEMO_SERVICES } from '@tjt/core/demo/services';
import { demoRun } from '@tjt/core/demo/timetable';
import { runsReplySchema, serverInfoSchema } from '@tjt/core/model/api';
import { readingSchema, type Run, shapeSchema } from '@tjt/core/model/run';
import { UNSUPPORTED_TYPE_MESSAGE } from '@tjt/core/model/train';
import { plannedReading } from '@tjt/core/status/stopovers';
import { delayed } from '@tjt/core/testing/journeys';
import { berlinInstant } from '@tjt/core/time/berlin';
import { buildApp } from './app.ts';
import { DEMO_TIMETABLE } from './demo/stand-in.ts';
import { createTrainService, type TrainSources } from './service/train-service.ts';
import { scratchDir } from './testing/cli.ts';
import { writeFolder } from './testing/feeds.ts';
import { openTrack } from './track/track.ts';

const DATE = '2030-03-14';
const NOW = berlinInstant(DATE, '15:00');
const track = await openTrack(scratchDir());

async function open(t: TestContext, changes: Partial<TrainSources> = {}, previewDir = '/no/such/preview') {
  const log: string[] = [];
  const sources = { clock: () => NOW, timetable: { current: DEMO_TIMETABLE }, track: { current: track }, ...changes };
  const app = await buildApp({
    service: createTrainService(sources),
    clock: sources.clock,
    dataDir: scratchDir(),
    previewDir,
    log: line => log.push(line),
  });
  t.after(() => app.close());
  return { app, log, get: (url: string, headers = {}) => app.inject({ url, headers }) };
}

test('health labels the demo and credits what is loaded', async t => {
  const { get } = await open(t);
  const info = serverInfoSchema.parse((await get('/health')).json());
  assert.deepEqual([info.demo, info.now], [true, '2030-03-14T14:00:00.000Z']);
  assert.deepEqual(
    info.notices.map(notice => notice.subject),
    ['Timetable and live data', 'Track', 'Stations', 'Punctuality']
  );
});

test('a look-up forgives case and padding, and its id gives the same live data', async t => {
  const { get } = await open(t);
  const { runs } = runsReplySchema.parse((await get(`/v1/runs?type=ice&number=0105&date=${DATE}`)).json());
  const reading = readingSchema.parse((await get(`/v1/runs/${runs[0].id}/live`)).json());
  assert.deepEqual(reading.stopovers, runs[0].stopovers);
  assert.equal(reading.stopovers.at(-1)?.delayMin, 12);
});

test('a client that has the stops gets only the ages, until the stops change', async t => {
  let [now, delayMin] = [NOW, 5];
  const read = (run: Run) => ({ ...plannedReading(run, now), stopovers: delayed(run.stopovers, delayMin) });
  const timetable = { current: { ...DEMO_TIMETABLE, demo: false } };
  const { get } = await open(t, { clock: () => now, timetable, live: { notices: [], read } });
  const url = `/v1/runs/demo-ICE-105-${DATE}/live`;
  const known = { 'stopovers-tag': (await get(url)).headers['stopovers-tag'] };

  now += 30_000;
  const { stopovers, ...ages } = (await get(url)).json();
  const unchanged = await get(url, known);
  assert.deepEqual(unchanged.json(), ages);
  assert.deepEqual([ages.now, ages.fetchedAt], Array(2).fill('2030-03-14T14:00:30.000Z'));
  assert.equal(unchanged.headers['cache-control'], 'no-store');

  delayMin = 6;
  const changed = await get(url, known);
  assert.deepEqual([stopovers.at(-1).delayMin, changed.json().stopovers.at(-1).delayMin], [5, 6]);
  assert.notEqual(changed.headers['stopovers-tag'], known['stopovers-tag']);
});

test('a refusal says why', async t => {
  const { get } = await open(t);
  const refusals: [string, number, RegExp][] = [
    [`/v1/runs?type=RE&number=1&date=${DATE}`, 400, new RegExp(`^${UNSUPPORTED_TYPE_MESSAGE}$`)],
    [`/v1/runs?type=ICE&number=123456&date=${DATE}`, 400, /1 to 5 digits/],
    ['/v1/runs?type=ICE&number=105&date=2030-02-30', 400, /^date: /],
    [`/v1/runs?type=ICE&number=9999&date=${DATE}`, 404, /does not run/],
    ['/v1/runs/demo-ICE-105-2030-02-30/live', 404, /no run with this id/],
    ['/v1/runs?type=NJ&number=403&date=9999-12-31', 404, /does not run/],
    ['/v1/runs?type=NJ&number=403&date=0000-01-01', 404, /does not run/],
    ['/v1/runs/nothing/shape', 404, /no run with this id/],
    ['/v1/runs/%zz/live', 400, /malformed/],
    ['/elsewhere', 404, /nothing at this address/],
  ];
  for (const [url, status, message] of refusals) {
    const reply = await get(url);
    assert.equal(reply.statusCode, status, url);
    assert.match(reply.json().error, message);
  }
});

test('a shape travels compressed, and not at all if the client has it', async t => {
  const { get } = await open(t);
  const url = `/v1/runs/demo-ICE-105-${DATE}/shape`;
  const plain = await get(url, { 'accept-encoding': 'gzip;q=0' });
  const packed = await get(url, { 'accept-encoding': 'br, gzip' });
  assert.equal(shapeSchema.parse(plain.json()).segments.length, 12);
  assert.equal(packed.headers['content-encoding'], 'gzip');
  assert.equal(gunzipSync(packed.rawPayload).toString(), plain.body);
  assert.equal((await get(url, { 'if-none-match': packed.headers.etag })).statusCode, 304);
});

test('a shape follows the stops that are served', async t => {
  const { get } = await open(t);
  const callsAtBingen = async (date: string) =>
    (await get(`/v1/runs/demo-IC-2013-${date}/shape`)).json().segments.some(({ toEva }) => toEva === '8000039');
  assert.equal(await callsAtBingen(DATE), false);
  assert.equal(await callsAtBingen('2030-03-15'), true);
});

test('every demo train runs on the built-in track', () => {
  for (const service of DEMO_SERVICES) {
    const gaps = track.shapeOf(demoRun(service, DATE)!.stopovers).filter(segment => segment.straight);
    assert.deepEqual(gaps, [], `${service.trainType} ${service.trainNumber}`);
  }
});

test('a failed source is a 503, and the log does not name the train', async t => {
  const read = (run: { id: string }) => {
    throw new Error(`No reading for ${run.id}`);
  };
  const timetable = { current: { ...DEMO_TIMETABLE, demo: false } };
  const { get, log } = await open(t, { timetable, live: { notices: [], read } });
  const reply = await get(`/v1/runs/demo-ICE-105-${DATE}/live`);
  assert.equal(reply.statusCode, 503);
  assert.match(log.join(), /\/v1\/runs\/:id\/live failed/);
  assert.doesNotMatch(log.join() + reply.body, /ICE-105/);
});

test('the preview is served with the right caching and types', async t => {
  const bundle = 'index-0123456789abcdef0123456789abcdef.js';
  const folder = writeFolder({ 'index.html': '<p>app', 'service-worker.js': '', 'sql.wasm': '', [bundle]: 'code' });
  writeFileSync(path.join(folder, `${bundle}.gz`), gzipSync('code'));
  const { get } = await open(t, {}, folder);

  const page = await get('/?from=home', { 'accept-encoding': 'br, gzip' });
  assert.deepEqual([page.body, page.headers['cache-control']], ['<p>app', 'no-cache']);
  assert.equal((await get('/service-worker.js')).headers['cache-control'], 'no-cache');
  assert.equal((await get('/sql.wasm')).headers['content-type'], 'application/wasm');
  const { headers } = await get(`/${bundle}`, { 'accept-encoding': 'br, gzip' });
  assert.equal(headers['content-encoding'], 'gzip');
  assert.match(`${headers['cache-control']} ${headers['content-type']}`, /immutable .*javascript/);
});

test("the preview's policy admits its own inline script, and no other", async t => {
  const page = '<script src="/app.js" defer></script><script>start();</script>';
  const { get } = await open(t, {}, writeFolder({ 'index.html': page, 'app.js': '' }));
  const policy = `${(await get('/')).headers['content-security-policy']}`.split('; ');
  assert.ok(policy.includes(`script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash('sha256', 'start();', 'base64')}'`));
  assert.equal((await get('/app.js')).headers['x-content-type-options'], 'nosniff');
  assert.equal((await get('/index.html')).headers.location, '/');
});

test('the OpenAPI description is valid, and asks for an id exactly where the server does', async t => {
  const { app, get } = await open(t);
  const description = (await get('/openapi.json')).json();
  assert.equal(Object.keys(description.paths).length, 11);
  for (const [url, operations] of Object.entries<object>(description.paths)) {
    for (const [method, { security, responses }] of Object.entries(operations)) {
      const { statusCode } = await app.inject({ method, url: url.replace(/{.*}/, 'x') });
      assert.ok(statusCode in responses, `${method} ${url}`);
      assert.equal(statusCode === 401, security !== undefined, `${method} ${url}`);
    }
  }
  // Last, since it can hold the process for so long that the server takes itself for overloaded.
  assert.deepEqual(await new Validator().validate(description), { valid: true });
});

test('a train has one shape for all the days on which it keeps its times', async t => {
  const shapeOf = t.mock.fn(track.shapeOf);
  const { get } = await open(t, { track: { current: { ...track, shapeOf } } });
  for (const date of ['2030-03-15', '2030-07-01']) await get(`/v1/runs/demo-ICE-105-${date}/shape`);
  assert.equal(shapeOf.mock.callCount(), 1);
});

test('without a preview, the front page says how to build it', async t => {
  const { get } = await open(t);
  assert.match((await get('/')).body, /npm start/);
});
