import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { demoRunsOn } from '@tjt/core/demo/timetable';
import { eventsReplySchema } from '@tjt/core/model/alerts';
import { at, DATE } from '@tjt/core/testing/journeys';
import { toIso } from '@tjt/core/time/instant';
import { scratchDir, spawnTjt, startServer } from '../testing/cli.ts';
import { ALERTS_FILE, openAlertsFile } from './alerts-file.ts';
import { mirrorOn, storeCrowd } from './testing/crowd.ts';

const CROWD = 20_000;
const now = toIso(at('15:00'));

test('a server killed in mid-cycle loses no event and doubles none', { timeout: 120_000 }, async t => {
  const dataDir = scratchDir();
  const mirror = mirrorOn(demoRunsOn(DELAYED_TRAIN, DATE)[0]);
  const anonIds = storeCrowd(dataDir, at('15:00'), CROWD, () => mirror);
  const db = openAlertsFile(dataDir);
  t.after(() => db.close());
  const stored = () =>
    db.prepare("SELECT waiting FROM subscriptions WHERE waiting <> '{}' ORDER BY device").pluck().all();

  // A reader lets the server begin its next batch but not commit it, so the kill lands inside a transaction.
  const { child, ended } = spawnTjt(['serve', '--data', dataDir, '--port', '0', '--now', now]);
  const isFirstAlerted = db.prepare("SELECT waiting <> '{}' FROM subscriptions WHERE device = 1").pluck();
  db.exec('PRAGMA busy_timeout = 0; BEGIN');
  while (!succeeds(() => isFirstAlerted.get())) {
    db.exec('COMMIT; BEGIN');
    await sleep(1);
  }
  while (statSync(path.join(dataDir, `${ALERTS_FILE}-journal`)).size === 0) await sleep(5);
  child.kill('SIGKILL');
  await ended;
  db.exec('COMMIT; PRAGMA busy_timeout = 30000');
  const beforeKill = stored();
  assert.ok(beforeKill.length > 0 && beforeKill.length < CROWD);

  const server = await startServer({ dataDir, now, env: { TJT_ALERT_INTERVAL: '0.2' } });
  t.after(() => server.stop());
  const call = (anonId: string, address: string, body?: object) =>
    fetch(`${server.url}/v1/alerts/${address}`, {
      headers: { authorization: `Bearer ${anonId}`, 'content-type': 'application/json' },
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    }).then(response => response.json());

  for (const anonId of [anonIds[CROWD - 1], anonIds[0]]) await call(anonId, 'events?wait=25');
  const afterRestart = stored();
  assert.equal(afterRestart.length, CROWD);
  assert.deepEqual(afterRestart.slice(0, beforeKill.length), beforeKill, 'the events keep their ids');

  for (const anonId of [anonIds[beforeKill.length - 1], anonIds[beforeKill.length]]) {
    const { events } = eventsReplySchema.parse(await call(anonId, 'events'));
    assert.deepEqual(
      events.map(event => event.body),
      ['Now 12 min late. Reaches Basel SBB at 18:50']
    );
    await call(anonId, 'acknowledgements', { eventIds: [events[0].id] });
    assert.deepEqual((await call(anonId, 'events?wait=0.5')).events, []);
  }
});

/** False also while the server holds the file. */
function succeeds(query: () => unknown) {
  try {
    return Boolean(query());
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}
