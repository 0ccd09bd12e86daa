import { ServerAddressError } from './app-services';
import { DatabaseInUseError, NewerDatabaseError } from './storage/database';

/** Why the services did not open. */
export interface StartProblem {
  kind: 'noServer' | 'otherTab' | 'newerData' | 'notOpened';
  cause: string;
}

export function startProblemOf(error: Error): StartProblem {
  const cause = error.message;
  if (error instanceof ServerAddressError) return { kind: 'noServer', cause };
  if (error instanceof DatabaseInUseError) return { kind: 'otherTab', cause };
  if (error instanceof NewerDatabaseError) return { kind: 'newerData', cause };
  return { kind: 'notOpened', cause };
}
