import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, cancelled, changed, delayed, NIGHT_TRAIN, plannedStops, runOf } from '@tjt/core/testing/journeys';
import { DAY } from '@tjt/core/time/instant';
import { openAlertsFile } from './alerts-file.ts';
import { cycleLength } from './schedule.ts';
import { MIRROR, openAlertServer, RUN, setEnv, TRIP } from './testing/alert-server.ts';
import { mirrorOn } from './testing/crowd.ts';
import { storedText } from './testing/stored.ts';

const late = (minutes: number) => delayed(RUN.stopovers, minutes);
const LATE_12 = 'Now 12 min late. Reaches Fulda at 14:32';

test('a cycle takes five minutes unless the setting says otherwise', () => {
  assert.deepEqual([cycleLength(''), cycleLength('0.5')], [300_000, 500]);
  assert.throws(() => cycleLength('5 min'), /TJT_ALERT_INTERVAL: give a number/);
});

test('a waiting request is answered as soon as a cycle finds something', { timeout: 20_000 }, async t => {
  setEnv(t, 'TJT_ALERT_INTERVAL', '0.05');
  const { newPhone, world } = await openAlertServer(t);
  const phone = await newPhone();
  await phone.subscribe();
  assert.deepEqual(await phone.events(0.1), []);
  setTimeout(() => (world.stopovers = late(12)), 100);
  const [event] = await phone.events(25);
  assert.deepEqual([event.title, event.body], ['ICE 70 to Fulda', LATE_12]);
});

test('an event waits until it is acknowledged, and is sent once across a restart', async t => {
  const first = await openAlertServer(t);
  const { anonId, subscribe, events } = await first.newPhone();
  await subscribe();
  await first.runCycle(late(12));
  const waiting = await events();
  await first.app.close();

  const second = await openAlertServer(t, first.dataDir);
  const phone = second.phoneWith(anonId);
  await second.runCycle(late(12));
  assert.deepEqual(await phone.events(), waiting);
  assert.deepEqual(await phone.take(), [LATE_12]);
  await second.runCycle(late(13));
  assert.deepEqual(await phone.take(), []);
});

test('only a newer event of its kind replaces an undelivered one, and a late acknowledgement spares it', async t => {
  const { newPhone, runCycle } = await openAlertServer(t);
  const phone = await newPhone();
  const moved = (minutes: number) => late(minutes).map(stop => ({ ...stop, platform: '2' }));
  await phone.subscribe();
  await runCycle(moved(5));
  const oldDelay = (await phone.events()).find(event => event.kind === 'delay')!;
  await runCycle(moved(12));
  assert.deepEqual((await phone.acknowledge([oldDelay])).json(), { acknowledged: 0 });
  assert.deepEqual(await phone.take(), ['Reaches Fulda on platform 2 instead of 4', LATE_12]);
});

test('each run is read once, and found by the server where its id is unknown or stale', async t => {
  const { newPhone, runCycle, reading } = await openAlertServer(t);
  const typed = { remoteTripId: null, originEva: null, originName: 'mannheim hbf', plannedArrival: null };
  const phones = [];
  for (const change of [{}, {}, { remoteTripId: 'stale' }, typed, { trainNumber: '1', remoteTripId: null }]) {
    phones.push(await newPhone());
    await phones.at(-1)!.subscribe({ ...MIRROR, ...change });
  }
  await runCycle(late(12));
  assert.deepEqual(reading.mock.calls.map(call => call.arguments[0]).sort(), ['run', 'stale']);
  assert.deepEqual(await Promise.all(phones.map(phone => phone.take())), [...Array(4).fill([LATE_12]), []]);
});

test('an edit repeats no alert', async t => {
  const { newPhone, runCycle } = await openAlertServer(t);
  const phone = await newPhone();
  const taken = [];
  for (const mirror of [{ ...MIRROR, remoteTripId: null }, MIRROR, mirrorOn(RUN, 0, 3), mirrorOn(RUN, 0, 4)]) {
    await phone.subscribe(mirror);
    await runCycle(late(12));
    taken.push(await phone.take());
  }
  assert.deepEqual(taken, [[LATE_12], [], [], []]);
});

test('no alert comes before the travel day, and a failing source spares the other trips', async t => {
  const { newPhone, runCycle, world, reading } = await openAlertServer(t);
  const [unlucky, phone] = [await newPhone(), await newPhone()];
  await unlucky.subscribe({ ...MIRROR, remoteTripId: 'broken' });
  await phone.subscribe();
  world.now = at('00:00') - 1;
  await runCycle(late(12));
  assert.deepEqual(await phone.events(), []);
  world.log.length = 0;

  world.now++;
  reading.mock.mockImplementationOnce(() => assert.fail('The source is down'));
  await runCycle();
  assert.deepEqual([await unlucky.take(), await phone.take(), world.log], [[], [LATE_12], ['failed']]);
});

