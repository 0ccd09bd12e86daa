import { NoDataError, UnreachableError } from '@tjt/core/model/train-data-api';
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

  /** For a failed request. A server that is out of reach or has no data is everyday life on a train, and no fault. */
  unlessUnanswered(what: string, error: unknown): void {
    if (!(error instanceof UnreachableError || error instanceof NoDataError)) logger.error(what, error);
  },
};
