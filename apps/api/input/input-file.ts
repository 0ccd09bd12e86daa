import { asInputError } from './input-error.ts';
import { type Log, withProgress } from './progress.ts';

/** A file on disk or in a zip. */
export interface InputFile {
  /** Its path within the folder or zip, with forward slashes; a lone file's base name. */
  name: string;
  /** How messages name it. */
  label: string;
  /** In bytes, unpacked. */
  size: number;
  /** Streams it from the start, with progress. Faults surface as InputError. */
  read(): AsyncIterable<Buffer>;
}

export function inputFile(file: Omit<InputFile, 'read'>, open: () => AsyncIterable<Buffer>, log: Log): InputFile {
  return {
    ...file,
    async *read() {
      try {
        yield* withProgress(open(), { label: file.name, size: file.size, log });
      } catch (error) {
        throw asInputError(file.label, error);
      }
    },
  };
}

/** The file as pieces of UTF-8 text, without a byte order mark. */
export async function* readText(file: InputFile): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of file.read()) yield decoder.decode(chunk, { stream: true });
    decoder.decode();
  } catch (error) {
    throw asInputError(file.label, error);
  }
}
