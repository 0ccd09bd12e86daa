import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { isUrl } from '../../input/download.ts';
import { formatSize } from '../../input/progress.ts';
import type { FeedAddress } from './address.ts';
import { FEED_LIMITS } from './limits.ts';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function checkSize(bytes: number): void {
  if (bytes > FEED_LIMITS.bytes) throw new Error(`the feed is larger than ${formatSize(FEED_LIMITS.bytes)}`);
}

/** Follows redirects itself, because fetch would carry a header such as an API key along to any origin. */
async function request({ location, headers }: FeedAddress, signal: AbortSignal): Promise<Response> {
  let url = new URL(location);
  let hasLeftOrigin = false;
  for (let redirects = 0; redirects <= FEED_LIMITS.redirects; redirects++) {
    const response = await fetch(url, { headers: hasLeftOrigin ? {} : headers, redirect: 'manual', signal });
    if (!REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();

    const next = URL.parse(response.headers.get('location') ?? '', url.href);
    if (!next || !isUrl(next.href) || next.username || next.password) {
      throw new Error('the server redirects to an address that cannot be used');
    }
    hasLeftOrigin ||= next.origin !== url.origin;
    url = next;
  }
  throw new Error('the server redirects too often');
}

async function* downloaded(address: FeedAddress): AsyncGenerator<Uint8Array> {
  const abort = new AbortController();
  const silent = new Error(`the server sent nothing for ${FEED_LIMITS.silenceMs / 1000} s`);
  const watchdog = setTimeout(() => abort.abort(silent), FEED_LIMITS.silenceMs);
  try {
    const response = await request(address, abort.signal);
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    checkSize(Number(response.headers.get('content-length')));
    for await (const chunk of response.body) {
      watchdog.refresh();
      yield chunk;
    }
  } catch (error) {
    // fetch reports every network fault as "fetch failed" and puts the reason in `cause`.
    throw (error as Error).cause ?? error;
  } finally {
    clearTimeout(watchdog);
    abort.abort();
  }
}

async function* fromDisk(file: string): AsyncGenerator<Uint8Array> {
  checkSize((await stat(file)).size);
  yield* createReadStream(file);
}

export async function* feedBytes(address: FeedAddress): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  for await (const chunk of isUrl(address.location) ? downloaded(address) : fromDisk(address.location)) {
    checkSize((bytes += chunk.length));
    yield chunk;
  }
}
