import { parentPort, workerData } from 'node:worker_threads';
import { asInputError } from '../input/input-error.ts';
import type { Job, JobReply, JobResults } from './run-job.ts';

// Each job loads only its own code, since a worker is started for every poll.
async function work(job: Job): Promise<JobResults[Job['kind']]> {
  if (job.kind === 'timetable') {
    const { readFeeds } = await import('../timetable/gtfs/read-feed.ts');
    const feeds = await readFeeds(job.source, () => {}, { keepUnnumbered: true, headers: job.headers });
    return feeds.map(({ credit, trips, stops }) => ({ credit, trips, stops }));
  }
  const { decodeFeed } = await import('./feed/decode-feed.ts');
  const { feedBytes } = await import('./feed/feed-bytes.ts');
  return decodeFeed(feedBytes(job.address), job.wanted);
}

const { job, label } = workerData as { job: Job; label: string };
const reply: JobReply = await work(job).then(
  result => ({ result }),
  error => ({ fault: asInputError(label, error).message })
);
parentPort!.postMessage(reply);
