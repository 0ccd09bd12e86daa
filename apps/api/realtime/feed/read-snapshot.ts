import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { fetchIfChanged, isUrl } from '../../input/fetch-bytes.ts';
import { formatSize } from '../../input/progress.ts';
import type { FeedJob, JobResult } from '../run-job.ts';
import { decodeFeed } from './decode-feed.ts';
import { FEED_LIMITS } from './limits.ts';

const CHUNK_BYTES = 1 << 20;

export async function readSnapshot({ address, wanted, validators }: FeedJob): Promise<JobResult<FeedJob>> {
  const { location, headers } = address;
  const { bytes: maxBytes, silenceMs } = FEED_LIMITS;
  if (isUrl(location)) {
    const fetched = await fetchIfChanged(location, { headers, maxBytes, silenceMs, validators });
    return fetched && { content: await decodeFeed(fetched.bytes, wanted), validators: fetched.validators };
  }

  if ((await stat(location)).size > maxBytes) throw new Error(`the feed is larger than ${formatSize(maxBytes)}`);
  return {
    content: await decodeFeed(createReadStream(location, { end: maxBytes, highWaterMark: CHUNK_BYTES }), wanted),
  };
}
