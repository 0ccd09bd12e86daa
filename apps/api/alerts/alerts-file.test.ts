import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { at, changed, delayed } from '@tjt/core/testing/journeys';
import { DAY } from '@tjt/core/time/instant';
import Database from 'better-sqlite3';
import { scratchDir } from '../testing/cli.ts';
import { ALERTS_FILE, openAlertsFile } from './alerts-file.ts';
import { MIRROR, openAlertServer, RUN, TRIP } from './testing/alert-server.ts';

const FORMAT_1 = `
  PRAGMA user_version = 1;
  CREATE TABLE devices (id INTEGER PRIMARY KEY AUTOINCREMENT, secret_hash BLOB NOT NULL UNIQUE, kept_until INTEGER NOT NULL);
  CREATE INDEX devices_by_expiry ON devices (kept_until);
  CREATE TABLE subscriptions (
    boarding_date TEXT NOT NULL, train TEXT NOT NULL, device INTEGER NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    trip_id TEXT NOT NULL, expires_at INTEGER NOT NULL, mirror TEXT NOT NULL, told TEXT NOT NULL, waiting TEXT NOT NULL,
    PRIMARY KEY (boarding_date, train, device, trip_id)
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX subscriptions_by_device ON subscriptions (device, trip_id);
  CREATE INDEX subscriptions_by_expiry ON subscriptions (expires_at);`;

test('a file of format 1 keeps its phones, its waiting alerts and what was told', async t => {
  const dataDir = scratchDir();
  const waiting = {
    id: '00000000-0000-4000-8000-00000000000a',
    body: 'Leaves Mannheim Hbf on platform 7 instead of 2',
  };
  const old = new Database(path.join(dataDir, ALERTS_FILE)).exec(FORMAT_1);
  old.prepare('INSERT INTO devices VALUES (1, ?, ?)').run(hash('sha256', 'secret', 'buffer'), at('14:20') + 31 * DAY);
  old
    .prepare("INSERT INTO subscriptions VALUES ('2027-03-10', 'ICE-70', 1, ?, ?, ?, ?, ?)")
    .run(
      TRIP,
      at('38:20'),
      JSON.stringify(MIRROR),
      '{"delay":12,"departurePlatform":"7"}',
      JSON.stringify({ departurePlatform: waiting })
    );
  old.close();

  const { phoneWith, runCycle } = await openAlertServer(t, dataDir);
  const phone = phoneWith('secret');
  const moved = (minutes: number) => changed(delayed(RUN.stopovers, minutes), 1, { platform: '7' });
  await runCycle(moved(13));
  assert.deepEqual(await phone.events(), [
    { ...waiting, tripId: TRIP, kind: 'departurePlatform', title: 'ICE 70 to Fulda' },
  ]);
  await phone.take();
  await runCycle(moved(17));
  assert.deepEqual(await phone.take(), ['Now 17 min late. Reaches Fulda at 14:37']);
  assert.equal(openAlertsFile(dataDir).prepare('SELECT kept_until % 86400000 FROM devices').pluck().get(), 0);
});
