import { SECOND } from '@tjt/core/time/instant';
import { checkSource } from '../input/address.ts';
import { InputError } from '../input/input-error.ts';
import { feedAddress, HEADER_VARIABLE } from './feed/address.ts';
import { type PolledSource, type PollOptions, pollSource } from './polled-source.ts';

/** The `--realtime` options of `tjt serve`. */
export interface LiveOptions {
  realtime?: string;
  realtimeTimetable?: string;
  /** In seconds. */
  realtimeInterval?: number;
  realtimeCredit?: string;
}

/** Undefined if the operator has named no source. */
export function startLiveSource(
  { realtime, realtimeTimetable, realtimeInterval = 60, realtimeCredit }: LiveOptions,
  server: Pick<PollOptions, 'timetable' | 'dataDir' | 'clock' | 'log'>
): PolledSource | undefined {
  if (realtimeTimetable !== undefined) {
    if (!realtime) throw new InputError('--realtime-timetable', 'it needs a feed; name that with --realtime');
    checkSource('--realtime-timetable', realtimeTimetable);
  }
  if (!realtime) return undefined;
  return pollSource({
    ...server,
    address: feedAddress(realtime, process.env[HEADER_VARIABLE]),
    timetableSource: realtimeTimetable,
    intervalMs: realtimeInterval * SECOND,
    credit: realtimeCredit,
  });
}
