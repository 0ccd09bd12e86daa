import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFailure, itineraryOf } from './itinerary.ts';

const stop = (station: string, time: string) => ({ station, date: '2027-03-10', time });

test('an IC Bus is left out, and the train after it is kept', () => {
  const result = itineraryOf([
    { product: 'IC Bus 42002', from: stop('Praha hl.n.', '08:00'), to: stop('Nürnberg ZOB', '11:35') },
    { product: 'ICE 70', from: stop('Nürnberg Hbf', '12:00'), to: stop('Fulda', '13:30') },
  ]);
  assert.ok(!isFailure(result));
  assert.deepEqual(
    result.plans.map(plan => plan.trainNumber),
    ['70']
  );
  assert.deepEqual(
    result.leftOut.map(leg => leg.product),
    ['IC Bus 42002']
  );
});
