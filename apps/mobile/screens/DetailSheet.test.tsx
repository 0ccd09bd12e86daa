import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { choiceOf } from '@tjt/core/journey/create';
import type { Reading, Run } from '@tjt/core/model/run';
import { NoDataError, UnreachableError, type TrainDataApi } from '@tjt/core/model/train-data-api';
import { timetabledStops } from '@tjt/core/status/stopovers';
import { createDemoApi } from '@tjt/core/testing/demo-api';
import { at, delayed, NIGHT_TRAIN, plannedStops, readingOf, runOf } from '@tjt/core/testing/journeys';
import { MINUTE, SECOND, toIso } from '@tjt/core/time/instant';
import type { ReactNode } from 'react';
import { Notices } from '../components/ui/Notices';
import { ServicesProvider } from '../context/ServicesProvider';
import type { Services } from '../services/services';
import { testServices } from '../testing/services';
import { DetailSheet } from './DetailSheet';

jest.mock('../components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('../components/sheet/MapSheet', () => ({ MapSheet: ({ children }: { children: ReactNode }) => children }));

beforeEach(() => jest.useFakeTimers({ now: at('13:00') }));
afterEach(() => jest.useRealTimers());

const settle = () => act(() => jest.advanceTimersByTimeAsync(SECOND));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name })).then(settle);
const status = () => screen.getByTestId('trip-status');

/** A server that has these runs, each with its live data. */
function serverWith(runs: Run[], { clock = Date.now, said = {} as Partial<Reading> } = {}): TrainDataApi {
  return {
    ...createDemoApi(clock),
    lookupRun: async (_type, number) => runs.filter(run => run.trainNumber === number),
    async getLive(id) {
      const { stopovers } = runs.find(run => run.id === id)!;
      return { ...readingOf(stopovers, clock(), said), now: toIso(clock()) };
    },
  };
}

async function save({ store, sync }: Services, run: Run, from: number, to: number) {
  const planned = { ...run, stopovers: timetabledStops(run.stopovers) };
  const [{ id }] = await store.add([choiceOf({ run: planned, from, to })], 'manual');
  await sync.refresh(id);
  return id;
}

async function show(services: Services, tripId: string) {
  await render(
    <ServicesProvider open={async () => services}>
      <DetailSheet tripId={tripId} />
      <Notices />
    </ServicesProvider>
  );
  await settle();
}

const phoneOn = (api: TrainDataApi) => testServices({ api, clock: () => Date.now() });

async function showTrip(api: TrainDataApi, run: Run, from = 1, to = 3) {
  const services = await phoneOn(api);
  await show(services, await save(services, run, from, to));
}

test('earlier stops fold into one row, the train is marked in the list, and its messages are said once', async () => {
  const stopovers = plannedStops([
    ['stuttgart', null, '12:00'],
    ['mannheim', '12:40', '12:44'],
    ['frankfurt', '13:20', '13:26'],
    ['fulda', '14:20', '14:22'],
    ['hannover', '15:50', '15:53'],
    ['berlin', '17:30', null],
  ]);
  stopovers[0].remarks = ['No restaurant car'];
  const run = runOf(delayed(stopovers, 10));
  const messages = [{ header: 'No restaurant car', text: 'Drinks are sold in coach 8' }];
  await showTrip(serverWith([run], { said: { messages } }), run, 4, 5);
  expect(screen.getAllByTestId('run-stop')).toHaveLength(2);

  await press('4 earlier stops');
  expect(screen.getAllByTestId('run-stop')).toHaveLength(6);
  const marked = screen.getByLabelText(/^The train is on its way here/);
  expect(within(marked).getByText('Frankfurt(Main)Hbf')).toBeTruthy();
  expect(within(marked).getByTestId('train-mark')).toBe(screen.getByTestId('train-mark'));
  expect(screen.getByText('No restaurant car')).toBeTruthy();
  expect(screen.getByTestId('train-message')).toHaveTextContent(/Drinks are sold in coach 8/);
});

