import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { type FetchOptions, fetchIfChanged, isUrl } from './fetch-bytes.ts';
import { asInputError, InputError } from './input-error.ts';
import type { InputLimits } from './limits.ts';
import { type Log, withProgress } from './progress.ts';

export type SourceOptions = InputLimits & Pick<FetchOptions, 'headers'>;

/** How messages name a source. An address loses its query and password, where keys tend to be. */
export function sourceLabel(source: string): string {
  const url = isUrl(source) ? URL.parse(source) : null;
  return url ? url.origin + url.pathname : source;
}

export async function download(address: string, target: string, log: Log, options: SourceOptions): Promise<void> {
  const label = sourceLabel(address);
  const url = URL.parse(address);
  if (!url) throw new InputError(label, 'this is not a valid address');
  if (url.username || url.password) throw new InputError(label, 'an address with a user or password is not supported');

  log(`Downloading ${label}…`);
  const { headers, downloadBytes: maxBytes, silenceMs } = options;
  try {
    const { bytes, size } = (await fetchIfChanged(address, { headers, maxBytes, silenceMs }))!;
    await pipeline(withProgress(bytes, { label: 'downloaded', size, log }), createWriteStream(target));
  } catch (error) {
    throw asInputError(label, error);
  }
}
