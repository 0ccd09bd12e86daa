import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { chainOf } from '@tjt/core/changes/chain';
import type { Journey } from '@tjt/core/model/journey';
import type { Segment } from '@tjt/core/model/run';
import { tripState } from '@tjt/core/status/trip-state';
import { distanceMetres, type LatLon } from '@tjt/core/geo/distance';
import { measurePath, nearestOnPath } from '@tjt/core/position/path';
import { at, cancelled, delayed, journeyOf, plannedStops, STATIONS } from '@tjt/core/testing/journeys';
import { curvedShape } from '@tjt/core/testing/tracks';
import { MINUTE, SECOND, toIso } from '@tjt/core/time/instant';
import { createStore } from 'zustand';
import { aimCamera, showLeg } from '../../context/camera';
import { ServicesContext } from '../../context/ServicesContext';
import { useReducedMotion } from '../../hooks/ui/useReducedMotion';
import { JourneyMap, type JourneyMapProps } from './JourneyMap';
import { nativeMap } from '../../testing/native-map';

jest.mock('react-native-maps', () => jest.requireActual('../../testing/native-map'));
jest.mock('../../hooks/ui/useReducedMotion', () => ({ useReducedMotion: jest.fn() }));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));

const segments = curvedShape(plannedStops());
const track = measurePath(segments.flatMap(segment => segment.points));
const routes = { state: createStore(() => ({})), load: async () => {} };
const services = { clock: () => Date.now(), routes } as any;

/** Mannheim to Fulda, read just now. */
const reading = (delay: number, rest = {}) =>
  journeyOf({ stopovers: delayed(plannedStops(), delay), fetchedAt: toIso(Date.now()), ...rest });

type Shown = Partial<JourneyMapProps> & { journey?: Journey; onward?: Journey[]; route?: Segment[] | null };

