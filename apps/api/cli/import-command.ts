import { Command } from 'commander';
import { type Importer, runImport, withCoverage } from './import.ts';
import { dataOption } from './options.ts';

export const importCommand = new Command('import').description(
  'load data into the data folder; a running server picks it up'
);

function addImport(name: string, description: string, load: () => Promise<Importer>): void {
  importCommand
    .command(name)
    .description(description)
    .argument('<source...>', 'files, folders or http(s) addresses')
    .addOption(dataOption())
    .action(async (sources: string[], { data }: { data: string }) => {
      await runImport(await load(), sources, data, console.log);
    });
}

addImport('track', "replace the track with GeoJSON lines or DB InfraGO's infrastructure data", async () =>
  withCoverage((await import('../track/import-track.ts')).importTrack)
);
addImport('timetable', 'replace the timetable with the long-distance trains of one or more GTFS feeds', async () =>
  withCoverage((await import('../timetable/import-timetable.ts')).importTimetable)
);
addImport(
  'punctuality',
  'add or replace months of punctuality history from Parquet files',
  async () => (await import('../punctuality/import-punctuality.ts')).importPunctuality
);
