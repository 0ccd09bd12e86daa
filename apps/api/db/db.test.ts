import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchDir } from '../testing/cli.ts';
import { type DataFile, openDataFile } from './data-file.ts';
import { followDataFile } from './follow.ts';
import { prepareDataDir, replaceDataFile } from './replace.ts';

const FILE: DataFile = { name: 'words.sqlite', formatVersion: 1, schema: 'CREATE TABLE words (word TEXT)' };

function save(dataDir: string, word: string, file = FILE) {
  return replaceDataFile(dataDir, file, db => db.prepare('INSERT INTO words VALUES (?)').run(word));
}

function load(dataDir: string) {
  const db = openDataFile(dataDir, FILE);
  const word = db?.prepare('SELECT word FROM words').pluck().get();
  db?.close();
  return word;
}

test('a failed replacement leaves the earlier file and nothing else', async () => {
  const dataDir = scratchDir();
  await save(dataDir, 'old');
  await assert.rejects(
    replaceDataFile(dataDir, FILE, () => Promise.reject(new Error('broken'))),
    /broken/
  );
  assert.equal(load(dataDir), 'old');
  assert.deepEqual(readdirSync(dataDir), [FILE.name]);
});

test('a killed replacement leaves the earlier file, and the next import sweeps up', async () => {
  const dataDir = scratchDir();
  await save(dataDir, 'old');
  const script = `
    import { replaceDataFile } from ${JSON.stringify(import.meta.resolve('./replace.ts'))};
    await replaceDataFile(${JSON.stringify(dataDir)}, ${JSON.stringify(FILE)}, () => process.kill(process.pid, 'SIGKILL'));`;
  spawnSync(process.execPath, ['--input-type=module', '--eval', script]);
  assert.equal(load(dataDir), 'old');
  assert.equal(readdirSync(dataDir).length, 2);
  prepareDataDir(dataDir);
  assert.deepEqual(readdirSync(dataDir), [FILE.name]);
});

test('a newer or damaged file is refused by name', async () => {
  const dataDir = scratchDir();
  await save(dataDir, 'new', { ...FILE, formatVersion: 2 });
  assert.throws(() => load(dataDir), /words\.sqlite: a newer release wrote this file/);
  writeFileSync(path.join(dataDir, FILE.name), 'not a database, but long enough to have a header');
  assert.throws(() => load(dataDir), /words\.sqlite: the file is damaged .file is not a database/);
});

test('a follower takes up a new file, and keeps the old data if it cannot', async t => {
  const dataDir = scratchDir();
  const log: string[] = [];
  const options = { dataDir, fileName: FILE.name, open: () => load(dataDir), fallback: () => 'none', intervalMs: 5 };
  const followed = await followDataFile({ ...options, log: line => log.push(line) });
  t.after(() => followed.close());
  assert.equal(followed.current, undefined);

  await save(dataDir, 'first');
  await t.waitFor(() => assert.equal(followed.current, 'first'), { timeout: 10_000 });
  await save(dataDir, 'second', { ...FILE, formatVersion: 2 });
  await t.waitFor(() => assert.match(log.join(), /Keeping the earlier data/), { timeout: 10_000 });
  assert.equal(followed.current, 'first');
});
