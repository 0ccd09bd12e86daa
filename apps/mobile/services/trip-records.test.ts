import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { addDemoTrip, demoChoice, testServices } from '../testing/services';
import { mergeRecords, readRecord, restoreRecord } from './trip-records';

async function savedTrip() {
  const services = await testServices();
  const id = await addDemoTrip(services, DELAYED_TRAIN);
  await services.notes.write(id, 'Coach 9');
  await services.mirrors.setNotify(id, true);
  const record = (await readRecord(services, id))!;
  expect(record.route?.length).toBeGreaterThan(5);
  const afterRestart = async (tripId: string) =>
    readRecord(await testServices({ database: services.database }), tripId);
  return { services, id, record, afterRestart };
}

test('a deletion is undone with the note, the route and the alerts', async () => {
  const { services, id, record, afterRestart } = await savedTrip();
  await services.store.remove(id);
  await restoreRecord(services, record);
  expect(await afterRestart(id)).toEqual(record);
});

test('a trip without a run takes the run, route, note and alerts of its twin', async () => {
  const { services, id, record, afterRestart } = await savedTrip();
  const { plan } = await demoChoice(DELAYED_TRAIN);
  const [twin] = await services.store.add(
    [{ plan: { ...plan, destEva: null, destName: 'Bern' }, ride: null }],
    'manual'
  );
  await services.notes.write(twin.id, 'Seat 41');

  await mergeRecords(services, twin.id, id);
  expect(await afterRestart(id)).toBeNull();
  expect(await afterRestart(twin.id)).toEqual({
    journey: { ...record.journey, trip: { ...record.journey.trip, id: twin.id } },
    note: 'Seat 41\nCoach 9',
    route: record.route,
  });
});
