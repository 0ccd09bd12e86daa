import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { DELAYED_TRAIN, MISSING_TRAIN, NIGHT_TRAIN, ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { demoHistory } from '@tjt/core/demo/history';
import type { ReactNode } from 'react';
import { ServicesProvider } from '../../context/ServicesProvider';
import { TYPING_PAUSE_MS, usePunctuality, useStoredPunctuality } from '../../hooks/punctuality/usePunctuality';
import { fetchHistory } from '../../services/punctuality';
import { addDemoTrip, testServices } from '../../testing/services';
import { PunctualityCard } from './PunctualityCard';
import { PunctualityLine } from './PunctualityLine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms = TYPING_PAUSE_MS) => act(() => jest.advanceTimersByTimeAsync(ms));

async function setUp() {
  const services = await testServices();
  const open = async () => services;
  return {
    services,
    getPunctuality: jest.spyOn(services.api, 'getPunctuality'),
    wrapper: ({ children }: { children: ReactNode }) => <ServicesProvider open={open}>{children}</ServicesProvider>,
    storedKeys: async () =>
      (await services.database.getAllAsync<{ train_key: string }>('SELECT * FROM punctuality')).map(r => r.train_key),
  };
}

test('typing a number asks once, and stores nothing', async () => {
  const { wrapper, getPunctuality, storedKeys } = await setUp();
  await render(<PunctualityCard train={{ trainType: 'ICE', trainNumber: '1' }} />, { wrapper });
  for (const trainNumber of ['10', '105']) {
    await pass(TYPING_PAUSE_MS / 2);
    await screen.rerender(<PunctualityCard train={{ trainType: 'ICE', trainNumber }} />);
  }
  expect(screen.getByText('Loading the history…')).toBeTruthy();
  expect(await screen.findByText('Often late')).toBeTruthy();
  expect(screen.getByText('9 min late on average')).toBeTruthy();
  expect(screen.getByText('Demo data')).toBeTruthy();
  expect(screen.getByLabelText(/^Average delay in minutes by month\. \w+ \d+: 6\.5; /)).toBeTruthy();
  expect(getPunctuality.mock.calls).toEqual([['ICE-105']]);
  expect(await storedKeys()).toEqual([]);
});

test('offline is not the empty state, and can be tried again', async () => {
  const { wrapper, getPunctuality } = await setUp();
  getPunctuality.mockRejectedValueOnce(new Error('offline'));
  await render(<PunctualityCard train={MISSING_TRAIN} />, { wrapper });
  const retry = await screen.findByText('Load history');
  expect(screen.queryByTestId('punctuality-empty')).toBeNull();
  await fireEvent.press(retry);
  expect(await screen.findByText('No history for ICE 9999')).toBeTruthy();
});

test("a saved trip's history shows offline", async () => {
  const { services, wrapper, getPunctuality } = await setUp();
  await addDemoTrip(services, NIGHT_TRAIN);
  await fetchHistory(services, 'NJ-403');
  getPunctuality.mockRejectedValue(new Error('offline'));
  await render(<PunctualityCard train={NIGHT_TRAIN} />, { wrapper });
  expect(await screen.findByText('Too few months for a trend')).toBeTruthy();
});

test('a history that 0.1.0 cached shows offline, and says that it leaves cancellations out', async () => {
  const { services, wrapper, getPunctuality } = await setUp();
  await addDemoTrip(services, NIGHT_TRAIN);
  const cached = `{"trainKey":"NJ-403","demo":true,"demoNamesake":false,"perStop":{},"loadedAt":"2024-11-02T09:00:00.000Z",
    "months":[{"month":"2024-10","avgDelayMin":3.5,"onTimeShare":0.8,"arrivals":310}]}`;
  await services.database.runAsync('INSERT INTO punctuality VALUES (?, ?)', ['NJ-403', cached]);
  getPunctuality.mockRejectedValue(new Error('offline'));
  await render(<PunctualityCard train={NIGHT_TRAIN} />, { wrapper });
  expect(await screen.findByText('80 % on time, not counting cancellations')).toBeTruthy();
});

test('the one-line form labels demo history', async () => {
  const { wrapper } = await setUp();
  await render(<PunctualityLine train={DELAYED_TRAIN} />, { wrapper });
  expect(await screen.findByText('Often late · 55 % on time · Demo data')).toBeTruthy();
});

test('the stored histories follow the saved trips, also after an outage', async () => {
  const { services, wrapper, getPunctuality, storedKeys } = await setUp();
  await renderHook(useStoredPunctuality, { wrapper });
  const id = await addDemoTrip(services, DELAYED_TRAIN);
  getPunctuality.mockRejectedValue(new Error('offline'));
  const otherId = await addDemoTrip(services, ON_TIME_TRAIN);
  await pass();
  expect(await storedKeys()).toEqual(['ICE-105']);

  getPunctuality.mockRestore();
  await services.sync.refresh(otherId);
  await services.store.remove(id);
  await fetchHistory(services, 'ICE-105');
  await pass();
  expect(await storedKeys()).toEqual(['ICE-577']);
});

test("a real train's history is labelled beside a demo train of its number, and kept from its stops", async () => {
  const { services, wrapper, getPunctuality } = await setUp();
  getPunctuality.mockResolvedValue({
    ...demoHistory(DELAYED_TRAIN, services.clock()),
    demo: false,
    demoNamesake: true,
  });
  await render(<PunctualityCard train={DELAYED_TRAIN} />, { wrapper });
  expect(await screen.findByText('This is the history of the real ICE 105, not of the demo train.')).toBeTruthy();

  const { result } = await renderHook(() => usePunctuality(DELAYED_TRAIN), { wrapper });
  await pass();
  await pass();
  expect(result.current.history?.perStop).toEqual({});
});

test('that also holds for a saved demo trip once the server has real data', async () => {
  const { services, wrapper, getPunctuality } = await setUp();
  await addDemoTrip(services, DELAYED_TRAIN);
  getPunctuality.mockResolvedValue({ ...demoHistory(DELAYED_TRAIN, services.clock()), demo: false });
  await render(<PunctualityCard train={DELAYED_TRAIN} />, { wrapper });
  expect(await screen.findByText(/not of the demo train/)).toBeTruthy();
});
