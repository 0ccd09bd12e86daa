import { readOptOut, writeOptOut } from './opt-out';
import type { Reporter } from './sentry';

export const CAN_SEND_REPORTS: boolean = Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN);

let reporter: Reporter | undefined;

/** A choice that cannot be read counts as a no. */
export function areReportsAllowed(): boolean {
  try {
    return !readOptOut();
  } catch {
    return false;
  }
}

export function startReports(): void {
  // Metro decides this condition as it bundles, so a build without a DSN does not hold the SDK.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    if (reporter || !areReportsAllowed()) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would miss the errors of the start.
    const { startSentry }: typeof import('./sentry') = require('./sentry');
    reporter = startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN);
  }
}

/** Throws if the choice could not be saved. Reports stop even then. */
export function allowReports(isAllowed: boolean): void {
  reporter?.stop();
  reporter = undefined;
  writeOptOut(!isAllowed);
  startReports();
}

/** For an error that the app caught, and that would otherwise go unseen. */
export function reportError(error: unknown): void {
  reporter?.report(error);
}
