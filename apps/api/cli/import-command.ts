import { systemClock } from '@tjt/core/time/clock';
import { Command } from 'commander';
import type { ImportKind } from '../sources/kinds.ts';
import { runImport } from '../sources/run-import.ts';
import { dataOption } from './options.ts';
import { print } from './terminal.ts';

export const importCommand = new Command('import').description(
  'load data into the data folder; a running server picks it up'
);

/** Says how much of the imported timetable lies on the track, if there is such a timetable. */
async function printCoverage(dataDir: string): Promise<void> {
  const { openTimetable } = await import('../timetable/open-timetable.ts');
  const timetable = openTimetable(dataDir);
  if (!timetable) return;
  const pairs = timetable.stopPairs();
  timetable.close();
  const [{ reportCoverage }, { openTrack }] = await Promise.all([
    import('../track/coverage.ts'),
    import('../track/track.ts'),
  ]);
  reportCoverage(await openTrack(dataDir), pairs, print);
}

function addImport(kind: ImportKind, description: string): void {
  importCommand
    .command(kind)
    .description(description)
    .argument('<source...>', 'files, folders or http(s) addresses')
    .addOption(dataOption())
    .option('--force', 'take it even if it is worse than the stored data', false)
    .action(async (sources: string[], { data: dataDir, force }: { data: string; force: boolean }) => {
      await runImport({ kind, sources, dataDir, force, now: systemClock() }, print);
      if (kind === 'punctuality') return;
      // The import has succeeded by now, even if the other data file turns out to be unreadable.
      await printCoverage(dataDir).catch((error: Error) => print(`The coverage is unknown. ${error.message}`));
    });
}

addImport('track', "replace the track with GeoJSON lines or DB InfraGO's infrastructure data");
addImport('timetable', 'replace the timetable with the long-distance trains of one or more GTFS feeds');
addImport('punctuality', 'add or replace months of punctuality history from Parquet files');
