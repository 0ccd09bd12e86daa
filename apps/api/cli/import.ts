import { constants } from 'node:os';
import { prepareDataDir } from '../db/replace.ts';
import type { Log } from '../input/progress.ts';
import { openTimetable } from '../timetable/open-timetable.ts';
import { reportCoverage } from '../track/coverage.ts';
import { openTrack } from '../track/track.ts';

export type Importer = (sources: string[], dataDir: string, log: Log) => Promise<unknown>;

/** Says how much of the imported timetable lies on the track, if there is such a timetable. */
async function logCoverage(dataDir: string, log: Log): Promise<void> {
  const timetable = openTimetable(dataDir);
  if (!timetable) return;
  const pairs = timetable.stopPairs();
  timetable.close();
  reportCoverage(await openTrack(dataDir), pairs, log);
}

export async function runImport(importer: Importer, sources: string[], dataDir: string, log: Log): Promise<void> {
  // Leaving by `exit` lets downloads and drafts clean up after themselves.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  prepareDataDir(dataDir);
  await importer(sources, dataDir, log);
  // The import has succeeded by now, even if the other data file turns out to be unreadable.
  await logCoverage(dataDir, log).catch((error: Error) => log(`The coverage is unknown. ${error.message}`));
}
