import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlineOf } from '../map/outline.ts';
import type { Segment, Stopover } from '../model/run.ts';
import { HOUR, MINUTE, SECOND, toIso } from '../time/instant.ts';
import { at, cancelled, delayed, journeyOf, NIGHT_TRAIN, plannedStops, readingOf } from '../testing/journeys.ts';
import { tripState } from '../status/trip-state.ts';
import { translate } from '../text/translate.ts';
import { describePosition } from '../wording/position.ts';
import { curvedShape } from '../testing/tracks.ts';
import { buildCourse, isShownAt, positionAt, timeToNextChange } from './course.ts';
import { nearestOnPath, pointAt } from './path.ts';
import { buildRoute } from './route.ts';

type Options = Parameters<typeof journeyOf>[0] & { segments?: Segment[] };

/** By default with a reading that stays fresh. */
function ride(stopovers: Stopover[], { segments = curvedShape(stopovers), ...options }: Options = {}) {
  const journey = journeyOf({ stopovers, fetchedAt: '2030-01-01T00:00:00Z', ...options });
  const state = tripState(journey, Date.parse(stopovers[0].plannedDep!));
  const route = buildRoute(outlineOf(state)!.stops, segments);
  const course = buildCourse(journey.trip.id, state, route)!;
  return {
    course,
    /** The share of the way from one stop to another, to three places. */
    share(now: number, from: number, to: number) {
      const [start, end] = [route.stops[from].distance, route.stops[to].distance];
      return Math.round(((positionAt(course, now).distance - start) / (end - start)) * 1000) / 1000;
    },
  };
}

const readAt = (now: number) => ({ fetchedAt: toIso(now) });

test('between stops the share of the time is the share of the track', () => {
  const { share } = ride(plannedStops());
  assert.equal(share(at('12:10'), 0, 1), 0.25);
  assert.equal(share(at('13:53'), 2, 3), 0.5);
});

test('the dot is at the stop from arrival to departure', () => {
  const { course, share } = ride(plannedStops());
  for (const time of ['13:20', '13:23', '13:26']) assert.equal(share(at(time), 2, 3), 0);
  assert.equal(positionAt(course, at('13:23')).speed, 0);
});

test('it waits at the first stop and stays at the last', () => {
  const { course } = ride(plannedStops());
  assert.equal(positionAt(course, at('06:00')).distance, 0);
  assert.equal(positionAt(course, at('20:00')).distance, course.path.length);
});

test('with equal times at two stops it is at the later one from that instant', () => {
  const { share } = ride(
    plannedStops([
      ['stuttgart', null, '12:00'],
      ['mannheim', '12:00', '12:00'],
      ['frankfurt', '12:00', '12:05'],
      ['fulda', '13:00', null],
    ])
  );
  assert.equal(share(at('12:00') - 1, 0, 2), 0);
  assert.equal(share(at('12:00'), 0, 2), 1);
});

test('it does not wait at a cancelled stop, even on the shape cached before', () => {
  const { course, share } = ride(cancelled(plannedStops(), [2]), { segments: curvedShape(plannedStops()) });
  assert.equal(share(at('13:32'), 1, 3), 0.5);
  assert.ok(positionAt(course, at('13:23')).speed > 0);
});

test('a shortened run starts and ends where it is served', () => {
  const { share } = ride(cancelled(plannedStops(), [0, 4]));
  assert.equal(share(at('12:20'), 1, 3), 0);
  assert.equal(share(at('15:00'), 1, 3), 1);
});

test('a cancelled run has no dot', () => {
  assert.equal(ride(cancelled(plannedStops(), [0, 1, 2, 3, 4])).course, null);
  assert.equal(ride(cancelled(plannedStops(), [1, 2, 3, 4])).course, null);
});

test('a delay is carried forward to stops without live data', () => {
  const { course, share } = ride(delayed(plannedStops(), [0, 12]));
  assert.equal(share(at('14:05'), 2, 3), 0.5);
  assert.equal(positionAt(course, at('14:05')).level, 'late');
});

test('the dot is grey until some stop has live data', () => {
  const { course } = ride(delayed(plannedStops(), [null, null, 20]));
  assert.equal(positionAt(course, at('12:20')).level, 'unknown');
  assert.equal(positionAt(course, at('13:00')).level, 'veryLate');
});

test('where times are out of order, the train reaches no stop before it has left the one before', () => {
  const { share } = ride(delayed(plannedStops(), [0, 60, 0, 0, 0]));
  assert.equal(share(at('13:42'), 1, 2), 0);
  assert.equal(share(at('14:02'), 2, 3), 0.5);
});

test('a station called at twice is visited twice', () => {
  const { course } = ride(
    plannedStops([
      ['stuttgart', null, '12:00'],
      ['mannheim', '12:40', '12:44'],
      ['frankfurt', '13:20', '13:26'],
      ['mannheim', '14:00', '14:04'],
      ['fulda', '15:30', null],
    ])
  );
  const [first, second] = ['12:42', '14:02'].map(time => positionAt(course, at(time)).distance);
  assert.deepEqual(pointAt(course.path, first), pointAt(course.path, second));
  assert.ok(second - first > 140_000);
});

