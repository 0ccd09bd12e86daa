import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ON_TIME_TRAIN } from '@tjt/core/demo/fixtures';
import { at } from '@tjt/core/testing/journeys';
import { SECOND } from '@tjt/core/time/instant';
import * as Location from 'expo-location';
import { StyleSheet } from 'react-native';
import { App } from '../App';
import { releaseCamera } from '../context/camera';
import { goToMap, navigationRef } from '../context/navigation';
import { closeSheet, openSheet, useMapCover } from '../context/overlays';
import { nativeMap } from '../testing/native-map';
import { addDemoTrip, testServices } from '../testing/services';

const HIDDEN_TOO = { includeHiddenElements: true };
const mockSheetCommit = jest.fn();

jest.mock('react-native-maps', () => jest.requireActual('../testing/native-map'));
jest.mock('expo-location');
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
  const tripId = await addDemoTrip(services, ON_TIME_TRAIN);
  await render(<App openServices={async () => services} />);
  await fireEvent(await screen.findByTestId('journey-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await pass(5 * SECOND);
  return tripId;
}

test('the dot moves without rendering the map, its polylines or the sheet', async () => {
  await openMap();
  const before = dotLatitude();
  const renders = [nativeMap.renderMap, nativeMap.renderPolyline, mockSheetCommit];
  for (const rendered of renders) {
    expect(rendered).toHaveBeenCalled();
    rendered.mockClear();
  }

  await pass(20 * SECOND);
  expect(dotLatitude()).toBeLessThan(before);
  for (const rendered of renders) expect(rendered).not.toHaveBeenCalled();

  // The next minute renews the sheet's countdown and reading, and still no line.
  await pass(45 * SECOND);
  expect(mockSheetCommit).toHaveBeenCalled();
  expect(nativeMap.renderPolyline).not.toHaveBeenCalled();
});

/** What decides where Fabric mounts the native map: each ancestor's place, display and flattening. */
function mounting() {
  const ancestors = [];
  for (let view = screen.getByTestId('native-map', HIDDEN_TOO); view.parent; view = view.parent) {
    const { display, zIndex, opacity, transform, pointerEvents } = StyleSheet.flatten(view.props.style) ?? {};
    const { collapsable, 'aria-hidden': isHidden, importantForAccessibility, accessibilityElementsHidden } = view.props;
    const flattening = [opacity, transform, pointerEvents, view.props.pointerEvents];
    const hiding = [isHidden, importantForAccessibility, accessibilityElementsHidden];
    const index = view.parent.children.indexOf(view);
    ancestors.push({ index, display, zIndex, flattening: collapsable === false ? 'never' : [flattening, hiding] });
  }
  return ancestors;
}

test('no tab or sheet changes how the map is mounted, and screen readers skip it while it is covered', async () => {
  const tripId = await openMap();
  const map = screen.getByTestId('native-map');
  const first = mounting();
  const steps: [() => unknown, boolean][] = [
    [() => openSheet({ kind: 'detail', tripId }), true],
    [() => useMapCover.setState({ isFull: true }), false],
    [() => openSheet({ kind: 'about' }), false],
    [closeSheet, true],
    [() => navigationRef.navigate('Trips'), false],
    [() => openSheet({ kind: 'detail', tripId }), true],
    [closeSheet, false],
    [goToMap, true],
  ];
  for (const [step, isReadOut] of steps) {
    await act(step);
    await pass(SECOND);
    expect(screen.getByTestId('native-map', HIDDEN_TOO)).toBe(map);
    expect(mounting()).toEqual(first);
    expect([`${step}`, screen.queryByLabelText(/^Map of/) !== null]).toEqual([`${step}`, isReadOut]);
  }
});

test('a tap in Trips takes the camera back to the trip that is already on the map', async () => {
  await openMap();
  await act(releaseCamera);
  await fireEvent.press(screen.getByLabelText('Trips'));
  jest.clearAllMocks();
  await fireEvent.press(await screen.findByTestId('trip-row'));
  expect([...nativeMap.setCamera.mock.calls, ...nativeMap.animateCamera.mock.calls]).toHaveLength(1);
});

test('the user is shown on request and moves, until dismissed or no longer permitted', async () => {
  const allow = (granted: boolean) => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted } as any);
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted } as any);
  };
  const remove = jest.fn();
  const watch = jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const moveTo = (latitude: number) =>
    act(() => watch.mock.lastCall![1]({ coords: { latitude, longitude: 9 } } as any));
  const marker = () => screen.queryByTestId('user-location');
  const press = async (label: string) => {
    await fireEvent.press(screen.getByLabelText(label));
    await pass(SECOND);
  };
  allow(true);
  await openMap();
  expect(watch).not.toHaveBeenCalled();

  await press('Locate me');
  await moveTo(50);
  await moveTo(51);
  expect(marker()!.props.coordinate).toEqual({ latitude: 51, longitude: 9 });
  await press('Hide my location');
  expect(marker()).toBeNull();
  expect(remove).toHaveBeenCalledTimes(1);

  await press('Locate me');
  await moveTo(50);
  await press('Trips');
  allow(false);
  await press('Map');
  expect(marker()).toBeNull();
  expect(screen.getByText('Location access is denied')).toBeTruthy();
});
