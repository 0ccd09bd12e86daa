import { renderHook, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { useInputGuard } from '../../context/interrupt';
import { openSheet, removeSheet, useOverlays } from '../../context/overlays';
import { ServicesContext } from '../../context/ServicesContext';
import { ios, resetIos } from '../../widgets/testing/native-widgets';
import { phoneWith } from '../../widgets/testing/phone';
import { useGlances } from './useGlances';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const LINK = 'trainjourneytracker://trip/trip';
const sheet = () => useOverlays.getState().sheet;
const follow = url => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });

function setAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

async function openApp() {
  const { services } = await phoneWith();
  await renderHook(useGlances, { wrapper: props => <ServicesContext value={services} {...props} /> });
  await waitFor(() => expect(ios.activities).toHaveLength(1));
  return services;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  resetIos();
  removeSheet();
});

test('a deleted trip leaves the widget and the lock screen', async () => {
  const { store } = await openApp();
  await store.remove('trip');
  await waitFor(() => expect(ios.activities[0].state).toBe('dismissed'));
  expect(ios.timelines.at(-1)).toMatchObject([{ props: { content: { title: 'No upcoming trips' } } }]);
});

test('coming back to the app restarts an activity that has gone', async () => {
  await openApp();
  ios.activities[0].state = 'dismissed';
  setAppState('background');
  setAppState('active');
  await waitFor(() => expect(ios.activities).toHaveLength(2));
});

test('a tap that starts the app opens the trip', async () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(LINK);
  await openApp();
  expect(sheet()).toEqual({ kind: 'detail', tripId: 'trip' });
});

test("the share extension's link and a link to a deleted trip open nothing", async () => {
  await openApp();
  follow('trainjourneytracker://dataUrl=trainjourneytrackerShareKey#file');
  expect(Linking.clearInitialURL).not.toHaveBeenCalled();
  follow('trainjourneytracker://trip/gone');
  expect(sheet()).toBeNull();
});

test('a tap asks before it replaces a form', async () => {
  await openApp();
  openSheet({ kind: 'add' });
  await renderHook(() => useInputGuard(true));
  follow(LINK);
  expect(sheet()).toEqual({ kind: 'add' });
  useOverlays.getState().question.answer(true);
  await waitFor(() => expect(sheet()).toEqual({ kind: 'detail', tripId: 'trip' }));
});