async function showMap(first: Shown = {}) {
  let props = { journey: reading(12), insets: { top: 50, bottom: 220 }, userLocation: null, active: true, ...first };
  const tree = () => {
    const saved = [props.journey, ...(props.onward ?? [])];
    const state = tripState(props.journey, Date.now(), saved);
    return (
      <ServicesContext value={services}>
        <JourneyMap {...props} state={state} chain={chainOf(state, saved)} onOpenAbout={() => {}} />
      </ServicesContext>
    );
  };
  routes.state.setState({ trip: first.route === undefined ? segments : first.route, other: segments, onward: null });
  await render(tree());
  await fireEvent(screen.getByTestId('journey-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await pass(2 * SECOND);
  jest.clearAllMocks();
  return async (changes: Shown) => {
    if (changes.route) await act(() => routes.state.setState({ trip: changes.route }));
    props = { ...props, ...changes };
    return screen.rerender(tree());
  };
}

const pass = (time: number) => act(() => jest.advanceTimersByTime(time));
const map = () => screen.getByTestId('native-map');
const dot = () => screen.queryByTestId('train-dot');
const dotPoint = (): LatLon => [dot()!.props.coordinate.latitude, dot()!.props.coordinate.longitude];
const dotDistance = () => nearestOnPath(track, dotPoint()).distance;
const cameraCommands = () => nativeMap.setCamera.mock.calls.length + nativeMap.animateCamera.mock.calls.length;

/** A gesture that starts at zoom 11. */
async function moveByHand(endZoom: number) {
  const center = { latitude: 50, longitude: 9 };
  await fireEvent(map(), 'regionChangeStart', { ...center, longitudeDelta: 0.2678 }, { isGesture: true });
  nativeMap.getCamera.mockResolvedValue({ center, zoom: endZoom });
  await fireEvent(map(), 'regionChangeComplete');
}
const drag = () => moveByHand(11);
const lastFlight = () => nativeMap.animateCamera.mock.lastCall[0];

beforeEach(() => {
  jest.useFakeTimers({ now: at('14:00'), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.mocked(useReducedMotion).mockReturnValue(false);
  showLeg();
});
afterEach(() => jest.useRealTimers());

describe('the native map', () => {
  test('is Google, dark, and padded by what covers it', async () => {
    await showMap();
    expect(map().props).toMatchObject({ provider: 'google', mapPadding: { top: 50, bottom: 220 } });
    expect(map().props.customMapStyle).toContainEqual({
      featureType: 'landscape',
      elementType: 'geometry',
      stylers: [{ visibility: 'on' }, { color: '#121214' }],
    });
  });

  test('gets the leg bright above the dim rest of the run', async () => {
    await showMap();
    const leg = screen.getByTestId('route-leg').props;
    expect(leg).toMatchObject({ strokeColor: '#FFFFFF', strokeWidth: 4 });
    expect(leg.coordinates[0]).toEqual({ latitude: STATIONS.mannheim.lat, longitude: STATIONS.mannheim.lon });
    expect(leg.coordinates.at(-1)).toEqual({ latitude: STATIONS.fulda.lat, longitude: STATIONS.fulda.lon });
    const rest = screen.getAllByTestId('route-rest').map(line => line.props);
    expect(rest.map(line => [line.strokeWidth, line.zIndex < leg.zIndex])).toEqual([
      [2.5, true],
      [2.5, true],
    ]);
  });

  test('gets a marker for each stop and for the train, which stop tracking once drawn', async () => {
    await showMap();
    expect(screen.getAllByTestId('stop-marker')).toHaveLength(5);
    expect(screen.getByText('Mannheim Hbf')).toBeTruthy();
    expect(dot()!.props).toMatchObject({ anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false, tappable: true });
    expect(JSON.stringify(dot()!.toJSON())).toContain('#F59E0B');
    expect(screen.getByLabelText(/Mannheim Hbf to Fulda\. Train between .* and Fulda, 12 minutes late/)).toBeTruthy();
  });

  test('gets names that never shrink, with the expected times of the ends', async () => {
    await showMap();
    expect(screen.getByText('Mannheim Hbf').props.adjustsFontSizeToFit).toBeUndefined();
    expect(screen.getByText('12:56 +12')).toBeTruthy();
    expect(screen.getByText('14:32 +12')).toHaveStyle({ color: '#F59E0B' });
  });

  test('replaces a polyline whose points change', async () => {
    const update = await showMap({ route: null });
    const straight = screen.getByTestId('route-leg');
    await update({ route: segments });
    expect(screen.getByTestId('route-leg')).not.toBe(straight);
  });

  test("opens a stop's card on a tap, whether the map or the marker takes it", async () => {
    await showMap();
    const tap = (latitude: number, longitude: number, action = 'press') =>
      fireEvent(map(), 'press', { nativeEvent: { action, coordinate: { latitude, longitude } } });
    await tap(STATIONS.frankfurt.lat + 0.02, STATIONS.frankfurt.lon);
    expect(screen.getByTestId('stop-card')).toHaveTextContent(
      'Frankfurt(Main)HbfArr. 13:32 · +12Dep. 13:38 · +12Pl. 3'
    );
    expect(screen.getByLabelText(/Frankfurt\(Main\)Hbf, Arr. 13:32 · \+12, Dep. 13:38 · \+12, Pl. 3$/)).toBeTruthy();
    await tap(49, 11);
    expect(screen.queryByTestId('stop-card')).toBeNull();

    await fireEvent.press(screen.getAllByTestId('stop-marker')[0]);
    await tap(STATIONS.mannheim.lat, STATIONS.mannheim.lon, 'marker-press');
    expect(screen.getByTestId('stop-card')).toHaveTextContent(/^Mannheim HbfDep. 12:56/);
  });

  test('gets the onward leg between the bright and the dim line, and the change with its state', async () => {
    const stopovers = plannedStops([
      ['fulda', null, '14:35'],
      ['hannover', '16:00', null],
    ]);
    const { trip, ...rest } = journeyOf({ id: 'onward', stopovers, from: 0, to: 1 });
    const update = await showMap({ onward: [{ ...rest, trip: { ...trip, trainNumber: '72' } }] });
    const order = (id: string) => screen.getAllByTestId(id)[0].props.zIndex;
    expect(order('route-rest') < order('route-other-leg') && order('route-other-leg') < order('route-leg')).toBe(true);
    expect(screen.getByText('Tight change')).toBeTruthy();
    expect(screen.getByTestId('change-tight')).toBeTruthy();
    expect(screen.getByLabelText(/from Mannheim Hbf to Hannover Hbf/)).toBeTruthy();

    await update({ journey: reading(20) });
    expect(screen.getByText('Change at risk')).toBeTruthy();
    expect(screen.getByTestId('change-atRisk')).toBeTruthy();
    expect(nativeMap.renderPolyline).not.toHaveBeenCalled();
  });

  test('shows a cancelled run in red, with no dot', async () => {
    await showMap({ journey: reading(0, { stopovers: cancelled(plannedStops(), [0, 1, 2, 3, 4]) }) });
    expect(screen.getByTestId('route-cancelled').props.strokeColor).toBe('#EF4444');
    expect(dot()).toBeNull();
  });
});

describe('the dot', () => {
  test('moves more often the closer the camera is', async () => {
    await showMap();
    const countMoves = async () => {
      const places = new Set<string>();
      for (let i = 0; i < 100; i++) places.add(`${(await pass(100), dotPoint())}`);
      return places.size;
    };
    expect(await countMoves()).toBeLessThan(10);
    nativeMap.getCamera.mockResolvedValue({ center: dot()!.props.coordinate, zoom: 14 });
    await fireEvent(map(), 'regionChangeComplete');
    expect(await countMoves()).toBe(100);
  });

  test('vanishes ten minutes after the reading, with no other event', async () => {
    await showMap();
    await pass(at('14:10') - Date.now() - 1);
    expect(dot()).not.toBeNull();
    await pass(20);
    expect(dot()).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('runs no timer while the map is hidden, and is in place at once on return', async () => {
    const update = await showMap();
    const before = dotDistance();
    await update({ active: false });
    await pass(0);
    expect(jest.getTimerCount()).toBe(0);
    await pass(5 * MINUTE);
    await update({ active: true });
    expect(dotDistance() - before).toBeGreaterThan(7000);
  });

  test('glides along the track to where a new reading puts it', async () => {
    const update = await showMap();
    const start = dotPoint();
    await update({ journey: reading(0) });
    expect(distanceMetres(...start, ...dotPoint())).toBeLessThan(1);
    const steps = [];
    for (let i = 0; i < 6; i++) steps.push(nearestOnPath(track, (await pass(200), dotPoint())));
    expect(steps.every(({ distance }, i) => i === 0 || distance > steps[i - 1].distance + 500)).toBe(true);
    expect(Math.max(...steps.map(step => step.offset))).toBeLessThan(0.01);
  });

  test('jumps there with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const update = await showMap();
    const before = dotDistance();
    await update({ journey: reading(0) });
    expect(dotDistance() - before).toBeGreaterThan(15_000);
  });
});

describe('the camera', () => {
  test('and the polylines ignore a new reading', async () => {
    const update = await showMap();
    await update({ journey: reading(20), insets: { top: 50, bottom: 220 } });
    await pass(2 * SECOND);
    expect(cameraCommands()).toBe(0);
    expect(nativeMap.renderPolyline).not.toHaveBeenCalled();
  });

  test('fits the route when it arrives', async () => {
    const update = await showMap({ route: null });
    await update({ route: segments });
    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('stays where the hand put it, until "fit" or another trip', async () => {
    const update = await showMap({ route: null });
    await drag();
    await update({ route: segments, insets: { top: 90, bottom: 80 } });
    expect(cameraCommands()).toBe(0);
    await fireEvent.press(screen.getByLabelText('Fit my trip'));
    expect(cameraCommands()).toBe(1);
    await drag();
    await update({ journey: reading(0, { id: 'other', from: 0, to: 1 }) });
    expect(cameraCommands()).toBe(2);
  });

  test('follows a tapped train until the user pans', async () => {
    await showMap();
    await fireEvent.press(dot()!);
    await pass(20 * SECOND);
    expect(nativeMap.setCamera).toHaveBeenLastCalledWith({ center: dot()!.props.coordinate });
    await drag();
    jest.clearAllMocks();
    await pass(20 * SECOND);
    expect(cameraCommands()).toBe(0);
  });

  test('keeps following at the zoom that a pinch chose, also when the sheet moves', async () => {
    const update = await showMap();
    await fireEvent.press(dot()!);
    await moveByHand(8);
    await update({ insets: { top: 50, bottom: 400 } });
    expect(lastFlight()).toMatchObject({ zoom: 8 });
    await pass(20 * SECOND);
    expect(nativeMap.setCamera).toHaveBeenLastCalledWith({ center: dot()!.props.coordinate });
  });

  test('shows the leg while a followed train has no dot, and follows again with the next reading', async () => {
    const update = await showMap();
    await fireEvent.press(screen.getByLabelText('Fit my trip'));
    const fitted = lastFlight();
    await fireEvent.press(dot()!);
    await pass(11 * MINUTE);
    expect(lastFlight()).toEqual(fitted);
    await update({ journey: reading(12) });
    expect(lastFlight()).toMatchObject({ center: dot()!.props.coordinate, zoom: 11 });
  });

  test('leaves the hand for an edited leg', async () => {
    const update = await showMap();
    await moveByHand(14);
    await update({ journey: reading(12, { from: 0, to: 1 }) });
    expect(lastFlight().zoom).toBeLessThan(10);
  });

  test('goes to the user on every "locate me"', async () => {
    await showMap({ userLocation: [52.5, 13.4] });
    await act(() => aimCamera({ at: 'user' }));
    await drag();
    await act(() => aimCamera({ at: 'user' }));
    const center = { latitude: 52.5, longitude: 13.4 };
    expect(nativeMap.animateCamera.mock.calls.map(([camera]) => camera.center)).toEqual([center, center]);
    expect(screen.getByTestId('user-location').props.coordinate).toEqual(center);
  });
});
