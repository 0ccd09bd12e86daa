import { reportError } from './reports/error-reports';

/** The one place for errors that the app catches. `what` is fixed text: it must hold nothing of a trip. */
export const logger = {
  /** Something that can go wrong on a sound phone, such as a refused permission. It stays on the device. */
  warn(what: string, error: unknown): void {
    console.warn(what, error);
  },

  /** A fault of ours, or of the phone's storage. It goes into an error report too, where those are allowed. */
  error(what: string, error: unknown): void {
    console.error(what, error);
    reportError(error);
  },
};