test('a mirror is erased a day after arrival, and its id 30 days later', async t => {
  const { newPhone, runCycle, world, dataDir } = await openAlertServer(t);
  const phone = await newPhone();
  await phone.subscribe();
  const runAt = (now: number) => ((world.now = now), runCycle());

  await runAt(at('14:19') + DAY);
  assert.match(storedText(dataDir), /Fulda/);
  await runAt(at('14:20') + DAY);
  assert.doesNotMatch(storedText(dataDir), /Fulda|ICE-70/);
  assert.equal((await phone.subscribe()).json().active, false);
  const keptUntil = openAlertsFile(dataDir).prepare('SELECT kept_until FROM devices').pluck().get();
  assert.equal(keptUntil % DAY, 0, 'it gives away no arrival');
  await runAt(at('14:20') + 32 * DAY);
  assert.equal((await phone.subscribe()).statusCode, 401);
});

test('starting rewrites the file, so that no stray copy of an erased row survives', async t => {
  const { app, newPhone, dataDir } = await openAlertServer(t);
  await (await newPhone()).subscribe();
  await app.close();
  openAlertsFile(dataDir).exec('PRAGMA secure_delete = OFF; DELETE FROM subscriptions WHERE device > 0').close();
  assert.match(storedText(dataDir), /Fulda/);
  await openAlertServer(t, dataDir);
  assert.doesNotMatch(storedText(dataDir), /Fulda/);
});

test("a newer release's file is refused", async t => {
  const { app, dataDir } = await openAlertServer(t);
  await app.close();
  openAlertsFile(dataDir).exec('PRAGMA user_version = 99').close();
  assert.throws(() => openAlertsFile(dataDir), /alerts.sqlite: a newer release wrote this file/);
});

test('a phone that was closed hears only what is still true and of use, the gravest last', async t => {
  const { newPhone, runCycle, world } = await openAlertServer(t);
  const phones = [await newPhone(), await newPhone(), await newPhone(), await newPhone()];
  for (const phone of phones) await phone.subscribe();
  const moved = (minutes: number) => changed(late(minutes), 1, { platform: '7' });
  const PLATFORM = 'Leaves Mannheim Hbf on platform 7 instead of 2';

  await runCycle(moved(25));
  world.stopovers = moved(27);
  assert.deepEqual(await phones[0].take(), ['Now 27 min late. Reaches Fulda at 14:47', PLATFORM]);

  await runCycle(cancelled(moved(25), [0, 1, 2, 3, 4]));
  assert.deepEqual(await phones[1].take(), ['Train cancelled']);

  await runCycle(moved(25));
  const withdrawn = 'Cancellation withdrawn for Mannheim Hbf, Frankfurt(Main)Hbf, Fulda';
  assert.deepEqual(await phones[2].take(), ['Now 25 min late. Reaches Fulda at 14:45', PLATFORM, withdrawn]);

  world.now = at('18:00');
  assert.deepEqual(await phones[3].take(), []);
});

test('a platform is of no use once the train has left it', async t => {
  const { newPhone, runCycle, world } = await openAlertServer(t);
  const phone = await newPhone();
  await phone.subscribe();
  await runCycle(changed(late(12), 1, { platform: '7' }));
  world.now = at('13:00');
  assert.deepEqual(await phone.take(), [LATE_12]);
});

test('a night train that is boarded after midnight has its alerts the evening before', async t => {
  const { newPhone, runCycle, world } = await openAlertServer(t);
  const night = plannedStops(NIGHT_TRAIN);
  const phone = await newPhone();
  await phone.subscribe(mirrorOn(runOf(night), 3, 4));
  world.now = at('23:30');
  await runCycle(cancelled(night, [0, 1, 2, 3, 4]));
  assert.deepEqual(await phone.take(), ['Train cancelled']);
});

test('an alert is worded when it is collected, in the language asked for, and none is stored', async t => {
  const { app, newPhone, runCycle, dataDir } = await openAlertServer(t);
  const phone = await newPhone();
  await phone.subscribe();
  await runCycle(late(12));
  const headers = { authorization: `Bearer ${phone.anonId}`, 'accept-language': 'fr, de-DE;q=0.8, en;q=0.5' };
  const { events, tripIds } = (await app.inject({ url: '/alerts/events', headers })).json();
  assert.deepEqual(
    [events[0].title, events[0].body],
    ['ICE 70 nach Fulda', 'Jetzt 12 Min. später. Ankunft in Fulda um 14:32']
  );
  assert.deepEqual(tripIds, [TRIP]);
  assert.doesNotMatch(storedText(dataDir), /später|min late|de-DE/);
  assert.deepEqual(await phone.take(), [LATE_12]);
});
