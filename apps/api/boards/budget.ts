import { MINUTE } from '@tjt/core/time/instant';
import { TokenBucket } from 'limiter';

/** Requests that leave a minute apart can arrive closer together. */
const SAFE_MINUTE = 1.02 * MINUTE;

/** The least time between two requests. */
export function requestSpacing(ratePerMinute: number): number {
  return SAFE_MINUTE / ratePerMinute;
}

/**
 * Returns a function that waits for the next request's turn. Turns cannot be saved up, and the first has to be waited
 * for too, so the rate holds in any 60 seconds, also across a restart.
 */
export function createBudget(ratePerMinute: number): () => Promise<unknown> {
  const bucket = new TokenBucket({ bucketSize: 1, tokensPerInterval: 1, interval: requestSpacing(ratePerMinute) });
  return () => bucket.removeTokens(1);
}
