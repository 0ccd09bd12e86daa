import { glob, stat } from 'node:fs/promises';
import path from 'node:path';
import { sourceLabel } from '../input/download.ts';
import { asInputError, InputError } from '../input/input-error.ts';
import { withLocalPath } from '../input/local-path.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { type Counts, ownMonths } from './own-months.ts';
import { type Arrival, readArrivals } from './read-arrivals.ts';
import { saveMonths, storedMonths } from './save-months.ts';
import { type FileTally, Staging } from './staging.ts';

interface LocalFile {
  localPath: string;
  label: string;
}

async function parquetFilesAt(localPath: string, label: string): Promise<LocalFile[]> {
  const stats = await stat(localPath).catch(error => {
    throw asInputError(label, error);
  });
  if (!stats.isDirectory()) return [{ localPath, label }];

  const names = await Array.fromAsync(glob(['*', '*/*'], { cwd: localPath }));
  const parquetNames = names.filter(name => /\.parquet$/i.test(name)).sort();
  if (parquetNames.length === 0) throw new InputError(label, 'there is no .parquet file in this folder');
  return parquetNames.map(name => ({ localPath: path.join(localPath, name), label: path.join(label, name) }));
}

/** Adds a file to the staging, and returns its arrivals by date. */
async function stageFile(file: LocalFile, tally: FileTally, log: Log): Promise<Counts> {
  const byDate: Counts = new Map();
  let [kept, repeated] = [0, 0];
  function take(arrival: Arrival): void {
    byDate.set(arrival.date, (byDate.get(arrival.date) ?? 0) + 1);
    if (tally.add(arrival)) kept++;
    else repeated++;
  }
  const { cancelled, unnumbered, incomplete } = await readArrivals(file, take, log);
  tally.finish();

  const reasons = Object.entries({
    cancelled,
    'without a train number': unnumbered,
    'without a time or station': incomplete,
    'already in an earlier file': repeated,
  }).flatMap(([reason, count]) => (count > 0 ? `${formatCount(count)} ${reason}` : []));
  const leftOut = reasons.length > 0 ? ` (left out: ${reasons.join(', ')})` : '';
  if (byDate.size === 0) {
    throw new InputError(file.label, `it has no arrival of a long-distance train${leftOut}. Nothing was changed`);
  }
  log(`${file.label}: ${formatCount(kept)} long-distance arrivals${leftOut}`);
  return byDate;
}

/** Adds the months that those Parquet files hold, or replaces them. Any fault leaves the stored history as it was. */
export async function importPunctuality(sources: string[], dataDir: string, log: Log): Promise<void> {
  const stored = storedMonths(dataDir, log);
  using staging = new Staging();
  const files: Counts[] = [];
  for (const [index, source] of sources.entries()) {
    await withLocalPath(source, log, async localPath => {
      const localFiles = await parquetFilesAt(localPath, sourceLabel(source));
      for (const file of localFiles) {
        const isLast = index === sources.length - 1 && file === localFiles.at(-1);
        files.push(await stageFile(file, staging.startFile(isLast), log));
      }
    });
  }

  const months = new Set(files.flatMap(byDate => ownMonths(byDate, stored)));
  const saved = await saveMonths(dataDir, months, staging.stopRows());

  const found = new Set(files.flatMap(byDate => [...byDate.keys()].map(date => date.slice(0, 7))));
  for (const month of [...found].sort()) {
    const replaced = stored.has(month) ? `, in place of ${formatCount(stored.get(month)!)}` : '';
    if (saved.has(month)) log(`  ${month}: ${formatCount(saved.get(month)!)} arrivals${replaced}`);
    else log(`  ${month}: only stray rows, which were left out`);
  }
  log(`Saved the punctuality history in ${dataDir}.`);
}
