import { parseTypedDate } from '../../time/parse.ts';
import { isBelow, linesOf, rightOf, wordsOf, type Line, type TextPiece } from './lines.ts';

const HEADING = /^ihre ?reiseverbindung/i;
const FULL_DATE = /\d\d?\.\d\d?\.\d{4}/;
const TITLES = /^halt ?datum ?zeit/i;
const TABLE_END = /^(wichtige )?(nutzungs)?hinweise ?(:|$)/i;
const PAGE_FOOTER = /seite ?\d+ ?(\/|von) ?\d+/i;
const STOP_ROW = /\d\.\d\d\. ?a[bn] ?\d/i;

/** How far to the left of its title a column's text may begin, in points. */
const OVERHANG = 2;

/** The left edges of the columns that matter. Date, time and platform are read as one. */
interface Columns {
  station: number;
  when: number;
  time: number;
  product: number;
  reservation: number;
}

/** One direction of travel, column by column. Reservations are not kept. */
export interface Table {
  /** From the heading: the rows have no year. */
  date: string | null;
  stationWidth: number;
  stations: TextPiece[];
  whens: TextPiece[];
  products: TextPiece[];
}

/** The tables under "Ihre Reiseverbindung". One that goes on over a page break is a single table. */
export function tablesIn(lines: readonly Line[]): Table[] {
  const tables: Table[] = [];
  let columns: Columns | null = null;
  let heading: string | null = null;

  for (const line of lines) {
    if (HEADING.test(line.text)) {
      heading = line.text;
      columns = null;
    } else if (TITLES.test(line.text)) {
      columns = columnsOf(line);
      const date = heading === null ? null : parseTypedDate(FULL_DATE.exec(heading)?.[0] ?? '');
      const goesOn = tables.length > 0 && (heading === null || date === tables[tables.length - 1].date);
      if (columns && !goesOn) tables.push(emptyTable(date, columns));
      heading = null;
    } else if (heading !== null) {
      if (!FULL_DATE.test(heading)) heading = line.text;
    } else if (columns && line.x < columns.when && TABLE_END.test(line.text)) {
      columns = null;
    } else if (columns && isRow(line, columns)) {
      addRow(tables[tables.length - 1], line, columns);
    }
  }
  return tables;
}

function emptyTable(date: string | null, columns: Columns): Table {
  return { date, stationWidth: columns.when - columns.station, stations: [], whens: [], products: [] };
}

function columnsOf(titles: Line): Columns | null {
  const words = titles.pieces.flatMap(wordsOf);
  // A title may come in several pieces, so it is searched for in all their letters.
  const letters = words.map(word => word.text).join('');
  const edges = words.flatMap(word => Array.from(word.text, () => word.x - OVERHANG));
  const edgeOf = (title: RegExp): number => edges[letters.search(title)] ?? Infinity;

  const product = edgeOf(/produkt|fahrt/i);
  if (product === Infinity) return null;
  const isMerged = /(produkte?|fahrt)(\/|und|&)reservierung/i.test(letters);
  return {
    station: edges[0],
    when: edgeOf(/datum/i),
    time: edgeOf(/zeit/i),
    product,
    reservation: isMerged ? Infinity : edgeOf(/reservierung|hinweis/i),
  };
}

/** Footers and sentences that run across the columns are no rows. */
function isRow({ text, pieces }: Line, columns: Columns): boolean {
  if (STOP_ROW.test(text)) return true;
  return !PAGE_FOOTER.test(text) && !pieces.some(piece => piece.x < columns.when && rightOf(piece) > columns.time);
}

function addRow(table: Table, line: Line, columns: Columns): void {
  // A piece is never cut at the reservation's edge, where an estimate could take a train's number away.
  for (const word of line.pieces.filter(piece => piece.x < columns.reservation).flatMap(wordsOf)) {
    const middle = word.x + word.width / 2;
    if (middle < columns.when) table.stations.push(word);
    else if (middle < columns.product) table.whens.push(word);
    else table.products.push(word);
  }
}

/** A column's lines, dealt out to the legs that begin at the given rows. */
export function cellsOf(column: readonly TextPiece[], firstRows: readonly Line[]): Line[][] {
  const cells = firstRows.map((): Line[] => []);
  let leg = -1;
  for (const line of linesOf(column)) {
    while (leg + 1 < firstRows.length && !isBelow(firstRows[leg + 1], line)) leg++;
    cells[leg]?.push(line);
  }
  return cells;
}
