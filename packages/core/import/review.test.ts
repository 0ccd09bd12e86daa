import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDraft } from '../journey/draft.ts';
import { picksFor } from '../journey/stop-picks.ts';
import { at, DATE, journeyOf, runOf } from '../testing/journeys.ts';
import { toIso } from '../time/instant.ts';
import { choiceFor, describeRetiming, picksOf, reviewLeg, withFields, withPicks } from './review.ts';

const leg = reviewLeg({ ...journeyOf().trip, originEva: null, destEva: null, originName: 'Mannheim Hauptbahnhof' });
const runs = [runOf()];

test('a leg takes its run where one is known, and else keeps what was printed', () => {
  assert.equal(choiceFor(leg, runs)?.plan.originName, 'Mannheim Hbf');
  const { plan, ride } = choiceFor(leg, [])!;
  assert.deepEqual([ride, plan.originEva, plan.plannedArrival], [null, '8000244', toIso(at('14:20'))]);
});

test('the printed arrival follows a new date, and is dropped for a new destination', () => {
  const arrivalAfter = fields => choiceFor(withFields(leg, fields), [])?.plan.plannedArrival;
  assert.equal(arrivalAfter({ date: '11.03.2027' }), toIso(at('14:20', '2027-03-11')));
  assert.equal(arrivalAfter({ destination: { eva: null, name: 'Hannover Hbf' } }), null);
});

test('the printed arrival survives a slip that is typed over', () => {
  const retyped = withFields(withFields(leg, { time: '12:4' }), { time: '12:44' });
  assert.equal(choiceFor(retyped, [])?.plan.plannedArrival, toIso(at('14:20')));
});

test('a station that is not on the run has to be answered for', () => {
  const unsure = withFields(leg, { destination: { eva: null, name: 'Hannover Messe/Laatzen' } });
  assert.equal(choiceFor(unsure, runs), null);
  const picks = picksOf(unsure, runs)!;
  assert.deepEqual([picks.from, picks.to], [1, null]);
  assert.equal(choiceFor(withPicks(unsure, { ...picks, to: 4 }), runs)?.plan.destName, 'Hannover Hbf');
  assert.equal(choiceFor({ ...unsure, answer: 'as-printed' }, runs)?.plan.destName, 'Hannover Messe/Laatzen');
});

test('a form pre-filled with only an origin keeps it picked', () => {
  const { from, to } = picksFor(runs, { ...emptyDraft(DATE), origin: { eva: null, name: 'Frankfurt(M)Hbf' } });
  assert.deepEqual([from, to], [2, null]);
});

test('a time that the timetable would replace is pointed out', () => {
  const retiming = time => describeRetiming(withFields(leg, { time }), runs);
  assert.match(retiming('9.00')!, /leaves Mannheim Hbf at 12:44, not at 09:00/);
  assert.deepEqual([retiming('12.44'), retiming('')], [null, null]);
});
