import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSamePlatform } from './platform.ts';

test('sectors, and one side of a pair, are no platform change', () => {
  for (const same of ['6', '6 A-C', '6D–F', '6 A - C', '6AB', '6 C', '6a-c', '6a/b', '6 Süd', '6+7', '5/6']) {
    assert.ok(isSamePlatform('6', same) && isSamePlatform(same, '6 D-G'), same);
  }
  assert.ok(isSamePlatform('6a', '6a A-B'));
  for (const other of ['7', '16', '7 A-C', '6a', '7+8', 'A', null]) assert.ok(!isSamePlatform('6', other), `${other}`);
  assert.ok(!isSamePlatform('A', 'B'));
});
