import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@tjt/core/time/instant';
import { sourceLabel } from '../input/address.ts';
import type { Validators } from '../input/fetch-bytes.ts';
import { asInputError, InputError } from '../input/input-error.ts';
import { SOURCE_WORKER } from '../installation.ts';
import type { NamedFeed } from '../timetable/named-feeds.ts';
import type { FeedAddress } from './feed/address.ts';
import type { Snapshot, WantedIds } from './feed/snapshot.ts';

export interface FeedJob {
  kind: 'feed';
  address: FeedAddress;
  wanted: WantedIds;
  validators?: Validators;
}

export interface TimetableJob {
  kind: 'timetable';
  source: string;
  headers: FeedAddress['headers'];
  validators?: Validators;
}

export type Job = FeedJob | TimetableJob;

/** Null if the source still has the version that the job's validators name. */
export type JobResult<Given extends Job> = {
  content: Given extends FeedJob ? Snapshot : NamedFeed[];
  validators?: Validators;
} | null;

export type JobReply = { result: JobResult<Job> } | { fault: string; retryAfterMs: number };

class JobError extends Error {
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs: number) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** The pause that the source asked for when a job failed; 0 if it asked for none. */
export function askedPauseMs(error: unknown): number {
  return error instanceof JobError ? error.retryAfterMs : 0;
}

const BUDGETS = {
  feed: { heapMb: 256, minutes: 2 },
  timetable: { heapMb: 1024, minutes: 20 },
};

/** Reads a source in a thread of its own: requests are not held up, and all its memory is returned afterwards. */
export async function runJob<Given extends Job>(job: Given, stopped: AbortSignal): Promise<JobResult<Given>> {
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

  if ('fault' in reply) throw new JobError(reply.fault, reply.retryAfterMs);
  return reply.result as JobResult<Given>;
}
