import { stationByName } from '../../stations/catalog.ts';
import { isBelow, type Line } from './lines.ts';

/** The lines of one name are no further apart than this many font sizes. */
const WIDEST_LINE_SPACING = 1.7;
const MAX_LINES = 8;
/** The share of a column that text surely may fill; the rest may be padding. */
const USABLE_WIDTH = 0.85;

const OPEN_END = /[,/(-]$|\([^)]*$|\b(am|an|der|im|in|bei|Bad)$/;
const USUAL_END = /\b(Hbf|Fernbf|Hauptbahnhof|Fernbahnhof)\.?$/;
const CONTINUATION = /^([(a-zäöü]|(Hbf|Hauptbahnhof|Fernbf|Fernbahnhof|Regionalbf|Bahnhof|Bf)\.?( \(|$)|Gl\.)/;

/** The origin and the destination among a leg's lines in the station column. Either may wrap. */
export function stationsOf(cell: readonly Line[], arrivalRow: Line, columnWidth: number): [string, string] {
  const arrivalIndex = cell.findIndex(line => !isBelow(arrivalRow, line));
  if (arrivalIndex < 1) return [nameOf(block(cell)), ''];
  const above = block(cell.slice(0, arrivalIndex));
  const below = block(cell.slice(arrivalIndex));

  // The older layout moves the arrival down to its station. In the current one it stays on the second line.
  const lines = [...above, ...below];
  const split = above.length > 1 || below.length === 1 ? above.length : likeliestSplit(lines, columnWidth);
  return [nameOf(lines.slice(0, split)), nameOf(lines.slice(split))];
}

/** The first lines, up to a gap. What follows a gap is a footer or the top of the next page. */
function block(lines: readonly Line[]): Line[] {
  const gap = lines.findIndex((line, i) => i > 0 && line.y - lines[i - 1].y > WIDEST_LINE_SPACING * line.size);
  return lines.slice(0, Math.min(gap < 0 ? lines.length : gap, MAX_LINES));
}

function nameOf(lines: readonly Line[]): string {
  return lines
    .map(line => line.text)
    .join('\n')
    .replace(/(\S[-/])\n/g, '$1')
    .replace(/\n/g, ' ')
    .replace(/ \)/g, ')');
}

/** The line on which the destination begins. */
function likeliestSplit(lines: readonly Line[], columnWidth: number): number {
  const scores = lines.slice(1).map((next, index) => {
    const last = lines[index];
    if (OPEN_END.test(last.text) || CONTINUATION.test(next.text)) return -Infinity;
    const names = [nameOf(lines.slice(0, index + 1)), nameOf(lines.slice(index + 1))];
    const knownNames = names.filter(name => stationByName(name) !== null).length;
    // A line that had room for the next word was not wrapped, so a name ends there.
    const filled = (last.width + firstWordWidth(next)) / columnWidth;
    return (filled < USABLE_WIDTH ? 3 : 0) + knownNames + (USUAL_END.test(last.text) ? 1 : 0) - filled;
  });
  return scores.indexOf(Math.max(...scores)) + 1;
}

function firstWordWidth({ text, width }: Line): number {
  return (width * (text.split(' ', 1)[0].length + 1)) / text.length;
}
