import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportCoverage } from './coverage.ts';
import { km, line, place, sketchTrack } from './testing/sketch.ts';

test('coverage gives the two shares and names each miss', () => {
  const stop = (eva: string, name: string, at: string) => {
    const [lat, lon] = place(km(at)[0]);
    return { eva, name, lat, lon };
  };
  const [a, b, c] = [stop('8000001', 'A', '0,0'), stop('8000002', 'B', '30,0'), stop('8000003', 'C', '60,0')];
  const pairs = [
    { from: a, to: b, minutes: 20 },
    { from: b, to: c, minutes: 20 },
    { from: a, to: c, minutes: 10 },
    { from: c, to: stop('8500001', 'D', '90,0'), minutes: 20 },
  ];
  const log: string[] = [];
  reportCoverage(sketchTrack(line(km('0,0 60,0'))), pairs, text => log.push(text));
  assert.deepEqual(log, [
    'Stop pairs plausibly on track: domestic 66.6 % (2 of 3), all 50.0 % (2 of 4).',
    'Missed in Germany:',
    '  A – C: 60 km in 10 min is not plausible',
    'Missed abroad or across the border:',
    '  C – D: no track, drawn straight',
  ]);
});
