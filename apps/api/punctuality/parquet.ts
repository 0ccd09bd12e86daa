import { brotliDecompressSync, gunzipSync, zstdDecompressSync } from 'node:zlib';
import {
  asyncBufferFromFile,
  type Compressors,
  parquetMetadataAsync,
  parquetScan,
  type SchemaElement,
} from 'hyparquet';
import { InputError } from '../input/input-error.ts';
import { formatCount } from '../input/progress.ts';

/** Some years of the whole data set in one file. */
const MAX_ROWS = 500e6;
/** A writer may put a whole file into one row group, which is then read in parts. */
const BATCH_ROWS = 500_000;

// The published files use Snappy, which is built in. Other tools save them again with these.
const compressors: Compressors = {
  GZIP: (bytes, maxOutputLength) => gunzipSync(bytes, { maxOutputLength }),
  ZSTD: (bytes, maxOutputLength) => zstdDecompressSync(bytes, { maxOutputLength }),
  BROTLI: (bytes, maxOutputLength) => brotliDecompressSync(bytes, { maxOutputLength }),
};

// Whole minutes since 1970 are small integers, which cost far less than a Date for each row.
const parsers = {
  timestampFromMilliseconds: (time: bigint): number => Number(time / 60_000n),
  timestampFromMicroseconds: (time: bigint): number => Number(time / 60_000_000n),
  timestampFromNanoseconds: (time: bigint): number => Number(time / 60_000_000_000n),
};

export interface RowBatch {
  /** The rows of the file up to this batch's end. */
  rowEnd: number;
  /** A timestamp comes as minutes since 1970. */
  column<Value>(name: string): Promise<ArrayLike<Value | null>>;
}

export interface ParquetFile {
  rows: number;
  columns: Map<string, SchemaElement>;
  batches(): AsyncGenerator<RowBatch>;
}

export function isTimestamp({ type, converted_type, logical_type }: SchemaElement): boolean {
  return type === 'INT96' || logical_type?.type === 'TIMESTAMP' || /^TIMESTAMP/.test(converted_type ?? '');
}

export function hasTimeZone({ logical_type }: SchemaElement): boolean {
  return logical_type?.type === 'TIMESTAMP' && logical_type.isAdjustedToUTC;
}

/** Opens a Parquet file so that only the columns asked for are read, a batch of rows at a time. */
export async function openParquet(localPath: string, label: string): Promise<ParquetFile> {
  const file = await asyncBufferFromFile(localPath);
  const metadata = await parquetMetadataAsync(file).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? error : new InputError(label, 'this is not a Parquet file, or its end is missing');
  });
  const rows = metadata.row_groups.reduce((sum, group) => sum + Number(group.num_rows), 0);
  if (rows > MAX_ROWS) throw new InputError(label, `it has more than ${formatCount(MAX_ROWS)} rows; split it`);

  async function* batches(): AsyncGenerator<RowBatch> {
    const scan = await parquetScan({ file, metadata, compressors, parsers });
    for (const group of scan.ranges) {
      for (let rowStart = group.rowStart; rowStart < group.rowEnd; rowStart += BATCH_ROWS) {
        const rowEnd = Math.min(rowStart + BATCH_ROWS, group.rowEnd);
        yield {
          rowEnd,
          async column<Value>(column: string) {
            const values = await scan.readColumn({ column, rowStart, rowEnd });
            if (values.length !== rowEnd - rowStart) throw new Error(`the column ${column} lacks rows`);
            return values as ArrayLike<Value | null>;
          },
        };
      }
    }
  }
  return { rows, columns: new Map(metadata.schema.map(element => [element.name, element])), batches };
}
