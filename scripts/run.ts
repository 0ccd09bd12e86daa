import { spawn } from 'node:child_process';
import { ROOT } from './paths.ts';

export interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Show the output only if the command fails. */
  quiet?: boolean;
}

/** Runs one of the workspace's tools, and rejects if it fails. */
export function run(command: string, args: string[], { cwd = ROOT, env, quiet }: RunOptions = {}): Promise<void> {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  const stopChild = (): boolean => child.kill();
  process.once('exit', stopChild);
  const output: Buffer[] = [];
  child.stdout?.on('data', chunk => output.push(chunk));
  child.stderr?.on('data', chunk => output.push(chunk));

  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', code => {
      process.off('exit', stopChild);
      if (code === 0) return resolve();
      process.stderr.write(Buffer.concat(output));
      reject(new Error(`${command} failed`));
    });
  });
}

/** Expo's commands need no network here, and send nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
