import { createWriteStream, existsSync, readFileSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip, gunzipSync } from 'node:zlib';
import { asInputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import type { SavedState } from './live-state.ts';

/** JSON lines: a header, then one report a line. Gzip's checksum shows any damage. */
export const STATE_FILE = 'live-reports.jsonl.gz';
/** Raise it with any change to SavedState. */
const FORMAT_VERSION = 1;

/** Null if nothing was saved. A file that cannot be read is dropped: the next polls bring most of it back. */
export function loadState(dataDir: string, log: Log): SavedState | null {
  const file = path.join(dataDir, STATE_FILE);
  if (!existsSync(file)) return null;
  try {
    const lines = gunzipSync(readFileSync(file)).toString().trimEnd().split('\n');
    const [{ formatVersion, ...header }, ...reports] = lines.map(line => JSON.parse(line));
    if (formatVersion !== FORMAT_VERSION) throw new Error('another release wrote this file');
    return { ...header, reports };
  } catch (error) {
    log(`Dropping the saved live data, which cannot be read. ${asInputError(file, error).message}`);
    return null;
  }
}

function* linesOf({ reports, ...header }: SavedState): Generator<string> {
  yield `${JSON.stringify({ formatVersion: FORMAT_VERSION, ...header })}\n`;
  for (const report of reports) yield `${JSON.stringify(report)}\n`;
}

/** Streams the reports, so that requests are served in between. A kill leaves the earlier file whole. */
export async function saveState(dataDir: string, state: SavedState): Promise<void> {
  const file = path.join(dataDir, STATE_FILE);
  const draft = `${file}.draft-${process.pid}`;
  try {
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(linesOf(state), gzip, createWriteStream(draft, { flush: true }));
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw asInputError(file, error);
  }
}
