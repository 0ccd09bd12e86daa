import { tripState } from '@tjt/core/status/trip-state';
import { at, delayed, journeyOf, plannedStops } from '@tjt/core/testing/journeys';
import { curvedShape } from '@tjt/core/testing/tracks';
import { toIso } from '@tjt/core/time/instant';
import { memoryDatabase } from '../../testing/database';
import { testServices } from '../../testing/services';
import { readTripIds } from './journey-table';
import { MIGRATIONS } from './migrations';
import { readSetting } from './settings-table';

const NOTE = 'Wagen 9 🚆 "Platz" \u0000 \ud83d';
const stopovers = delayed(plannedStops(), 12);
const { trip } = journeyOf({ stopovers });
const segments = curvedShape(stopovers);

/** As release 0.1.0 wrote it, with one row that is damaged. */
async function formatOne() {
  const database = memoryDatabase();
  await MIGRATIONS[0](database);
  await database.execAsync('PRAGMA user_version = 1');
  const oldStops = stopovers.map(({ arrPlatform, canBoard, canAlight, ...stop }) => stop);
  const insert = (...values) => database.runAsync('INSERT INTO trips VALUES (?, ?, ?, ?, ?, ?, 0)', values);
  const time = toIso(at('13:00'));
  await insert(
    'trip',
    JSON.stringify({ ...trip, note: NOTE, notify: true }),
    'found',
    JSON.stringify(oldStops),
    time,
    time
  );
  await insert(
    'offline',
    JSON.stringify({ ...trip, id: 'offline', note: '', remoteTripId: null }),
    'pending',
    '[]',
    null,
    null
  );
  await insert('damaged', '{"id', 'found', '[{', time, time);
  await database.runAsync("INSERT INTO routes VALUES ('trip', ?)", [JSON.stringify(segments)]);
  await database.runAsync(`INSERT INTO settings VALUES ('shown-alerts', '["a"]')`, []);
  return database;
}

test('a database of format 1 opens whole', async () => {
  const { store, notes, routes, database } = await testServices({ database: await formatOne() });
  const journey = store.find('trip')!;
  expect([journey.trip, journey.stopovers]).toEqual([{ ...trip, notify: true }, stopovers]);
  expect(tripState(journey, at('13:05'))).toMatchObject({ status: 'live', arrival: { delayMin: 12 } });
  expect(store.find('offline')).toMatchObject({ match: 'pending', reading: null });
  expect([await notes.read('trip'), await notes.read('offline')]).toEqual([NOTE, '']);
  await routes.load('trip');
  expect(routes.get('trip')).toEqual(segments);
  expect((await readTripIds(database)).sort()).toEqual(['damaged', 'offline', 'trip']);
  expect(await readSetting(database, 'shown-alerts')).toEqual(['a']);
});

test('a migration that fails half way changes nothing, and the next start does it', async () => {
  const database = await formatOne();
  const { runAsync } = database;
  jest.spyOn(database, 'runAsync').mockImplementationOnce(runAsync).mockRejectedValueOnce(new Error('disk full'));
  await expect(testServices({ database })).rejects.toThrow('disk full');
  expect(await (await testServices({ database })).notes.read('trip')).toBe(NOTE);
});
