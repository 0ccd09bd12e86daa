import { Command, Option } from 'commander';
import { InputError } from '../input/input-error.ts';
import type { Importer } from './import.ts';
import { dataOption, parseNow, parsePort } from './options.ts';
import type { ServeOptions } from './serve.ts';

// Each command loads its code when it runs, so that none waits for another's libraries.

const program = new Command('tjt').description('The Train Journey Tracker server and its data imports.');

program
  .command('serve')
  .description('serve the API and the browser preview; with nothing imported, on demo data')
  .addOption(dataOption())
  .option('--host <host>', 'the address to listen on; 0.0.0.0 lets phones in', '127.0.0.1')
  .addOption(
    new Option('--port <number>', 'the port; 0 takes a free one').env('PORT').default(3000).argParser(parsePort)
  )
  .option('--now <iso>', "start the server's clock at this instant", parseNow)
  .action(async (options: ServeOptions) => {
    const { serve } = await import('./serve.ts');
    await serve(options, console.log);
  });

const imports = program.command('import').description('load data into the data folder; a running server picks it up');

function addImport(name: string, description: string, load: () => Promise<Importer>): void {
  imports
    .command(name)
    .description(description)
    .argument('<source...>', 'files, folders or http(s) addresses')
    .addOption(dataOption())
    .action(async (sources: string[], { data }: { data: string }) => {
      const { runImport } = await import('./import.ts');
      await runImport(await load(), sources, data, console.log);
    });
}

addImport(
  'track',
  "replace the track with GeoJSON lines or DB InfraGO's infrastructure data",
  async () => (await import('../track/import-track.ts')).importTrack
);
addImport(
  'timetable',
  'replace the timetable with the long-distance trains of one or more GTFS feeds',
  async () => (await import('../timetable/import-timetable.ts')).importTimetable
);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  program.error(`error: ${error.message}`);
}
