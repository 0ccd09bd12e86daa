import { Command } from 'commander';
import { dataOption } from './options.ts';
import { print } from './terminal.ts';

export const statusCommand = new Command('status')
  .description('say how old the data is, and what is wrong with it')
  .addOption(dataOption())
  .action(async ({ data }: { data: string }) => {
    const { printStatus } = await import('./status.ts');
    await printStatus(data, print);
  });
