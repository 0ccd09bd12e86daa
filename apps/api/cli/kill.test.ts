import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { runImport, runTjt, scratchDir, spawnTjt, startServer } from '../testing/cli.ts';
import { serveOnLoopback, writeScratchFile } from '../testing/feeds.ts';
import { smallSources } from '../testing/sources.ts';

/** Kills an import at its last moment: the new file is written, but not yet in place. */
const KILL_BEFORE_RENAME = `
  require('node:fs').promises.rename = () => process.kill(process.pid, 'SIGKILL');
  require('node:module').syncBuiltinESMExports();`;

async function answersAfterStart(dataDir: string, env: NodeJS.ProcessEnv) {
  const server = await startServer({ dataDir, env });
  const get = async (path: string) => (await fetch(server.url + path)).json();
  try {
    const [run] = (await get('/v1/runs?type=ICE&number=71&date=2030-03-14')).runs;
    return { run, shape: await get(`/v1/runs/${run.id}/shape`), history: await get('/v1/punctuality/ICE-71') };
  } finally {
    await server.stop();
  }
}

test('killed during any import, the server starts with the earlier data and sweeps up', async t => {
  const dataDir = scratchDir();
  const env = { TMPDIR: scratchDir(), TJT_DATA: dataDir };
  for (const [kind, bytes] of Object.entries(smallSources(1))) {
    await runImport(kind, [writeScratchFile(kind, bytes)], dataDir);
  }
  const before = await answersAfterStart(dataDir, env);
  assert.deepEqual([before.run.demo, before.shape.segments[0].straight, before.history.demo], [false, false, false]);
  const files = readdirSync(dataDir);
  const NODE_OPTIONS = `--require ${JSON.stringify(writeScratchFile('kill.cjs', KILL_BEFORE_RENAME))}`;

  for (const [kind, bytes] of Object.entries(smallSources(2))) {
    await t.test(kind, async t => {
      await runTjt(['import', kind, writeScratchFile(kind, bytes)], { ...env, NODE_OPTIONS });
      assert.match(readdirSync(dataDir).join(), /\.draft-/);
      assert.deepEqual(await answersAfterStart(dataDir, env), before);
      assert.deepEqual(readdirSync(dataDir), files);

      const url = await serveOnLoopback(t, (_request, response) =>
        response.write(bytes.subarray(0, 20), () => downloading.child.kill('SIGKILL'))
      );
      const downloading = spawnTjt(['import', kind, url], env);
      await downloading.ended;
      assert.equal(readdirSync(env.TMPDIR).length, 1);
      assert.deepEqual(await answersAfterStart(dataDir, env), before);
      assert.deepEqual(readdirSync(env.TMPDIR), []);
    });
  }
});
