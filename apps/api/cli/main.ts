import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { InputError } from '../input/input-error.ts';
import { importCommand } from './import-command.ts';
import { serveCommand } from './serve-command.ts';

// Each command loads its code when it runs, so that none waits for another's libraries.
const program = new Command('tjt')
  .description('The Train Journey Tracker server and its data imports.')
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(importCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  program.error(`error: ${error.message}`);
}
