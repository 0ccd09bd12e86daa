import type { ZodType } from 'zod';

export const REQUEST_TIMEOUT = 10_000;

/** The validated reply, or null for a 4xx. Rejects on any other failure, and when the reply is not whole in 10 s. */
export async function requestJson<Reply>(
  url: string,
  schema: ZodType<Reply>,
  init: RequestInit = {}
): Promise<Reply | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal });
    if (response.status >= 400 && response.status < 500) return null;
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    return schema.parse(await response.json());
  } finally {
    clearTimeout(timer);
  }
}
