import { readFileSync, statSync } from 'node:fs';
import { describeFailure, failure } from '@tjt/core/import/failure';
import { isFailure, type ImportResult } from '@tjt/core/import/itinerary';
import { MAX_FILE_BYTES } from '@tjt/core/import/limits';
import { parsePaste } from '@tjt/core/import/paste/parse-paste';
import { reportOf } from '@tjt/core/import/report';
import { isPdf, readTicket } from '@tjt/core/import/ticket/read-ticket';

const USAGE = 'Usage: npm run -s parse -- FILE\nPrints the long-distance legs of a ticket PDF or a copied connection.';

async function importFile(file: string): Promise<ImportResult> {
  if (statSync(file).size > MAX_FILE_BYTES) return failure('file-too-large');
  const bytes = new Uint8Array(readFileSync(file));
  if (isPdf(bytes) || /\.pdf$/i.test(file)) {
    return readTicket(bytes, () => import('pdfjs-dist/legacy/build/pdf.mjs'));
  }
  return parsePaste(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

function stop(message: string): never {
  console.error(message);
  process.exit(2);
}

const [file, ...others] = process.argv.slice(2);
if (!file || others.length > 0 || file === '--help') stop(USAGE);

const result = await importFile(file).catch((error: Error) => stop(`Cannot read ${file}: ${error.message}`));
console.log(JSON.stringify(reportOf(result), null, 2));
if (isFailure(result)) {
  const { title, explanation } = describeFailure(result);
  console.error(`${title}. ${explanation}`);
}
