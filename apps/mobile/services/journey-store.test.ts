import { DELAYED_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { editJourney } from '@tjt/core/journey/create';
import { addDemoTrip, demoChoice, testServices } from '../testing/services';
import { NewerDatabaseError } from './storage/database';

test('trips, stops, routes and notes are whole after a restart', async () => {
  const before = await testServices();
  const id = await addDemoTrip(before, DELAYED_TRAIN);
  await before.notes.write(id, `'); DROP TABLE trips;`);

  const after = await testServices({ database: before.database });
  await after.routes.load(id);
  expect(after.store.all).toEqual(before.store.all);
  expect(after.routes.get(id)!.length).toBeGreaterThan(5);
  expect(await after.notes.read(id)).toBe(`'); DROP TABLE trips;`);
});

test('a database from a newer version is refused and left alone', async () => {
  const services = await testServices();
  await addDemoTrip(services, DELAYED_TRAIN);
  await services.database.execAsync('PRAGMA user_version = 99');
  await expect(testServices({ database: services.database })).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await services.database.getAllAsync('SELECT id FROM trips')).toHaveLength(1);
});

test('two quick saves of one trip keep one', async () => {
  const { store } = await testServices();
  const choice = await demoChoice(DELAYED_TRAIN);
  const saved = await Promise.all([store.add([choice], 'manual'), store.add([choice], 'paste')]);
  expect(saved.flat().map(({ isNew }) => isNew)).toEqual([true, false]);
  expect(store.all).toHaveLength(1);
});

test("a ticket's trips reach the screens at once, and one that is on it twice is saved once", async () => {
  const { store } = await testServices();
  await store.loadAll();
  const draw = jest.fn();
  store.state.subscribe(draw);
  const choices = await Promise.all([DELAYED_TRAIN, ON_TIME_TRAIN, DELAYED_TRAIN].map(train => demoChoice(train)));
  const saved = await store.add(choices, 'pdf');
  expect(saved.map(({ isNew }) => isNew)).toEqual([true, true, false]);
  expect(draw.mock.calls.map(([{ journeys }]) => journeys.length)).toEqual([2]);
});

test('a save that fails is not shown as saved', async () => {
  const { store, database } = await testServices();
  await database.execAsync('PRAGMA query_only = ON');
  await expect(store.add([await demoChoice(DELAYED_TRAIN)], 'manual')).rejects.toMatchObject({
    code: 'SQLITE_READONLY',
  });
  expect(store.all).toEqual([]);

  await database.execAsync('PRAGMA query_only = OFF');
  await store.add([await demoChoice(DELAYED_TRAIN)], 'manual');
  expect(store.all).toHaveLength(1);
});

describe('while the server is being asked', () => {
  async function during(change: (services, id: string) => Promise<void>) {
    const services = await testServices();
    const id = await addDemoTrip(services, DELAYED_TRAIN);
    await services.routes.load(id);
    const { getLive } = services.api;
    jest.spyOn(services.api, 'getLive').mockImplementationOnce(async runId => {
      await change(services, id);
      return getLive(runId);
    });
    await services.sync.refresh(id);
    return { ...services, journey: services.store.find(id)! };
  }

  test('a flip of the alert switch is kept', async () => {
    const { journey } = await during(({ mirrors }, id) => mirrors.setNotify(id, true));
    expect(journey.trip.notify).toBe(true);
  });

  test('an edit wins, and gets its own reading', async () => {
    const choice = await demoChoice(ON_TIME_TRAIN);
    const { journey, routes } = await during(({ store }, id) => store.update(id, j => editJourney(j, choice)));
    expect(journey.trip.trainNumber).toBe(ON_TIME_TRAIN.trainNumber);
    expect(routes.get(journey.trip.id)![0].fromEva).toBe(journey.trip.originEva);
    expect(journey.reading).not.toBeNull();
  });

  test('a deleted trip stays deleted, with its route', async () => {
    const { store, database } = await during(({ store }, id) => store.remove(id));
    expect(store.all).toEqual([]);
    expect(await database.getAllAsync('SELECT id FROM trips UNION SELECT trip_id FROM routes')).toEqual([]);
  });

  test('a lost network is not forgotten when the answer comes', async () => {
    const { sync } = await during(async ({ sync }) => sync.noteDisconnect());
    expect(sync.state.getState().isOffline).toBe(true);
    await sync.refreshDue();
    expect(sync.state.getState().isOffline).toBe(false);
  });
});
