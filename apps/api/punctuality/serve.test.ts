import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createReadStream, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { serverInfoSchema } from '@tjt/core/model/api';
import { punctualitySchema } from '@tjt/core/model/punctuality';
import { UNSUPPORTED_TYPE_MESSAGE } from '@tjt/core/model/train';
import { runImport, scratchDir, spawnTjt, startServer } from '../testing/cli.ts';
import { HISTORY_FILE } from './history-file.ts';
import { followHistory } from './history-service.ts';
import { storedMonths } from './save-months.ts';
import { monthOf, writeHistory } from './testing/history-files.ts';

/** Offers a file on loopback, or without one never answers. */
async function offer(t: TestContext, file?: string) {
  const server = createServer((_request, response) => file && createReadStream(file).pipe(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/data-2024-10.parquet` };
}

test('the server has labelled demo history until it picks up an import from an address', async t => {
  const dataDir = scratchDir();
  const server = await startServer({ dataDir });
  t.after(server.stop);
  const get = async (address: string) => (await fetch(server.url + address)).json();
  const history = async (key: string) => punctualitySchema.parse(await get(`/v1/punctuality/${key}`));
  const credit = async () => serverInfoSchema.parse(await get('/health')).notices.at(-1)!.credit;

  const demo = await history('ice-0105');
  assert.deepEqual([demo.trainKey, demo.demo, demo.months.length], ['ICE-105', true, 6]);
  assert.match(await credit(), /^Demo data/);
  assert.deepEqual(await get('/v1/punctuality/RE-1'), { error: UNSUPPORTED_TYPE_MESSAGE });
  assert.equal((await fetch(`${server.url}/v1/punctuality/ICE-5-98`)).status, 400);

  const file = writeHistory([...monthOf('2024-10', [4]), ...monthOf('2024-10', [9], { number: '105' })]);
  await runImport('punctuality', [(await offer(t, file)).url], dataDir);
  for (let tries = 0; tries < 100 && (await history('ICE-598')).demo; tries++) await sleep(100);

  const [real, namesake, missing] = await Promise.all(['ICE-598', 'ICE-105', 'ICE-577'].map(history));
  assert.deepEqual([real.demo, real.demoNamesake, real.perStop], [false, false, { 8000105: 4 }]);
  assert.deepEqual([namesake.demo, namesake.demoNamesake], [false, true]);
  assert.deepEqual([missing.months, missing.perStop], [[], {}]);
  assert.match(await credit(), /CC BY 4.0/);
});

test('an imported timetable has no demo history', async t => {
  const history = await followHistory({
    dataDir: scratchDir(),
    clock: () => 0,
    hasDemoTimetable: () => false,
    log() {},
  });
  t.after(history.close);
  const { demo, months } = history.of({ trainType: 'ICE', trainNumber: '105' });
  assert.deepEqual([demo, months, history.notices()], [false, [], []]);
});

test('a damaged history file gives 503, not "no history", and does not stop the start', async t => {
  const dataDir = scratchDir();
  writeFileSync(path.join(dataDir, HISTORY_FILE.name), 'no database');
  const history = await followHistory({ dataDir, clock: () => 0, hasDemoTimetable: () => false, log() {} });
  t.after(history.close);
  assert.throws(() => history.of({ trainType: 'ICE', trainNumber: '598' }), { statusCode: 503 });
});

test('a killed import changes nothing, and imports at the same time keep all their months', async t => {
  const dataDir = scratchDir();
  const importMonth = (month: string) => runImport('punctuality', [writeHistory(monthOf(month, [1]))], dataDir);
  await importMonth('2024-10');
  const before = readFileSync(path.join(dataDir, HISTORY_FILE.name));

  const { server, url } = await offer(t);
  const sources = [writeHistory(monthOf('2024-10', [7, 7])), url];
  const { child, ended } = spawnTjt(['import', 'punctuality', ...sources, '--data', dataDir], { TMPDIR: scratchDir() });
  await once(server, 'request');
  child.kill('SIGKILL');
  await ended;
  assert.deepEqual(readFileSync(path.join(dataDir, HISTORY_FILE.name)), before);

  await Promise.all(['2024-07', '2024-08', '2024-09'].map(importMonth));
  assert.deepEqual([...storedMonths(dataDir).keys()].sort(), ['2024-07', '2024-08', '2024-09', '2024-10']);
});
