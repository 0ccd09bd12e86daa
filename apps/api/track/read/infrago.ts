import { wktToGeoJSON } from 'betterknown';
import { readCsv } from '../../input/csv.ts';
import { InputError } from '../../input/input-error.ts';
import type { InputFile } from '../../input/input-file.ts';
import { CREDITS } from './credits.ts';
import { GeometryError, type LineCollector } from './line-collector.ts';

const GEOMETRY = 'WKT WGS84 (EPSG 4326)';
const ATTRIBUTES = ['geschwindigkeit', 'elektrifizierung', 'bauzustand', 'bahnnutzung', 'bahnart'];

function parseWkt(text: string): unknown {
  try {
    const geometry = text === '' ? null : wktToGeoJSON(text);
    if (geometry !== undefined) return geometry;
  } catch {
    // The library's messages speak of its own parser, not of the file.
  }
  throw new GeometryError(`"${text.slice(0, 40)}" is not a valid WKT geometry`);
}

/** Reads the "Streckennetz" table of DB InfraGO's infrastructure data, and returns the credits that it needs. */
export async function readInfraGo(file: InputFile, collector: LineCollector): Promise<string[]> {
  let lineCount = 0;
  await readCsv<string>(file, { required: [GEOMETRY], optional: ATTRIBUTES }, row => {
    try {
      lineCount += collector.add(parseWkt(row.get(GEOMETRY)), name => row.get(name).toLowerCase());
    } catch (error) {
      throw error instanceof GeometryError ? row.error(error.message) : error;
    }
  });
  if (lineCount === 0) throw new InputError(file.label, `it has no LINESTRING in the column ${GEOMETRY}`);
  return [CREDITS.db];
}
