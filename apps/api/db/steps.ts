import { setImmediate } from 'node:timers/promises';

const TURN_MS = 10;

/** Long work that yields wherever it may be paused, and returns its result. */
export type Steps<Result> = Generator<void, Result>;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Pauses every few milliseconds, so that the server answers requests meanwhile. */
export async function runInTurns<Result>(steps: Steps<Result>): Promise<Result> {
  let turnEnd = 0;
  for (;;) {
    if (performance.now() > turnEnd) {
      await setImmediate();
      turnEnd = performance.now() + TURN_MS;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}
