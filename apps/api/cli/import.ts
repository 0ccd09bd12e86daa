import { constants } from 'node:os';
import { prepareDataDir } from '../db/replace.ts';
import { sweepDownloads } from '../input/local-path.ts';
import type { Log } from '../input/progress.ts';

export type Importer = (sources: string[], dataDir: string, log: Log) => Promise<unknown>;

/** Says how much of the imported timetable lies on the track, if there is such a timetable. */
async function logCoverage(dataDir: string, log: Log): Promise<void> {
  const { openTimetable } = await import('../timetable/open-timetable.ts');
  const timetable = openTimetable(dataDir);
  if (!timetable) return;
  const pairs = timetable.stopPairs();
  timetable.close();
  const [{ reportCoverage }, { openTrack }] = await Promise.all([
    import('../track/coverage.ts'),
    import('../track/track.ts'),
  ]);
  reportCoverage(await openTrack(dataDir), pairs, log);
}

/** For the imports that change how well track and timetable fit. */
export function withCoverage(importer: Importer): Importer {
  return async (sources, dataDir, log) => {
    await importer(sources, dataDir, log);
    // The import has succeeded by now, even if the other data file turns out to be unreadable.
    await logCoverage(dataDir, log).catch((error: Error) => log(`The coverage is unknown. ${error.message}`));
  };
}

export async function runImport(importer: Importer, sources: string[], dataDir: string, log: Log): Promise<void> {
  // Leaving by `exit` lets downloads and drafts clean up after themselves.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  prepareDataDir(dataDir);
  sweepDownloads();
  await importer(sources, dataDir, log);
}
