import { parentPort, workerData } from 'node:worker_threads';
import { HttpError } from '../input/fetch-bytes.ts';
import { asInputError } from '../input/input-error.ts';
import type { Job, JobReply, JobResult } from './run-job.ts';

// Each job loads only its own code, since a worker is started for every poll.
async function work(job: Job): Promise<JobResult<Job>> {
  if (job.kind === 'timetable') return (await import('./read-own-timetable.ts')).readOwnTimetable(job);
  return (await import('./feed/read-snapshot.ts')).readSnapshot(job);
}

const { job, label } = workerData as { job: Job; label: string };
let reply: JobReply;
try {
  reply = { result: await work(job) };
} catch (error) {
  const { message, cause } = asInputError(label, error);
  reply = { fault: message, retryAfterMs: cause instanceof HttpError ? cause.retryAfterMs : 0 };
}
parentPort!.postMessage(reply);
