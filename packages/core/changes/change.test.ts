import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { demoJourneyWithChange } from '../demo/with-change.ts';
import { activityPlans } from '../glance/activity-plan.ts';
import { widgetContent, widgetTimeline } from '../glance/widget-timeline.ts';
import { choiceOf, createJourney } from '../journey/create.ts';
import { currentTrip } from '../status/current-trip.ts';
import { tripState } from '../status/trip-state.ts';
import { at, cancelled, delayed, journeyOf, plannedStops, stateAt, type Row } from '../testing/journeys.ts';
import { checkProperty } from '../testing/property.ts';
import { translate } from '../text/translate.ts';
import { MINUTE, toIso } from '../time/instant.ts';
import { changeText } from '../wording/change.ts';
import { currentTripTitle } from '../wording/trip.ts';
import { chainOf } from './chain.ts';

const t = translate.en;

interface Live {
  delay?: number;
  dropped?: number[];
  readAt?: string;
}

/** A trip from one station to another, on a train of that number that serves just those and one more. */
function train(number: number, from: Row[0], dep: string, to: Row[0], arr: string, live: Live = {}) {
  const planned = plannedStops([
    [from, null, dep],
    [to, arr, arr],
    ['stuttgart', '40:00', null],
  ]);
  const stopovers = cancelled(live.delay === undefined ? planned : delayed(planned, live.delay), live.dropped ?? []);
  const journey = journeyOf({
    id: `${number}`,
    stopovers,
    from: 0,
    to: 1,
    fetchedAt: toIso(at(live.readAt ?? '14:00')),
  });
  return { ...journey, trip: { ...journey.trip, trainNumber: `${number}` } };
}

const first = (live?: Live) => train(1, 'mannheim', '13:30', 'fulda', '15:07', live);
const second = (live?: Live) => train(2, 'fulda', '15:18', 'hannover', '17:00', live);
const changeOf = (saved, time = '14:00') => stateAt(saved[0], time, saved).changeAfter;
const said = (saved, time?: string) => {
  const change = changeOf(saved, time);
  return change && [change.level, changeText(t, change)];
};
const shown = (saved, time: string) => currentTrip(saved, at(time))!;
const activities = (saved, time: string) => activityPlans(t, saved, at(time)).map(plan => plan.glance.tripId);
const ids = states => states.map(state => state.journey.trip.id);

test('a change goes from safe to tight to at risk as the first train is late', () => {
  const after = (delay: number) => said([first({ delay }), second({ delay: 0 })]);
  assert.deepEqual(after(0), ['onTime', '11 min to change at Fulda: Pl. 2 to Pl. 1']);
  assert.deepEqual(after(6), ['onTime', '5 min to change at Fulda: Pl. 2 to Pl. 1']);
  assert.deepEqual(after(7), ['late', 'Tight change at Fulda: 4 min · Pl. 2 to Pl. 1']);
  assert.deepEqual(after(11), [
    'veryLate',
    'Change at risk at Fulda: ICE 2 leaves 15:18, you arrive 15:18 · Pl. 2 to Pl. 1',
  ]);
});

test('a train that may not be reached is not shown as on time', () => {
  const saved = [first({ delay: 25 }), second({ delay: 0 })];
  assert.equal(stateAt(saved[1], '14:00', saved).departure.level, 'unknown');
  const third = train(3, 'hannover', '17:30', 'berlin', '19:10', { delay: 0 });
  assert.equal(stateAt(third, '14:00', [...saved, third]).arrival.level, 'unknown');
});

test('the onward train’s own delay counts', () => {
  assert.equal(changeOf([first({ delay: 25 }), second({ delay: 20 })])?.state, 'safe');
});

test('a short change is not tight while it is as planned', () => {
  const short = (delay: number) => [first({ delay }), train(2, 'fulda', '15:11', 'hannover', '17:00', { delay: 0 })];
  assert.deepEqual([changeOf(short(0))?.state, changeOf(short(1))?.state], ['safe', 'tight']);
});

