import { download, type SourceOptions } from './download.ts';
import { isUrl } from './fetch-bytes.ts';
import { INPUT_LIMITS } from './limits.ts';
import type { Log } from './progress.ts';

/** Gives `work` the local path of a file, folder or address. A download lasts only as long as `work` runs. */
export async function withLocalPath<Result>(
  source: string,
  log: Log,
  work: (localPath: string) => Promise<Result>,
  options: SourceOptions = INPUT_LIMITS
): Promise<Result> {
  if (!isUrl(source)) return work(source);
  using file = await download(source, log, options);
  return await work(file!.localPath);
}
