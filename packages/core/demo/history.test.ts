import assert from 'node:assert/strict';
import { test } from 'node:test';
import { punctualitySchema } from '../model/punctuality.ts';
import type { Train } from '../model/train.ts';
import { summarizeHistory } from '../punctuality/summary.ts';
import * as fixtures from './fixtures.ts';
import { demoHistory } from './history.ts';
import { DEMO_SERVICES } from './services.ts';

const NOW = Date.parse('2027-03-10T14:00Z');

function story(train: Train) {
  const summary = summarizeHistory(demoHistory(train, NOW).months);
  return summary && `${summary.tendency} ${summary.trend} until ${summary.months.at(-1)}`;
}

test("every demo train's history is valid and labelled", () => {
  for (const service of DEMO_SERVICES) assert.ok(punctualitySchema.parse(demoHistory(service, NOW)).demo);
});

test('the fixture trains show each state of the card', () => {
  assert.equal(story(fixtures.DELAYED_TRAIN), 'oftenLate flat until 2027-02');
  assert.equal(story(fixtures.VERY_LATE_TRAIN), 'oftenLate up until 2027-02');
  assert.equal(story(fixtures.ON_TIME_TRAIN), 'mostlyOnTime flat until 2027-02');
  assert.equal(story(fixtures.PLATFORM_CHANGE_TRAIN), 'mostlyOnTime down until 2027-02');
  assert.equal(story(fixtures.NIGHT_TRAIN), 'oftenLate null until 2027-02');
  assert.equal(story(fixtures.NO_LIVE_DATA_TRAIN), null);
  assert.equal(story(fixtures.MISSING_TRAIN), null);
});
