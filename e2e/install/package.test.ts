import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { EXAMPLE_SOURCES } from '../../apps/api/installation.ts';
import { scratchDir } from '../../apps/api/testing/cli.ts';
import manifest from '../../package.json' with { type: 'json' };
import { buildPackage } from '../../scripts/build-package.ts';
import { ROOT } from '../../scripts/paths.ts';
import { exercise, shell } from './exercise.ts';

/** The packed package in a node_modules folder, with its dependencies alone. They are linked, to need no registry. */
async function unpackedPackage() {
  const source = scratchDir();
  await buildPackage(path.join(source, 'dist'));
  cpSync(path.join(ROOT, 'scripts'), path.join(source, 'scripts'), { recursive: true });
  cpSync(EXAMPLE_SOURCES, path.join(source, path.basename(EXAMPLE_SOURCES)));
  writeFileSync(path.join(source, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const tarball = path.join(source, await shell(source, 'npm', 'pack'));

  const modules = path.join(scratchDir(), 'node_modules');
  mkdirSync(modules);
  await shell(modules, 'tar', '-xzf', tarball);
  for (const name in manifest.dependencies) {
    const link = path.join(modules, name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules', name), link);
  }
  return path.join(modules, 'package');
}

test('the package', { timeout: 300_000 }, async t => {
  const folder = await unpackedPackage();
  const tjt = path.join(folder, manifest.bin.tjt);

  await t.test('works outside the checkout', t => exercise(t, tjt));

  await t.test('carries the licences of what is bundled', () => {
    const notices = readFileSync(path.join(folder, 'dist', 'THIRD-PARTY-LICENSES.txt'), 'utf8');
    assert.match(notices, /^fastify [\d.]+ \(MIT\)\n\nMIT License/m);
    assert.doesNotMatch(notices, /\(undefined\)/);
  });

  await t.test('says so when it was installed without being built', async () => {
    rmSync(path.join(folder, 'dist'), { recursive: true });
    await assert.rejects(shell(folder, tjt, 'serve'), /installed without its install scripts/);
  });
});
