import type { Abortable } from '@tjt/core/model/push-service';
import type { ZodType } from 'zod';

export const REQUEST_TIMEOUT = 10_000;

export interface RequestOptions extends Omit<RequestInit, 'signal'> {
  signal?: Abortable;
  /** For the whole reply, in milliseconds. */
  timeout?: number;
}

/** What `read` makes of the response. Rejects when the reply is not whole in time, by default in 10 s. */
export async function request<Reply>(
  url: string,
  { timeout = REQUEST_TIMEOUT, signal, ...init }: RequestOptions,
  read: (response: Response) => Promise<Reply>
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await read(await fetch(url, { ...init, credentials: 'omit', signal: controller.signal }));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The validated body. Rejects unless the request succeeded. */
export async function readJson<Reply>(response: Response, schema: ZodType<Reply>): Promise<Reply> {
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return schema.parse(await response.json());
}

/** The validated reply, or null for a 4xx. Rejects on any other failure. */
export function requestJson<Reply>(url: string, schema: ZodType<Reply>): Promise<Reply | null> {
  return request(url, {}, async response =>
    response.status >= 400 && response.status < 500 ? null : readJson(response, schema)
  );
}
