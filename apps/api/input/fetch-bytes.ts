import { formatSize } from './progress.ts';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 5;

export interface FetchOptions {
  /** For the address's own origin alone. */
  headers?: Record<string, string>;
  maxBytes: number;
  /** How long the server may stay silent. */
  silenceMs: number;
  /** Called before the first bytes, if the server states a size. */
  onSize?(bytes: number): void;
}

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Follows redirects itself, because fetch would carry a header such as an API key along to any origin. */
async function request(address: string, headers: FetchOptions['headers'], signal: AbortSignal): Promise<Response> {
  let url = new URL(address);
  let hasLeftOrigin = false;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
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

/** Streams what is at an address. Its errors do not name the address, which may hold a key. */
export async function* fetchBytes(address: string, options: FetchOptions): AsyncGenerator<Uint8Array> {
  const { headers, maxBytes, silenceMs, onSize } = options;
  const tooLarge = new Error(`the download is larger than ${formatSize(maxBytes)}`);
  const silent = new Error(`the server sent nothing for ${silenceMs / 1000} s`);
  const abort = new AbortController();
  const watchdog = setTimeout(() => abort.abort(silent), silenceMs);
  try {
    const response = await request(address, headers, abort.signal);
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    const size = Number(response.headers.get('content-length'));
    if (size > maxBytes) throw tooLarge;
    if (size > 0) onSize?.(size);

    let bytes = 0;
    for await (const chunk of response.body) {
      watchdog.refresh();
      bytes += chunk.length;
      if (bytes > maxBytes) throw tooLarge;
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
