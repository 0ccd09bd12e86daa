import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { at, DATE } from '@tjt/core/testing/journeys';
import { addDays } from '@tjt/core/time/berlin';
import { AppState } from 'react-native';
import { App } from './App';
import { useOverlays } from './context/overlays';
import { addDemoTrip, testServices } from './testing/services';

jest.mock('./components/map/JourneyMap', () => ({ JourneyMap: () => null }));

beforeEach(() => jest.useFakeTimers({ now: at('15:00') }));
afterEach(() => jest.useRealTimers());

const pass = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

async function moveTo(state: 'active' | 'background') {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

test('the sheet follows the trip each minute while the app is in front, and rests in the background', async () => {
  const services = await testServices({ clock: () => Date.now() });
  await addDemoTrip(services, DELAYED_TRAIN);
  await render(<App openServices={async () => services} />);
  expect(await screen.findByText('Updated 15:00')).toBeTruthy();
  expect(screen.getByText('+12')).toBeTruthy();

  await pass(3);
  expect(screen.getByText('Updated 15:03')).toBeTruthy();

  const getLive = jest.spyOn(services.api, 'getLive');
  await moveTo('background');
  await pass(20);
  expect(getLive).not.toHaveBeenCalled();
  await moveTo('active');
  expect(await screen.findByText('Updated 15:23')).toBeTruthy();
});

test('a distant trip, which the first map does without, keeps its alerts and is not taken for damaged', async () => {
  const before = await testServices({ clock: () => Date.now() });
  await addDemoTrip(before, DELAYED_TRAIN, addDays(DATE, 1));
  const distant = await addDemoTrip(before, DELAYED_TRAIN, addDays(DATE, 30));
  await before.mirrors.setNotify(distant, true);
  await before.mirrors.reconcile();

  const services = await testServices({ clock: () => Date.now(), database: before.database, push: before.push });
  const unsubscribe = jest.spyOn(services.push, 'unsubscribe');
  expect(services.store.find(distant)).toBeUndefined();
  await render(<App openServices={async () => services} />);
  await pass(1);
  expect(services.store.find(distant)!.trip.notify).toBe(true);
  expect(services.mirrors.hasSubscriptions).toBe(true);
  expect(unsubscribe).not.toHaveBeenCalled();
  expect(useOverlays.getState().question).toBeNull();
});

test('Trips is built unseen, a row in each long pause, and is there when its tab is tapped', async () => {
  const waiting = new Set<IdleRequestCallback>();
  Object.assign(globalThis, {
    requestIdleCallback: step => waiting.add(step) && step,
    cancelIdleCallback: step => waiting.delete(step),
  });
  const pause = (ms: number) =>
    act(async () => [...waiting].forEach(step => waiting.delete(step) && step({ timeRemaining: () => ms } as any)));
  const built = () => screen.queryAllByTestId('trip-row', { includeHiddenElements: true }).length;

  const services = await testServices({ clock: () => Date.now() });
  for (const days of [0, 1, 2]) await addDemoTrip(services, DELAYED_TRAIN, addDays(DATE, days));
  await render(<App openServices={async () => services} />);
  await pass(0.1);
  const counts = [];
  for (const ms of [50, 50, 10, 50]) {
    await pause(ms);
    counts.push(built());
  }
  expect(counts).toEqual([0, 1, 1, 2]);
  expect(screen.queryByTestId('trip-row')).toBeNull();

  await fireEvent.press(screen.getByLabelText('Trips'));
  expect(await screen.findAllByTestId('trip-row')).toHaveLength(3);
});
