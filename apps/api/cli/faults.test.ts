import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openAlertsFile } from '../alerts/alerts-file.ts';
import { openServedTimetable } from '../sources/served-timetable.ts';
import { feedOf } from '../sources/testing/publisher.ts';
import { runImport, runTjt, scratchDir, startServer } from '../testing/cli.ts';
import { writeFolder, writeScratchFile } from '../testing/feeds.ts';
import { dataFolderWith, smallSources } from '../testing/sources.ts';

const PAGE = 4096;
const PATIENCE = { timeout: 60_000 };
const NOW = '2030-03-14T10:10:00+01:00';
const LOOK_UP = '/v1/runs?type=ICE&number=71&date=2030-03-14';

async function folderWith(feed = feedOf()) {
  const dataDir = await dataFolderWith(feed);
  const file = path.join(dataDir, 'timetable.sqlite');
  return { dataDir, file, whole: readFileSync(file) };
}

const zeroed = (bytes: Buffer, page: number, size = PAGE) => Buffer.from(bytes).fill(0, page * size, (page + 1) * size);

test('a zeroed page is found, whichever it is', async () => {
  const { dataDir, file, whole } = await folderWith(feedOf({ trains: 100 }));
  for (let page = 0; page < whole.length / PAGE; page++) {
    writeFileSync(file, zeroed(whole, page));
    await assert.rejects(
      openServedTimetable(dataDir),
      /timetable\.sqlite: the file is damaged .*Import its data again/
    );
  }
});

test('damaged files are named, what is whole is served, and importing again mends them', async t => {
  const { dataDir, file, whole } = await folderWith();
  const inFolder = (name: string) => path.join(dataDir, name);
  openAlertsFile(dataDir).close();
  const damagedAlerts = zeroed(readFileSync(inFolder('alerts.sqlite')), 2, 16_384);
  writeFileSync(inFolder('alerts.sqlite'), damagedAlerts);
  writeFileSync(file, zeroed(whole, 3));
  writeFileSync(inFolder('track.sqlite'), 'not a database, but long enough to have a header');
  writeFileSync(inFolder('punctuality.sqlite'), '');
  writeFileSync(inFolder('server.lock'), damagedAlerts.subarray(999));
  const allNamed =
    /timetable\.sqlite.*damaged[^]*track\.sqlite.*damaged[^]*punctuality\.sqlite.*damaged[^]*alerts\.sqlite.*damaged/;
  assert.match((await runTjt(['status', '--data', dataDir])).output, allNamed);

  const server = await startServer({ dataDir, now: NOW });
  t.after(server.stop);
  const get = (address: string, method = 'GET') => fetch(server.url + address, { method });
  const health = async () => (await get('/health')).json();
  assert.match(JSON.stringify((await health()).sources, null, 1), allNamed);
  assert.deepEqual([(await health()).status, (await health()).demo], ['degraded', false]);
  assert.equal((await get(LOOK_UP)).status, 503);
  assert.equal((await get('/v1/alerts/registrations', 'POST')).status, 201);
  const setAside = readdirSync(dataDir).find(name => name.startsWith('alerts.sqlite.damaged'))!;
  assert.deepEqual(readFileSync(inFolder(setAside)), damagedAlerts);
  assert.ok(server.output().includes(setAside));

  for (const [kind, bytes] of Object.entries(smallSources()))
    await runImport(kind, [writeScratchFile(kind, bytes)], dataDir);
  await t.waitFor(async () => {
    const { timetable, track, punctuality } = (await health()).sources;
    assert.deepEqual([timetable.problem, track.problem, punctuality.problem], [null, null, null]);
  }, PATIENCE);

  // Damaged in place while it is being served, before any train was asked for.
  writeFileSync(file, zeroed(readFileSync(file), 3));
  await t.waitFor(async () => assert.match((await health()).sources.timetable.problem ?? '', /damaged/), PATIENCE);
  assert.equal((await get(LOOK_UP)).status, 200);

  writeFileSync(inFolder('alerts.sqlite'), Buffer.alloc(damagedAlerts.length, 'x'));
  assert.equal((await get('/v1/alerts/registrations', 'POST')).status, 503);
  assert.match((await health()).sources.alerts.problem, /alerts\.sqlite is damaged/);
});

test('a second server on a folder is refused, and an expired timetable is warned of', async t => {
  const { dataDir } = await folderWith(feedOf({ to: '2030-03-01' }));
  const server = await startServer({ dataDir, now: NOW });
  t.after(server.stop);
  assert.match(server.output(), /Warning: The timetable ended on 2030-03-01/);
  assert.equal((await (await fetch(`${server.url}/health`)).json()).status, 'degraded');

  const { code, output } = await runTjt(['serve', '--data', dataDir, '--port', '0']);
  assert.equal(code, 1);
  assert.match(output, /^error: .*another server is using this folder.*\n$/);
  assert.match((await runTjt(['status', '--data', dataDir])).output, /The server is at/);
});

test('a cut timetable is refused by hand too, unless it is forced', async () => {
  const feed = feedOf({ from: '2019-01-01', to: '2019-12-31' });
  const { dataDir, file, whole } = await folderWith(feed);
  const cut = writeFolder({ ...feed, 'stop_times.txt': feed['stop_times.txt']!.split('\n', 10).join('\n') });
  const { code, output } = await runTjt(['import', 'timetable', cut, '--data', dataDir]);
  assert.equal(code, 1);
  assert.match(output, /refused, because it has 70 % fewer trains.*--force/);
  assert.deepEqual(readFileSync(file), whole);
  assert.match(await runImport('timetable', [cut, '--force'], dataDir), /Warning: .*ended on 2019-12-31[^]*Saved/);
});

test("a feed's text cannot steer the terminal or forge a line", async () => {
  const feed = feedOf();
  const name = '"Nowhere\x1b[2J\nSaved the timetable"';
  const stops = feed['stops.txt']!.replace('8000244,Mannheim Hbf,49.479352,8.468917', `x,${name},49.1,8.1`);
  const folder = writeFolder({
    ...feed,
    'stops.txt': stops,
    'stop_times.txt': feed['stop_times.txt']!.replaceAll('8000244', 'x'),
  });
  const output = await runImport('timetable', [folder], scratchDir());
  assert.match(output, /Nowhere Saved the timetable/);
  assert.ok(!output.includes('\x1b'));
});

test('no mistake on the command line shows a key', async () => {
  const address = '127.0.0.1:1/a.zip?key=SECRET';
  const mistakes = [
    ['import', 'timetable', address],
    ['serve', '--boards', address],
    ['serve', '--sources', address],
    ['serve', `--relatime=http://${address}`],
    ['serve', '--port', `http://${address}`],
  ];
  for (const args of mistakes) {
    const { code, output } = await runTjt(args, { TJT_DATA: scratchDir() });
    assert.equal(code, 1);
    assert.match(output, /^error: /);
    assert.doesNotMatch(output, /SECRET/);
  }
});
