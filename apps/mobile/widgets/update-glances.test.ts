import { at, cancelled, delayed, journeyOf, plannedStops } from '@tjt/core/testing/journeys';
import { AppState } from 'react-native';
import { ios, resetIos } from './testing/native-widgets';
import { phoneWith } from './testing/phone';
import { noteAppLeft } from './update-activities';
import { updateGlances } from './update-glances';

const tomorrow = journeyOf({ id: 'tomorrow', stopovers: plannedStops(undefined, '2027-03-11') });
const onward = journeyOf({ id: 'onward', from: 3, to: 4 });
const warn = jest.spyOn(console, 'warn').mockImplementation();

const onScreen = () => ios.activities.filter(({ state }) => state !== 'dismissed');
const arrivalOf = activity => JSON.parse(activity.props).glance.calls.at(-1);
const widgetTrips = () => ios.timelines.at(-1).map(({ props }) => props.content.glance?.tripId ?? 'empty');

function open({ services }) {
  AppState.currentState = 'active';
  return updateGlances(services);
}

function leave({ services }) {
  AppState.currentState = 'background';
  noteAppLeft(services);
  return updateGlances(services);
}

beforeEach(resetIos);
afterEach(() => expect(warn).not.toHaveBeenCalled());

describe('the widget', () => {
  test('gets a timeline through all trips, and drops a deleted one at once', async () => {
    const phone = await phoneWith([tomorrow, journeyOf()]);
    await open(phone);
    expect(widgetTrips()).toEqual(['trip', 'trip', 'trip', 'tomorrow', 'tomorrow', 'tomorrow', 'empty']);
    expect(ios.timelines[0][3]).toMatchObject({
      timestamp: at('14:50'),
      props: { url: 'trainjourneytracker://trip/tomorrow' },
    });

    await phone.services.store.remove('trip');
    await open(phone);
    expect(widgetTrips()).toEqual(['tomorrow', 'tomorrow', 'tomorrow', 'empty']);
    await phone.services.store.remove('tomorrow');
    await open(phone);
    expect(widgetTrips()).toEqual(['empty']);
  });

  test('is written again only when it would change, and so is the activity', async () => {
    const phone = await phoneWith();
    await open(phone);
    phone.setTime('08:01');
    await phone.services.store.update('trip', journey => ({ ...journey, trip: { ...journey.trip, notify: true } }));
    await open(phone);
    expect([ios.timelines.length, onScreen()[0].writes]).toEqual([1, 1]);

    await phone.receive(delayed(plannedStops(), 12));
    await open(phone);
    expect([ios.timelines.length, onScreen()[0].writes]).toEqual([2, 2]);
    expect(JSON.stringify([ios.timelines, ios.activities])).not.toContain('Seat');
  });

  test('a failed write does not reject or hold up the activity, and is tried again', async () => {
    const phone = await phoneWith();
    ios.timelines = Object.freeze([]);
    await open(phone);
    expect(onScreen()).toHaveLength(1);
    expect(warn).toHaveBeenCalledTimes(1);
    warn.mockClear();

    ios.timelines = [];
    await open(phone);
    expect(widgetTrips()[0]).toBe('trip');
  });
});

describe('the live activity', () => {
  test('starts on the first open on the travel day, and not in the background', async () => {
    const phone = await phoneWith([tomorrow]);
    await open(phone);
    phone.setTime('31:00');
    await leave(phone);
    expect(onScreen()).toEqual([]);
    await open(phone);
    expect(onScreen()).toMatchObject([{ url: 'trainjourneytracker://trip/tomorrow', staleDate: at('36:44') }]);
  });

  test('is one per trip, across overlapping updates and restarts', async () => {
    const phone = await phoneWith([onward, journeyOf()]);
    await Promise.all([open(phone), open(phone)]);
    await phone.restart();
    await phone.receive(delayed(plannedStops(), 12));
    await leave(phone);
    await open(phone);
    expect(ios.activities.map(arrivalOf)).toMatchObject([{ time: '14:32', delay: '+12' }, { time: '15:50' }]);
  });

  test('one that a crash left unrecorded is replaced', async () => {
    await open(await phoneWith());
    await open(await phoneWith());
    expect(ios.activities.map(({ state }) => state)).toEqual(['dismissed', 'active']);
  });

  test.each(['ended', 'dismissed'])('once %s outside the app, comes back on the next open', async state => {
    const phone = await phoneWith();
    await open(phone);
    ios.activities[0].state = state;
    await updateGlances(phone.services);
    expect(ios.activities).toHaveLength(1);

    await leave(phone);
    await open(phone);
    expect(onScreen()).toMatchObject([{ id: 'activity-1', state: 'active' }]);
  });

  test('ends 30 minutes after arrival', async () => {
    const phone = await phoneWith();
    await open(phone);
    phone.setTime('14:49');
    await open(phone);
    expect(onScreen()).toMatchObject([{ state: 'active' }]);
    phone.setTime('14:50');
    await open(phone);
    expect(onScreen()).toEqual([]);
  });

  describe('when the app leaves after the arrival', () => {
    async function leftAfterArrival() {
      const phone = await phoneWith();
      await open(phone);
      phone.setTime('14:25');
      await leave(phone);
      return phone;
    }

    test('iOS is told when to remove it', async () => {
      await open(await leftAfterArrival());
      expect(onScreen()).toMatchObject([{ state: 'ended', dismissalDate: at('14:50') }]);
    });

    test('a later arrival replaces it', async () => {
      const phone = await leftAfterArrival();
      await phone.receive(delayed(plannedStops(), 60));
      await open(phone);
      expect(onScreen().map(arrivalOf)).toMatchObject([{ time: '15:20' }]);
    });

    test('after a restart, the new one waits until the old one has left', async () => {
      const phone = await leftAfterArrival();
      await phone.restart();
      await phone.receive(delayed(plannedStops(), 60));
      await open(phone);
      expect(ios.activities).toHaveLength(1);
      phone.setTime('14:50');
      await open(phone);
      expect(arrivalOf(ios.activities[1])).toMatchObject({ time: '15:20' });
    });

    test('deleting the trip still removes it', async () => {
      const phone = await leftAfterArrival();
      await phone.services.store.remove('trip');
      await open(phone);
      expect(onScreen()).toEqual([]);
    });
  });

  test('ends on cancellation, and returns when that is withdrawn', async () => {
    const phone = await phoneWith();
    await open(phone);
    await phone.receive(cancelled(plannedStops(), [3]));
    await open(phone);
    expect(onScreen()).toEqual([]);
    await phone.receive(plannedStops());
    await open(phone);
    expect(onScreen()).toHaveLength(1);
  });

  test('ends on deletion, also after a restart, and leaves the other trip alone', async () => {
    const phone = await phoneWith([journeyOf(), onward]);
    await open(phone);
    await phone.restart();
    await phone.services.store.remove('trip');
    await open(phone);
    expect(onScreen()).toMatchObject([{ url: 'trainjourneytracker://trip/onward' }]);
  });

  test('switched off in the settings, it is left out until it is switched on', async () => {
    const phone = await phoneWith();
    ios.areActivitiesEnabled = false;
    await open(phone);
    expect([ios.timelines.length, ios.activities.length]).toEqual([1, 0]);
    ios.areActivitiesEnabled = true;
    await open(phone);
    expect(onScreen()).toHaveLength(1);
  });
});
