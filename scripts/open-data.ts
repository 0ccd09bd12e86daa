import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths.ts';

/** Real open data for tests and benchmarks. It is not part of the repository; docs/development.md lists the files. */
const OPEN_DATA = path.resolve(ROOT, process.env.OPEN_DATA ?? '../shared/data');

/** A `skip` option for node:test: the reason, or false where the data is present. */
export const withoutOpenData: string | false = !existsSync(OPEN_DATA) && 'no open data (set OPEN_DATA to its folder)';

export function openData(...parts: string[]): string {
  return path.join(OPEN_DATA, ...parts);
}

export const REAL_TRACK_FILES = ['db-netz-2017', 'osm-new-lines', 'osm-europe-traces'].map(name =>
  openData('track', `${name}.geojson`)
);
export const REAL_TIMETABLE = openData('timetable', 'db-fv-2019');
