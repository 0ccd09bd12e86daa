import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { berlinDate, berlinTime } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { SECOND } from '@tjt/core/time/instant';
import { HttpError } from '../input/fetch-bytes.ts';
import { plainLine } from '../input/plain-line.ts';
import type { Log } from '../input/progress.ts';
import type { DataFiles } from './data-files.ts';
import { IMPORT_KINDS, type ImportKind } from './kinds.ts';
import { renewSource } from './renew-source.ts';
import {
  newRenewal,
  nextTryAt,
  readSchedule,
  type Release,
  type Renewal,
  type RenewalSchedule,
  writeSchedule,
} from './schedule.ts';
import type { Sources } from './sources-file.ts';

/** Looking at the clock this often is free, and right even after the machine has slept. */
const TICK_MS = 200;

export interface RenewerOptions {
  sources: Sources;
  files: DataFiles;
  dataDir: string;
  clock: Clock;
  log: Log;
}

/** Keeps the data files current from the sources that the operator has named. */
export interface Renewer {
  schedule: RenewalSchedule;
  /** Renews the sources that are due, one after the other, since each import takes much memory. */
  renewDue(): Promise<void>;
  /** Does so whenever one is due, until it is stopped. */
  keepRenewing(): Promise<void>;
  /** An import under way ends with the process, and is due again at the next start. */
  stop(): void;
}

/** The stored schedule of the sources that are still named. */
function resumeSchedule({ sources, dataDir, clock, log }: RenewerOptions): RenewalSchedule {
  const schedule: RenewalSchedule = {};
  let stored: RenewalSchedule | undefined;
  for (const kind of IMPORT_KINDS) {
    const source = sources[kind];
    if (!source) continue;
    stored ??= readSchedule(dataDir, log);
    const [digest, everyMs] = [hash('sha256', source.from.join('\n')), source.everySeconds * SECOND];
    const earlier = stored[kind];
    const renewal = earlier?.sourceDigest === digest ? { ...earlier, everyMs } : newRenewal(digest, everyMs);
    // A clock that was set back must not put off the next try.
    if (renewal.triedAt !== null) renewal.triedAt = Math.min(renewal.triedAt, clock());
    schedule[kind] = renewal;
  }
  return schedule;
}

export function createRenewer(options: RenewerOptions): Renewer {
  const { sources, files, dataDir, clock, log } = options;
  const schedule = resumeSchedule(options);
  let isStopped = false;

  function save(): void {
    try {
      writeSchedule(dataDir, schedule);
    } catch (error) {
      log(`The schedule could not be saved: ${(error as Error).message}`);
    }
  }

  function isUpForReview({ reviewOn }: Release): boolean {
    return reviewOn !== undefined && reviewOn <= berlinDate(clock());
  }

  function isDue(kind: ImportKind, renewal: Renewal): boolean {
    if (clock() >= (nextTryAt(renewal) ?? -Infinity)) return true;
    if (renewal.failures > 0) return false;
    if (Object.values(renewal.releases).some(isUpForReview)) return true;
    const { modifiedAt } = files[kind];
    if (modifiedAt === renewal.fileModifiedAt) return false;
    // The file was lost or damaged, or the operator has answered a refusal with an import by hand.
    return modifiedAt === null || renewal.fault !== null;
  }

  /** Forgets what was concluded from data that has since gone, changed or run out. */
  function forgetOutdated(kind: ImportKind, renewal: Renewal): void {
    const { modifiedAt } = files[kind];
    for (const [name, release] of Object.entries(renewal.releases)) {
      const wasRefusedForOtherData = release.refusal !== null && modifiedAt !== renewal.fileModifiedAt;
      if (modifiedAt === null || wasRefusedForOtherData || isUpForReview(release)) delete renewal.releases[name];
    }
  }

  async function renew(kind: ImportKind, renewal: Renewal): Promise<void> {
    forgetOutdated(kind, renewal);
    let retryAfterMs = 0;
    const task = { kind, source: sources[kind]!, renewal, file: files[kind], dataDir, clock, log, save };
    const outcome = await renewSource(task).catch(({ message, cause }: Error) => {
      if (cause instanceof HttpError) retryAfterMs = cause.retryAfterMs;
      return { fault: message, isRefusal: false };
    });

    // The signal that stops the server has ended the import too, which is no fault of the source.
    if (isStopped) return;

    const earlierFault = renewal.fault;
    renewal.triedAt = clock();
    renewal.failures = outcome && !outcome.isRefusal ? renewal.failures + 1 : 0;
    renewal.retryAfterMs = retryAfterMs;
    renewal.fileModifiedAt = files[kind].modifiedAt;
    renewal.fault = outcome && plainLine(outcome.fault);
    if (renewal.fault === null) renewal.succeededAt = renewal.triedAt;
    else renewal.lastFault = { at: renewal.triedAt, message: renewal.fault };
    save();

    if (renewal.fault === earlierFault) return;
    const next = nextTryAt(renewal)!;
    if (renewal.fault === null) log(`The ${kind} source works again.`);
    else log(`No new ${kind}. ${renewal.fault}. The next try is on ${berlinDate(next)} at ${berlinTime(next)}.`);
  }

  async function renewDue(): Promise<void> {
    for (const kind of IMPORT_KINDS) {
      const renewal = schedule[kind];
      if (renewal && !isStopped && isDue(kind, renewal)) await renew(kind, renewal);
    }
  }

  async function keepRenewing(): Promise<void> {
    while (!isStopped) {
      await renewDue();
      await sleep(TICK_MS);
    }
  }

  return { schedule, renewDue, keepRenewing, stop: () => void (isStopped = true) };
}
