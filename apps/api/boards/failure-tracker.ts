import { MINUTE, SECOND } from '@tjt/core/time/instant';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../input/fetch-bytes.ts';
import { asInputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import { retryDelayMs } from '../input/retry.ts';
import { API_KEY_VARIABLE, CLIENT_ID_VARIABLE } from './address.ts';

/** Fewer failures in a row may be those of single stations. */
const FAILURES_OF_OUTAGE = 5;
const BACK_OFF = { firstMs: 2 * SECOND, longestMs: 2 * MINUTE };
/** After a 429 that names no pause, the source's minute has to run out. */
const PAUSE_WHEN_LIMITED = MINUTE;
const LOG_AGAIN_AFTER = 30 * MINUTE;

function statusOf(error: unknown): number | null {
  return error instanceof HttpError ? error.status : null;
}

function isRefusal(error: unknown): boolean {
  return statusOf(error) === 401 || statusOf(error) === 403;
}

function describe(label: string, error: unknown): string {
  const { message } = asInputError(label, error);
  const status = statusOf(error) ?? 0;
  if (isRefusal(error))
    return `${message}: the key is wrong or missing. Check ${CLIENT_ID_VARIABLE} and ${API_KEY_VARIABLE}`;
  if (status === 429) return `${message}: too many requests. Does another program use the same key?`;
  if (status >= 300 && status < 400) return `${message}: give the address that it redirects to`;
  return message;
}

/** Follows successes and failures: says when the source is at fault, logs each cause once, and sets the pauses. */
export class FailureTracker {
  fault: string | null = null;
  private failures = 0;
  private readonly logged = new LRUCache<string, true>({ max: 100, ttl: LOG_AGAIN_AFTER });
  private readonly label: string;
  private readonly pace: number;
  private readonly log: Log;

  /** `pace` shortens our own pauses along with the scheduler's periods. */
  constructor(label: string, pace: number, log: Log) {
    this.label = label;
    this.pace = pace;
    this.log = log;
  }

  succeeded(): void {
    if (this.fault) this.log(`Station boards: ${this.label} answers again.`);
    this.fault = null;
    this.failures = 0;
  }

  /** Returns for how long to ask nothing. */
  failed(error: unknown): number {
    const cause = describe(this.label, error);
    if (!this.logged.has(cause)) {
      this.log(`Station boards: a request failed, and what was known is kept. ${cause}`);
      this.logged.set(cause, true);
    }

    this.failures++;
    const status = statusOf(error);
    const askedMs = error instanceof HttpError ? error.retryAfterMs : 0;
    const isOutage = this.failures >= FAILURES_OF_OUTAGE;
    if (isOutage || isRefusal(error) || status === 429) this.fault = cause;
    if (status === 429) return askedMs || PAUSE_WHEN_LIMITED;
    // The source is up if it can say that it has no such station.
    if (!isOutage || status === 404) return askedMs;
    return Math.max(askedMs, retryDelayMs(this.failures - FAILURES_OF_OUTAGE + 1, BACK_OFF) * this.pace);
  }
}
