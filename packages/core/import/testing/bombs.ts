import { brotliCompressSync, constants, deflateRawSync, deflateSync } from 'node:zlib';
import { MEGABYTE } from '../limits.ts';
import { fileOf, streamOf } from './pdf.ts';

const text = (bytes: Buffer) => bytes.toString('latin1');
const deflate = (content: string) => text(deflateSync(Buffer.from(content, 'latin1')));

/** Deflated data that unpacks to so many megabytes of one pattern. One packed megabyte is repeated, which is quick. */
function deflated(megabytes: number, pattern = ' '): string {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, pattern, 'latin1'), { finishFlush: constants.Z_FULL_FLUSH });
  return `\x78\x9c${text(block).repeat(megabytes)}\x03\x00`;
}

/** Each code stands for one space more than the code before it. */
function lzwSpaces(rounds: number): string {
  const bits = (code: number, width: number) => code.toString(2).padStart(width, '0');
  let round = bits(32, 9);
  for (let code = 258; code < 4000; code++) round += bits(code, (code + 1).toString(2).length);
  const bytes = (round + bits(256, 12)).repeat(rounds).match(/.{8}/g)!;
  return text(Buffer.from(bytes.map(byte => parseInt(byte, 2))));
}

/** One page. Its further objects are numbered from 4. */
function page(entries: string, ...objects: string[]): Uint8Array {
  const pages = '<< /Type /Pages /Count 1 /Kids [3 0 R] >>';
  const first = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] ${entries} >>`;
  return fileOf(['<< /Type /Catalog /Pages 2 0 R >>', pages, first, ...objects]);
}

const contents = (content: string, filter: string) => page('/Contents 4 0 R', streamOf(content, `/Filter ${filter}`));

/** A file whose index is a stream, with an object stream right behind the header. */
function indexed(objectStream: string, index: string, entries: string): Uint8Array {
  const head = `%PDF-1.5\n2 0 obj\n${objectStream}\nendobj\n`;
  const xref = streamOf(index, `/Type /XRef /Root 1 0 R ${entries}`);
  return new Uint8Array(Buffer.from(`${head}3 0 obj\n${xref}\nendobj\nstartxref\n${head.length}\n%%EOF`, 'latin1'));
}

function packedCatalog(content: string): Uint8Array {
  const stream = streamOf(content, '/Type /ObjStm /N 1 /First 4 /Filter /FlateDecode');
  return indexed(stream, '\0\0\0\x02\x02\0\x01\x09\0', '/Size 3 /W [1 1 1]');
}

function showingText(font: string, ...objects: string[]): Uint8Array {
  const resources = `/Resources << /Font << /F << /Type /Font /BaseFont /A ${font} >> >> >>`;
  return page(`${resources} /Contents 4 0 R`, streamOf('BT /F 8 Tf (a) Tj ET'), ...objects);
}

const gigabyte = () => streamOf(deflated(1024), '/Filter /FlateDecode');
const FAST_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
/** The header of a grey picture of 65,535 by 65,535 points. */
const HUGE_JPEG = '\xff\xd8\xff\xc0\x00\x0b\x08\xff\xff\xff\xff\x01\x01\x11\x00\xff\xd9';

/** Small PDFs that take far more memory to unpack than any ticket. */
export const BOMBS: Record<string, () => Uint8Array> = {
  'a page': () => page('/Contents 4 0 R', gigabyte()),
  'chained filters': () => contents(deflate(deflated(1024)), '[/FlateDecode /FlateDecode]'),
  'run lengths': () => contents(deflated(8, '\x81 '), '[/FlateDecode /RunLengthDecode]'),
  LZW: () => contents(lzwSpaces(8).repeat(16), '/LZWDecode'),
  Brotli: () => contents(text(brotliCompressSync(Buffer.alloc(20 * MEGABYTE, ' '), FAST_BROTLI)), '/BrotliDecode'),
  JPEG: () => showingText('/Subtype /Type1 /ToUnicode 5 0 R', streamOf(HUGE_JPEG, '/Filter /DCTDecode')),
  'a wide predictor': () =>
    contents(deflate('\0 '), '/FlateDecode /DecodeParms << /Predictor 12 /Columns 200000000 >>'),
  'many small streams': () =>
    page(`/Contents [${'4 0 R '.repeat(1024)}]`, streamOf(deflated(1), '/Filter /FlateDecode')),
  'a font': () => showingText('/Subtype /TrueType /FontDescriptor << /FontName /A /FontFile2 5 0 R >>', gigabyte()),
  'a character map': () => showingText('/Subtype /Type1 /ToUnicode 5 0 R', gigabyte()),
  'an object stream': () => packedCatalog(deflated(1024)),
  'millions of objects': () => packedCatalog(deflate(`1 0 [${'<<>>'.repeat(3_000_000)}]`)),
  'a long text': () => contents(deflate(`BT (${'a'.repeat(4 * MEGABYTE)}) Tj ET`), '/FlateDecode'),
  'an index': () => indexed('null', deflated(15, '\x01'), '/Size 15000000 /W [1 0 0] /Filter /FlateDecode'),
};

/** A scan: large, but none of it has to be unpacked to see that it holds no text. */
export function largeScan(): Uint8Array {
  const picture = streamOf(deflated(1024), '/Subtype /Image /Width 32768 /Height 32768 /Filter /FlateDecode');
  return page('/Resources << /XObject << /I 5 0 R >> >> /Contents 4 0 R', streamOf('/I Do'), picture);
}
