import { statSync } from 'node:fs';
import path from 'node:path';
import type { Log } from '../input/progress.ts';
import { DamagedFileError } from './data-file.ts';

/** The file on the disk, as it was last seen. */
export interface FileState {
  /** Null if there is no file, or a damaged one. */
  readonly modifiedAt: number | null;
  /** Why it could not be opened. */
  readonly fault: string | null;
  /** Looks at the file now, without waiting for the next round. */
  refresh(): Promise<void>;
}

/** What was last opened from a data file. Read `current` anew for each request, and do not keep it across an await. */
export interface Followed<Value> extends FileState {
  readonly current: Value;
  close(): void;
}

export interface FollowOptions<Value> {
  dataDir: string;
  fileName: string;
  /** Called at the start and after each replacement; the file may be absent. */
  open(): Value | Promise<Value>;
  /** What to serve if the file is damaged at the start. */
  fallback(): Value | Promise<Value>;
  close?(value: Value): void;
  /** Called once a replacement is being served. */
  onChange?(): void;
  log: Log;
  intervalMs?: number;
}

function lookAt(file: string): { identity: string; modifiedAt: number | null } {
  const stats = statSync(file, { throwIfNoEntry: false });
  return { identity: `${stats?.ino}:${stats?.mtimeMs}:${stats?.size}`, modifiedAt: stats?.mtimeMs ?? null };
}

/** Opens a data file and reopens it whenever an import replaces it. If that fails, the earlier data keeps serving. */
export async function followDataFile<Value>(options: FollowOptions<Value>): Promise<Followed<Value>> {
  const { dataDir, fileName, log, intervalMs = 500 } = options;
  const file = path.join(dataDir, fileName);
  let seen = lookAt(file);
  let fault: Error | null = null;
  let isClosed = false;
  let current: Value;
  try {
    current = await options.open();
  } catch (error) {
    if (!(error instanceof DamagedFileError)) throw error;
    fault = error;
    log(`Starting without ${error.message}.`);
    current = await options.fallback();
  }

  async function reopenIfReplaced(): Promise<void> {
    const found = lookAt(file);
    if (found.identity === seen.identity || isClosed) return;
    try {
      const earlier = current;
      current = await options.open();
      fault = null;
      options.close?.(earlier);
      log(`${fileName} has changed; serving the new data.`);
      options.onChange?.();
    } catch (error) {
      fault = error as Error;
      log(`Keeping the earlier data. ${fault.message}.`);
    }
    seen = found;
  }

  // One look at a time. A folder that cannot be read just now is looked at again in the next round.
  let looking = Promise.resolve();
  const refresh = (): Promise<void> => (looking = looking.then(reopenIfReplaced).catch(() => {}));
  const timer = setInterval(refresh, intervalMs).unref();

  return {
    get current() {
      return current;
    },
    get modifiedAt() {
      return fault instanceof DamagedFileError ? null : seen.modifiedAt;
    },
    get fault() {
      return fault?.message.replace(file, fileName) ?? null;
    },
    refresh,
    close() {
      isClosed = true;
      clearInterval(timer);
      options.close?.(current);
    },
  };
}
