import { errorReplySchema } from '@tjt/core/model/api';
import type { Abortable } from '@tjt/core/model/push-service';
import { NoDataError, OutsideTimetableError, UnreachableError } from '@tjt/core/model/train-data-api';
import type { ZodType } from 'zod';
import { LANGUAGE } from '../constants/language';

export const REQUEST_TIMEOUT = 10_000;

export interface RequestOptions extends Omit<RequestInit, 'signal' | 'headers'> {
  headers?: Record<string, string>;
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
    const headers = { ...init.headers, 'accept-language': LANGUAGE };
    const sent = fetch(url, { ...init, headers, credentials: 'omit', signal: controller.signal });
    return await read(await sent.catch(unreachable));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function unreachable(cause: unknown): never {
  throw new UnreachableError('The server could not be reached', { cause });
}

/** Our server always answers in JSON. Anything else is cut short, or comes from a hotspot or a proxy. */
export function readBody(response: Response): Promise<unknown> {
  return response.json().catch(unreachable);
}

/** The validated body. Rejects unless the request succeeded. */
export async function readJson<Reply>(response: Response, schema: ZodType<Reply>): Promise<Reply> {
  const body = await readBody(response);
  if (response.ok) return schema.parse(body);
  const message = `The server answered ${response.status}`;
  if (response.status === 503 || response.status === 429) throw new NoDataError(message);
  if (response.status === 502 || response.status === 504) throw new UnreachableError(message);
  throw new Error(message);
}

/** The validated body, or null for a 4xx. Rejects on any other failure. */
export async function readFound<Reply>(response: Response, schema: ZodType<Reply>): Promise<Reply | null> {
  if (response.status < 400 || response.status >= 500) return readJson(response, schema);
  const refusal = errorReplySchema.safeParse(await response.json().catch(() => null)).data;
  if (refusal?.reason === 'outsideTimetable') throw new OutsideTimetableError(refusal.error);
  return null;
}

export function requestJson<Reply>(url: string, schema: ZodType<Reply>): Promise<Reply | null> {
  return request(url, {}, response => readFound(response, schema));
}
