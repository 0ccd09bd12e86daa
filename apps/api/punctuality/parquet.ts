import { brotliDecompressSync, gunzipSync, zstdDecompressSync } from 'node:zlib';
import {
  type AsyncBuffer,
  asyncBufferFromFile,
  type Compressors,
  type FileMetaData,
  parquetMetadataAsync,
  parquetRead,
  type RowGroup,
  type SchemaElement,
} from 'hyparquet';
import { InputError } from '../input/input-error.ts';
import { formatCount, formatSize } from '../input/progress.ts';

/** Some years of the whole data set in one file. */
const MAX_ROWS = 500e6;
/** One column of a row group must fit in memory. Writers default to a million rows or fewer. */
const MAX_GROUP_ROWS = 30e6;
/** A footer takes a few kB for each row group. */
const MAX_FOOTER_BYTES = 50e6;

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

/** A row group. A timestamp comes as minutes since 1970. */
export interface RowBatch {
  size: number;
  /** The positions of the rows whose value in that column passes the test, and those values. */
  find(column: string, test: (value: unknown) => boolean): Promise<{ rows: number[]; values: unknown[] }>;
  /** The column's values at those ascending positions. */
  pick<Value>(column: string, rows: number[]): Promise<(Value | null)[]>;
}

export interface ParquetFile {
  rows: number;
  columns: Map<string, SchemaElement>;
  batches: RowBatch[];
}

export function isTimestamp({ type, converted_type, logical_type }: SchemaElement): boolean {
  return type === 'INT96' || logical_type?.type === 'TIMESTAMP' || /^TIMESTAMP/.test(converted_type ?? '');
}

export function hasTimeZone({ logical_type }: SchemaElement): boolean {
  return logical_type?.type === 'TIMESTAMP' && logical_type.isAdjustedToUTC;
}

function readFooter(file: AsyncBuffer, label: string): Promise<FileMetaData> {
  // The library reads as much as the file says that its footer takes.
  const slice: AsyncBuffer['slice'] = (start, end) => {
    if (file.byteLength - start <= MAX_FOOTER_BYTES) return file.slice(start, end);
    throw new InputError(label, `its footer is larger than ${formatSize(MAX_FOOTER_BYTES)}`);
  };
  return parquetMetadataAsync({ ...file, slice }).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof InputError || error.syscall) throw error;
    throw new InputError(label, 'this is not a Parquet file, or its end is missing');
  });
}

/** Opens a Parquet file so that only the columns asked for are read, one column of one row group at a time. */
export async function openParquet(localPath: string, label: string): Promise<ParquetFile> {
  const file = await asyncBufferFromFile(localPath);
  const metadata = await readFooter(file, label);
  const rows = metadata.row_groups.reduce((sum, group) => sum + Number(group.num_rows), 0);
  if (rows > MAX_ROWS) throw new InputError(label, `it has more than ${formatCount(MAX_ROWS)} rows; split it`);

  function batchOf(group: RowGroup): RowBatch {
    const size = Number(group.num_rows);
    if (size > MAX_GROUP_ROWS) {
      throw new InputError(
        label,
        `a row group has more than ${formatCount(MAX_GROUP_ROWS)} rows; save it with smaller ones`
      );
    }

    async function eachPage(column: string, visit: (page: ArrayLike<unknown>, start: number) => void): Promise<void> {
      let seen = 0;
      await parquetRead({
        file,
        metadata: { ...metadata, row_groups: [group], num_rows: group.num_rows },
        columns: [column],
        compressors,
        parsers,
        onPage({ columnData }) {
          visit(columnData, seen);
          seen += columnData.length;
        },
      });
      if (seen !== size) throw new Error(`the column ${column} has ${seen} of ${size} values`);
    }

    return {
      size,
      async find(column, test) {
        const found = { rows: [] as number[], values: [] as unknown[] };
        await eachPage(column, (page, start) => {
          for (let index = 0; index < page.length; index++) {
            if (!test(page[index])) continue;
            found.rows.push(start + index);
            found.values.push(page[index]);
          }
        });
        return found;
      },
      async pick<Value>(column: string, rows: number[]) {
        const values = new Array<Value | null>(rows.length);
        let next = 0;
        await eachPage(column, (page, start) => {
          for (; rows[next] < start + page.length; next++) values[next] = page[rows[next] - start] as Value | null;
        });
        return values;
      },
    };
  }

  const batches = metadata.row_groups.map(batchOf);
  return { rows, columns: new Map(metadata.schema.map(element => [element.name, element])), batches };
}
