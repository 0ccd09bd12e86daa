import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { download, isUrl } from './download.ts';
import { INPUT_LIMITS } from './limits.ts';
import type { Log } from './progress.ts';

/** Gives `work` the local path of a file, folder or address. A download lasts only as long as `work` runs. */
export async function withLocalPath<Result>(
  source: string,
  log: Log,
  work: (localPath: string) => Promise<Result>,
  limits = INPUT_LIMITS
): Promise<Result> {
  if (!isUrl(source)) return work(source);

  const folder = await mkdtemp(path.join(tmpdir(), 'tjt-download-'));
  const cleanUp = (): void => rmSync(folder, { recursive: true, force: true });
  process.once('exit', cleanUp);
  try {
    const file = path.join(folder, path.posix.basename(URL.parse(source)?.pathname ?? '') || 'download');
    await download(source, file, log, limits);
    return await work(file);
  } finally {
    process.off('exit', cleanUp);
    cleanUp();
  }
}
