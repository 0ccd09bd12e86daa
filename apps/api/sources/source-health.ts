import type { SourceHealth } from '@tjt/core/model/health';
import { READING_LIFETIME } from '@tjt/core/status/freshness';
import { berlinDate } from '@tjt/core/time/berlin';
import { systemClock } from '@tjt/core/time/clock';
import { HOUR, SECOND, toIso } from '@tjt/core/time/instant';
import type { FileState } from '../db/follow.ts';
import { plainLine } from '../input/plain-line.ts';
import type { Fault, SourceStatus } from '../realtime/live-source.ts';
import type { DataFiles } from './data-files.ts';
import type { ImportKind } from './kinds.ts';
import { nextTryAt, type Renewal, type RenewalSchedule } from './schedule.ts';
import { endWarning } from './timetable-period.ts';

/** Time for a round of downloads and imports, before a check that is due counts as missed. */
const RENEWAL_ALLOWANCE = 2 * HOUR;

function age(updatedAt: number | null, now: number): Pick<SourceHealth, 'updatedAt' | 'ageSeconds'> {
  if (updatedAt === null) return { updatedAt: null, ageSeconds: null };
  return { updatedAt: toIso(updatedAt), ageSeconds: Math.max(0, Math.round((now - updatedAt) / SECOND)) };
}

function joinProblems(...problems: (string | null | undefined)[]): string | null {
  return plainLine(problems.filter(Boolean).join('. ')) || null;
}

function describeFault(fault: Fault | null): SourceHealth['lastFault'] {
  return fault && { at: toIso(fault.at), message: plainLine(fault.message) };
}

function renewalProblem({ fault, succeededAt, everyMs }: Renewal, now: number): string | null {
  if (fault) return fault;
  if (succeededAt === null) return 'Its source has not been fetched yet';
  const isStale = now > succeededAt + everyMs + RENEWAL_ALLOWANCE;
  return isStale ? `It is stale: its source was last checked on ${berlinDate(succeededAt)}` : null;
}

function fileHealth(file: FileState, renewal: Renewal | undefined, now: number): SourceHealth {
  // A file's time comes from the machine's clock, whatever --now says.
  const health = { problem: joinProblems(file.fault), ...age(file.modifiedAt, systemClock()), lastFault: null };
  if (!renewal) return health;
  return {
    ...health,
    problem: joinProblems(file.fault, renewalProblem(renewal, now)),
    lastFault: describeFault(renewal.lastFault),
    nextCheckAt: toIso(nextTryAt(renewal) ?? now),
  };
}

/** How the imported data stands, whether it came by schedule or by hand. */
export function importedHealth(
  files: DataFiles,
  schedule: RenewalSchedule,
  now: number
): Record<ImportKind, SourceHealth> {
  const timetable = fileHealth(files.timetable, schedule.timetable, now);
  const { period } = files.timetable.current;
  return {
    timetable: {
      ...timetable,
      problem: joinProblems(timetable.problem, endWarning(period, berlinDate(now))),
      lastDay: period?.lastDay,
    },
    track: fileHealth(files.track, schedule.track, now),
    punctuality: fileHealth(files.punctuality, schedule.punctuality, now),
  };
}

function liveProblem({ readAt, fault }: SourceStatus, now: number): string | null {
  if (fault) return fault;
  if (readAt === null) return 'It has not answered yet';
  return now - readAt > READING_LIFETIME ? 'It is stale: its last answer is too old to show' : null;
}

export function liveHealth(status: SourceStatus, now: number): SourceHealth {
  return {
    problem: joinProblems(liveProblem(status, now)),
    ...age(status.readAt, now),
    lastFault: describeFault(status.lastFault),
  };
}

/** Alerts have no source, and are listed only while something is wrong with their file. */
export function alertsHealth(problem: string | null): { alerts?: SourceHealth } {
  return problem === null ? {} : { alerts: { problem, updatedAt: null, ageSeconds: null, lastFault: null } };
}

export function statusOf(sources: Record<string, SourceHealth>): 'ok' | 'degraded' {
  return Object.values(sources).some(source => source.problem !== null) ? 'degraded' : 'ok';
}
