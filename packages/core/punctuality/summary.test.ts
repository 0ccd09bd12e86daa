import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { checkProperty } from '../testing/property.ts';
import { chartPoints } from './chart.ts';
import { addMonths } from './months.ts';
import { summarizeHistory } from './summary.ts';

/** Consecutive months from November 2024; null is a month without data. */
function history(delays: (number | null)[], shares: number[] = []) {
  return delays.flatMap((avgDelayMin, index) =>
    avgDelayMin === null
      ? []
      : {
          month: addMonths('2024-11', index),
          avgDelayMin,
          onTimeShare: shares[index] ?? 0.5,
          arrivals: 20 + index,
          cancelled: 0,
        }
  );
}

const three = (min: number, max: number) => fc.array(fc.integer({ min, max }), { minLength: 3, maxLength: 3 });
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const withGaps = fc.array(fc.option(fc.integer({ min: 0, max: 60 }), { freq: 4 }), { maxLength: 14 });

test('the tendency agrees with whole-number arithmetic, at exactly 0.7 too', () => {
  assert.equal(summarizeHistory(history([1, 1, 1], [0.7, 0.7, 0.7]))?.tendency, 'mostlyOnTime');
  checkProperty(
    fc.property(three(66, 74), percents => {
      const shares = [0, ...percents].map(percent => percent / 100);
      const { tendency } = summarizeHistory(history([1, 1, 1, 1], shares))!;
      assert.equal(tendency, sum(percents) >= 210 ? 'mostlyOnTime' : 'oftenLate');
    })
  );
});

test('the trend agrees with whole-number arithmetic, at exactly 1 minute too', () => {
  checkProperty(
    fc.property(three(20, 400), fc.constantFrom(-31, -30, -29, 0, 29, 30, 31), (tenths, thirtieths) => {
      const delays = [99, ...tenths.map(tenth => tenth / 10), (sum(tenths) + thirtieths) / 30];
      const expected = Math.abs(thirtieths) <= 30 ? 'flat' : thirtieths > 0 ? 'up' : 'down';
      assert.equal(summarizeHistory(history(delays))?.trend, expected);
    })
  );
});

test('months count by the calendar: a gap or too few give no trend, and older ones change nothing', () => {
  checkProperty(
    fc.property(withGaps, earlier => {
      const delays = [...earlier, 5];
      const recent = delays.slice(-3).filter(delay => delay !== null);
      const summary = summarizeHistory(history(delays))!;
      assert.equal(summary.avgDelayMin, sum(recent) / recent.length);
      assert.equal(summary.trend === null, delays.length < 4 || delays.slice(-4).includes(null));
    })
  );
  assert.equal(summarizeHistory([]), null);
});

test('the chart stays in its box, with longer delays higher, and breaks at a gap', () => {
  checkProperty(
    fc.property(withGaps, delays => {
      const points = chartPoints(history(delays));
      for (const { x, y, avgDelayMin } of points) {
        assert.ok(x >= 0 && x <= 1 && y >= 0 && y <= 1);
        assert.ok(points.every(other => other.avgDelayMin > avgDelayMin === other.y < y));
      }
    })
  );
  const points = chartPoints(history([1, 2, null, null, 3])).map(({ x, followsPrevious }) => `${x} ${followsPrevious}`);
  assert.deepEqual(points, ['0 false', '0.25 true', '1 false']);
});
