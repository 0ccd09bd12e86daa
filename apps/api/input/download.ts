import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { asInputError, InputError } from './input-error.ts';
import type { InputLimits } from './limits.ts';
import { formatSize, type Log, withProgress } from './progress.ts';

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** How messages name a source. An address loses its query and password, where keys tend to be. */
export function sourceLabel(source: string): string {
  const url = isUrl(source) ? URL.parse(source) : null;
  return url ? url.origin + url.pathname : source;
}

export async function download(address: string, target: string, log: Log, limits: InputLimits): Promise<void> {
  const label = sourceLabel(address);
  const url = URL.parse(address);
  if (!url) throw new InputError(label, 'this is not a valid address');
  if (url.username || url.password) throw new InputError(label, 'an address with a user or password is not supported');

  const tooLarge = new InputError(label, `the download is larger than ${formatSize(limits.downloadBytes)}`);
  const silent = new InputError(label, `the server sent nothing for ${limits.silenceMs / 1000} s`);
  const abort = new AbortController();
  const watchdog = setTimeout(() => abort.abort(silent), limits.silenceMs);

  async function* guarded(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let bytes = 0;
    for await (const chunk of chunks) {
      watchdog.refresh();
      bytes += chunk.length;
      if (bytes > limits.downloadBytes) throw tooLarge;
      yield chunk;
    }
  }

  log(`Downloading ${label}…`);
  try {
    const response = await fetch(url, { signal: abort.signal });
    if (!response.ok || !response.body) throw new InputError(label, `the server answered ${response.status}`);
    const size = Number(response.headers.get('content-length')) || null;
    if (size !== null && size > limits.downloadBytes) throw tooLarge;
    await pipeline(withProgress(guarded(response.body), { label: 'downloaded', size, log }), createWriteStream(target));
  } catch (error) {
    // fetch reports every network fault as "fetch failed" and puts the reason in `cause`.
    throw asInputError(label, (error as Error).cause ?? error);
  } finally {
    clearTimeout(watchdog);
    abort.abort();
  }
}
