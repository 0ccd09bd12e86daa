import assert from 'node:assert/strict';
import { test } from 'node:test';
import { identifyTrain } from './train-identity.ts';

const cases: [what: string, short: string, long: string, type: number, trip: string, expected: string | null][] = [
  ['a number in the long name', '', 'ICE 1672', 2, '', 'ICE 1672'],
  ['a type in the short name as well', 'ICE', 'ICE 1672', 2, '', 'ICE 1672'],
  ['RJX', '', 'RJX 63', 2, '', 'RJ 63'],
  ['a padded number beside a line', 'ICE 11', '', 101, '000598', 'ICE 598'],
  ['a class without a type', '26', '', 102, '002375', 'IC/EC/ECE/RJ/NJ 2375'],
  ['type and number in the trip name', 'A', 'Wien - Graz', 2, 'RJ 658', 'RJ 658'],
  ['a short number', 'EC', '', 102, '000008', 'EC 8'],
  ['a line alone', 'ICE 42', '', 2, '', 'ICE null'],
  ['a line in every name', 'ICE 42', 'ICE 42', 2, '42', 'ICE null'],
  ['a branch of a line', 'ICE 42.1', '', 2, '', 'ICE null'],
  ["FlixTrain's line", 'FLX10', '', 102, 'FLX10', 'FLX null'],
  ["FlixTrain's line in the long name", '', 'FLX 10', 2, '', 'FLX null'],
  ["FlixTrain's number", 'FLX10', '', 102, '1240', 'FLX 1240'],
  ['zero for a number', 'IC', '', 102, '000000', 'IC null'],
  ['a replacement bus', 'ICE 11', '', 3, '598', null],
  ['another high-speed train', 'TGV', '', 101, '9571', null],
  ['another type in the long name', '', 'TGV 9571', 101, '', null],
  ['a regional train', 'RE1', '', 106, '4711', null],
  ['a regional train on a long-distance route', 'IC', '', 2, 'REX 1', null],
  ['a named train of another type', 'WESTbahn', '', 102, '960', null],
  ['a number alone', '', '', 2, '598', null],
];

for (const [what, shortName, longName, routeType, tripName, expected] of cases) {
  test(what, () => {
    const train = identifyTrain({ shortName, longName, routeType }, tripName);
    assert.equal(train && `${train.types.join('/')} ${train.number}`, expected);
  });
}
