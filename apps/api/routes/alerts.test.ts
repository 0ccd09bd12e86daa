import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_SUBSCRIPTIONS } from '@tjt/core/model/alerts';
import { delayed } from '@tjt/core/testing/journeys';
import { HOUR } from '@tjt/core/time/instant';
import { MIRROR, openAlertServer, RUN, TRIP } from '../alerts/testing/alert-server.ts';
import { storedText } from '../alerts/testing/stored.ts';
import { REGISTRATIONS_PER_HOUR } from './alerts.ts';

test('an id is stored only as a hash, and nothing works without one', async t => {
  const { newPhone, phoneWith, dataDir } = await openAlertServer(t);
  const { anonId, subscribe } = await newPhone();
  await subscribe();
  assert.match(anonId, /^[\w-]{43}$/);
  assert.ok(!storedText(dataDir).includes(anonId));

  const stranger = phoneWith('unknown');
  const replies = [
    stranger.subscribe(),
    stranger.unsubscribe(),
    stranger.acknowledge([]),
    stranger.call('GET', '/events'),
  ];
  for (const reply of await Promise.all(replies)) assert.equal(reply.statusCode, 401);
});

test("one id can neither read nor change another's subscription", async t => {
  const { newPhone, runCycle } = await openAlertServer(t);
  const [owner, other] = [await newPhone(), await newPhone()];
  await owner.subscribe();
  await runCycle(delayed(RUN.stopovers, 12));
  const events = await owner.events();

  assert.deepEqual([await other.isActive(), await other.events()], [false, []]);
  await other.acknowledge(events);
  await other.subscribe({ ...MIRROR, trainNumber: '1' });
  await other.unsubscribe();
  assert.deepEqual([events.length, await owner.events()], [1, events]);
});

test('a note or a malformed field is refused by name, and not stored', async t => {
  const { newPhone, dataDir } = await openAlertServer(t);
  const phone = await newPhone();
  for (const change of [{ note: 'Seat 42' }, { trainType: 'RE' }, { destName: 'x'.repeat(201) }]) {
    const reply = await phone.subscribe({ ...MIRROR, ...change });
    assert.equal(reply.statusCode, 400);
    assert.match(reply.json().error, new RegExp(Object.keys(change)[0]));
  }
  assert.doesNotMatch(storedText(dataDir), /Seat|Mannheim/);
});

test('unsubscribing erases the trip and its events from the files', async t => {
  const { newPhone, runCycle, dataDir } = await openAlertServer(t);
  const phone = await newPhone();
  await phone.subscribe();
  await runCycle(delayed(RUN.stopovers, 12));
  assert.equal(await phone.isActive(), true);

  assert.deepEqual((await phone.unsubscribe()).json(), { tripId: TRIP, active: false });
  assert.deepEqual([await phone.isActive(), await phone.events()], [false, []]);
  assert.doesNotMatch(storedText(dataDir), new RegExp(`Fulda|Mannheim|ICE-70|${TRIP}`));
});

test('trips per id are limited, but those within the limit can still be edited', async t => {
  const phone = await (await openAlertServer(t)).newPhone();
  assert.match((await phone.subscribe({ ...MIRROR, boardingDate: '2031-01-01' })).json().error, /two years/);
  await phone.subscribe();
  for (let i = 1; i < MAX_SUBSCRIPTIONS; i++) await phone.subscribe(MIRROR, randomUUID());
  const refusal = await phone.subscribe(MIRROR, randomUUID());
  assert.deepEqual([refusal.statusCode, refusal.json().error], [409, 'At most 200 trips can have notifications on']);
  assert.equal((await phone.subscribe()).statusCode, 200);
});

test('registrations are limited for each client, also behind a proxy, and no address is kept', async t => {
  const { register, world, dataDir } = await openAlertServer(t);
  const statusFrom = async (client: string, remoteAddress = '127.0.0.1') =>
    (await register({ remoteAddress, headers: { 'x-forwarded-for': client } })).statusCode;
  for (let i = 0; i < REGISTRATIONS_PER_HOUR; i++) assert.equal(await statusFrom(`2001:db8::${i}`), 201);

  const refusal = await register({ headers: { 'x-forwarded-for': '2001:db8::ffff' } });
  assert.deepEqual([refusal.statusCode, refusal.json()], [429, { error: 'Too many requests from this address' }]);
  assert.ok(Number(refusal.headers['retry-after']) > 0);
  assert.equal(await statusFrom('[2001:db8::1]:4711'), 429);
  assert.equal(await statusFrom('192.0.2.1', '2001:db8::1'), 429, 'only a trusted proxy may name the client');
  assert.equal(await statusFrom('2001:db8:0:1::1'), 201);
  world.now += HOUR;
  assert.equal(await statusFrom('2001:db8::1'), 201);
  assert.doesNotMatch(storedText(dataDir) + world.log, /2001:db8/);
});
