import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { healthSchema } from '@tjt/core/model/health';
import { berlinTime } from '@tjt/core/time/berlin';
import { scratchDir } from '../../testing/cli.ts';
import { writeScratchFile, zipOf } from '../../testing/feeds.ts';
import { liveFeed, tripUpdate } from '../../testing/live-feed.ts';
import { smallSources } from '../../testing/sources.ts';
import { feedOf, historyOf, startPublisher } from './publisher.ts';

const PATIENCE = { timeout: 120_000 };

export interface Command {
  /** Starts `tjt serve` with those options, and waits until it listens. */
  serve(args: string[]): Promise<{ url: string; output(): string; kill(): Promise<unknown> }>;
  /** Runs `tjt` to its end, and gives what it printed. */
  run(args: string[]): Promise<string>;
}

/** From an empty folder through weeks of good and bad days. Each day begins with a kill and a start on that date. */
export async function liveThroughWeeks(t: TestContext, tjt: Command) {
  const { url, files, takeAnswers } = await startPublisher(t);
  const address = (name: string) => [`${url}/SECRET/${name}?key=SECRET`];
  const sources = {
    timetable: { from: address('gtfs.zip'), everySeconds: 86_400, credit: 'Test Rail, CC BY 4.0' },
    track: { from: address('track.geojson') },
    punctuality: { from: address('{month}.parquet'), months: 2 },
    realtime: { from: address('live.pb'), everySeconds: 1, credit: 'Test Rail live' },
  };
  const sourcesFile = writeScratchFile('sources.json', JSON.stringify(sources));
  const dataDir = scratchDir();
  let server: Awaited<ReturnType<Command['serve']>> | undefined;
  let today = '';
  let said = '';

  async function startOn(date: string) {
    await server?.kill();
    said += server?.output() ?? '';
    today = date;
    const now = `${date}T09:10:00Z`;
    const delayed = tripUpdate('t71', [{ sequence: 1, delayMin: 12 }], { date });
    files['live.pb'] = liveFeed(now, delayed);
    takeAnswers();
    server = await tjt.serve(['--data', dataDir, '--sources', sourcesFile, '--now', now]);
  }
  const get = (address: string) => fetch(server!.url + address);
  const lookUp = (number = 71, date = today) => get(`/v1/runs?type=ICE&number=${number}&date=${date}`);
  async function health() {
    const text = await (await get('/health')).text();
    said += text;
    return healthSchema.parse(JSON.parse(text));
  }
  async function arrivalOf(number: number) {
    const [run] = (await (await lookUp(number)).json()).runs;
    return berlinTime(Date.parse(run.stopovers[2].plannedArr));
  }
  const months = async () => (await (await get('/v1/punctuality/ICE-71')).json()).months.map(each => each.month);
  const untilHealthy = () => t.waitFor(async () => assert.equal((await health()).status, 'ok'), PATIENCE);
  async function untilProblem(problem: RegExp) {
    await t.waitFor(async () => assert.match((await health()).sources.timetable.problem ?? '', problem), PATIENCE);
    assert.equal((await health()).status, 'degraded');
  }

  // The first day. The timetable is slow to come.
  const first = zipOf(feedOf({ from: '2030-02-01', to: '2030-03-31' }));
  const asked = Promise.withResolvers<() => void>();
  files['gtfs.zip'] = (_request, response) => asked.resolve(() => response.end(first));
  files['track.geojson'] = smallSources().track;
  files['2030-01.parquet'] = historyOf('2030-01', 3);
  await startOn('2030-02-10');
  const sendTimetable = await asked.promise;
  assert.equal((await lookUp()).status, 503);
  assert.equal((await get('/v1/runs/demo-ICE-105-2030-02-10/live')).status, 503);
  assert.deepEqual([(await health()).demo, (await health()).status], [false, 'degraded']);
  sendTimetable();
  await untilHealthy();
  await t.waitFor(async () => assert.equal((await health()).runningTrains?.liveShare, 0.1), PATIENCE);
  await t.waitFor(async () => assert.deepEqual(await months(), ['2030-01']), PATIENCE);
  const [run] = (await (await lookUp()).json()).runs;
  assert.equal(run.stopovers[2].delayMin, 12);
  assert.equal((await (await get(`/v1/runs/${run.id}/shape`)).json()).segments[0].straight, false);
  assert.match(JSON.stringify((await health()).notices), /Test Rail, CC BY 4\.0.*Test Rail live/);
  assert.equal((await (await lookUp(71, '2030-04-01')).json()).reason, 'outsideTimetable');
  assert.deepEqual(Object.keys(await (await lookUp(99)).json()), ['error']);

  // A new release. What has not changed is not sent again.
  files['gtfs.zip'] = zipOf(feedOf({ from: '2030-02-15', to: '2030-04-30', arrival: '11:09' }));
  await startOn('2030-02-17');
  await untilHealthy();
  assert.equal(await arrivalOf(80), '11:09');
  assert.deepEqual(
    takeAnswers().filter(answer => !answer.startsWith('live')),
    ['gtfs.zip 200', 'track.geojson 304', '2030-01.parquet 304', '2029-12.parquet 404']
  );

  // A shrunken release.
  files['gtfs.zip'] = zipOf(feedOf({ trains: 8, from: '2030-02-20', to: '2030-05-31' }));
  await startOn('2030-02-21');
  await untilProblem(/refused, because it has 20 % fewer trains/);
  assert.equal(await arrivalOf(80), '11:09');
  const status = await tjt.run(['status', '--data', dataDir]);
  assert.match(status, /degraded[^]*last day 2030-04-30[^]*refused[^]*1 of 10 running trains/);
  said += status;

  // An error page.
  files['gtfs.zip'] = Buffer.from('<html>Maintenance</html>');
  await startOn('2030-02-24');
  await untilProblem(/gtfs\.zip: this is not a GTFS feed/);
  assert.equal(await arrivalOf(80), '11:09');

  // An outage.
  files['gtfs.zip'] = (_request, response) => response.writeHead(503, { 'retry-after': 7200 }).end();
  await startOn('2030-02-26');
  await untilProblem(/answered 503/);
  assert.match((await health()).sources.timetable.nextCheckAt!, /^2030-02-26T11:1/);
  assert.equal(await arrivalOf(80), '11:09');

  // A kill in the middle of a download.
  const third = zipOf(feedOf({ from: '2030-03-01', to: '2030-05-31', arrival: '11:12' }));
  const halfSent = Promise.withResolvers();
  files['gtfs.zip'] = (_request, response) => response.write(third.subarray(0, 99), halfSent.resolve);
  await startOn('2030-03-02');
  await halfSent.promise;
  assert.equal(await arrivalOf(80), '11:09');

  // All is well again, and a new month has come.
  files['gtfs.zip'] = third;
  files['2030-02.parquet'] = historyOf('2030-02', 9);
  await startOn('2030-03-02');
  await untilHealthy();
  assert.equal(await arrivalOf(80), '11:12');
  await t.waitFor(async () => assert.deepEqual(await months(), ['2030-01', '2030-02']), PATIENCE);
  assert.match((await health()).sources.timetable.lastFault!.message, /answered 503/);

  await server!.kill();
  const stored = readdirSync(dataDir).map(name => readFileSync(path.join(dataDir, name), 'latin1'));
  assert.doesNotMatch([said, server!.output(), ...stored].join(), /SECRET/);
}
