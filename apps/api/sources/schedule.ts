import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR, MINUTE } from '@tjt/core/time/instant';
import * as z from 'zod';
import type { Log } from '../input/progress.ts';
import { retryDelayMs } from '../input/retry.ts';
import { IMPORT_KINDS } from './kinds.ts';

const SCHEDULE_FILE = 'schedule.json';
const FORMAT_VERSION = 1;

/** What tells one version of a source's file from the next. */
const versionSchema = z.object({
  validators: z.object({ etag: z.string().optional(), lastModified: z.string().optional() }),
  digest: z.string(),
});
export type Version = z.infer<typeof versionSchema>;

const releaseSchema = z.object({
  versions: z.array(versionSchema),
  refusal: z.string().nullable(),
  /** The date on which the refusal lapses. */
  reviewOn: z.string().optional(),
});
export type Release = z.infer<typeof releaseSchema>;

const renewalSchema = z.object({
  /** Of the source's addresses, which are not stored because they may hold keys. */
  sourceDigest: z.string(),
  everyMs: z.number(),
  triedAt: z.number().nullable(),
  succeededAt: z.number().nullable(),
  /** In a row. A refused release is no failure: asking again sooner would not mend it. */
  failures: z.number(),
  retryAfterMs: z.number(),
  /** Why the last try did not succeed. */
  fault: z.string().nullable(),
  lastFault: z.object({ at: z.number(), message: z.string() }).nullable(),
  /** That of the data file after the last try. */
  fileModifiedAt: z.number().nullable(),
  /** The releases that were imported or refused: the latest, or one for each month. */
  releases: z.record(z.string(), releaseSchema),
});

/** How the renewal of one source stands. */
export type Renewal = z.infer<typeof renewalSchema>;

const scheduleFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  renewals: z.partialRecord(z.enum(IMPORT_KINDS), renewalSchema),
});
export type RenewalSchedule = z.infer<typeof scheduleFileSchema>['renewals'];

export function newRenewal(sourceDigest: string, everyMs: number): Renewal {
  return {
    sourceDigest,
    everyMs,
    triedAt: null,
    succeededAt: null,
    failures: 0,
    retryAfterMs: 0,
    fault: null,
    lastFault: null,
    fileModifiedAt: null,
    releases: {},
  };
}

/** Null if the source was never tried. */
export function nextTryAt({ triedAt, everyMs, failures, retryAfterMs }: Renewal): number | null {
  if (triedAt === null) return null;
  if (failures === 0) return triedAt + everyMs;
  const backOff = { firstMs: Math.min(everyMs, MINUTE), longestMs: Math.min(8 * everyMs, 6 * HOUR) };
  return triedAt + retryDelayMs(failures, backOff, retryAfterMs);
}

/** Losing the schedule costs only a download of each source, so a file that cannot be read counts as none. */
export function readSchedule(dataDir: string, log: Log): RenewalSchedule {
  const location = path.join(dataDir, SCHEDULE_FILE);
  if (!existsSync(location)) return {};
  try {
    return scheduleFileSchema.parse(JSON.parse(readFileSync(location, 'utf8'))).renewals;
  } catch {
    log(`${location} cannot be read, so every source is due.`);
    return {};
  }
}

export function writeSchedule(dataDir: string, renewals: RenewalSchedule): void {
  const location = path.join(dataDir, SCHEDULE_FILE);
  const draft = `${location}.draft-${process.pid}`;
  writeFileSync(draft, JSON.stringify({ formatVersion: FORMAT_VERSION, renewals }));
  renameSync(draft, location);
}
