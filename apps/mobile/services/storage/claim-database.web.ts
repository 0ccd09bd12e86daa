import { DatabaseInUseError } from './database';

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE = 1500;

let claim: Promise<void> | undefined;

/** The browser lets one tab at a time open the database. The lock is held for as long as this page lives. */
export function claimDatabase(): Promise<void> {
  if (!isSecureContext) return Promise.reject(new Error('Browsers offer storage only on localhost or over HTTPS.'));
  claim ??= new Promise((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('journeys.db', { signal: AbortSignal.timeout(PATIENCE) }, holdForever).catch(() => {
      claim = undefined;
      reject(new DatabaseInUseError());
    });
  });
  return claim;
}
