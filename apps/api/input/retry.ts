import { DAY, SECOND } from '@tjt/core/time/instant';

/** A mistaken Retry-After must not silence a source for good. */
const LONGEST_RETRY_AFTER_MS = DAY;

export interface BackOff {
  /** The pause after the first failure. It doubles with each further one. */
  firstMs: number;
  longestMs: number;
}

/** The pause that a reply's Retry-After asks for, in seconds or as a date; 0 if it asks for none. */
export function retryAfterMs(headers: Headers): number {
  const value = headers.get('retry-after') ?? '';
  // A date counts from the server's own clock, which may differ from ours.
  const sentAt = Date.parse(headers.get('date') ?? '') || Date.now();
  const pause = /^\d+$/.test(value) ? Number(value) * SECOND : Date.parse(value) - sentAt;
  return pause > 0 ? Math.min(pause, LONGEST_RETRY_AFTER_MS) : 0;
}

/** The pause after that many failures in a row. It is never shorter than what the server asked for. */
export function retryDelayMs(failures: number, { firstMs, longestMs }: BackOff, askedMs = 0): number {
  return Math.max(askedMs, Math.min(firstMs * 2 ** (failures - 1), longestMs));
}
