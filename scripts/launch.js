// Plain JavaScript, because this is the one file that runs on the host's Node (20 or later). It installs what is
// missing and hands over to the workspace's own Node 24, which runs TypeScript directly.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const modules = path.join(root, 'node_modules');
const onWindows = process.platform === 'win32';

function installIfOutdated() {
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
    stdio: ['ignore', 2, 2],
    shell: onWindows,
  });
  if (status !== 0) {
    console.error('The dependencies could not be installed; the cause is above.');
    process.exit(status ?? 1);
  }
  writeFileSync(stamp, wanted);
}

installIfOutdated();

const [script, ...args] = process.argv.slice(2);
const nodeFolder = path.join(modules, 'node', 'bin');
const child = spawn(path.join(nodeFolder, onWindows ? 'node.exe' : 'node'), [path.join(root, script), ...args], {
  // npm moves to the package's root, but paths in the arguments are relative to where the user typed them.
  cwd: process.env.INIT_CWD,
  stdio: 'inherit',
  env: { ...process.env, PATH: [nodeFolder, path.join(modules, '.bin'), process.env.PATH].join(path.delimiter) },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
