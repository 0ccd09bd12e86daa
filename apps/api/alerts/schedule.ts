import { setTimeout as sleep } from 'node:timers/promises';
import { berlinDate } from '@tjt/core/time/berlin';
import { HOUR, SECOND } from '@tjt/core/time/instant';
import { InputError } from '../input/input-error.ts';
import { type CycleOptions, runCheckCycle } from './check-cycle.ts';

const DEFAULT_SECONDS = 300;
const MAX_SECONDS = 3600;
const QUIET_HOUR = 3 * HOUR;
/** A live source needs a moment after a start, so a first cycle that fails is soon made up for. */
const WARM_UP = 20 * SECOND;

/** The time from one cycle's start to the next's, in milliseconds. */
export function cycleLength(setting = process.env.TJT_ALERT_INTERVAL): number {
  const seconds = setting ? Number(setting) : DEFAULT_SECONDS;
  if (seconds > 0 && seconds <= MAX_SECONDS) return seconds * SECOND;
  throw new InputError('TJT_ALERT_INTERVAL', `give a number of seconds above 0 and up to ${MAX_SECONDS}`);
}

/** Runs a cycle now and then at that pace, never two at once, and rewrites the file now and each night. */
export async function repeatCheckCycle(length: number, options: CycleOptions): Promise<void> {
  const { db, clock, signal } = options;
  const pause = (milliseconds: number): Promise<unknown> =>
    sleep(milliseconds, null, { signal, ref: false }).catch(() => {});
  let rewrittenOn = '';
  let hasFailed = false;

  function onError(error: unknown): void {
    hasFailed = true;
    options.onError(error);
  }

  async function cycle(): Promise<void> {
    // SQLite zeroes an erased row, but not a copy that it left behind when it once moved that row to another page.
    const day = berlinDate(clock() - QUIET_HOUR);
    if (day !== rewrittenOn) {
      rewrittenOn = day;
      db.exec('VACUUM');
    }
    await runCheckCycle({ ...options, onError });
  }

  for (let isFirst = true; !signal.aborted; isFirst = false) {
    const due = pause(length);
    await cycle().catch(onError);
    await (isFirst && hasFailed ? Promise.race([due, pause(WARM_UP)]) : due);
  }
}
