import { readdirSync } from 'node:fs';
import { type Health, healthSchema, type RunningTrains, type SourceHealth } from '@tjt/core/model/health';
import { berlinDate, berlinTime } from '@tjt/core/time/berlin';
import { systemClock } from '@tjt/core/time/clock';
import { runningServerOrigin } from '../db/server-lock.ts';
import { asInputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { alertsFileProblem } from '../sources/damaged-alerts.ts';
import { followDataFiles } from '../sources/data-files.ts';
import { readSchedule } from '../sources/schedule.ts';
import { alertsHealth, importedHealth, statusOf } from '../sources/source-health.ts';

const ANSWER_WAIT_MS = 10_000;

type Report = Pick<Health, 'sources' | 'runningTrains'>;

async function askServer(origin: string): Promise<Report> {
  try {
    const response = await fetch(`${origin}/health`, { signal: AbortSignal.timeout(ANSWER_WAIT_MS) });
    return healthSchema.parse(await response.json());
  } catch (error) {
    throw asInputError(`The server at ${origin} does not answer`, (error as Error).cause ?? error);
  }
}

async function readFolder(dataDir: string, log: Log): Promise<Report> {
  try {
    readdirSync(dataDir);
  } catch (error) {
    throw asInputError(dataDir, error);
  }
  const files = await followDataFiles({ dataDir, allowsDemo: false, log() {} });
  const imported = importedHealth(files, readSchedule(dataDir, log), systemClock());
  files.close();
  return { sources: { ...imported, ...alertsHealth(alertsFileProblem(dataDir)) }, runningTrains: null };
}

function formatAge(seconds: number): string {
  if (seconds < 120) return `${seconds} s`;
  if (seconds < 7200) return `${Math.round(seconds / 60)} min`;
  if (seconds < 172_800) return `${Math.round(seconds / 3600)} h`;
  return `${Math.round(seconds / 86_400)} days`;
}

function formatInstant(iso: string): string {
  return `${berlinDate(Date.parse(iso))} ${berlinTime(Date.parse(iso))}`;
}

function sourceLines(name: string, { problem, ageSeconds, lastDay, nextCheckAt, lastFault }: SourceHealth): string[] {
  const facts = [ageSeconds === null ? 'no data' : `${formatAge(ageSeconds)} old`];
  if (lastDay) facts.push(`last day ${lastDay}`);
  if (nextCheckAt) facts.push(`next check ${formatInstant(nextCheckAt)}`);

  const lines = [`${name}: ${facts.join(', ')}`];
  if (problem) lines.push(`  Problem: ${problem}.`);
  if (lastFault && !problem?.includes(lastFault.message)) {
    lines.push(`  Last fault, ${formatInstant(lastFault.at)}: ${lastFault.message}.`);
  }
  return lines;
}

function describeRunning({ count, withLiveData, liveShare }: RunningTrains): string {
  if (liveShare === null) return 'No train of an imported timetable is running.';
  const percent = Math.floor(100 * liveShare);
  return `Live data for ${formatCount(withLiveData)} of ${formatCount(count)} running trains (${percent} %).`;
}

/** Asks the folder's server, which alone knows of live data. Without one, it reads the files. */
export async function printStatus(dataDir: string, log: Log): Promise<void> {
  const origin = runningServerOrigin(dataDir);
  const { sources, runningTrains } = origin ? await askServer(origin) : await readFolder(dataDir, log);
  log(
    `Status: ${statusOf(sources)}. ${origin ? `The server is at ${origin}` : 'No server is running on this folder'}.`
  );
  for (const [name, source] of Object.entries(sources)) sourceLines(name, source).forEach(line => log(line));
  if (runningTrains) log(describeRunning(runningTrains));
}
