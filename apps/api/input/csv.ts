import Papa from 'papaparse';
import { InputError } from './input-error.ts';
import { type InputFile, readText } from './input-file.ts';
import { formatSize } from './progress.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the header may stand, below a title or empty rows. */
const HEADER_SEARCH_LINES = 20;
const MAX_ROW_LENGTH = 8e6;

/** The row now being read. The same object is handed over for every row, so copy what you keep. */
export interface CsvRow<Column extends string> {
  /** Trimmed; empty where the file lacks that column. It may hold on to the piece of the file that it was cut from. */
  get(column: Column): string;
  /** An error that names the file and this row. */
  error(cause: string): InputError;
}

export interface CsvColumns<Column extends string> {
  /** At least one: the header is recognised by them. Case, and spaces or hyphens for underscores, do not matter. */
  required: readonly Column[];
  optional?: readonly Column[];
}

interface Header {
  lineIndex: number;
  separator: string;
  names: string[];
}

function columnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

function findHeader(file: InputFile, lines: string[], required: readonly string[]): Header {
  const missingFrom = ({ names }: Header): string[] => required.filter(name => !names.includes(columnKey(name)));
  const candidates = lines.flatMap((line, lineIndex) =>
    SEPARATORS.map(separator => {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter: separator }).data;
      return { lineIndex, separator, names: cells.map(columnKey) };
    })
  );
  const best = candidates.reduce((a, b) => (missingFrom(b).length < missingFrom(a).length ? b : a));
  const missing = missingFrom(best);
  if (missing.length > 0) throw new InputError(file.label, `the header has no column ${missing.join(' and no ')}`);
  return best;
}

/** Text with "\n" line ends, whose last piece is flagged. */
async function* pieces(file: InputFile): AsyncGenerator<{ text: string; isLast: boolean }> {
  let endedInReturn = false;
  for await (const piece of readText(file)) {
    const text: string = endedInReturn && piece.startsWith('\n') ? piece.slice(1) : piece;
    endedInReturn = text.endsWith('\r');
    yield { text: text.replace(/\r\n?/g, '\n'), isLast: false };
  }
  yield { text: '', isLast: true };
}

/** Streams a CSV file's rows to `onRow`, whatever its separator, line ends and column order. Empty rows are skipped. */
export async function readCsv<const Column extends string>(
  file: InputFile,
  { required, optional = [] }: CsvColumns<Column>,
  onRow: (row: CsvRow<Column>) => void
): Promise<void> {
  const positions = new Map<Column, number>();
  let parser: Papa.Parser | null = null;
  let width = 0;
  let pending = '';
  let cells: string[] = [];
  let rowNumber = 0;
  const row: CsvRow<Column> = {
    get(column) {
      const position = positions.get(column);
      return position === undefined ? '' : (cells[position]?.trim() ?? '');
    },
    error: cause => new InputError(file.label, `row ${rowNumber}: ${cause}`),
  };

  for await (const { text, isLast } of pieces(file)) {
    pending += text;
    if (pending.length > MAX_ROW_LENGTH) {
      rowNumber++;
      throw row.error(`it is longer than ${formatSize(MAX_ROW_LENGTH)}; is a closing quote missing?`);
    }
    if (!parser) {
      const lines = pending.split('\n', HEADER_SEARCH_LINES + 1);
      if (lines.length <= HEADER_SEARCH_LINES && !isLast) continue;
      const header = findHeader(file, lines, required);
      for (const column of [...required, ...optional]) {
        if (header.names.includes(columnKey(column))) positions.set(column, header.names.indexOf(columnKey(column)));
      }
      width = header.names.length;
      rowNumber = header.lineIndex + 1;
      pending = pending.slice(lines.slice(0, rowNumber).join('\n').length + 1);
      parser = new Papa.Parser({ delimiter: header.separator, newline: '\n' });
    }

    // Until the last piece, the parser leaves the unfinished row at the end for the next round.
    const { data, errors, meta } = parser.parse(pending, 0, !isLast) as Papa.ParseResult<string[]>;
    pending = pending.slice(meta.cursor);
    const brokenRow = errors.find(error => error.row !== undefined && error.row < data.length)?.row;
    for (let i = 0; i < data.length; i++) {
      cells = data[i];
      rowNumber++;
      if (i === brokenRow) throw row.error('a quote is not closed');
      if (cells.length > width && cells.slice(width).some(hasText)) {
        throw row.error(`it has ${cells.length} values, but the header has ${width}; is a separator not quoted?`);
      }
      if (cells.some(hasText)) onRow(row);
    }
  }
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}
