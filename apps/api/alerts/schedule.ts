import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tjt/core/time/instant';
import { InputError } from '../input/input-error.ts';
import { type CycleOptions, runCheckCycle } from './check-cycle.ts';

const DEFAULT_SECONDS = 300;
const MAX_SECONDS = 3600;

/** The time from one cycle's start to the next's, in milliseconds. */
export function cycleLength(setting = process.env.TJT_ALERT_INTERVAL): number {
  const seconds = setting ? Number(setting) : DEFAULT_SECONDS;
  if (seconds > 0 && seconds <= MAX_SECONDS) return seconds * SECOND;
  throw new InputError('TJT_ALERT_INTERVAL', `give a number of seconds above 0 and up to ${MAX_SECONDS}`);
}

/** Runs a cycle now and then at that pace, never two at once. Resolves once aborted. */
export async function repeatCheckCycle(length: number, options: CycleOptions): Promise<void> {
  const { signal, onError } = options;
  while (!signal.aborted) {
    const due = sleep(length, null, { signal, ref: false }).catch(() => {});
    await runCheckCycle(options).catch(onError);
    await due;
  }
}
