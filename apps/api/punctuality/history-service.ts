import { DEMO_HISTORY_NOTICE, demoHistory } from '@tjt/core/demo/history';
import { demoService } from '@tjt/core/demo/timetable';
import type { DataNotice } from '@tjt/core/model/api';
import type { Punctuality } from '@tjt/core/model/punctuality';
import { type Train, trainKey } from '@tjt/core/model/train';
import { about } from '@tjt/core/text/en/about';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import { followDataFile } from '../db/follow.ts';
import type { Log } from '../input/progress.ts';
import { HISTORY_FILE } from './history-file.ts';
import { openHistory } from './open-history.ts';

const IMPORTED_NOTICE = {
  subject: 'Punctuality',
  credit: about.notices.history,
};

export interface HistoryService {
  of(train: Train): Punctuality;
  notices(): DataNotice[];
  close(): void;
}

export interface HistorySources {
  dataDir: string;
  clock: Clock;
  hasDemoTimetable(): boolean;
  log: Log;
}

/** Serves imported history if there is any. Demo history is for the demo timetable alone. */
export async function followHistory(sources: HistorySources): Promise<HistoryService> {
  const { dataDir, clock, hasDemoTimetable, log } = sources;
  const imported = await followDataFile({
    dataDir,
    fileName: HISTORY_FILE.name,
    open: () => openHistory(dataDir),
    fallback: () => null,
    close: earlier => earlier?.close(),
    log,
  });

  return {
    of(train) {
      const isDemo = hasDemoTimetable();
      if (isDemo && !imported.current) return demoHistory(train, clock());
      // An empty answer would say that the train is not in the data, and replace what a phone has stored.
      if (imported.fault && !imported.current) throw Object.assign(new Error(imported.fault), { statusCode: 503 });
      const key = trainKey(train);
      const figures = imported.current?.of(key) ?? { months: [], perStop: {}, loadedAt: toIso(clock()) };
      return { trainKey: key, demo: false, demoNamesake: isDemo && demoService(train) !== null, ...figures };
    },
    notices() {
      if (imported.current) return [IMPORTED_NOTICE];
      return hasDemoTimetable() ? [DEMO_HISTORY_NOTICE] : [];
    },
    close: imported.close,
  };
}
