import { glob, stat } from 'node:fs/promises';
import path from 'node:path';
import { sourceLabel } from '../input/address.ts';
import { asInputError, InputError, RefusedError } from '../input/input-error.ts';
import { withLocalPath } from '../input/local-path.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { ArrivalSums, type FileReport, type ParquetFile } from './arrival-sums.ts';
import { openDuckDb } from './duckdb.ts';
import type { ArrivalsByMonth } from './history-file.ts';
import { saveMonths, storedMonths } from './save-months.ts';
import { type MonthInFile, withoutStrayMonths } from './stray-months.ts';

const MAX_LOST_ARRIVALS = 0.15;

async function parquetFilesAt(localPath: string, label: string): Promise<ParquetFile[]> {
  const stats = await stat(localPath).catch(error => {
    throw asInputError(label, error);
  });
  if (!stats.isDirectory()) return [{ localPath, label }];

  const names = await Array.fromAsync(glob(['*', '*/*'], { cwd: localPath }));
  const parquetNames = names.filter(name => /\.parquet$/i.test(name)).sort();
  if (parquetNames.length === 0) throw new InputError(label, 'there is no .parquet file in this folder');
  return parquetNames.map(name => ({ localPath: path.join(localPath, name), label: path.join(label, name) }));
}

function describeLeftOut({ leftOut }: FileReport): string {
  if (leftOut.length === 0) return '';
  return ` (left out: ${leftOut.map(([reason, arrivals]) => `${formatCount(arrivals)} ${reason}`).join(', ')})`;
}

async function readFile(sums: ArrivalSums, file: ParquetFile, isLast: boolean, log: Log): Promise<MonthInFile[]> {
  log(`Reading ${file.label}…`);
  const report = await sums.addFile(file, isLast);
  const leftOut = describeLeftOut(report);
  if (report.months.length === 0) {
    throw new InputError(file.label, `it has no arrival of a long-distance train${leftOut}. Nothing was changed`);
  }
  log(`  ${formatCount(report.counted)} long-distance arrivals${leftOut}`);
  return report.months;
}

/** A sample or a part of a month must not replace the whole, which may not be published any more. */
async function reasonToRefuse(sums: ArrivalSums, months: Set<string>, stored: ArrivalsByMonth): Promise<string | null> {
  for (const month of months) {
    const [before, after] = [stored.get(month) ?? 0, await sums.arrivalsIn(month)];
    if (after < (1 - MAX_LOST_ARRIVALS) * before) {
      return `it has ${formatCount(after)} arrivals in ${month}, and the stored history ${formatCount(before)}`;
    }
  }
  return null;
}

/** Adds the months that those Parquet files hold, or replaces them. Any fault leaves the stored history as it was. */
export async function importPunctuality(
  sources: string[],
  dataDir: string,
  log: Log,
  { force = false } = {}
): Promise<void> {
  using cleanUp = new DisposableStack();
  // Named like a draft, so that the next import removes it after a kill.
  const spillFolder = path.join(dataDir, `punctuality-spill.draft-${process.pid}`);
  const sums = await ArrivalSums.create(await openDuckDb(spillFolder, cleanUp));

  const monthsByFile: MonthInFile[][] = [];
  for (const [index, source] of sources.entries()) {
    await withLocalPath(source, log, async localPath => {
      const files = await parquetFilesAt(localPath, sourceLabel(source));
      for (const file of files) {
        const isLast = index === sources.length - 1 && file === files.at(-1);
        monthsByFile.push(await readFile(sums, file, isLast, log));
      }
    });
  }

  const stored = storedMonths(dataDir, log);
  const months = new Set(monthsByFile.flatMap(inFile => withoutStrayMonths(inFile, stored)));
  const reason = force ? null : await reasonToRefuse(sums, months, stored);
  if (reason) throw new RefusedError(sources.map(sourceLabel).join(', '), reason);
  const saved = await saveMonths(dataDir, months, month => sums.stopRows(month));

  const found = new Set(monthsByFile.flat().map(({ month }) => month));
  for (const month of [...found].sort()) {
    const replaced = stored.has(month) ? `, in place of ${formatCount(stored.get(month)!)}` : '';
    if (saved.has(month)) log(`  ${month}: ${formatCount(saved.get(month)!)} arrivals${replaced}`);
    else log(`  ${month}: only stray rows, which were left out`);
  }
  log(`Saved the punctuality history in ${dataDir}.`);
}
