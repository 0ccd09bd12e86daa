import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { directLibraries, LIST_FILE } from './build-licences.ts';
import { readManifest } from './libraries.ts';
import { ROOT } from './paths.ts';

const { libraries, paragraphs } = JSON.parse(readFileSync(LIST_FILE, 'utf8'));
const OUT_OF_DATE = 'The list of libraries is out of date. Run: node scripts/launch.js scripts/build-licences.ts';
const idOf = ({ name, version }) => `${name}@${version}`;

test('every library that the app depends on is listed', () => {
  const listed = libraries.map(idOf);
  const missing = directLibraries()
    .map(readManifest)
    .map(idOf)
    .filter(id => !listed.includes(id));
  assert.deepEqual(missing, [], OUT_OF_DATE);
});

// A library brings in another only with a new version of its own.
test('every listed library is still in the lockfile, in that version', () => {
  const locked = new Set(readFileSync(path.join(ROOT, 'pnpm-lock.yaml'), 'utf8').match(/(?<=^ {2}'?)@?[^\s'(:]+/gm));
  assert.deepEqual(
    libraries.map(idOf).filter(id => !locked.has(id)),
    [],
    OUT_OF_DATE
  );
});

test('every listed library has a licence and its text', () => {
  for (const { name, licence, text } of libraries) {
    assert.ok(licence && text.length > 0 && text.every(place => paragraphs[place]), name);
  }
});
