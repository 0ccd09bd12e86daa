import { open } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { InputError } from './input-error.ts';
import { inputFile, type InputFile } from './input-file.ts';
import type { InputLimits } from './limits.ts';
import { formatCount, formatSize, type Log } from './progress.ts';

/** Tables and GeoJSON pack to about a tenth, and a bomb to a thousandth. Small zips are harmless at any ratio. */
const MAX_RATIO = 200;
const HARMLESS_BYTES = 100e6;

/** By content, because a download's address need not end in ".zip". */
export async function isZip(file: string): Promise<boolean> {
  await using handle = await open(file);
  const { buffer } = await handle.read({ buffer: Buffer.alloc(4) });
  return ['PK\x03\x04', 'PK\x05\x06'].includes(buffer.toString('latin1'));
}

/** yauzl checks an entry's size but not its checksum, and a flipped bit could be a wrong departure time. */
async function* checkedContent(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('the zip is damaged: the checksum does not match');
}

/** Gives `work` the files of a zip. Each is unpacked as it is read; nothing is written to disk. */
export async function withZipFiles<Result>(
  { localPath, label, log, limits }: { localPath: string; label: string; log: Log; limits: InputLimits },
  work: (files: InputFile[]) => Promise<Result>
): Promise<Result> {
  const damaged = (error: Error): never => {
    throw new InputError(label, `the zip is damaged or incomplete (${error.message})`);
  };
  const zip = await yauzl.openPromise(localPath, { autoClose: false }).catch(damaged);
  try {
    if (zip.entryCount > limits.zipEntries) {
      throw new InputError(label, `the zip has more than ${formatCount(limits.zipEntries)} entries`);
    }
    const entries = (await Array.fromAsync(zip.eachEntry()).catch(damaged)).filter(
      entry => !entry.fileName.endsWith('/')
    );
    // The stated sizes can be trusted: yauzl fails an entry as soon as it outgrows its own.
    const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (unpackedBytes > limits.unpackedBytes) {
      throw new InputError(label, `the zip unpacks to more than ${formatSize(limits.unpackedBytes)}`);
    }
    if (unpackedBytes > Math.max(HARMLESS_BYTES, MAX_RATIO * zip.fileSize)) {
      throw new InputError(
        label,
        `the zip unpacks to over ${MAX_RATIO} times its size; if you trust it, unpack it first`
      );
    }
    const files = entries.map(entry =>
      inputFile(
        { name: entry.fileName, label: `${label}/${entry.fileName}`, size: entry.uncompressedSize },
        () => checkedContent(zip, entry),
        log
      )
    );
    return await work(files);
  } finally {
    zip.close();
  }
}
