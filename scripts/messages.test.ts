import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { messagesOf } from '@tjt/core/testing/messages';
import { en } from '@tjt/core/text/en';
import { ESLint } from 'eslint';
import { ROOT } from './paths.ts';

const NOT_THE_PRODUCT = ['**/{node_modules,dist,testing}', '**/*.{test,generated}.*', 'packages/core/text/{en,de}'];

const source = globSync('{apps,packages}/**/*.{ts,tsx}', { cwd: ROOT, exclude: NOT_THE_PRODUCT })
  .map(file => readFileSync(path.join(ROOT, file), 'utf8'))
  .join('\n');

/** Keys that are put together, such as `trip.status.${status}`, as patterns that capture the variable part. */
const KEY_TEMPLATES = [...source.matchAll(/`(\w+\.[\w.]*)\$\{[^}]+\}([\w.]*)`/g)].map(
  ([, before, after]) => new RegExp(`^${RegExp.escape(before)}([\\w-]+)${RegExp.escape(after)}$`)
);

function isUsed(key: string) {
  if (source.includes(`'${key}'`)) return true;
  if (source.includes(`'${key.replace(/\.\w+$/, '')}', { returnObjects`)) return true;
  // wordNotices finds these by their English words, which come from the server.
  if (key.startsWith('about.notices.')) return true;
  const parts = KEY_TEMPLATES.flatMap(template => template.exec(key)?.[1] ?? []);
  return parts.some(part => source.includes(`'${part}'`) || source.includes(` ${part}: `));
}

test('every message is used', () => {
  const keys = messagesOf(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  const strays = ['common.stray', 'trip.status.stray'];
  assert.deepEqual(
    [...keys, ...strays].filter(key => !isUsed(key)),
    strays
  );
});

test('a bare string in a screen fails the lint', async () => {
  const bare = [
    '<Hint>to</Hint>',
    "<Hint>{isLate ? 'late' : t('common.add')}</Hint>",
    '<Hint>{`${km} km`}</Hint>',
    '<Button label="OK" />',
    '<Field placeholder="name" />',
    '<SwitchRow hint={`${count} left`} />',
    '<View aria-label="map" />',
    '<List renderItem={() => <Hint>none</Hint>} />',
    "showToast('saved')",
    "ask({ title: t('common.add'), confirmLabel: 'OK' })",
    "setError(isFull ? 'No space' : null)",
    "{ late: 'Delayed' }",
  ];
  const fine = [
    `<Hint size="small" testID="leg" aria-label={t('common.add')}>{from} · {to}</Hint>`,
    "logger.error('A trip was not saved', new Error('The disk is full'))",
  ];
  const code = [...bare, ...fine].map(line => `void (${line});`).join('\n');
  const linter = new ESLint({ cwd: ROOT, ruleFilter: ({ ruleId }) => /literal-string|restricted-syntax/.test(ruleId) });
  const [{ messages }] = await linter.lintText(code, { filePath: 'apps/mobile/screens/Sample.tsx' });
  assert.deepEqual([...new Set(messages.map(({ line }) => [...bare, ...fine][line - 1]))], bare);
});
