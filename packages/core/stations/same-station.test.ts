import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameStation } from './same-station.ts';

const main = { eva: '8011160', name: 'Berlin Hbf', lat: 52.525, lon: 13.369 };
const north = (name: string, metres: number) => ({ ...main, eva: 'other', name, lat: main.lat + metres / 111_200 });

test('a station is the same by its number, by its place, or by its name nearby', () => {
  assert.ok(isSameStation(main, { ...north('Elsewhere', 5000), eva: main.eva }));
  assert.ok(isSameStation(main, north('S+U Hauptbahnhof', 300)));
  assert.ok(isSameStation(main, north('Berlin Hbf (tief)', 900)));
  assert.ok(!isSameStation(main, north('Berlin Bellevue', 900)));
  assert.ok(!isSameStation(main, north('Berlin Hbf', 2000)));
});