test('with no live source nothing is called live, and the switch says that no alert can come', async () => {
  const api = serverWith([runOf()]);
  const getServerInfo = async () => ({ ...(await api.getServerInfo())!, hasLiveSource: false });
  await showTrip({ ...api, getServerInfo }, runOf());
  expect(status()).toHaveTextContent('Scheduled');
  expect(screen.getByText('Was due to leave Mannheim Hbf 12:44, platform 2')).toBeTruthy();
  expect(screen.getByText('No notification can come: this server has no live data.')).toBeTruthy();
});

test('a source that is down is "No live data", and not "Offline"', async () => {
  await showTrip({ ...serverWith([runOf()]), getLive: () => Promise.reject(new NoDataError()) }, runOf());
  expect(screen.getByText('No live data')).toBeTruthy();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the offline banner gives the day of an update from yesterday, and a night train’s arrival has its day', async () => {
  jest.setSystemTime(at('18:42'));
  const run = runOf(delayed(plannedStops(NIGHT_TRAIN), 0));
  const server = serverWith([run]);
  const getLive = jest.fn(server.getLive);
  const services = await phoneOn({ ...server, getLive });
  const tripId = await save(services, run, 0, 4);

  getLive.mockRejectedValue(new UnreachableError());
  jest.setSystemTime(at('25:00'));
  await show(services, tripId);
  expect(screen.getByText('Offline — last updated 18:42, Wed 10 Mar')).toBeTruthy();
  expect(screen.getByTestId('board')).toHaveTextContent(/05:00.*Thu 11 Mar/);
  expect(status()).toHaveTextContent('Last known');

  jest.setSystemTime(at('40:00'));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(status()).toHaveTextContent('Was due');
  expect(screen.getByText('Offline — last updated 18:42, Wed 10 Mar')).toBeTruthy();
});

test('on a phone whose clock is 11 minutes fast, a fresh reading is live and places the train', async () => {
  const run = runOf(delayed(plannedStops(), 3));
  await showTrip(serverWith([run], { clock: () => Date.now() - 11 * MINUTE }), run);
  expect(status()).toHaveTextContent('Live');
  expect(screen.getByText('Updated 12:49')).toBeTruthy();
  expect(screen.getByTestId('train-mark')).toBeTruthy();
});

test('"I made it" puts the traveller on the train that seemed missed', async () => {
  const onwardStops = plannedStops([
    ['mannheim', null, '12:50'],
    ['koeln', '14:20', null],
  ]);
  const [first, onward] = [
    runOf(delayed(plannedStops(), 15)),
    runOf(delayed(onwardStops, 0), { id: 'onward', trainNumber: '71' }),
  ];
  const services = await phoneOn(serverWith([first, onward]));
  await save(services, first, 0, 1);
  await show(services, await save(services, onward, 0, 1));
  expect(screen.getByText('Change missed at Mannheim')).toBeTruthy();
  expect(status()).toHaveTextContent('Not boarded');

  await press('I made it');
  expect(status()).toHaveTextContent('Live');
  expect(screen.getByText('Left Mannheim Hbf 12:50, platform 1')).toBeTruthy();
});

test.each([
  ['Use the timetable', '14:20', 'Live'],
  ['Keep mine', '14:10', 'Scheduled'],
])('where the timetable has other times the detail asks, and "%s" is followed', async (answer, arrival, state) => {
  const run = runOf(delayed(plannedStops(), 0));
  const services = await phoneOn(serverWith([run]));
  const own = { plannedDeparture: toIso(at('12:34')), plannedArrival: toIso(at('14:10')) };
  const plan = { ...choiceOf({ run, from: 1, to: 3 }).plan, ...own };
  await show(services, (await services.store.add([{ plan, ride: null }], 'paste'))[0].id);
  expect(screen.getByText('The timetable has 12:44 – 14:20. You saved 12:34 – 14:10.')).toBeTruthy();

  await press(answer);
  expect(screen.queryByText(/The timetable has/)).toBeNull();
  expect(within(screen.getByTestId('board')).getByText(arrival)).toBeTruthy();
  expect(status()).toHaveTextContent(state);
});
