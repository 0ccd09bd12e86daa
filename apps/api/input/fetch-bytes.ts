import { formatSize } from './progress.ts';
import { retryAfterMs } from './retry.ts';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 5;
const NOT_MODIFIED = 304;

/** How a server tells one version of a file from the next. */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

export class HttpError extends Error {
  readonly status: number;
  /** 0 if the server asked for no pause. */
  readonly retryAfterMs: number;

  constructor({ status, headers }: Response) {
    super(`the server answered ${status}`);
    this.status = status;
    this.retryAfterMs = retryAfterMs(headers);
  }
}

export interface FetchOptions {
  /** For the address's own origin alone. */
  headers?: Record<string, string>;
  maxBytes: number;
  /** How long the server may stay silent. */
  silenceMs: number;
  /** Those of the version at hand. The server is asked to send the file only if it has another. */
  validators?: Validators;
  /** A redirect is then an HttpError. */
  refuseRedirects?: boolean;
}

export interface Fetched {
  /** Keep them only once `bytes` has been read to its end. */
  validators: Validators;
  /** Null if the server states none. */
  size: number | null;
  bytes: AsyncGenerator<Uint8Array>;
}

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

function conditions({ etag, lastModified }: Validators = {}): Record<string, string> {
  return { ...(etag && { 'if-none-match': etag }), ...(lastModified && { 'if-modified-since': lastModified }) };
}

/** Follows redirects itself, because fetch would carry a header such as an API key along to any origin. */
async function request(address: string, options: FetchOptions, signal: AbortSignal): Promise<Response> {
  let url = new URL(address);
  let hasLeftOrigin = false;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const headers = { ...conditions(options.validators), ...(hasLeftOrigin ? {} : options.headers) };
    const response = await fetch(url, { headers, redirect: 'manual', signal });
    if (options.refuseRedirects || !REDIRECT_STATUSES.includes(response.status)) return response;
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

/** fetch reports every network fault as "fetch failed" and puts the reason in `cause`. */
function reasonOf(error: unknown): unknown {
  return (error as Error).cause ?? error;
}

/**
 * Asks for what is at an address; null if it has not changed. A refusal is an HttpError. No error names the address,
 * which may hold a key.
 */
export async function fetchIfChanged(address: string, options: FetchOptions): Promise<Fetched | null> {
  const { maxBytes, silenceMs } = options;
  const tooLarge = new Error(`the download is larger than ${formatSize(maxBytes)}`);
  const silent = new Error(`the server sent nothing for ${silenceMs / 1000} s`);
  const abort = new AbortController();
  const watchdog = setTimeout(() => abort.abort(silent), silenceMs);

  function hangUp(): void {
    clearTimeout(watchdog);
    abort.abort();
  }

  async function* read(body: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let bytes = 0;
    try {
      for await (const chunk of body) {
        watchdog.refresh();
        bytes += chunk.length;
        if (bytes > maxBytes) throw tooLarge;
        yield chunk;
      }
    } catch (error) {
      throw reasonOf(error);
    } finally {
      hangUp();
    }
  }

  try {
    const response = await request(address, options, abort.signal);
    const { status, headers, body } = response;
    if (status === NOT_MODIFIED && Object.keys(conditions(options.validators)).length > 0) {
      hangUp();
      return null;
    }
    if (!response.ok || !body) throw new HttpError(response);
    const size = Number(headers.get('content-length'));
    if (size > maxBytes) throw tooLarge;

    const validators = {
      etag: headers.get('etag') ?? undefined,
      lastModified: headers.get('last-modified') ?? undefined,
    };
    return { validators, size: size > 0 ? size : null, bytes: read(body) };
  } catch (error) {
    hangUp();
    throw reasonOf(error);
  }
}

/** Streams what is at an address, changed or not. */
export async function* fetchBytes(
  address: string,
  options: Omit<FetchOptions, 'validators'>
): AsyncGenerator<Uint8Array> {
  yield* (await fetchIfChanged(address, options))!.bytes;
}
