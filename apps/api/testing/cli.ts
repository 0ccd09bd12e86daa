import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TJT } from '../../../scripts/paths.ts';

const scratchRoot = mkdtempSync(path.join(tmpdir(), 'tjt-test-'));
process.once('exit', () => rmSync(scratchRoot, { recursive: true, force: true }));

/** A new empty folder, removed when the test process ends. */
export function scratchDir() {
  return mkdtempSync(path.join(scratchRoot, 'dir-'));
}

/** Starts the real command line. `output` is stdout and stderr together, so far. */
export function spawnTjt(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, [TJT, ...args], { env: { ...process.env, ...env } });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', text => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return { code: code as number | null, output };
  });
  return { child, ended, output: () => output };
}

/** Runs a command to its end, whether or not it succeeds. */
export function runTjt(args: string[], env?: NodeJS.ProcessEnv) {
  return spawnTjt(args, env).ended;
}

/** Runs `tjt import` and returns what it printed. A failure rejects. */
export async function runImport(kind: string, sources: string[], dataDir: string) {
  const { code, output } = await runTjt(['import', kind, ...sources, '--data', dataDir]);
  if (code !== 0) throw new Error(`tjt import ${kind} failed:\n${output}`);
  return output;
}

export interface ServerOptions {
  /** By default an empty folder, which means demo data. */
  dataDir?: string;
  /** An ISO instant at which the server's clock starts. */
  now?: string;
  /** By default a free one. Give it to bring a stopped server back at the same address. */
  port?: number;
  args?: string[];
  env?: NodeJS.ProcessEnv;
}

export interface TestServer {
  /** Such as "http://127.0.0.1:41234". */
  url: string;
  output(): string;
  /** Resolves with the exit code. */
  stop(): Promise<number | null>;
  kill(): Promise<unknown>;
}

/** Starts `tjt serve` on loopback and waits until it listens. */
export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const { dataDir = scratchDir(), now, port = 0, args = [], env } = options;
  const clockArgs = now ? ['--now', now] : [];
  const { child, ended, output } = spawnTjt(
    ['serve', '--data', dataDir, '--port', `${port}`, ...clockArgs, ...args],
    env
  );

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /Listening on (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error(`tjt serve ended before it listened:\n${output()}`)));
  });
  const stop = async () => {
    child.kill('SIGTERM');
    return (await ended).code;
  };
  const kill = () => {
    child.kill('SIGKILL');
    return ended;
  };
  return { url, output, stop, kill };
}
