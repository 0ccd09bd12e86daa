import { type FileState, followDataFile, type Followed } from '../db/follow.ts';
import type { Log } from '../input/progress.ts';
import { DEMO_TIMETABLE } from '../demo/stand-in.ts';
import { HISTORY_FILE } from '../punctuality/history-file.ts';
import { openHistory } from '../punctuality/open-history.ts';
import { TIMETABLE_FILE } from '../timetable/timetable-file.ts';
import { builtInTrack, openTrack, type Track, TRACK_FILE } from '../track/track.ts';
import { NO_TIMETABLE, openServedTimetable, type ServedTimetable } from './served-timetable.ts';

/** The imported files of a data folder, followed as imports replace them. */
export interface DataFiles {
  timetable: Followed<ServedTimetable>;
  track: Followed<Track>;
  /** Only its state: the history service has the content. */
  punctuality: FileState;
  close(): void;
}

export interface DataFilesOptions {
  dataDir: string;
  /** Whether the demo stands in while no timetable is imported. It never does for a damaged one. */
  allowsDemo: boolean;
  log: Log;
  /** Called when new trains or new track are being served. */
  onChange?(): void;
}

export async function followDataFiles({ dataDir, allowsDemo, log, onChange }: DataFilesOptions): Promise<DataFiles> {
  const absent = allowsDemo ? { ...DEMO_TIMETABLE, period: null } : NO_TIMETABLE;
  const timetable = await followDataFile<ServedTimetable>({
    dataDir,
    fileName: TIMETABLE_FILE.name,
    open: async () => (await openServedTimetable(dataDir)) ?? absent,
    fallback: () => NO_TIMETABLE,
    close: earlier => earlier.close(),
    onChange,
    log,
  });
  const track = await followDataFile({
    dataDir,
    fileName: TRACK_FILE,
    open: () => openTrack(dataDir),
    fallback: builtInTrack,
    onChange,
    log,
  });
  const punctuality = await followDataFile({
    dataDir,
    fileName: HISTORY_FILE.name,
    open: () => openHistory(dataDir)?.close(),
    fallback() {},
    log() {},
  });
  return {
    timetable,
    track,
    punctuality,
    close() {
      for (const file of [timetable, track, punctuality]) file.close();
    },
  };
}
