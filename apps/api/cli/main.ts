import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { withoutAddresses } from '../input/address.ts';
import { InputError } from '../input/input-error.ts';
import { importCommand } from './import-command.ts';
import { serveCommand } from './serve-command.ts';
import { statusCommand } from './status-command.ts';
import { printError } from './terminal.ts';

// Each command loads its code when it runs, so that none waits for another's libraries.
const program = new Command('tjt')
  .description('The Train Journey Tracker server and its data imports.')
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(statusCommand);

/** Commander's complaints quote what was typed, which may be an address with a key. */
function hideAddresses(command: Command): void {
  command.configureOutput({ outputError: (message, write) => write(withoutAddresses(message)) });
  command.commands.forEach(hideAddresses);
}

try {
  hideAddresses(program);
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  printError(`error: ${error.message}`);
  process.exit(1);
}