test('a night train moves on over midnight, until 30 minutes after arrival', () => {
  const night = (now: number) => ride(plannedStops(NIGHT_TRAIN), readAt(now));
  assert.equal(night(at('24:00')).share(at('24:00'), 1, 2), 0.6);
  assert.ok(isShownAt(night(at('26:15')).course, at('26:15')));
  assert.ok(!isShownAt(night(at('26:16')).course, at('26:16')));
});

test('someone who boards at 01:48 sees the train on the evening before', () => {
  const { course } = ride(plannedStops(NIGHT_TRAIN), { from: 3, to: 4, ...readAt(at('22:58')) });
  assert.ok(isShownAt(course, at('23:00')));
});

test('a train that has left a fresh feed moves on by its last delay, in grey', () => {
  const stopovers = delayed(plannedStops(), 12);
  const reading = readingOf(stopovers, at('14:00'), { fetchedAt: toIso(at('13:52')) });
  const { course, share } = ride(stopovers, { reading });
  assert.deepEqual([positionAt(course, at('14:01')).level, positionAt(course, at('14:05')).level], ['late', 'unknown']);
  assert.equal(timeToNextChange(course, at('14:01'), 1e6), MINUTE);
  assert.equal(share(at('14:05'), 2, 3), 0.5);
  assert.deepEqual([isShownAt(course, at('14:09')), isShownAt(course, at('14:10'))], [true, false]);
});

test('a train that cannot be boarded has no dot', () => {
  assert.equal(ride(cancelled(plannedStops(), [1])).course, null);
});

for (const [season, date, hours] of [
  ['spring', '2027-03-27', 2.2],
  ['autumn', '2027-10-30', 4.2],
] as const) {
  test(`on the night of the ${season} clock change it keeps an even speed`, () => {
    const { share } = ride(plannedStops(NIGHT_TRAIN, date));
    for (const part of [0.25, 0.5, 0.75, 1]) assert.equal(share(at('25:48', date) + part * hours * HOUR, 3, 4), part);
  });
}

test("the phone's time zone changes nothing", context => {
  const zone = process.env.TZ;
  context.after(() => (zone === undefined ? delete process.env.TZ : (process.env.TZ = zone)));
  for (const other of ['America/Los_Angeles', 'Pacific/Auckland']) {
    process.env.TZ = other;
    const { course, share } = ride(plannedStops(), readAt(at('13:53')));
    assert.equal(share(at('13:53'), 2, 3), 0.5);
    assert.equal(course.shownFrom, Date.parse('2027-03-09T23:00Z'));
  }
});

test('it shows for ten minutes after a reading, and never without one', () => {
  const { course } = ride(plannedStops(), readAt(at('13:00')));
  assert.ok(isShownAt(course, at('13:10') - 1));
  assert.ok(!isShownAt(course, at('13:10')));
  assert.equal(timeToNextChange(course, at('13:10'), 100), Infinity);
  assert.ok(ride(plannedStops(), { fetchedAt: undefined }).course === null);
});

test('the next change is a step, a departure or the end of the reading, whichever comes first', () => {
  const { course } = ride(plannedStops(), readAt(at('13:19')));
  const { speed } = positionAt(course, at('13:27'));
  assert.equal(timeToNextChange(course, at('13:27'), speed * 2), 2 * SECOND);
  assert.equal(timeToNextChange(course, at('13:21'), 1), 5 * MINUTE);
  assert.equal(timeToNextChange(course, at('13:27'), 1e6), 2 * MINUTE);
});

test('a screen reader is told the place and the delay', () => {
  const say = (stopovers: Stopover[], time: string) =>
    describePosition(translate.en, positionAt(ride(stopovers).course, at(time)));
  assert.equal(say(delayed(plannedStops(), 12), '15:00'), 'Train between Fulda and Hannover Hbf, 12 minutes late');
  assert.equal(say(plannedStops(), '14:21'), 'Train at Fulda, by the timetable, no live data');
});

test('under any one reading the dot stays on the track and never goes backwards', async () => {
  const shape = curvedShape(plannedStops());
  const track = ride(plannedStops()).course.path;
  const delays = fc.array(fc.option(fc.integer({ min: -60, max: 180 })), { minLength: 5, maxLength: 5 });
  const dropped = fc.subarray([0, 1, 2, 3, 4], { maxLength: 3 });
  const seconds = fc.array(fc.nat(8 * 3600), { minLength: 20, maxLength: 20 });
  await fc.assert(
    fc.property(delays, dropped, seconds, (minutes, indexes, offsets) => {
      const { course } = ride(cancelled(delayed(plannedStops(), minutes), indexes), { segments: shape });
      fc.pre(course !== null);
      let reached = 0;
      for (const offset of offsets.toSorted((a, b) => a - b)) {
        const { distance } = positionAt(course, at('11:00') + offset * SECOND);
        assert.ok(distance >= reached);
        assert.ok(nearestOnPath(track, pointAt(course.path, distance)).offset < 0.01);
        reached = distance;
      }
    }),
    { seed: 3, numRuns: 300 }
  );
});
