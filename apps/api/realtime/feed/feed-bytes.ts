import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { fetchBytes, isUrl } from '../../input/fetch-bytes.ts';
import { formatSize } from '../../input/progress.ts';
import type { FeedAddress } from './address.ts';
import { FEED_LIMITS } from './limits.ts';

export async function* feedBytes({ location, headers }: FeedAddress): AsyncGenerator<Uint8Array> {
  const { bytes: maxBytes, silenceMs } = FEED_LIMITS;
  if (isUrl(location)) return yield* fetchBytes(location, { headers, maxBytes, silenceMs });

  if ((await stat(location)).size > maxBytes) throw new Error(`the feed is larger than ${formatSize(maxBytes)}`);
  yield* createReadStream(location, { end: maxBytes });
}
