import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@tjt/core/time/instant';
import { sourceLabel } from '../input/download.ts';
import { asInputError, InputError } from '../input/input-error.ts';
import { SOURCE_WORKER } from '../installation.ts';
import type { NamedFeed } from '../timetable/named-feeds.ts';
import type { FeedAddress } from './feed/address.ts';
import type { Snapshot, WantedIds } from './feed/snapshot.ts';

export type Job =
  | { kind: 'feed'; address: FeedAddress; wanted: WantedIds }
  | { kind: 'timetable'; source: string; headers: FeedAddress['headers'] };

export interface JobResults {
  feed: Snapshot;
  timetable: NamedFeed[];
}

export type JobReply = { result: JobResults[Job['kind']] } | { fault: string };

const BUDGETS = {
  feed: { heapMb: 256, minutes: 2 },
  timetable: { heapMb: 1024, minutes: 20 },
};

/** Reads a source in a thread of its own: requests are not held up, and all its memory is returned afterwards. */
export async function runJob<Given extends Job>(job: Given, stopped: AbortSignal): Promise<JobResults[Given['kind']]> {
  const label = job.kind === 'feed' ? job.address.label : sourceLabel(job.source);
  const { heapMb, minutes } = BUDGETS[job.kind];
  const timeout = AbortSignal.timeout(minutes * MINUTE);
  const worker = new Worker(SOURCE_WORKER, {
    workerData: { job, label },
    resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 16 },
  });
  const [reply] = (await once(worker, 'message', { signal: AbortSignal.any([stopped, timeout]) })
    .catch(error => {
      throw timeout.aborted
        ? new InputError(label, `reading took over ${minutes} minutes`)
        : asInputError(label, error);
    })
    .finally(() => worker.terminate())) as [JobReply];

  if ('fault' in reply) throw new Error(reply.fault);
  return reply.result as JobResults[Given['kind']];
}
