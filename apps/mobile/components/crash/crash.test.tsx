import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DELAYED_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { trainName } from '@tjt/core/model/train';
import { at } from '@tjt/core/testing/journeys';
import { App } from '../../App';
import { openSheet, useOverlays } from '../../context/overlays';
import { reportError } from '../../services/reports/error-reports';
import { readTripIds } from '../../services/storage/journey-table';
import { dropUnusedHistories } from '../../services/storage/punctuality-table';
import { addDemoTrip, testServices } from '../../testing/services';

const mockRunList = jest.fn();

jest.mock('react-native-maps', () => jest.requireActual('../../testing/native-map'));
jest.mock('../../services/reports/error-reports');
jest.mock('../detail/RunList', () => ({ RunList: () => mockRunList() }));

beforeEach(() => {
  jest.useFakeTimers({ now: at('15:00') });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  useOverlays.setState(useOverlays.getInitialState());
});
afterEach(() => jest.useRealTimers());

const NAME = trainName(DELAYED_TRAIN);
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const hasCrashed = () => screen.queryByText('Something went wrong') !== null;

async function press(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

/** Starts the app on today's trip and a later one, after `sql` has damaged the first. */
async function openDamaged(sql?: string, { isOffline = false } = {}) {
  const before = await testServices();
  const id = await addDemoTrip(before, DELAYED_TRAIN);
  const otherId = await addDemoTrip(before, ON_TIME_TRAIN, '2027-03-12');
  await before.notes.write(id, 'Seat 61');
  if (sql) await before.database.execAsync(sql.replace('$id', `'${id}'`));

  const services = await testServices({ database: before.database });
  if (isOffline) jest.spyOn(services.api, 'getShape').mockRejectedValue(new Error('Offline'));
  await render(<App openServices={async () => services} />);
  const map = screen.queryByTestId('journey-map');
  if (map) await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  await settle();
  return { ...services, id, otherId, savedIds: async () => (await readTripIds(before.database)).sort() };
}

test('a sheet that crashes can be tried again or closed, and loses no trip', async () => {
  const { id, otherId, savedIds } = await openDamaged();
  const fault = new Error('A fault in the sheet');
  mockRunList.mockImplementation(() => {
    throw fault;
  });
  await act(() => openSheet({ kind: 'detail', tripId: id }));
  expect(hasCrashed()).toBe(true);
  expect(jest.mocked(reportError).mock.calls.at(-1)![0]).toBe(fault);
  await press('Close');
  expect(screen.getByText(/Next trip|Under way/)).toBeTruthy();

  await act(() => openSheet({ kind: 'detail', tripId: id }));
  mockRunList.mockReturnValue(null);
  await press('Try again');
  expect(hasCrashed()).toBe(false);
  expect(await savedIds()).toEqual([id, otherId].sort());
});

test('a trip that crashes the screens every time can be deleted, which brings them back', async () => {
  const { otherId, savedIds } = await openDamaged(
    `UPDATE trips SET trip = json_set(trip, '$.originName', 7, '$.remoteTripId', NULL, '$.trainType', 'EC') WHERE id = $id`
  );
  await press('Try again');
  expect(hasCrashed()).toBe(true);
  await press(`Delete EC ${DELAYED_TRAIN.trainNumber}`);
  await press('Delete trip');
  expect(screen.getByText(/Next trip|Under way/)).toBeTruthy();
  expect(await savedIds()).toEqual([otherId]);
});

test('a route that crashes the map can be reloaded, and the trip keeps its note', async () => {
  const { id, notes } = await openDamaged(
    `UPDATE routes SET segments = json_set(segments, '$[0].points', NULL) WHERE trip_id = $id`,
    { isOffline: true }
  );
  expect(hasCrashed()).toBe(true);
  await press(`Reload ${NAME}`);
  expect(screen.getByText('+12')).toBeTruthy();
  expect(await notes.read(id)).toBe('Seat 61');
});

test.each([
  `UPDATE trips SET stopovers = '[{"seq' WHERE id = $id`,
  `UPDATE trips SET stopovers = '[null, 1]' WHERE id = $id`,
  `UPDATE routes SET segments = '[{' WHERE trip_id = $id`,
  `INSERT OR REPLACE INTO settings VALUES ('mirrors', '{"')`,
])('damage to what can be fetched again mends itself: %s', async sql => {
  const { id, notes, routes } = await openDamaged(sql);
  expect(screen.getByText('+12')).toBeTruthy();
  expect(await notes.read(id)).toBe('Seat 61');
  expect(routes.get(id)?.length).toBeGreaterThan(5);
});

test.each([
  ['{"id', 'Delete', 1],
  ['{}', 'Not now', 2],
])('a trip saved as %s leaves the others usable, and goes only if asked to', async (text, answer, rowsLeft) => {
  const { database, savedIds } = await openDamaged(`UPDATE trips SET trip = '${text}' WHERE id = $id`);
  await dropUnusedHistories(database);
  expect(screen.getByText('A saved trip is damaged')).toBeTruthy();
  await press(answer);
  expect(screen.getByText(/Next trip|Under way/)).toBeTruthy();
  expect(await savedIds()).toHaveLength(rowsLeft);
});
