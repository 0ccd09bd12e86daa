import { hash } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import path from 'node:path';
import { download, type SourceOptions } from './download.ts';
import { isUrl } from './fetch-bytes.ts';
import { sweepLeftovers } from './leftovers.ts';
import { INPUT_LIMITS } from './limits.ts';
import type { Log } from './progress.ts';

// The temporary folder is shared, and only one's own user and host can tell whose downloads are abandoned.
const DOWNLOAD_PREFIX = `tjt-download-${hash('sha1', `${hostname()} ${process.getuid?.()}`).slice(0, 8)}-`;

export function sweepDownloads(): void {
  if (existsSync(tmpdir())) sweepLeftovers(tmpdir(), new RegExp(`^${DOWNLOAD_PREFIX}(\\d+)-`));
}

/** Gives `work` the local path of a file, folder or address. A download lasts only as long as `work` runs. */
export async function withLocalPath<Result>(
  source: string,
  log: Log,
  work: (localPath: string) => Promise<Result>,
  options: SourceOptions = INPUT_LIMITS
): Promise<Result> {
  if (!isUrl(source)) return work(source);

  const folder = await mkdtemp(path.join(tmpdir(), `${DOWNLOAD_PREFIX}${process.pid}-`));
  const cleanUp = (): void => rmSync(folder, { recursive: true, force: true });
  process.once('exit', cleanUp);
  try {
    const file = path.join(folder, path.posix.basename(URL.parse(source)?.pathname ?? '') || 'download');
    await download(source, file, log, options);
    return await work(file);
  } finally {
    process.off('exit', cleanUp);
    cleanUp();
  }
}
