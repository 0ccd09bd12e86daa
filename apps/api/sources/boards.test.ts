import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/cli.ts';
import { serveOnLoopback, writeScratchFile } from '../testing/feeds.ts';

test('boards from a sources file need no timetable, are credited, and degrade the status when they fail', async t => {
  let status = 200;
  const url = await serveOnLoopback(t, (_request, response) => response.writeHead(status).end('<timetable/>'));
  const boards = { from: [`${url}/SECRET/v1?key=SECRET`], ratePerMinute: 600, credit: 'Test boards' };
  const server = await startServer({ args: ['--sources', writeScratchFile('a.json', JSON.stringify({ boards }))] });
  t.after(server.stop);
  const health = async () => (await fetch(`${server.url}/health`)).json();
  const untilStatus = (expected: string) =>
    t.waitFor(async () => assert.equal((await health()).status, expected), { timeout: 60_000 });

  await untilStatus('ok');
  const { demo, hasLiveSource, notices } = await health();
  assert.deepEqual([demo, hasLiveSource, notices[0].credit], [false, true, 'Test boards']);
  assert.equal((await fetch(`${server.url}/v1/runs?type=ICE&number=105&date=2030-03-14`)).status, 404);

  status = 401;
  await untilStatus('degraded');
  assert.doesNotMatch(JSON.stringify(await health()) + server.output(), /SECRET/);
});
