import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty } from '@tjt/core/testing/property';
import * as fc from 'fast-check';
import { wallTimeDelay } from './wall-time.ts';

const berlin = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin', dateStyle: 'short', timeStyle: 'short' });
const wallMinute = (minute: number) => Date.parse(`${berlin.format(minute * 60_000)}Z`) / 60_000;
const around = (instant: string) => fc.integer({ min: -300, max: 300 }).map(by => Date.parse(instant) / 60_000 + by);

function checkDelays(planned: fc.Arbitrary<number>, max: number) {
  checkProperty(
    fc.property(planned, fc.integer({ min: -10, max }), (minute, delay) => {
      assert.equal(wallTimeDelay(wallMinute(minute), wallMinute(minute + delay)), delay);
    }),
    2000
  );
}

test('any delay is recovered around midnight and the change in spring', () => {
  checkDelays(fc.oneof(around('2025-03-30T01:00Z'), around('2025-07-01T22:00Z')), 600);
});

test('a delay of up to 40 minutes is recovered around the doubled hour', () => {
  checkDelays(around('2025-10-26T01:00Z'), 40);
});
