import { constants } from 'node:os';
import { prepareDataDir } from '../db/replace.ts';
import { checkSource } from '../input/address.ts';
import { sweepDownloads } from '../input/download.ts';
import type { Log } from '../input/progress.ts';
import type { ImportKind } from './kinds.ts';

export interface ImportJob {
  kind: ImportKind;
  sources: string[];
  dataDir: string;
  now: number;
  /** Takes a release even if it is worse than the stored data. */
  force: boolean;
}

// Each import loads its code when it runs, so that none waits for another's libraries.
const IMPORTERS: Record<ImportKind, (job: ImportJob, log: Log) => Promise<void>> = {
  async timetable(job, log) {
    const { replaceTimetable } = await import('./replace-timetable.ts');
    await replaceTimetable(job, log);
  },
  async track({ sources, dataDir, force }, log) {
    const { importTrack } = await import('../track/import-track.ts');
    await importTrack(sources, dataDir, log, { force });
  },
  async punctuality({ sources, dataDir, force }, log) {
    const { importPunctuality } = await import('../punctuality/import-punctuality.ts');
    await importPunctuality(sources, dataDir, log, { force });
  },
};

/** An import, by hand or by schedule. It has its process to itself. */
export async function runImport(job: ImportJob, log: Log): Promise<void> {
  // Leaving by `exit` lets downloads and drafts clean up after themselves.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  job.sources.forEach((source, index) => checkSource(`Source ${index + 1}`, source));
  prepareDataDir(job.dataDir);
  sweepDownloads();
  await IMPORTERS[job.kind](job, log);
}
