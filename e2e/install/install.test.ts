// Installs the last commit as users do. It needs git and the package registry, and takes some minutes.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scratchDir } from '../../apps/api/testing/cli.ts';
import { ROOT } from '../../scripts/paths.ts';
import { exercise, serve, shell } from './exercise.ts';

async function freshClone() {
  const clone = scratchDir();
  await shell(clone, 'git', 'clone', ROOT, '.');
  return clone;
}

async function installLocally(source: string) {
  const project = scratchDir();
  writeFileSync(path.join(project, 'package.json'), '{}');
  await shell(project, 'npm', 'install', source);
  return path.join(project, 'node_modules', '.bin', 'tjt');
}

async function installGlobally(source: string) {
  const prefix = scratchDir();
  await shell(prefix, 'npm', 'install', '--global', '--prefix', prefix, source);
  return path.join(prefix, 'bin', 'tjt');
}

const clone = await freshClone();
const sources = {
  'npm pack': path.join(clone, await shell(clone, 'npm', 'pack', '--silent')),
  git: `git+${pathToFileURL(clone)}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`from ${name}, in a project`, async t => exercise(t, await installLocally(source)));
  test(`from ${name}, globally`, async t => exercise(t, await installGlobally(source)));
}

test('npm start works after npm install, and leaves no process behind', { timeout: 900_000 }, async t => {
  const checkout = await freshClone();
  await shell(checkout, 'npm', 'install');
  for (const stop of ['terminate', 'pressCtrlC'] as const) {
    const server = await serve(t, checkout, 'npm', 'start', '--');
    assert.match(await (await server.get('/')).text(), /<script src=/);
    await server[stop]();
  }
  assert.equal(await shell(checkout, 'git', 'status', '--porcelain'), '');
});
