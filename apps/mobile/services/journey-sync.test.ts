import { DELAYED_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { at, DATE } from '@tjt/core/testing/journeys';
import { addDays } from '@tjt/core/time/berlin';
import { addDemoTrip, demoChoice, testServices } from '../testing/services';
import { OTHER_DAYS_PER_ROUND } from './journey-sync';

test("a round takes today's trips and some others, and the next round the rest", async () => {
  const { store, sync } = await testServices();
  for (let days = OTHER_DAYS_PER_ROUND + 3; days >= 0; days--) {
    await store.add(await demoChoice(ON_TIME_TRAIN, addDays(DATE, days)), 'manual');
  }
  const waiting = () => store.all.filter(({ syncedAt }) => syncedAt === null).map(({ trip }) => trip.boardingDate);

  await sync.refreshDue();
  expect(waiting()).toEqual([3, 2, 1].map(days => addDays(DATE, OTHER_DAYS_PER_ROUND + days)));
  await sync.refreshDue();
  expect(waiting()).toEqual([]);
});

describe('after a restart, with a later trip due', () => {
  async function restart() {
    const before = await testServices({ clock: () => at('01:00') });
    await addDemoTrip(before, ON_TIME_TRAIN);
    const id = await addDemoTrip(before, DELAYED_TRAIN, addDays(DATE, 5));
    const services = await testServices({ database: before.database });
    return { ...services, id, saved: before.store.find(id)!, getShape: jest.spyOn(services.api, 'getShape') };
  }

  test('a round neither downloads its route nor holds it, and does not lose it', async () => {
    const { store, sync, id, saved, getShape } = await restart();
    await sync.refreshDue();
    expect(store.find(id)!.syncedAt).not.toBe(saved.syncedAt);
    expect(store.find(id)!.segments).toEqual([]);
    expect(getShape).not.toHaveBeenCalledWith(saved.trip.remoteTripId);

    await sync.refresh(id);
    expect(getShape).toHaveBeenCalledWith(saved.trip.remoteTripId);
    expect(store.find(id)!.segments).toEqual(saved.segments);
  });

  test('picking it during its refresh still brings its route', async () => {
    const { store, sync, api, id, saved } = await restart();
    const { lookupRun } = api;
    jest.spyOn(api, 'lookupRun').mockImplementation((...train) => {
      void sync.refresh(id);
      return lookupRun(...train);
    });
    await sync.refreshDue();
    expect(store.hasRoute(id)).toBe(true);
    expect(store.find(id)!.segments).toEqual(saved.segments);
  });
});
