import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MOBILE, PREVIEW, ROOT } from './paths.ts';
import { EXPO_ENV, run } from './run.ts';

const SOURCES = ['apps/mobile/**', 'packages/core/**', 'scripts/build-preview.ts', 'pnpm-lock.yaml'];
const NOT_SOURCES = ['**/{node_modules,dist,ios,android,testing}', '**/*.test.*', '**/*.tsbuildinfo'];

function sourceFingerprint(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT, exclude: NOT_SOURCES }).sort()) {
    const fullPath = path.join(ROOT, file);
    if (statSync(fullPath).isFile()) hash.update(file).update(readFileSync(fullPath));
  }
  return hash.digest('hex');
}

/** Exports the app for the browser, unless no source has changed since the last time. */
export async function buildPreview(): Promise<void> {
  const stamp = path.join(PREVIEW, '.sources');
  const fingerprint = sourceFingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error('Building the browser preview. The first time, this takes a minute or two…');
  await run('expo', ['export', '--platform', 'web', '--output-dir', PREVIEW], {
    cwd: MOBILE,
    env: EXPO_ENV,
    quiet: true,
  });
  writeServiceWorker();
  for (const file of globSync(path.join(PREVIEW, '**/*.{js,css,wasm,ttf}'))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(stamp, fingerprint);
}

/** The worker keeps a copy of every built file, so that the preview opens offline. */
function writeServiceWorker(): void {
  const files = globSync('{_expo,assets}/**/*.*', { cwd: PREVIEW, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => `/${path.relative(PREVIEW, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/')}`);
  const worker = path.join(PREVIEW, 'service-worker.js');
  writeFileSync(
    worker,
    readFileSync(worker, 'utf8').replace('BUILT_FILES = []', `BUILT_FILES = ${JSON.stringify(files)}`)
  );
}

if (import.meta.main) await buildPreview();
