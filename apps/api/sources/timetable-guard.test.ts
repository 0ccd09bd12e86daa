import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dayNumber, runsOnDay } from '../timetable/calendar.ts';
import type { FeedTrip } from '../timetable/gtfs/feed.ts';
import { reasonToRefuse } from './timetable-guard.ts';
import { endWarning, periodOf, trainsByDay } from './timetable-period.ts';

const TODAY = '2030-03-10';

function trips(count: number, from = '2030-01-01', to = '2030-06-30', { stops = 10, first = 0 } = {}) {
  const calendar = { weekly: [{ from: dayNumber(from), to: dayNumber(to), weekdays: 127 }], added: [], removed: [] };
  const trip = (index: number) => ({ number: `${first + index}`, calendar, stopTimes: Array(stops) });
  return Array.from({ length: count }, (_, index) => trip(index) as unknown as FeedTrip);
}

const CASES: [what: string, release: FeedTrip[], reason: RegExp | null, current?: FeedTrip[]][] = [
  ['15 % fewer trains', trips(85), null],
  ['16 % fewer trains', trips(84), /16 % fewer trains .* from 2030-03-10 to 2030-06-30/],
  ['fewer trains on past days only', [...trips(100, TODAY), ...trips(30)], null],
  ['fewer trains from today on', [...trips(100, undefined, TODAY), ...trips(80)], /19.8 % fewer trains/],
  ['fewer trains over a longer time', trips(80, '2030-03-01', '2031-12-31'), /20 % fewer trains/],
  ['fewer trains, each listed twice', [...trips(60), ...trips(60)], /40 % fewer trains/],
  ['other numbers', trips(100, undefined, undefined, { first: 500 }), null],
  ['half of the stops', trips(100, undefined, undefined, { stops: 5 }), /50 % fewer stops/],
  ['a later start', trips(100, TODAY), null],
  ['a later start, but for one train', [...trips(100, TODAY), ...trips(1, '2029-01-01')], null],
  ['a start tomorrow', trips(100, '2030-03-11', '2030-12-31'), /begins only on 2030-03-11/],
  ['an end in eight days', trips(100, undefined, '2030-03-18'), null],
  ['an end in seven days', trips(100, undefined, '2030-03-17'), /ends on 2030-03-17/],
  ['an end in seven days, but for one train', [...trips(100, undefined, '2030-03-17'), ...trips(1)], /ends on/],
  ["last year's", trips(100, '2029-01-01', '2029-06-30'), /ends on 2029-06-30/],
  ['no end', trips(100, undefined, '9999-12-31'), null],
  ['an end soon, but no sooner', trips(100, undefined, '2030-03-12'), null, trips(100, undefined, '2030-03-12')],
  ['fewer trains than an expired timetable', trips(50), null, trips(100, undefined, '2030-03-09')],
  ['the first timetable', trips(1, '2019-01-01', '2019-01-02'), null, []],
];

for (const [what, release, reason, current = trips(100)] of CASES) {
  test(`a release with ${what} is ${reason ? 'refused' : 'taken'}`, () => {
    assert.match(reasonToRefuse(current, release, TODAY) ?? 'taken', reason ?? /^taken$/);
  });
}

test('the warning begins three days before the last day', () => {
  const warning = (to: string) => endWarning(periodOf(trainsByDay(trips(1, undefined, to))), TODAY);
  assert.equal(warning('2030-03-14'), null);
  assert.match(warning('2030-03-13')!, /ends on 2030-03-13/);
  assert.match(warning('2030-03-09')!, /ended on 2030-03-09/);
});

test('trains are counted on just the days on which look-up finds them', () => {
  const day = fc.integer({ min: 22_000, max: 22_030 });
  const week = fc.record({ from: day, to: day, weekdays: fc.nat(127) });
  const calendar = fc.record({
    weekly: fc.array(week, { maxLength: 2 }),
    added: fc.array(day),
    removed: fc.array(day),
  });
  const trip = fc.record({ number: fc.constantFrom('1', '2', '3'), calendar });
  const property = fc.property(fc.array(trip), day, (all, on) => {
    const running = new Set(all.filter(each => runsOnDay(each.calendar, on)).map(each => each.number));
    assert.equal(trainsByDay(all as FeedTrip[]).get(on) ?? 0, running.size);
  });
  fc.assert(property, { seed: 1 });
});
