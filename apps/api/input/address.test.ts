import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSource, sourceLabel } from './address.ts';
import { plainLine } from './plain-line.ts';

test('a label holds no key, wherever the address has it', () => {
  const labels = {
    'https://example.org/a.zip?key=SECRET#SECRET': 'https://example.org/a.zip',
    'https://user:SECRET@example.org': 'https://example.org/',
    'https://example.org/v1/SECRET/a.zip': 'https://example.org/…/a.zip',
    'https://example.org/feed/SECRET': 'https://example.org/…',
    'https://example.org/a.zip;key=SECRET': 'https://example.org/…',
    'https://exa mple.org/?key=SECRET': 'The address',
    'feeds/a.zip': 'feeds/a.zip',
  };
  for (const [source, label] of Object.entries(labels)) assert.equal(sourceLabel(source), label);
});

test('a mistyped address is refused, and a path is not', () => {
  for (const source of [
    'host/a?key=1',
    'example.org/key/a',
    'host:80/a',
    'user:key@host',
    'htps://host',
    'http:/host',
  ]) {
    assert.throws(() => checkSource('--x', source), /^InputError: --x: this is not a valid http/, source);
  }
  for (const source of ['a.zip', 'feeds/a.zip', './2030.03/a', '../a', '/srv/a.b/c', 'C:/feeds/a.zip']) {
    assert.doesNotThrow(() => checkSource('--x', source), source);
  }
});

test('a plain line has no terminal codes or line breaks', () => {
  assert.equal(plainLine('Köln\x1b[2J\x1b]0;title\x07 Hbf\r\nSaved\x9b1m\u202e\u2028.'), 'Köln Hbf Saved .');
});
