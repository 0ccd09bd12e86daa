import type { DataNotice } from '@tjt/core/model/api';
import type { Run } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
import type { StopPair } from '../track/coverage.ts';
import type { NamedFeed } from './named-feeds.ts';

/** Planned runs, imported or invented. The runs that it returns are shared: do not change them. */
export interface Timetable {
  demo: boolean;
  notices: DataNotice[];
  /** Every run of that train that calls somewhere on that Berlin date, the earliest first. */
  runsOn(train: Train, date: string): Run[];
  runById(id: string): Run | null;
  /** All trips under their feeds' own ids, read anew at each call. The stand-in has none. */
  feeds(): NamedFeed[];
  close(): void;
}

export interface ImportedTimetable extends Timetable {
  /** Reads `feeds` without holding requests up. */
  feedsInTurns(): Promise<NamedFeed[]>;
  /** Each pair of consecutive stops once, in either direction, with its median scheduled minutes. */
  stopPairs(): StopPair[];
}
