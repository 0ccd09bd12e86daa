import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { translate } from '../text/translate.ts';
import { checkProperty } from '../testing/property.ts';
import { berlinDate, berlinInstant, berlinTime, serviceDayStart } from './berlin.ts';
import { formatDate } from './format.ts';
import { toIso } from './instant.ts';
import { parseTypedDate, parseTypedTime } from './parse.ts';

const instants = fc.integer({ min: Date.UTC(1997, 0), max: Date.UTC(2040, 0) });
const intl = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin', dateStyle: 'short', timeStyle: 'short' });
const wallTime = (instant: number) => `${berlinDate(instant)} ${berlinTime(instant)}`;

test('Berlin time agrees with the time zone database', async () => {
  await checkProperty(
    fc.property(instants, instant => wallTime(instant) === intl.format(instant)),
    2000
  );
  for (const change of ['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(Date.parse)) {
    for (const instant of [change - 1, change]) assert.equal(wallTime(instant), intl.format(instant));
  }
});

test('a wall time leads back to an instant that shows it', async () => {
  await checkProperty(
    fc.property(instants, at => wallTime(berlinInstant(berlinDate(at), berlinTime(at))) === wallTime(at))
  );
});

test('the doubled hour means its first pass, and the missing hour moves on', () => {
  assert.equal(toIso(berlinInstant('2027-10-31', '02:30')), '2027-10-31T00:30:00.000Z');
  assert.equal(toIso(berlinInstant('2027-10-31', '03:00')), '2027-10-31T02:00:00.000Z');
  assert.equal(berlinTime(berlinInstant('2027-03-28', '02:30')), '03:30');
  assert.equal(berlinTime(berlinInstant('2027-03-28', '03:30')), '03:30');
});

test('a service day starts at noon minus 12 hours', () => {
  assert.equal(wallTime(serviceDayStart('2027-03-27')), '2027-03-27 00:00');
  assert.equal(wallTime(serviceDayStart('2027-03-28')), '2027-03-27 23:00');
  assert.equal(wallTime(serviceDayStart('2027-10-31')), '2027-10-31 01:00');
});

test('dates and times are read as people type them', () => {
  const named = ['14 Mar 2019', 'Do., 14. März 2019', '14. Mrz. 2019', '14-MAR-2019', 'Thursday, March 14th, 2019'];
  for (const text of ['14.03.2019', '14.3.19', ' 14. 3. 2019 ', '14/03/2019', '2019-03-14', ...named]) {
    assert.equal(parseTypedDate(text), '2019-03-14', text);
  }
  for (const text of ['30.02.2019', '03/14/2019', '14.03.', '', '14.03.9999', '14.03.0019', '14 Mars 2019'])
    assert.equal(parseTypedDate(text), null, text);
  for (const text of ['09:05', '9:05', '9.05', '0905']) assert.equal(parseTypedTime(text), '09:05', text);
  for (const text of ['24:00', '9:5', 'nine']) assert.equal(parseTypedTime(text), null, text);
});

test('a date shows its year only when it is not this one', () => {
  assert.equal(formatDate(translate.en, '2019-03-14', '2019-12-31'), 'Thu 14 Mar');
  assert.equal(formatDate(translate.en, '2020-01-01', '2019-12-31'), 'Wed 1 Jan 2020');
});