test('without live data for both trains a change is never green', () => {
  for (const saved of [
    [first(), second()],
    [first({ delay: 0 }), second()],
    [first(), second({ delay: 0 })],
  ]) {
    assert.equal(changeOf(saved)?.level, 'unknown');
  }
  assert.equal(changeOf([first({ delay: 0 }), second({ delay: 0 })], '-30:00')?.level, 'unknown');
});

test('old data leaves a change grey, and so does an earlier change that is at risk', () => {
  const saved = [first({ delay: 0 }), second({ delay: 0 })];
  assert.deepEqual([changeOf(saved, '14:09')?.level, changeOf(saved, '14:10')?.level], ['onTime', 'unknown']);
  const arrived = [first({ delay: 0, readAt: '15:07' }), second({ delay: 20, readAt: '15:30' })];
  assert.equal(changeOf(arrived, '15:30')?.level, 'onTime');

  const third = train(3, 'hannover', '17:30', 'berlin', '19:10', { delay: 0 });
  const after = (delay: number) => changeOf([second({ delay: 0 }), first({ delay }), third])?.level;
  assert.deepEqual([after(0), after(25)], ['onTime', 'unknown']);
});

test('a pasted time counts where the onward run is unknown', () => {
  const { trip } = second();
  const pasted = createJourney({ plan: { ...trip, originEva: null }, ride: null }, trip);
  assert.equal(changeOf([first({ delay: 25 }), { ...pasted, match: 'missing' }])?.state, 'atRisk');
});

test('a cancelled call puts the change at risk, with the reason', () => {
  assert.deepEqual(said([first({ dropped: [1] }), second()]), [
    'veryLate',
    'Change at risk at Fulda: ICE 1 does not take you to Fulda',
  ]);
  assert.deepEqual(said([first(), second({ dropped: [0] })]), [
    'veryLate',
    'Change at risk at Fulda: ICE 2 does not leave from Fulda',
  ]);
});

test('only a reading shows that a change is missed, but in neither case is the traveller taken to be on board', () => {
  const lost = (readAt: string) => [first({ delay: 25, readAt }), second({ delay: 0, readAt })];
  assert.deepEqual(said(lost('15:20'), '15:20'), ['veryLate', 'Change missed at Fulda: ICE 2 left 15:18']);
  assert.equal(changeOf(lost('15:00'), '15:20')?.state, 'atRisk');

  for (const saved of [lost('15:36'), lost('15:00')]) {
    assert.equal(shown(saved, '15:25').journey.trip.id, '1');
    const { journey, status, phase, dot, progress, arrival } = shown(saved, '15:36');
    assert.deepEqual(
      [journey.trip.id, status, phase, dot, progress, arrival.level],
      ['2', 'notBoarded', 'upcoming', null, null, 'unknown']
    );
  }
});

test('the morning after, a missed train has not brought the traveller anywhere', () => {
  const saved = [first({ delay: 25, readAt: '15:36' }), second({ delay: 0, readAt: '17:05' })];
  const { status, outcome } = stateAt(saved[1], '32:00', saved);
  assert.deepEqual([status, outcome], ['notBoarded', null]);
  assert.equal(stateAt(saved[1], '32:00', [first({ delay: 5 }), saved[1]]).status, 'arrived');
});

test('"I made it" puts the traveller on board', () => {
  const onward = second({ delay: 0, readAt: '15:36' });
  const saved = [first({ delay: 25 }), { ...onward, trip: { ...onward.trip, isBoarded: true } }];
  assert.deepEqual([shown(saved, '15:36').status, shown(saved, '15:36').phase], ['live', 'underWay']);
  // The first train's last known arrival is still to come.
  assert.equal(shown(saved, '15:20').journey.trip.id, '2');
  assert.deepEqual(activities(saved, '15:20'), ['2']);
});

test('at the change, map, widget and live activity hand over to the onward train', () => {
  const saved = [first({ delay: 8 }), train(2, 'fulda', '15:18', 'hannover', '17:00', { delay: 0 })];
  assert.equal(widgetContent(t, saved, at('15:00')).glance.warning, 'Tight change at Fulda');
  const [riding] = activityPlans(t, saved, at('15:00'));
  assert.deepEqual([riding.glance.tripId, riding.changesAt, riding.laterGlance.tripId], ['1', at('15:15'), '2']);
  assert.deepEqual(activities(saved, '15:15'), ['2']);

  const waiting = shown([first(), train(2, 'fulda', '17:00', 'hannover', '19:00')], '15:07');
  assert.deepEqual([waiting.journey.trip.id, currentTripTitle(t, waiting)], ['2', 'Changing']);
  assert.notEqual(waiting.dot, null);
});

