import path from 'node:path';
import { sourceLabel } from '../../input/address.ts';
import { InputError } from '../../input/input-error.ts';
import { type InputFile, readText } from '../../input/input-file.ts';
import { withInputFiles } from '../../input/input-files.ts';
import type { Log } from '../../input/progress.ts';
import { readGeoJson } from './geojson.ts';
import { readInfraGo } from './infrago.ts';
import { describeLineCount, type LineCollector } from './line-collector.ts';

/** DB InfraGO's zip also has tables of bridges and tunnels, with the same geometry column. */
const TRACK_FILE_NAME = /\.(geo)?json$|streckennetz.*\.csv$/i;

/** By content, because a download's address need not have an extension. */
async function isJson(file: InputFile): Promise<boolean> {
  for await (const text of readText(file)) if (text.trim() !== '') return /^\s*[{[]/.test(text);
  throw new InputError(file.label, 'the file is empty');
}

/** Adds the lines of a file, folder, zip or address to the collector, and returns the credits that they need. */
export function readSource(source: string, collector: LineCollector, log: Log): Promise<string[]> {
  return withInputFiles(source, log, async files => {
    const chosen = files.length === 1 ? files : files.filter(file => TRACK_FILE_NAME.test(path.basename(file.name)));
    if (chosen.length === 0) {
      throw new InputError(sourceLabel(source), 'it holds no .geojson file and no "Streckennetz" .csv file');
    }
    const credits: string[] = [];
    for (const file of chosen) {
      log(`Reading ${file.label}…`);
      const linesBefore = collector.lines.length;
      const read = /\.(geo)?json$/i.test(file.name) || (await isJson(file)) ? readGeoJson : readInfraGo;
      credits.push(...(await read(file, collector)));
      log(`  ${describeLineCount(collector.lines.length - linesBefore)}`);
    }
    return credits;
  });
}
