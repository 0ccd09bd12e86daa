import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { at } from '@tjt/core/testing/journeys';
import { SECOND } from '@tjt/core/time/instant';
import { App } from '../App';
import { nativeMap } from '../testing/native-map';
import { addDemoTrip, testServices } from '../testing/services';

const mockSheetCommit = jest.fn();

jest.mock('react-native-maps', () => jest.requireActual('../testing/native-map'));
// The real sheet, inside a profiler that reports a render of anything in it.
jest.mock('../components/sheet/HomeSheet', () => {
  const { Profiler } = jest.requireActual('react');
  const sheet = jest.requireActual('../components/sheet/HomeSheet');
  const HomeSheet = (props: object) => (
    <Profiler id="sheet" onRender={mockSheetCommit}>
      <sheet.HomeSheet {...props} />
    </Profiler>
  );
  return { ...sheet, HomeSheet };
});

beforeEach(() => jest.useFakeTimers({ now: at('15:00') }));
afterEach(() => jest.useRealTimers());

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const dotLatitude = () => screen.getByTestId('train-dot').props.coordinate.latitude;

async function openMap() {
  const services = await testServices({ clock: () => Date.now() });
  await addDemoTrip(services, ON_TIME_TRAIN);
  await render(<App openServices={async () => services} />);
  await fireEvent(await screen.findByTestId('journey-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await pass(5 * SECOND);
}

test('the dot moves without rendering the map, its polylines or the sheet', async () => {
  await openMap();
  const before = dotLatitude();
  const renders = [nativeMap.renderMap, nativeMap.renderPolyline, mockSheetCommit];
  for (const rendered of renders) {
    expect(rendered).toHaveBeenCalled();
    rendered.mockClear();
  }

  await pass(45 * SECOND);
  expect(dotLatitude()).toBeLessThan(before);
  for (const rendered of renders) expect(rendered).not.toHaveBeenCalled();

  // The next minute renews the sheet's countdown and reading, and still no line.
  await pass(20 * SECOND);
  expect(mockSheetCommit).toHaveBeenCalled();
  expect(nativeMap.renderPolyline).not.toHaveBeenCalled();
});

test('the native map stays attached behind the Trips tab', async () => {
  await openMap();
  await fireEvent.press(screen.getByLabelText('Trips'));
  await screen.findByRole('heading', { name: 'Trips' });

  const hosts = [];
  for (let view = screen.getByTestId('native-map', { includeHiddenElements: true }); view; view = view.parent!) {
    hosts.push(view.type);
  }
  expect(hosts).not.toContain('RNSScreen');
});
