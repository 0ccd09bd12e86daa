import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Log } from '../input/progress.ts';

/** What was last opened from a data file. Read `current` anew for each request, and do not keep it across an await. */
export interface Followed<Value> {
  readonly current: Value;
  close(): void;
}

export interface FollowOptions<Value> {
  dataDir: string;
  fileName: string;
  /** Called at the start and after each replacement; the file may be absent. */
  open(): Value | Promise<Value>;
  close?(value: Value): void;
  log: Log;
  intervalMs?: number;
}

async function identity(file: string): Promise<string> {
  const stats = await stat(file).catch(() => null);
  return stats ? `${stats.ino}:${stats.mtimeMs}:${stats.size}` : 'absent';
}

/** Opens a data file and reopens it whenever an import replaces it. If that fails, the earlier data keeps serving. */
export async function followDataFile<Value>(options: FollowOptions<Value>): Promise<Followed<Value>> {
  const { dataDir, fileName, log, intervalMs = 500 } = options;
  const file = path.join(dataDir, fileName);
  let seen = await identity(file);
  let current: Value = await options.open();
  let isClosed = false;

  async function reopenIfReplaced(): Promise<void> {
    const found = await identity(file);
    if (found === seen || isClosed) return;
    seen = found;
    const earlier = current;
    current = await options.open();
    options.close?.(earlier);
    log(`${fileName} has changed; serving the new data.`);
  }

  const timer = setTimeout(() => {
    reopenIfReplaced()
      .catch((error: Error) => log(`Keeping the earlier data. ${error.message}`))
      .finally(() => isClosed || timer.refresh());
  }, intervalMs).unref();

  return {
    get current() {
      return current;
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
      options.close?.(current);
    },
  };
}
