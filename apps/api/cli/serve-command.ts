import { Command, InvalidArgumentError, Option } from 'commander';
import { dataOption, parseNow, parsePort } from './options.ts';
import type { ServeOptions } from './serve.ts';
import { print } from './terminal.ts';

function parseInterval(text: string): number {
  const seconds = Number(text);
  if (!(seconds >= 0.1 && seconds <= 3600)) throw new InvalidArgumentError('Give seconds, from 0.1 to 3600.');
  return seconds;
}

function parseRate(text: string): number {
  const rate = Number(text);
  if (!Number.isInteger(rate) || rate < 1)
    throw new InvalidArgumentError('Give a whole number of requests, 1 or more.');
  return rate;
}

export const serveCommand = new Command('serve')
  .description('serve the API and the browser preview; with nothing imported, on demo data')
  .addOption(dataOption())
  .option('--host <host>', 'the address to listen on; 0.0.0.0 lets phones in', '127.0.0.1')
  .addOption(
    new Option('--port <number>', 'the port; 0 takes a free one').env('PORT').default(3000).argParser(parsePort)
  )
  .option('--now <iso>', "start the server's clock at this instant", parseNow)
  .option('--sources <file>', 'a JSON file of sources to fetch from, and to keep current')
  .option('--realtime <file|url>', 'a GTFS-Realtime feed; TJT_REALTIME_HEADER adds a request header, "Name: value"')
  .option('--realtime-timetable <file|folder|url>', "the feed's own GTFS timetable, if it is not the imported one")
  .option('--realtime-interval <seconds>', 'the pause between two polls; 60 by default', parseInterval)
  .option('--realtime-credit <text>', 'how the app credits the feed, with its licence')
  .option('--boards <url>', "DB's station boards; keys come from TJT_BOARDS_CLIENT_ID and TJT_BOARDS_API_KEY")
  .option(
    '--boards-rate <per-minute>',
    'how many requests the boards may be sent in a minute; 60 by default',
    parseRate
  )
  .action(async (options: ServeOptions) => {
    const { serve } = await import('./serve.ts');
    await serve(options, print);
  });
