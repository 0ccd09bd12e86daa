import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { handOver, nodeBinaryIn } from './hand-over.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const modules = path.join(root, 'node_modules');

function installIfOutdated() {
  // npm knows neither our lockfile nor the apps, so what it has installed or pruned cannot be built upon.
  if (existsSync(path.join(modules, '.package-lock.json'))) rmSync(modules, { recursive: true });

  const stamp = path.join(modules, '.installed-lockfile');
  const wanted = createHash('sha256')
    .update(readFileSync(path.join(root, 'pnpm-lock.yaml')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error('Installing dependencies…');
  const { packageManager } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  const options = ['--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false'];
  // Progress goes to stderr, so that a command's JSON output stays clean.
  const { status } = spawnSync('npx', ['-y', packageManager, 'install', ...options], {
    cwd: root,
    // npm hands its own options down, such as those of `npm install --global` or `npm pack --dry-run`.
    env: { ...process.env, npm_config_global: 'false', npm_config_location: 'project', npm_config_dry_run: 'false' },
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
  if (status !== 0) {
    console.error('The dependencies could not be installed; the cause is above.');
    process.exit(status ?? 1);
  }
  writeFileSync(stamp, wanted);
}

/** Installs what is missing, and hands over to the workspace's own Node, which runs TypeScript directly. */
export function runInWorkspace(script, args, options) {
  installIfOutdated();
  const node = nodeBinaryIn(path.join(modules, 'node'));
  const PATH = [path.dirname(node), path.join(modules, '.bin'), process.env.PATH].join(path.delimiter);
  handOver(node, [path.join(root, script), ...args], { env: { ...process.env, PATH }, ...options });
}
