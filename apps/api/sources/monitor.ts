import type { DataNotice } from '@tjt/core/model/api';
import type { RunningTrains, SourceHealth } from '@tjt/core/model/health';
import { berlinDate } from '@tjt/core/time/berlin';
import type { Clock } from '@tjt/core/time/clock';
import { isCorruption } from '../db/data-file.ts';
import type { SourceStatus } from '../realtime/live-source.ts';
import { ALERTS_DAMAGED, setAsideAlertsProblem } from './damaged-alerts.ts';
import type { DataFiles } from './data-files.ts';
import { IMPORT_KINDS, type ImportKind, LIVE_KINDS, type LiveKind } from './kinds.ts';
import { createTrainCounter, type RunningTrainsOptions } from './running-trains.ts';
import type { RenewalSchedule } from './schedule.ts';
import { NO_TIMETABLE } from './served-timetable.ts';
import { alertsHealth, importedHealth, liveHealth } from './source-health.ts';
import type { Sources } from './sources-file.ts';
import { covers } from './timetable-period.ts';

const SUBJECTS: Record<ImportKind, string> = { timetable: 'Timetable', track: 'Track', punctuality: 'Punctuality' };

export interface MonitorOptions extends Pick<RunningTrainsOptions, 'read'> {
  sources: Sources;
  files: DataFiles;
  schedule: RenewalSchedule;
  live: Partial<Record<LiveKind, { status(): SourceStatus }>>;
  dataDir: string;
  clock: Clock;
}

/** Knows how the server's data stands, and what it therefore cannot answer. */
export interface Monitor {
  sources(): Record<string, SourceHealth>;
  runningTrains(): Promise<RunningTrains>;
  /** The credits that the sources file gives for the data being served. */
  notices(): DataNotice[];
  /** Real trains are wanted, but their timetable has not come yet or is damaged. */
  lacksTimetable(): boolean;
  isOutsideTimetable(date: string): boolean;
  /** Is told of each error in a request, since one may show that a file is damaged. */
  noteError(error: unknown): void;
}

export function createMonitor({ sources, files, schedule, live, read, dataDir, clock }: MonitorOptions): Monitor {
  const { timetable } = files;
  let alertsDamage: string | null = null;

  function lacksTimetable(): boolean {
    if (timetable.current !== NO_TIMETABLE) return false;
    // The boards can do without a timetable, unless the operator has meant to have one.
    return !live.boards || sources.timetable !== undefined || timetable.fault !== null;
  }

  return {
    sources() {
      const now = clock();
      const imported = importedHealth(files, schedule, now);
      if (lacksTimetable()) imported.timetable.problem ??= 'There is none. Import one, or name its source';
      const polled: Record<string, SourceHealth> = {};
      for (const kind of LIVE_KINDS) {
        if (live[kind]) polled[kind] = liveHealth(live[kind].status(), now);
      }
      return { ...imported, ...polled, ...alertsHealth(alertsDamage ?? setAsideAlertsProblem(dataDir)) };
    },
    runningTrains: createTrainCounter({ timetable, read, clock }),
    notices: () =>
      IMPORT_KINDS.flatMap(kind => {
        const credit = sources[kind]?.credit;
        const isServed = files[kind].modifiedAt !== null || files[kind].fault !== null;
        return credit && isServed ? [{ subject: SUBJECTS[kind], credit }] : [];
      }),
    lacksTimetable,
    isOutsideTimetable(date) {
      const isOnBoards = live.boards && date === berlinDate(clock());
      return !isOnBoards && !timetable.current.demo && !covers(timetable.current.period, date);
    },
    noteError(error) {
      // The imported files are served from memory, so only this one can be damaged while in use.
      if (isCorruption(error)) alertsDamage = ALERTS_DAMAGED;
    },
  };
}
