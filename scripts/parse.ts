import { readFileSync, statSync } from 'node:fs';
import { describeFailure, failure, type ImportSource } from '@tjt/core/import/failure';
import { isFailure, type ImportResult } from '@tjt/core/import/itinerary';
import { MAX_FILE_BYTES } from '@tjt/core/import/limits';
import { parsePaste } from '@tjt/core/import/paste/parse-paste';
import { printedReport } from '@tjt/core/import/report';
import { isPdf, readTicket } from '@tjt/core/import/ticket/read-ticket';
import { translate } from '@tjt/core/text/translate';

const USAGE = 'Usage: npm run -s parse -- FILE\nPrints the long-distance legs of a ticket PDF or a copied connection.';

async function importFile(file: string): Promise<[ImportResult, ImportSource]> {
  if (statSync(file).size > MAX_FILE_BYTES) return [failure('file-too-large'), 'pdf'];
  const bytes = new Uint8Array(readFileSync(file));
  if (isPdf(bytes) || /\.pdf$/i.test(file)) {
    return [await readTicket(bytes, () => import('pdfjs-dist/legacy/build/pdf.mjs')), 'pdf'];
  }
  return [parsePaste(new TextDecoder('utf-8', { fatal: true }).decode(bytes)), 'paste'];
}

function stop(message: string): never {
  console.error(message);
  process.exit(2);
}

const [file, ...others] = process.argv.slice(2);
if (!file || others.length > 0 || file === '--help') stop(USAGE);

const [result, source] = await importFile(file).catch((error: Error) => stop(`Cannot read ${file}: ${error.message}`));
console.log(JSON.stringify(printedReport(result), null, 2));
if (isFailure(result)) {
  const { title, explanation } = describeFailure(translate.en, result, source);
  console.error(`${title}. ${explanation}`);
}
