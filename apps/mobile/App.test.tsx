import { act, render, screen } from '@testing-library/react-native';
import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { at } from '@tjt/core/testing/journeys';
import { AppState } from 'react-native';
import { App } from './App';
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
