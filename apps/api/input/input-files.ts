import { createReadStream } from 'node:fs';
import { glob, stat } from 'node:fs/promises';
import path from 'node:path';
import { sourceLabel } from './address.ts';
import type { SourceOptions } from './download.ts';
import { asInputError } from './input-error.ts';
import { inputFile, type InputFile } from './input-file.ts';
import { INPUT_LIMITS } from './limits.ts';
import { withLocalPath } from './local-path.ts';
import type { Log } from './progress.ts';
import { isZip, withZipFiles } from './zip.ts';

/** Such as ".DS_Store" and the "__MACOSX/._stops.txt" that macOS adds to a zip. */
function isHidden(file: InputFile): boolean {
  return path.posix.basename(file.name).startsWith('.');
}

async function fileOnDisk(localPath: string, name: string, label: string, log: Log): Promise<InputFile[]> {
  const stats = await stat(localPath);
  return stats.isFile() ? [inputFile({ name, label, size: stats.size }, () => createReadStream(localPath), log)] : [];
}

/** Null for a zip. */
async function filesOnDisk(localPath: string, label: string, log: Log): Promise<InputFile[] | null> {
  if (!(await stat(localPath)).isDirectory()) {
    return (await isZip(localPath)) ? null : fileOnDisk(localPath, path.basename(localPath), label, log);
  }
  const files: InputFile[] = [];
  for (const name of (await Array.fromAsync(glob(['*', '*/*'], { cwd: localPath }))).sort()) {
    const posixName = name.replaceAll(path.sep, '/');
    files.push(...(await fileOnDisk(path.join(localPath, name), posixName, path.join(label, name), log)));
  }
  return files;
}

/**
 * Gives `work` the files that a source stands for: a lone file, those of a folder and its direct subfolders, or those of
 * a zip. An address is downloaded first. The files can be read only while `work` runs.
 */
export function withInputFiles<Result>(
  source: string,
  log: Log,
  work: (files: InputFile[]) => Promise<Result>,
  options: SourceOptions = INPUT_LIMITS,
  label = sourceLabel(source)
): Promise<Result> {
  const open = async (localPath: string): Promise<Result> => {
    const files = await filesOnDisk(localPath, label, log).catch(error => {
      throw asInputError(label, error);
    });
    if (files) return work(files);
    return withZipFiles({ localPath, label, log, limits: options }, entries =>
      work(entries.filter(file => !isHidden(file)))
    );
  };
  return withLocalPath(source, log, open, options);
}