test('three legs are one chain from each of them, and a lost change endangers the next', () => {
  const third = train(3, 'hannover', '17:30', 'berlin', '19:10');
  const saved = [third, first(), second()];
  for (const journey of saved) assert.deepEqual(ids(chainOf(stateAt(journey, '14:00', saved), saved)), ['1', '2', '3']);

  const lost = [second({ delay: 0, readAt: '15:40' }), first({ delay: 25 }), third];
  assert.equal(changeOf(lost, '15:40')?.risk, 'earlierChangeLost');
});

test('a change across midnight has live data for the train after it', () => {
  const saved = [
    train(1, 'mannheim', '22:00', 'fulda', '23:55', { delay: 20, readAt: '23:00' }),
    train(2, 'fulda', '24:10', 'hannover', '26:00', { delay: 15, readAt: '23:00' }),
  ];
  assert.deepEqual(said(saved, '23:00'), ['onTime', '10 min to change at Fulda: Pl. 2 to Pl. 1']);
});

test('from Köln Hbf to Messe/Deutz the walk counts', () => {
  const across = (delay: number) => [
    train(1, 'hannover', '12:00', 'koeln', '15:00', { delay }),
    train(2, 'deutz', '15:25', 'mannheim', '17:00', { delay: 0 }),
  ];
  assert.match(said(across(0))![1], /^25 min to change at Köln: 14 min walk to Köln Messe\/Deutz/);
  assert.deepEqual(
    [6, 7, 11].map(delay => changeOf(across(delay))?.state),
    ['safe', 'tight', 'atRisk']
  );
});

test('Berlin Hbf and its lower level are one station', () => {
  const saved = [train(1, 'hannover', '13:00', 'berlin', '15:00'), train(2, 'berlinLow', '15:10', 'fulda', '18:00')];
  assert.equal(changeOf(saved)?.walkMin, 0);
});

test('a return, a regional leg in between, a long wait and staying seated are no change', () => {
  const others = [
    train(2, 'fulda', '16:00', 'mannheim', '17:40'),
    train(2, 'frankfurt', '16:30', 'koeln', '17:40'),
    train(2, 'fulda', '18:08', 'hannover', '20:00'),
    train(2, 'fulda', '12:10', 'hannover', '13:20'),
    { ...second(), trip: { ...second().trip, trainNumber: '1' } },
  ];
  for (const other of others) assert.equal(changeOf([first(), other]), null);
});

test('of two onward trains the earlier counts, until it is lost or cancelled', () => {
  const later = train(3, 'fulda', '16:03', 'hannover', '17:45');
  const onward = (saved, time?: string) => changeOf(saved, time)?.onward.trip.id;
  const late = [first({ delay: 25 }), later, second({ delay: 0, readAt: '15:20' })];
  assert.deepEqual([onward(late), onward(late, '15:20')], ['2', '3']);
  assert.deepEqual(ids(chainOf(stateAt(later, '14:00', late), late)), ['3']);
  assert.equal(shown(late, '15:36').journey.trip.id, '3');
  assert.equal(onward([first(), later, second({ dropped: [0, 1, 2] })]), '3');
});

test('an onward train so late that the next one leaves sooner gives way to it', () => {
  const saved = [first(), second({ delay: 70 }), train(3, 'fulda', '16:03', 'hannover', '17:45', { delay: 0 })];
  assert.equal(changeOf(saved)?.onward.trip.id, '3');
  for (const time of ['15:10', '16:10', '16:30', '17:50']) assert.equal(shown(saved, time).journey.trip.id, '3', time);
});

