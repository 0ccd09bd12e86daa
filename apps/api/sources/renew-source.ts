import { addMonths } from '@tjt/core/punctuality/months';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import type { FileState } from '../db/follow.ts';
import { sourceLabel } from '../input/address.ts';
import { HttpError } from '../input/fetch-bytes.ts';
import type { Log } from '../input/progress.ts';
import { fetchRelease } from './fetch-release.ts';
import type { ImportFault } from './import-process.ts';
import { importRelease } from './import-release.ts';
import type { ImportKind } from './kinds.ts';
import type { Renewal } from './schedule.ts';
import { MONTH_PLACEHOLDER } from './sources-file.ts';

const LATEST = 'latest';
/** A month's history appears some days after its end, so only the lack of this many in a row is a fault. */
const MISSING_MONTHS = 2;

export interface RenewalTask {
  kind: ImportKind;
  source: { from: string[]; months?: number };
  /** Its `releases` are kept up to date as the work goes on. */
  renewal: Renewal;
  file: FileState;
  dataDir: string;
  clock: Clock;
  log: Log;
  save(): void;
}

function isMissing({ cause }: Error): boolean {
  return cause instanceof HttpError ? cause.status === 404 : (cause as NodeJS.ErrnoException)?.code === 'ENOENT';
}

/** Imports a release if it is new. A source that cannot be fetched rejects. */
async function renewRelease(name: string, locations: string[], task: RenewalTask): Promise<ImportFault | null> {
  const { kind, renewal, file, dataDir, clock, log } = task;
  const known = renewal.releases[name];
  using downloads = new DisposableStack();
  const { versions, files } = await fetchRelease(locations, known?.versions ?? [], downloads, log);
  if (!files) {
    known.versions = versions;
    return known.refusal === null ? null : { fault: known.refusal, isRefusal: true };
  }

  const outcome = await importRelease(files, { kind, dataDir, now: clock() }, log);
  // A release that could not be read may have been harmed on its way, so it is fetched again.
  if (outcome && !outcome.isRefusal) return outcome;
  renewal.releases[name] = { versions, refusal: outcome?.fault ?? null, reviewOn: outcome?.reviewOn };
  task.save();
  await file.refresh();
  return outcome;
}

/** Each of the last whole months on its own, the newest first, so that a bad one keeps no other out. */
async function renewMonths(count: number, task: RenewalTask): Promise<ImportFault | null> {
  const { source, renewal, clock } = task;
  const thisMonth = berlinDate(clock()).slice(0, 7);
  const months = Array.from({ length: count }, (_, index) => addMonths(thisMonth, -1 - index));
  for (const name of Object.keys(renewal.releases)) {
    if (!months.includes(name)) delete renewal.releases[name];
  }

  let firstFault: ImportFault | null = null;
  for (const month of months) {
    const locations = source.from.map(location => location.replaceAll(MONTH_PLACEHOLDER, month));
    const fault = await renewRelease(month, locations, task).catch((error: Error) => {
      if (!isMissing(error)) throw error;
      return null;
    });
    firstFault ??= fault;
  }

  const newest = months.slice(0, MISSING_MONTHS);
  if (firstFault || newest.some(month => month in renewal.releases)) return firstFault;
  return { fault: `${sourceLabel(source.from[0])}: there is no file for ${newest.join(' or ')}`, isRefusal: false };
}

/** Fetches and imports what is new at a source. Null if all is well; rejects if the source cannot be fetched. */
export function renewSource(task: RenewalTask): Promise<ImportFault | null> {
  const { from, months } = task.source;
  const isMonthly = months !== undefined && from.some(location => location.includes(MONTH_PLACEHOLDER));
  return isMonthly ? renewMonths(months, task) : renewRelease(LATEST, from, task);
}
