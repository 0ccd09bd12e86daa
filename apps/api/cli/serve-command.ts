import { Command, Option } from 'commander';
import { dataOption, parseNow, parsePort } from './options.ts';
import type { ServeOptions } from './serve.ts';

export const serveCommand = new Command('serve')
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
