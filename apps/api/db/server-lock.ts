import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../input/input-error.ts';
import { takeLock } from './lock.ts';

const LOCK_FILE = 'server.lock';
const ADDRESS_FILE = 'server.url';
/** Long enough for `tjt status` to let go, or for a killed server to be gone. */
const LOCK_WAIT_MS = 1000;

export interface ServerLock {
  /** Notes where the server listens, for `tjt status`. */
  announce(origin: string): void;
  release(): void;
}

/** Two servers on one folder would each act on the other's subscriptions. */
export function lockForServer(dataDir: string): ServerLock {
  const lock = takeLock(path.join(dataDir, LOCK_FILE), LOCK_WAIT_MS);
  if (!lock)
    throw new InputError(dataDir, 'another server is using this folder. Stop it, or choose another with --data');
  const addressFile = path.join(dataDir, ADDRESS_FILE);
  rmSync(addressFile, { force: true });
  return {
    announce: origin => writeFileSync(addressFile, origin),
    release() {
      rmSync(addressFile, { force: true });
      lock[Symbol.dispose]();
    },
  };
}

/** Where the folder's server listens; null if none does. */
export function runningServerOrigin(dataDir: string): string | null {
  const addressFile = path.join(dataDir, ADDRESS_FILE);
  if (!existsSync(addressFile)) return null;
  // A killed server leaves its address behind, but not its lock.
  using lock = takeLock(path.join(dataDir, LOCK_FILE), 0);
  return lock ? null : readFileSync(addressFile, 'utf8');
}
