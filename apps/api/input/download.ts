import { createHash } from 'node:crypto';
import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileNameOf, sourceLabel } from './address.ts';
import { fetchIfChanged, type FetchOptions, type Validators } from './fetch-bytes.ts';
import { asInputError, InputError } from './input-error.ts';
import { sweepLeftovers } from './leftovers.ts';
import type { InputLimits } from './limits.ts';
import { type Log, withProgress } from './progress.ts';

export type SourceOptions = InputLimits & Pick<FetchOptions, 'headers'>;

/** A downloaded file. Disposing of it removes it. */
export interface Download extends Disposable {
  localPath: string;
  validators: Validators;
  sha256: string;
}

// The temporary folder is shared, and only one's own user and host can tell whose downloads are abandoned.
const OWNER = createHash('sha1').update(`${hostname()} ${process.getuid?.()}`).digest('hex').slice(0, 8);
const DOWNLOAD_PREFIX = `tjt-download-${OWNER}-`;

export function sweepDownloads(): void {
  if (existsSync(tmpdir())) sweepLeftovers(tmpdir(), new RegExp(`^${DOWNLOAD_PREFIX}(\\d+)-`));
}

/** Saves what is at an address in the temporary folder. Null if it is still the version that `validators` describe. */
export async function download(
  address: string,
  log: Log,
  options: SourceOptions,
  validators?: Validators
): Promise<Download | null> {
  const label = sourceLabel(address);
  const url = URL.parse(address);
  if (!url) throw new InputError(label, 'this is not a valid address');
  if (url.username || url.password) throw new InputError(label, 'an address with a user or password is not supported');

  const folder = await mkdtemp(path.join(tmpdir(), `${DOWNLOAD_PREFIX}${process.pid}-`));
  function remove(): void {
    process.off('exit', remove);
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', remove);

  try {
    const { headers, downloadBytes: maxBytes, silenceMs } = options;
    const fetched = await fetchIfChanged(address, { headers, maxBytes, silenceMs, validators });
    if (!fetched) {
      remove();
      return null;
    }
    log(`Downloading ${label}…`);
    const localPath = path.join(folder, fileNameOf(url) ?? 'download');
    const hash = createHash('sha256');
    await pipeline(async function* () {
      for await (const chunk of withProgress(fetched.bytes, { label: 'downloaded', size: fetched.size, log })) {
        hash.update(chunk);
        yield chunk;
      }
    }, createWriteStream(localPath));
    return { localPath, validators: fetched.validators, sha256: hash.digest('hex'), [Symbol.dispose]: remove };
  } catch (error) {
    remove();
    throw asInputError(label, error);
  }
}
