import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { promisify } from 'node:util';
import { liveThroughWeeks } from '../../apps/api/sources/testing/weeks.ts';
import { scratchDir } from '../../apps/api/testing/cli.ts';
import { writeScratchFile } from '../../apps/api/testing/feeds.ts';
import { liveFeed, tripUpdate } from '../../apps/api/testing/live-feed.ts';
import { smallSources } from '../../apps/api/testing/sources.ts';
import manifest from '../../package.json' with { type: 'json' };

const NOW = '2030-03-14T10:10:00+01:00';
/** Set by the `npm test` that runs us, or by its launcher. */
const OUR_VARIABLE = /^(TJT_|NODE_TEST_|NODE_COMPILE_CACHE|INIT_CWD|npm_(?!config_(registry|cache|userconfig)))/;

/** A user's shell, with the host's Node and nothing of this checkout. */
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUR_VARIABLE.test(name))),
  PATH: process.env
    .PATH!.split(path.delimiter)
    .filter(folder => !/node_modules.(\.bin|node.bin)$/.test(folder))
    .join(path.delimiter),
};

export async function shell(cwd: string, command: string, ...args: string[]) {
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 1e8 })).stdout.trim();
}

/** Starts a server in a process group of its own, as a terminal does. */
export async function serve(t: TestContext, cwd: string, command: string, ...args: string[]) {
  const child = spawn(command, [...args, '--port', '0'], { cwd, env, detached: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  // The pipes close only when the last process that holds them has ended.
  let hasEnded = false;
  const ended = once(child, 'close').finally(() => (hasEnded = true));
  t.after(() => hasEnded || process.kill(-child.pid!, 'SIGKILL'));

  await t.waitFor(() => assert.ok(hasEnded || /Listening on \S+\n/.test(output)), { timeout: 600_000 });
  assert.ok(!hasEnded, output);
  const url = /Listening on (\S+)/.exec(output)![1];
  return {
    url,
    output: () => output,
    get: (address: string) => fetch(url + address),
    terminate: () => (child.kill('SIGTERM'), ended),
    kill: () => (process.kill(-child.pid!, 'SIGKILL'), ended),
    pressCtrlC: () => (process.kill(-child.pid!, 'SIGINT'), ended),
  };
}

/** Uses every part of an installed command that loads code or files of its own. */
export async function exercise(t: TestContext, tjt: string) {
  const cwd = scratchDir();
  assert.equal(await shell(cwd, tjt, '--version'), manifest.version);
  assert.match(await shell(cwd, tjt, '--help'), /serve[^]*import/);

  const demo = await serve(t, cwd, tjt, 'serve');
  assert.match(demo.output(), /^ {2}tjt import timetable[^]*^ {2}tjt import track/m);
  assert.match(readFileSync(/serve --sources (.+)/.exec(demo.output())![1], 'utf8'), /untried/);
  const [, bundle] = /<script src="([^"]+)"/.exec(await (await demo.get('/')).text())!;
  for (const address of [bundle, '/service-worker.js', '/openapi.json', '/v1/runs/demo-ICE-105-2030-03-14/shape']) {
    assert.ok((await (await demo.get(address)).text()).length > 500, address);
  }
  assert.deepEqual(await demo.pressCtrlC(), [0, null]);

  const sources = smallSources();
  for (const kind in sources) await shell(cwd, tjt, 'import', kind, writeScratchFile(kind, sources[kind]));
  const feed = liveFeed(NOW, tripUpdate('t', [{ sequence: 1, delayMin: 12 }], { date: '2030-03-14' }));
  const live = ['--realtime', writeScratchFile('live.pb', feed)];
  const ownTimetable = ['--realtime-timetable', writeScratchFile('own.zip', sources.timetable)];
  const real = await serve(t, cwd, tjt, 'serve', '--now', NOW, ...live, ...ownTimetable);
  const get = async (address: string) => (await real.get(address)).json();
  const [run] = (await get('/v1/runs?type=ICE&number=71&date=2030-03-14')).runs;
  assert.equal(run.stopovers[2].delayMin, 12);
  assert.equal((await get(`/v1/runs/${run.id}/shape`)).segments[0].straight, false);
  assert.equal((await get('/v1/punctuality/ICE-71')).months[0].avgDelayMin, 1);
  assert.deepEqual(await real.terminate(), [0, null]);

  await liveThroughWeeks(t, {
    serve: args => serve(t, cwd, tjt, 'serve', ...args),
    run: args => shell(cwd, tjt, ...args),
  });
}
