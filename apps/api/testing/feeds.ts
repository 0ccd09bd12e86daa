import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { scratchDir } from './cli.ts';

/** File name to text; null leaves the file out. */
export type Files = Record<string, string | null>;

export function table(...rows: string[]) {
  return `${rows.join('\n')}\n`;
}

export function stopTimes(...rows: string[]) {
  return table('trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type', ...rows);
}

/** An invented feed: ICE 71 runs Frankfurt 10:00, Mannheim, Karlsruhe 11:05 on every day of 2030. */
export const SMALL_FEED: Files = {
  'agency.txt': table('agency_id,agency_name,agency_timezone', 'a,Test Rail,Europe/Berlin'),
  'routes.txt': table('route_id,route_short_name,route_long_name,route_type', 'r,,ICE 71,2'),
  'trips.txt': table('route_id,service_id,trip_id', 'r,daily,t'),
  'calendar.txt': table(
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'daily,1,1,1,1,1,1,1,20300101,20301231'
  ),
  'stops.txt': table(
    'stop_id,stop_name,stop_lat,stop_lon',
    '8000105,Frankfurt(Main)Hbf,50.107145,8.663789',
    '8000244,Mannheim Hbf,49.479352,8.468917',
    '8000191,Karlsruhe Hbf,48.993512,8.401848',
    '8000008,Kehl(Gr),48.5757,7.8015'
  ),
  'stop_times.txt': stopTimes(
    't,10:00:00,10:00:00,8000105,1',
    't,10:38:00,10:41:00,8000244,2',
    't,11:05:00,11:05:00,8000191,3'
  ),
};

function present(files: Files) {
  return Object.entries(files).filter((entry): entry is [string, string] => entry[1] !== null);
}

export function writeFolder(files: Files) {
  const folder = scratchDir();
  for (const [name, text] of present(files)) writeFileSync(path.join(folder, name), text);
  return folder;
}

export function zipOf(files: Files, subfolder = '') {
  return zipSync(Object.fromEntries(present(files).map(([name, text]) => [subfolder + name, strToU8(text)])));
}

export function writeScratchFile(name: string, content: string | Uint8Array) {
  const file = path.join(scratchDir(), name);
  writeFileSync(file, content);
  return file;
}

/** A web server on loopback for the length of one test. Resolves with its address. */
export async function serveOnLoopback(test: TestContext, listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  test.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
