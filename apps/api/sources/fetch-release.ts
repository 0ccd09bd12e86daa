import { hash } from 'node:crypto';
import { glob, stat } from 'node:fs/promises';
import path from 'node:path';
import { sourceLabel } from '../input/address.ts';
import { download } from '../input/download.ts';
import { isUrl } from '../input/fetch-bytes.ts';
import { asInputError } from '../input/input-error.ts';
import { INPUT_LIMITS } from '../input/limits.ts';
import type { Log } from '../input/progress.ts';
import type { Version } from './schedule.ts';

/** One of a release's files or folders, on this machine. */
export interface ReleaseFile {
  localPath: string;
  label: string;
  version: Version;
}

/** By size and time of change, since reading a large folder at each check would be slow. */
async function localVersion(localPath: string): Promise<Version> {
  const isFolder = (await stat(localPath)).isDirectory();
  const names = isFolder ? await Array.fromAsync(glob(['*', '*/*'], { cwd: localPath })) : [''];
  const lines: string[] = [];
  for (const name of names.sort()) {
    const { size, mtimeMs } = await stat(path.join(localPath, name));
    lines.push(`${name} ${size} ${mtimeMs}`);
  }
  return { validators: {}, digest: hash('sha256', lines.join('\n')) };
}

/**
 * Fetches the files of a release, unless all are still the `known` versions. Returns their present versions, and the
 * files if any has changed. Downloads are removed with `downloads`.
 */
export async function fetchRelease(
  locations: string[],
  known: Version[],
  downloads: DisposableStack,
  log: Log
): Promise<{ versions: Version[]; files: ReleaseFile[] | null }> {
  async function fetchFile(location: string, since?: Version): Promise<ReleaseFile | null> {
    const label = sourceLabel(location);
    if (!isUrl(location)) {
      const version = await localVersion(location).catch(error => {
        throw asInputError(label, error);
      });
      return { localPath: location, label, version };
    }
    const file = downloads.use(await download(location, log, INPUT_LIMITS, since?.validators));
    return file && { localPath: file.localPath, label, version: { validators: file.validators, digest: file.sha256 } };
  }

  const fetched: (ReleaseFile | null)[] = [];
  for (const [index, location] of locations.entries()) fetched.push(await fetchFile(location, known[index]));
  const versions = fetched.map((file, index) => file?.version ?? known[index]);
  if (versions.every((version, index) => version.digest === known[index]?.digest)) return { versions, files: null };

  // An import replaces everything, so it needs the unchanged files too.
  const files: ReleaseFile[] = [];
  for (const [index, location] of locations.entries()) files.push(fetched[index] ?? (await fetchFile(location))!);
  return { versions: files.map(file => file.version), files };
}
