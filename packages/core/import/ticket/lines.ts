/** A piece of text on a page, in points from the top left corner. `y` is its baseline. */
export interface TextPiece {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
}

export interface Line extends TextPiece {
  pieces: TextPiece[];
}

// Both are shares of the font size.
const LEVEL_TOLERANCE = 0.45;
const NARROWEST_SPACE = 0.12;

const NARROW_LETTERS = ' .,:()/-fijlrtI';
const WIDE_LETTERS = 'mwMW';

export const rightOf = ({ x, width }: TextPiece): number => x + width;

/** Whether a piece stands on a lower line than another. The cells of one row are not exactly level. */
export function isBelow(piece: TextPiece, other: TextPiece): boolean {
  return piece.y - other.y > LEVEL_TOLERANCE * Math.min(piece.size, other.size);
}

/** Pieces in reading order, whatever order the PDF draws them in. */
export function linesOf(pieces: readonly TextPiece[]): Line[] {
  const rows: TextPiece[][] = [];
  for (const piece of [...pieces].sort((a, b) => a.y - b.y)) {
    const row = rows[rows.length - 1];
    if (row && !isBelow(piece, row[0])) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map(lineOf);
}

function lineOf(row: TextPiece[]): Line {
  const pieces: TextPiece[] = [];
  for (const piece of row.sort((a, b) => a.x - b.x)) {
    const last = pieces[pieces.length - 1];
    // Some printers make bold text by drawing it twice.
    if (last?.text !== piece.text || piece.x - last.x > last.width / 4) pieces.push(piece);
  }
  const text = pieces
    .map((piece, index) => {
      const startsWord = index > 0 && piece.x - rightOf(pieces[index - 1]) > NARROWEST_SPACE * piece.size;
      return startsWord ? ` ${piece.text}` : piece.text;
    })
    .join('');
  const { x, y, size } = pieces[0];
  return { text, x, y, size, width: rightOf(pieces[pieces.length - 1]) - x, pieces };
}

/** Roughly, in any proportional font, compared with an "n". */
function widthOfLetters(text: string): number {
  let width = 0;
  for (const letter of text) width += NARROW_LETTERS.includes(letter) ? 0.5 : WIDE_LETTERS.includes(letter) ? 1.4 : 1;
  return width;
}

/** The words of a piece. pdf.js joins cells that nearly touch, so their places are estimated from their letters. */
export function wordsOf(piece: TextPiece): TextPiece[] {
  const scale = piece.width / widthOfLetters(piece.text);
  let x = piece.x;
  return piece.text.split(' ').map(text => {
    const word = { text, x, y: piece.y, width: widthOfLetters(text) * scale, size: piece.size };
    x = rightOf(word) + widthOfLetters(' ') * scale;
    return word;
  });
}
