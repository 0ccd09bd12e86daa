import path from 'node:path';
import { InputError } from '../../input/input-error.ts';
import type { InputFile } from '../../input/input-file.ts';

/** The tables of one feed, by name without extension. */
export interface FeedFiles {
  label: string;
  optional(table: string): InputFile | undefined;
  required(table: string): InputFile;
}

const NEEDED_TABLES = ['routes', 'trips', 'stop_times', 'stops'];

function tableName(file: InputFile): string | undefined {
  return /([^/]+)\.(txt|csv)$/.exec(file.name.toLowerCase())?.[1];
}

function feedFiles(label: string, files: InputFile[]): FeedFiles {
  const optional = (table: string): InputFile | undefined => files.find(file => tableName(file) === table);
  const required = (table: string): InputFile => {
    const file = optional(table);
    if (!file) throw new InputError(label, `the feed has no ${table}.txt`);
    return file;
  };
  // Checked now, so that a missing table does not surface only after minutes of reading.
  NEEDED_TABLES.forEach(required);
  if (!optional('calendar') && !optional('calendar_dates')) {
    throw new InputError(label, 'the feed has neither calendar.txt nor calendar_dates.txt');
  }
  return { label, optional, required };
}

/** Each folder of a source that holds GTFS tables is a feed. */
export function findFeeds(label: string, files: InputFile[]): FeedFiles[] {
  const feeds = [...Map.groupBy(files, file => path.posix.dirname(file.name))]
    .filter(([, inFolder]) => files.length > 1 && inFolder.some(file => NEEDED_TABLES.includes(tableName(file) ?? '')))
    .map(([folder, inFolder]) => feedFiles(folder === '.' ? label : `${label}/${folder}`, inFolder));
  if (feeds.length === 0) {
    throw new InputError(label, 'this is not a GTFS feed; give a folder or zip with trips.txt, stops.txt and the rest');
  }
  return feeds;
}
