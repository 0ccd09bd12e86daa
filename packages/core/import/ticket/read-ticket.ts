import { failure } from '../failure.ts';
import type { ImportResult } from '../itinerary.ts';
import { MAX_CHARACTERS, MAX_FILE_BYTES, MAX_PAGES, MAX_READING_TIME, MAX_UNPACKED_BYTES } from '../limits.ts';
import { tidy } from '../text.ts';
import type { TextPiece } from './lines.ts';
import { parseTicket } from './parse-ticket.ts';
import { limitUnpacking, type PdfDocument, type PdfJs, type PdfTask, type PdfTextItem } from './pdfjs.ts';

// Every runtime has these, but ECMAScript's own types do not.
declare function setTimeout(callback: () => void, delay: number): unknown;
declare function clearTimeout(timer: unknown): void;

/** Warnings can quote the document, so pdf.js must not log them. */
const ERRORS_ONLY = 0;
/** Even a font can hold pictures, and none is needed to read text. */
const TEXT_ONLY = { useWasm: false, disableFontFace: true, maxImageSize: 0 };

/** The format allows anything in front of its header, within the first kilobyte. */
export function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
}

/** The trips in a ticket PDF. It never rejects, so that no error can carry the ticket's text anywhere. */
export async function readTicket(bytes: Uint8Array, loadPdfJs: () => Promise<PdfJs>): Promise<ImportResult> {
  if (bytes.length > MAX_FILE_BYTES) return failure('file-too-large');
  if (!isPdf(bytes)) return failure('not-a-pdf');
  const pdfjs = await loadPdfJs().catch(() => null);
  if (!pdfjs) return failure('no-reader');

  // This can fire during a long page only because patches/ makes pdf.js pause on a timer.
  let timer: unknown;
  const timeUp = new Promise<ImportResult>(resolve => {
    timer = setTimeout(() => resolve(failure('too-slow')), MAX_READING_TIME);
  });

  const tooLarge = limitUnpacking(MAX_UNPACKED_BYTES).then(() => failure('unpacks-too-large'));

  let task: PdfTask | undefined;
  try {
    task = pdfjs.getDocument({ data: bytes, ...TEXT_ONLY, verbosity: ERRORS_ONLY });
    return await Promise.race([tooLarge, timeUp, task.promise.then(readPages)]);
  } catch (error) {
    return failure((error as Error | null)?.name === 'PasswordException' ? 'password' : 'damaged');
  } finally {
    clearTimeout(timer);
    task?.destroy().catch(() => {});
  }
}

async function readPages(document: PdfDocument): Promise<ImportResult> {
  if (document.numPages > MAX_PAGES) return failure('too-many-pages');
  const pieces: TextPiece[] = [];
  let characters = 0;
  let pageTop = 0;

  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const viewport = page.getViewport({ scale: 1 });
    const chunks = page.streamTextContent().getReader();
    for (;;) {
      const { value: chunk } = await chunks.read();
      if (!chunk) break;
      for (const item of chunk.items) {
        characters += item.str.length;
        if (characters > MAX_CHARACTERS) return failure('too-much-text');
        const piece = pieceOf(item, viewport.transform, pageTop);
        if (piece) pieces.push(piece);
      }
    }
    pageTop += viewport.height;
  }
  return parseTicket(pieces);
}

/** An item as it stands on the displayed page. Null for blanks, and for turned text such as a watermark. */
function pieceOf({ str, width, transform }: PdfTextItem, toPage: number[], pageTop: number): TextPiece | null {
  const [a, b, c, d, e, f] = toPage;
  const [runX, runY, upX, upY, x, y] = transform;
  const isLevel = a * runX + c * runY > 10 * Math.abs(b * runX + d * runY);
  // Some fonts map their hyphen to the soft one.
  const text = tidy(str.replace(/[\u00ad\u2010\u2011]/g, '-'));
  if (!isLevel || text === '') return null;
  return { text, x: a * x + c * y + e, y: pageTop + b * x + d * y + f, width, size: Math.hypot(upX, upY) };
}
