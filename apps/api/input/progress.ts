/** Where an import says what it is doing, a line at a time. */
export type Log = (line: string) => void;

export const PROGRESS_INTERVAL_MS = 2000;

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatSize(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${formatCount(Math.round(bytes / 1e6))} MB`;
}

export interface Progress {
  label: string;
  /** Null while it is unknown. */
  size: number | null;
  log: Log;
}

/** Passes the chunks on, and says every few seconds how far they have got. Quick work stays silent. */
export async function* withProgress<Chunk extends Uint8Array>(
  chunks: AsyncIterable<Chunk>,
  progress: Progress
): AsyncGenerator<Chunk> {
  let bytes = 0;
  let reportedAt = performance.now();
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (performance.now() - reportedAt > PROGRESS_INTERVAL_MS) {
      reportedAt = performance.now();
      const { label, size, log } = progress;
      log(`  ${label}: ${formatSize(bytes)}${size === null ? '' : ` of ${formatSize(size)}`}`);
    }
    yield chunk;
  }
}
