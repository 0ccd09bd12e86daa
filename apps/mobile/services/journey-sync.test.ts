import { DELAYED_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { NoDataError, UnreachableError } from '@tjt/core/model/train-data-api';
import { tripState } from '@tjt/core/status/trip-state';
import { createDemoApi } from '@tjt/core/testing/demo-api';
import { at, DATE } from '@tjt/core/testing/journeys';
import { addDays } from '@tjt/core/time/berlin';
import { DAY, MINUTE } from '@tjt/core/time/instant';
import { addDemoTrip, demoChoice, testServices } from '../testing/services';
import { OTHER_DAYS_PER_ROUND } from './journey-sync';

test("a round takes today's trips and some others, and the next round the rest", async () => {
  const { store, sync } = await testServices();
  for (let days = OTHER_DAYS_PER_ROUND + 3; days >= 0; days--) {
    await store.add([await demoChoice(ON_TIME_TRAIN, addDays(DATE, days))], 'manual');
  }
  const waiting = () => store.all.filter(({ syncedAt }) => syncedAt === null).map(({ trip }) => trip.boardingDate);

  await sync.refreshDue();
  expect(waiting()).toEqual([3, 2, 1].map(days => addDays(DATE, OTHER_DAYS_PER_ROUND + days)));
  await sync.refreshDue();
  expect(waiting()).toEqual([]);
});

test('answers without news reach the screens once, at the end of their round', async () => {
  let now = at('15:00');
  const services = await testServices({ clock: () => now });
  const { store, sync } = services;
  for (const days of [5, 6, 7]) await addDemoTrip(services, ON_TIME_TRAIN, addDays(DATE, days));
  const draw = jest.fn();
  store.state.subscribe(draw);

  now = at('22:00');
  await sync.refreshDue();
  expect(draw).toHaveBeenCalledTimes(1);
  expect(store.state.getState().journeys.map(({ syncedAt }) => Date.parse(syncedAt!))).toEqual([now, now, now]);
});

test('a start reads the next and the last trip, and then all, in the order of saving', async () => {
  const before = await testServices();
  for (const days of [40, -60, 20, -30, 21]) await addDemoTrip(before, ON_TIME_TRAIN, addDays(DATE, days));

  const { store } = await testServices({ database: before.database });
  expect(store.state.getState()).toMatchObject({ isComplete: false, journeys: before.store.all.slice(2) });
  const near = store.all;
  await store.loadAll();
  expect(store.state.getState()).toMatchObject({ isComplete: true, journeys: before.store.all });
  expect(store.all[2]).toBe(near[0]);
});

test('a trip that has not been read yet is not saved twice', async () => {
  const before = await testServices();
  for (const days of [5, 40]) await addDemoTrip(before, ON_TIME_TRAIN, addDays(DATE, days));
  const { store } = await testServices({ database: before.database });
  expect(await store.add([await demoChoice(ON_TIME_TRAIN, addDays(DATE, 40))], 'manual')).toMatchObject([
    { isNew: false },
  ]);
});

test('a distant trip keeps its stops over a restart, and fetches them again if they are damaged', async () => {
  const before = await testServices();
  const next = await addDemoTrip(before, ON_TIME_TRAIN, addDays(DATE, 5));
  const whole = await addDemoTrip(before, ON_TIME_TRAIN, addDays(DATE, 15));
  const damaged = await addDemoTrip(before, ON_TIME_TRAIN, addDays(DATE, 16));
  await before.database.runAsync(`UPDATE trips SET stopovers = '[null, 1]' WHERE id = ?`, [damaged]);

  const { store, sync, clock } = await testServices({ database: before.database });
  expect(store.find(next)).toEqual(before.store.find(next));
  await store.loadAll();
  expect(store.find(whole)).toEqual(before.store.find(whole));
  expect(tripState(store.find(damaged)!, clock(), store.all)).toMatchObject({ status: 'scheduled', stops: [] });
  await sync.refresh(damaged);
  expect(store.find(damaged)).toEqual(before.store.find(damaged));
});

test('a past trip that the timetable has dropped keeps its stops, however soon after the start it is asked for', async () => {
  const before = await testServices();
  const id = await addDemoTrip(before, DELAYED_TRAIN);
  const later = { database: before.database, clock: () => at('15:00') + 30 * DAY };
  const { sync, api } = await testServices(later);
  jest.spyOn(api, 'lookupRun').mockResolvedValue([]);
  await sync.refresh(id);

  const { store } = await testServices(later);
  await store.loadAll();
  expect(store.find(id)!.stopovers).toEqual(before.store.find(id)!.stopovers);
});

test('a round neither downloads a stored route nor holds it; a look at the trip renews it once', async () => {
  const before = await testServices({ clock: () => at('01:00') });
  await addDemoTrip(before, ON_TIME_TRAIN);
  const id = await addDemoTrip(before, DELAYED_TRAIN, addDays(DATE, 5));
  const { trip, syncedAt } = before.store.find(id)!;
  const { store, routes, sync, api } = await testServices({ database: before.database });
  const getShape = jest.spyOn(api, 'getShape');
  const downloads = () => getShape.mock.calls.filter(([runId]) => runId === trip.remoteTripId).length;

  await sync.refreshDue();
  expect(store.find(id)!.syncedAt).not.toBe(syncedAt);
  expect([routes.get(id), downloads()]).toEqual([undefined, 0]);

  await routes.load(id);
  const stored = routes.get(id);
  await sync.refresh(id);
  await sync.refresh(id);
  expect(downloads()).toBe(1);
  expect(routes.get(id)).toBe(stored);
});

test('an unchanged reading writes no stops', async () => {
  let now = at('15:00');
  const services = await testServices({ clock: () => now });
  const id = await addDemoTrip(services, DELAYED_TRAIN);
  const { stopovers } = services.store.find(id)!;
  const write = jest.spyOn(services.database, 'runAsync');
  now += MINUTE;
  await services.sync.refresh(id);
  expect(services.store.find(id)!.stopovers).toBe(stopovers);
  expect(write.mock.calls.map(([sql]) => sql)).toEqual(['UPDATE trips SET reading = ?,synced_at = ? WHERE id = ?']);
});

test('only an unreachable server is offline; a source that is down still leaves the route', async () => {
  const services = await testServices();
  const getLive = jest.spyOn(services.api, 'getLive').mockRejectedValue(new NoDataError());
  const id = await addDemoTrip(services, DELAYED_TRAIN);
  await services.routes.load(id);
  expect(services.sync.state.getState()).toEqual({ isOffline: false, hasFailed: false });
  expect(services.routes.get(id)!.length).toBeGreaterThan(5);

  getLive.mockRejectedValue(new UnreachableError());
  await services.sync.refresh(id);
  expect(services.sync.state.getState()).toEqual({ isOffline: true, hasFailed: false });
});

test('a full disk is logged and told as what it is', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { store, sync, database } = await testServices();
  const [{ id }] = await store.add([await demoChoice(DELAYED_TRAIN)], 'manual');
  await database.execAsync('PRAGMA query_only = ON');
  await sync.refresh(id);
  expect(sync.state.getState()).toEqual({ isOffline: false, hasFailed: true });
  expect(logged).toHaveBeenCalledWith('Could not refresh a trip', expect.objectContaining({ code: 'SQLITE_READONLY' }));
});

test.each([11, -11])('with the phone %i minutes fast, the app goes by the server’s clock', async minutes => {
  let error = minutes * MINUTE;
  const services = await testServices({ clock: () => at('15:00') + error, api: createDemoApi(() => at('15:00')) });
  const id = await addDemoTrip(services, DELAYED_TRAIN);
  const { status, dot } = tripState(services.store.find(id)!, services.clock());
  expect([services.clock(), status, dot?.end]).toEqual([at('15:00'), 'live', at('15:10')]);

  error = 0;
  await services.sync.refresh(id);
  expect(services.serverClock.offset).toBe(0);
});
