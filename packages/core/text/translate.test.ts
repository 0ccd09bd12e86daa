import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messagesOf } from '../testing/messages.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { chooseLanguage, translate } from './translate.ts';

function placeholders(catalogue: object) {
  return new Map(messagesOf(catalogue).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

test('both languages have the same messages, with the same placeholders', () => {
  assert.deepEqual(placeholders(de), placeholders(en));
});

test('the first language that we speak is chosen, and else English', () => {
  assert.equal(chooseLanguage(['fr-CH', 'DE-ch', 'en']), 'de');
  assert.equal(chooseLanguage(['en-GB', 'de']), 'en');
  assert.equal(chooseLanguage(['nl']), 'en');
  assert.equal(chooseLanguage([]), 'en');
});

test('a value stays text, whatever it looks like', () => {
  const minutes = '<b>&{{hours}} $t(common.add)';
  assert.equal(translate.de('time.minutes', { minutes }), `${minutes} Min.`);
});
