import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepTowards } from './marker-steps.ts';

test('unwanted markers go at once, and the others come or change a few at a time, in order', () => {
  const [kept, gone, old] = [{ id: 'kept' }, { id: 'gone' }, { id: 'changed', side: 'east' }];
  const [first, second, changed] = [{ id: 'first' }, { id: 'second' }, { id: 'changed', side: 'west' }];
  const wanted = [first, kept, second, changed];

  const step = stepTowards([gone, old, kept], wanted, 2);
  assert.deepEqual(step, [first, kept, second, old]);
  assert.equal(stepTowards(step, wanted, 2), wanted);
});
