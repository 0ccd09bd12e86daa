import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyedStations, minorStations, stationByEva, stationByName } from './catalog.ts';
import { searchStations } from './search.ts';

const best = (query: string) => searchStations(query, 1)[0]?.name;

test('search forgives case, umlauts, punctuation and the ways to say Hbf', () => {
  const spellings = ['München', 'MUENCHEN', 'munchen', 'Mu\u0308nchen', 'München, Hauptbahnhof', 'münchenhbf', 'Mün'];
  for (const query of spellings) assert.equal(best(query), 'München Hbf', query);
  assert.equal(best('Frankfurt am Main Hauptbahn'), 'Frankfurt(Main)Hbf');
  assert.equal(best('Prien a'), 'Prien am Chiemsee');
  assert.equal(best('Fulda Hbf'), 'Fulda');
});

test('the best match comes first', () => {
  assert.equal(best('Hamm'), 'Hamm(Westf)Hbf');
  assert.equal(best('Wien'), 'Wien Hbf');
  assert.equal(best('In'), 'Ingolstadt Hbf');
  assert.equal(best('deutz'), 'Köln Messe/Deutz');
  assert.equal(best('flughafen frankfurt'), 'Frankfurt(M) Flughafen Fernbf');
  assert.equal(searchStations('Berlin', 3).length, 3);
});

test('English names are understood, and German ones of cities abroad', () => {
  const names = {
    Munich: 'München Hbf',
    Muni: 'München Hbf',
    'Munich East': 'München Ost',
    'Munich Central Station': 'München Hbf',
    Cologne: 'Köln Hbf',
    'Cologne Bonn Airport': 'Köln/Bonn Flughafen',
    'Frankfurt Airport': 'Frankfurt(M) Flughafen Fernbf',
    'Berlin Airport': 'Flughafen BER',
    'Nuremberg main station': 'Nürnberg Hbf',
    Vienna: 'Wien Hbf',
    Prag: 'Praha hl.n.',
    Prague: 'Praha hl.n.',
    Brüssel: 'Bruxelles Midi',
    'Müllheim(Baden)': 'Müllheim im Markgräflerland',
    Kopenhagen: 'Koebenhavn H',
  };
  for (const [query, name] of Object.entries(names)) assert.equal(best(query), name, query);
});

test('stations with only seasonal or diverted trains are found, after the usual ones', () => {
  for (const name of ['Puttgarden', 'Triberg', 'Kreiensen', 'Oldenburg(Holst)', 'Bad Krozingen', 'Roskilde st']) {
    assert.equal(best(name), name);
    assert.equal(stationByName(name), stationByEva(searchStations(name)[0].eva));
  }
  assert.equal(best('Oldenburg'), 'Oldenburg(Oldb)Hbf');
  assert.equal(best('Feldmoching'), 'München-Feldmoching');
  assert.ok(minorStations().every(({ lat, lon }) => lat > 35 && lon > 5));
});

test('nonsense finds nothing', () => {
  for (const query of ['', ' (', 'xyzzy', 'a '.repeat(5000)]) assert.deepEqual(searchStations(query, 5), []);
});

test('every station is found by its own name and number', () => {
  for (const { station } of keyedStations()) {
    assert.ok(searchStations(station.name, 3).includes(station), station.name);
    assert.equal(stationByEva(station.eva), station);
  }
  assert.equal(stationByEva('1'), null);
});

test('a name stands for a station only if it can mean no other', () => {
  assert.equal(stationByName('Berlin Hbf (tief)')?.eva, '8011160');
  assert.equal(stationByName('Frankfurt Hauptbahnhof')?.eva, '8000105');
  assert.equal(stationByName('Freiburg(Brsg)Hbf')?.eva, '8000107');
  assert.equal(stationByName('Mannheim')?.eva, '8000244');
  for (const name of ['Berlin', 'Frankfurt', 'Friedberg(Bay)', 'Nirgendwo', ''])
    assert.equal(stationByName(name), null);
});
