import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { findBrowser, HOW_TO_GET_A_BROWSER } from './browser.ts';
import { buildPreview } from './build-preview.ts';
import { MOBILE, ROOT } from './paths.ts';
import { EXPO_ENV, run } from './run.ts';

function runTests(...args: string[]): Promise<void> {
  // The tests start hundreds of processes and threads, which would each compile the same modules.
  const env = { NODE_COMPILE_CACHE: path.join(ROOT, 'node_modules', '.cache', 'node') };
  return run('node', ['--test', '--test-reporter=spec', ...args], { env });
}

async function checkTypes(): Promise<void> {
  for (const project of ['packages/core', '.', 'apps/mobile', 'apps/mobile/plugins'])
    await run('tsc', ['--project', project]);
}

async function exportPhoneBundles(): Promise<void> {
  const output = mkdtempSync(path.join(tmpdir(), 'tjt-bundles-'));
  // Hermes' compiler ships no binary for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode];
  await run('expo', args, { cwd: MOBILE, env: EXPO_ENV, quiet: true }).finally(() =>
    rmSync(output, { recursive: true })
  );
}

async function testInBrowser(): Promise<'SKIPPED' | void> {
  if (!findBrowser()) {
    if (process.env.CI) throw new Error(`CI needs a browser. ${HOW_TO_GET_A_BROWSER}`);
    console.log(`Skipped the browser tests: no browser was found. ${HOW_TO_GET_A_BROWSER}`);
    return 'SKIPPED';
  }
  await buildPreview();
  await runTests('--test-concurrency=2', 'e2e/*.test.ts');
}

const STEPS: Record<string, () => Promise<'SKIPPED' | void>> = {
  format: () => run('prettier', ['--check', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: checkTypes,
  unit: () => runTests(`--test-concurrency=${availableParallelism()}`, '{packages/core,apps/api,scripts}/**/*.test.ts'),
  app: () => run('jest', [], { cwd: MOBILE }),
  bundles: exportPhoneBundles,
  browser: testInBrowser,
  package: () => runTests('e2e/install/package.test.ts'),
  install: () => runTests('e2e/install/install.test.ts'),
};

/** Slow, and in need of the package registry. */
const ONLY_ON_REQUEST = ['install'];

const usual = Object.keys(STEPS).filter(name => !ONLY_ON_REQUEST.includes(name));
const wanted = process.argv.length > 2 ? process.argv.slice(2) : usual;
const unknown = wanted.find(name => !(name in STEPS));
if (unknown) {
  console.error(`There is no step "${unknown}". There are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const results: string[] = [];
for (const name of wanted) {
  console.log(`\n▶ ${name}`);
  const start = performance.now();
  const outcome = await STEPS[name]().then(
    result => result ?? 'ok',
    (error: Error) => `FAILED: ${error.message}`
  );
  if (outcome.startsWith('FAILED')) process.exitCode = 1;
  results.push(`${name.padEnd(8)} ${String(Math.round((performance.now() - start) / 1000)).padStart(4)} s  ${outcome}`);
}
console.log(`\n${results.join('\n')}`);
