// The .js files here run on the host's Node, which may be as old as 20. All else runs on the "node" package's Node 24.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import path from 'node:path';

export function nodeBinaryIn(nodePackage) {
  return path.join(nodePackage, 'bin', process.platform === 'win32' ? 'node.exe' : 'node');
}

/** npm sends its signals to the shell that it put in between, which may die without passing them on. */
function whenOrphanedByNpm(stop) {
  if (!['start', 'tjt', 'npx'].includes(process.env.npm_lifecycle_event)) return;
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    stop();
  }, 200).unref();
}

/** Runs that Node in place of this one: it gets our signals, and we end with its exit code. */
export function handOver(node, args, options = {}) {
  const child = spawn(node, args, { stdio: 'inherit', ...options });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  whenOrphanedByNpm(() => child.kill('SIGTERM'));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}
