import type { DataNotice } from '@tjt/core/model/api';
import type { Reading, Run } from '@tjt/core/model/run';
import { plannedReading } from '@tjt/core/status/stopovers';
import type { Language } from '@tjt/core/text/translate';

export interface Fault {
  at: number;
  message: string;
}

export interface SourceStatus {
  /** When the source last gave a usable answer; null if it never has. */
  readAt: number | null;
  /** Why it cannot be read at present, for the operator. It holds no key. */
  fault: string | null;
  /** It may be over by now. */
  lastFault: Fault | null;
}

/** Where delays, platforms and cancellations come from. */
export interface LiveSource {
  readonly notices: DataNotice[];
  /** The latest reading of a planned run, from memory. Null until the source has answered for the first time. */
  read(run: Run, now: number, language?: Language): Reading | null;
  status?(): SourceStatus;
}

/** Every train follows its timetable, as far as anyone knows. */
export const NO_LIVE_SOURCE: LiveSource = {
  notices: [],
  read: plannedReading,
};
