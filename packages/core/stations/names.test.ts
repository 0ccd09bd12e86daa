import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeKey, shortStationName } from './names.ts';

test('spellings of one place share a key', () => {
  const places = [
    ['Berlin Hbf', 'Berlin Hbf (tief)', 'BERLIN HAUPTBAHNHOF'],
    ['München Hbf', 'Muenchen Hbf', 'munchen hbf', 'Mu\u0308nchen\u00a0Hbf', 'München Hbf Gl.5-10'],
    ['Frankfurt(M) Flughafen Fernbf', 'Frankfurt am Main Flughafen Fernbahnhof'],
    ['Frankfurt(Main)Hbf', 'Frankfurt (Main) Hbf'],
    ['Berlin Ostbahnhof'],
    ['Frankfurt(Oder)'],
  ];
  const keys = places.map(spellings => new Set(spellings.map(placeKey)));
  assert.deepEqual(
    keys.map(set => set.size),
    [1, 1, 1, 1, 1, 1]
  );
  assert.equal(new Set(keys.flatMap(set => [...set])).size, places.length);
});

test('short names are what people say', () => {
  const names = {
    'Frankfurt(Main)Hbf': 'Frankfurt',
    'Frankfurt(Oder)': 'Frankfurt(Oder)',
    'Frankfurt(M) Flughafen Fernbf': 'Frankfurt Flughafen',
    'Berlin Hbf (tief)': 'Berlin',
    'Berlin Ostbahnhof': 'Berlin Ostbahnhof',
    'Köln Messe/Deutz Gl.11-12': 'Köln Messe/Deutz',
    'Brno hl.n.': 'Brno',
    Hbf: 'Hbf',
  };
  assert.deepEqual(Object.keys(names).map(shortStationName), Object.values(names));
});
