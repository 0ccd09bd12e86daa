import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { MonthHistory } from '../model/punctuality.ts';
import { translate } from '../text/translate.ts';
import { chartPoints } from './chart.ts';
import { summarizeHistory } from './summary.ts';
import { describeBasis, describeBriefly, describeChart, describeFigures, formatMonths } from './wording.ts';

const { en, de } = translate;
const october = { month: '2024-10', avgDelayMin: 2, onTimeShare: 1, arrivals: 100, cancelled: 0 };

function card(...months: MonthHistory[]) {
  const summary = summarizeHistory(months)!;
  return {
    line: describeBriefly(en, summary),
    figures: describeFigures(en, summary),
    basis: describeBasis(en, summary),
  };
}

test('a train with 20 of 22 arrivals cancelled is not mostly on time', () => {
  assert.deepEqual(card({ ...october, arrivals: 22, cancelled: 20, onTimeShare: 2 / 22 }), {
    line: 'Often late · 9 % on time',
    figures: ['9 % on time', '20 of 22 arrivals cancelled', '2 min late on average', 'Too few months for a trend'],
    basis:
      'History of 22 arrivals in Oct 2024, not a forecast. On time means under 6 minutes late. ' +
      'A cancelled arrival is not on time, and is left out of the average delay.',
  });
});

test('too few arrivals give no tendency and no trend', () => {
  assert.match(card({ ...october, arrivals: 1 }).basis, /^History of 1 arrival in/);
  const months = ['07', '08', '09', '10'].map(month => ({ ...october, month: `2024-${month}`, arrivals: 6 }));
  assert.match(card(...months).line, /^Too few arrivals/);
  assert.deepEqual(card(...months).figures, ['100 % on time', '2 min late on average']);
  assert.equal(summarizeHistory(months)?.trend, null);
});

test('a month with all arrivals cancelled says so, and has no delay to average or to chart', () => {
  const cancelled = { ...october, avgDelayMin: null, onTimeShare: 0, arrivals: 3, cancelled: 3 };
  assert.equal(card(cancelled).line, 'All arrivals cancelled · Oct 2024');
  assert.deepEqual(card(cancelled).figures, ['3 of 3 arrivals cancelled']);

  const months = [...['07', '08', '09'].map(month => ({ ...october, month: `2024-${month}` })), cancelled];
  assert.deepEqual(card(...months).figures, [
    '66 % on time',
    '3 of 203 arrivals cancelled',
    '2 min late on average',
    'Too few months for a trend',
  ]);
  assert.equal(chartPoints(months).length, 3);
});

test('months stored by 0.1.0 are not passed off as counting cancellations', () => {
  const cached = { month: '2024-09', avgDelayMin: 2, onTimeShare: 0.9, arrivals: 50 };
  for (const september of [cached, { ...cached, cancelled: null }]) {
    assert.equal(card(september).line, 'Mostly on time · 90 % on time, not counting cancellations');
    assert.match(card(september).basis, /minutes late\. The figures for Sep 2024 leave out cancelled arrivals\.$/);
    assert.equal(card(september, october).figures[0], '95 % on time, not counting all cancellations');
    assert.match(card(september, october).basis, /average delay\. The figures for Sep 2024 leave out/);
  }
});

test('the share never rounds up to the 70 % of "Mostly on time"', () => {
  assert.equal(card({ ...october, onTimeShare: 0.699 }).line, 'Often late · 69 % on time');
  assert.equal(card({ ...october, onTimeShare: 0.57 }).line, 'Often late · 57 % on time');
});

test('months and decimals follow the language', () => {
  assert.equal(formatMonths(en, ['2024-08', '2024-09', '2024-10']), 'Aug to Oct 2024');
  assert.equal(formatMonths(de, ['2024-12', '2025-02']), 'Dez. 2024 und Feb. 2025');
  const points = chartPoints([{ ...october, month: '2024-09', avgDelayMin: 6.54 }, october]);
  assert.match(describeChart(de, points), /Sept\. 2024: 6,5; Okt\. 2024: 2,0$/);
});
