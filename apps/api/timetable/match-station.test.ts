import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchStation } from './match-station.ts';

function match(id: string, name: string, lat: number, lon: number) {
  return matchStation({ id, name, position: [lat, lon] }, undefined, false)!.station;
}

test('ids of each convention give the EVA number and the listed name', () => {
  assert.equal(match('de:05315:11201:7:71', 'Gleis 1', 50.9485, 6.9587).name, 'Köln Hbf');
  assert.equal(match('000008010205', '?', 51.351, 12.382).eva, '8010205');
  assert.equal(match('ch:1:sloid:10:3:5', '?', 47.553, 7.589).eva, '8500010');
});

test('an id that only looks like an EVA number gives way to the name', () => {
  assert.equal(match('8000105', 'Köln, Hauptbahnhof', 50.9485, 6.9587).eva, '8000207');
});

test('the name tells neighbours apart, and distance alone picks the main level', () => {
  assert.equal(match('1', 'Frankfurt(M) Flughafen Regionalbf', 50.0531, 8.5702).eva, '8070004');
  assert.equal(match('1', 'S+U Hauptbahnhof', 52.5256, 13.3695).eva, '8011160');
});

test('an unknown stop keeps one id of its own from edition to edition', () => {
  const { eva, name } = match('17', 'Nirgendwo', 54.5, 6.5);
  assert.match(eva, /^x/);
  assert.equal(name, 'Nirgendwo');
  assert.equal(match('99', 'Nirgendwo', 54.5001, 6.5001).eva, eva);
  assert.notEqual(match('17', 'Köln Hbf', 54.5, 6.5).eva, '8000207');
});