test('a spare train in the middle neither cuts the chain nor loses its last leg', () => {
  const spare = train(3, 'fulda', '15:40', 'hannover', '17:20', { delay: 30, readAt: '17:35' });
  const last = train(4, 'hannover', '17:30', 'berlin', '19:10', { delay: 0, readAt: '17:35' });
  const saved = [first(), second(), spare, last];
  assert.deepEqual(ids(chainOf(stateAt(saved[0], '14:00', saved), saved)), ['1', '2', '4']);
  assert.equal(stateAt(spare, '14:00', saved).changeAfter?.state, 'atRisk');
  for (const time of ['17:05', '17:35']) assert.equal(shown(saved, time).journey.trip.id, '4', time);
  assert.equal(stateAt(last, '17:35', saved).status, 'live');
});

test('a missed train does not depart on the widget, and leaves the lock screen once another is saved', () => {
  const saved = [first({ delay: 25 }), second({ delay: 0, readAt: '15:36' })];
  const { calls, warning } = widgetContent(t, saved, at('15:36')).glance;
  assert.deepEqual([calls[0].verb, warning], ['Was due', 'Change missed at Fulda']);
  assert.deepEqual(activities(saved, '15:36'), ['2']);
  assert.deepEqual(activities([...saved, train(3, 'fulda', '16:03', 'hannover', '17:45')], '15:36'), ['3']);
});

test('a later train taken in the middle of a chain puts the last leg at risk, until that is replaced too', () => {
  const taken = train(3, 'fulda', '16:03', 'hannover', '17:45');
  const last = train(4, 'hannover', '17:30', 'berlin', '19:10', { delay: 0, readAt: '17:50' });
  assert.deepEqual(said([taken, first({ delay: 25 }), last], '15:40'), [
    'veryLate',
    'Change at risk at Hannover: ICE 4 leaves 17:30, you arrive 17:45 · Pl. 2 to Pl. 1',
  ]);
  assert.equal(shown([taken, last], '17:50').status, 'notBoarded');

  const mended = [taken, last, train(5, 'hannover', '18:30', 'berlin', '20:10')];
  assert.equal(changeOf(mended, '15:40')?.onward.trip.id, '5');
  assert.equal(shown(mended, '17:50').journey.trip.id, '5');
});

test('a replacement for a cancelled first train takes over its change', () => {
  const replacement = train(4, 'mannheim', '13:20', 'fulda', '15:00');
  const saved = [first({ dropped: [0, 1, 2] }), replacement, second()];
  assert.equal(stateAt(saved[2], '13:00', saved).changeBefore?.incoming.trip.id, '4');
  assert.equal(changeOf(saved), null);
});

test('on any day with changes the widget keeps to the app, and no train is followed that cannot have been reached', () => {
  const anyLive = fc.record({
    delay: fc.oneof(fc.constant(undefined), fc.constant(0), fc.integer({ min: -3, max: 120 })),
    dropped: fc.constantFrom([], [], [], [], [0], [1], [0, 1, 2]),
  });
  const anyDay = fc.tuple(fc.array(anyLive, { minLength: 4, maxLength: 4 }), fc.boolean());
  checkProperty(
    fc.property(anyDay, ([lives, hasSpare]) => {
      const saved = [first(lives[0]), second(lives[1]), train(4, 'hannover', '17:30', 'berlin', '19:10', lives[2])];
      if (hasSpare) saved.push(train(3, 'fulda', '16:03', 'hannover', '17:45', lives[3]));
      const timeline = widgetTimeline(t, saved, at('13:00'));
      for (let now = at('13:00'); now < at('22:00'); now += 13 * MINUTE) {
        assert.deepEqual(timeline.findLast(({ from }) => from <= now)?.content, widgetContent(t, saved, now));
        const state = currentTrip(saved, now);
        if (state?.phase !== 'underWay' || !state.changeBefore) continue;
        const { arrival, departure } = state.changeBefore;
        assert.ok(!arrival.cancelled && arrival.expected! < departure.expected!);
      }
    }),
    60
  );
});

test('the demo has a journey with a change at every hour', () => {
  for (let now = at('00:10'); now < at('24:00'); now += 67 * MINUTE) {
    const saved = demoJourneyWithChange(now).map((ride, index) =>
      createJourney(choiceOf(ride), { ...first().trip, id: `${index}` })
    );
    const change = tripState(saved[0], now, saved).changeAfter;
    assert.ok(change && change.minutes > 0 && change.arrival.expected! > now, toIso(now));
  }
});
