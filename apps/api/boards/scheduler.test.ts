import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@tjt/core/time/instant';
import { requestSpacing } from './budget.ts';
import { parseAnswer } from './parse-answer.ts';
import { pathOf } from './scheduler.ts';
import {
  at,
  BERLIN,
  board,
  boardsAt,
  DATE,
  FRANKFURT,
  FULDA,
  MANNHEIM,
  planned,
  stop,
  timetableRun,
} from './testing/invented.ts';

/** Spends the budget for some minutes, and returns what was asked for. */
function spend({ source, clock }: ReturnType<typeof boardsAt>, minutes: number, answers: Record<string, string> = {}) {
  const asked: string[] = [];
  for (const end = clock.now + minutes * MINUTE; clock.now < end; clock.now += requestSpacing(60)) {
    const request = source.scheduler.next(clock.now);
    if (!request) continue;
    asked.push(pathOf(request));
    source.take(request, parseAnswer(answers[pathOf(request)] ?? board(stop(1, '<tl c="RB" n="1"/>', '5'))));
  }
  return asked;
}

const count = (asked: string[], path: string) => asked.filter(each => each === path).length;

test('a followed train’s next stop comes first and most often, until nobody asks for the train', () => {
  const boards = boardsAt('10:10');
  boards.planAll();
  boards.source.follow(timetableRun());
  const asked = spend(boards, 10);
  assert.ok(asked.slice(0, 3).includes(`fchg/${FRANKFURT}`));
  assert.ok(count(asked, `fchg/${FRANKFURT}`) >= 8);
  for (const later of [FULDA, BERLIN]) assert.equal(count(asked, `fchg/${later}`), 2);

  spend(boards, 2);
  assert.equal(count(spend(boards, 12), `fchg/${FRANKFURT}`), 2);
});

test('a train of next week costs no requests', () => {
  const [boards, idle] = [boardsAt('10:10'), boardsAt('10:10')];
  for (const { clock } of [boards, idle]) clock.now -= 7 * DAY;
  boards.source.follow(timetableRun());
  assert.deepEqual(spend(boards, 1), spend(idle, 1));
});

test('no hour of plan is read twice, but for one that was empty long before its time', () => {
  const boards = boardsAt('04:00');
  boards.source.follow(timetableRun());
  const early = spend(boards, 5, { [`plan/${BERLIN}/300314/15`]: board() });
  boards.clock.now = at('10:00');
  boards.source.follow(timetableRun());
  const plans = [...early, ...spend(boards, 8)].filter(path => path.startsWith('plan'));
  assert.deepEqual(
    plans.filter((path, index) => plans.indexOf(path) < index),
    [`plan/${BERLIN}/300314/15`]
  );
});

test('the other stops of a followed train that the timetable lacks are found within a minute', () => {
  const boards = boardsAt('09:30');
  const label = 'c="FLX" n="1240"';
  const lookUp = () => boards.source.runsOn({ trainType: 'FLX', trainNumber: '1240' }, DATE, [])[0];
  boards.plan(FULDA, '11:00', planned(FULDA, { label }));
  boards.source.follow(lookUp());
  const hours = { [MANNHEIM]: 10, [FRANKFURT]: 10, [BERLIN]: 15 };
  const plans = Object.entries(hours).map(([eva, hour]) => [
    `plan/${eva}/300314/${hour}`,
    board(planned(eva, { label })),
  ]);
  spend(boards, 1, Object.fromEntries(plans));
  assert.ok(lookUp().stopovers.every(each => each.plannedArr ?? each.plannedDep));
});

test('after a first start, today’s trains count as incomplete until the busiest stations’ plans are read', () => {
  const boards = boardsAt('10:10');
  spend(boards, 2);
  assert.deepEqual([boards.source.isCatchingUp(DATE), boards.source.isCatchingUp('2030-03-20')], [true, false]);
  spend(boards, 30);
  assert.equal(boards.source.isCatchingUp(DATE), false);
});

test('the other boards of a new replacement train are read at once', () => {
  const boards = boardsAt('10:10');
  boards.planAll();
  boards.source.follow(timetableRun());
  spend(boards, 3);
  const replacement = planned(FRANKFURT, { label: 't="e" c="ICE" n="2970"', trip: '9' });
  boards.changes(FRANKFURT, replacement.replace('</s>', '<ref><tl c="ICE" n="70"/></ref></s>'));
  const asked = spend(boards, 0.5);
  for (const eva of [FULDA, BERLIN]) assert.equal(count(asked, `fchg/${eva}`), 1);
});
