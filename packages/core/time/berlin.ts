import { DAY, HOUR, MINUTE, toIso } from './instant.ts';

function lastSundayAtOneUtc(year: number, month: number): number {
  const lastDay = Date.UTC(year, month, 0, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

/** By year. The app's start needs thousands of offsets, nearly all from a few years. */
const summers = new Map<number, [start: number, end: number]>();

/** The EU's rule, in force since 1996, written out because Intl mislabels date parts on Hermes for iOS. */
function berlinOffset(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  if (!summers.has(year)) summers.set(year, [lastSundayAtOneUtc(year, 3), lastSundayAtOneUtc(year, 10)]);
  const summer = summers.get(year)!;
  return instant >= summer[0] && instant < summer[1] ? 2 * HOUR : HOUR;
}

/** "2019-03-14" */
export function berlinDate(instant: number): string {
  return toIso(instant + berlinOffset(instant)).slice(0, 10);
}

/** "15:04" */
export function berlinTime(instant: number): string {
  return toIso(instant + berlinOffset(instant)).slice(11, 16);
}

/**
 * The instant of a Berlin wall time that is given as if it were UTC. In autumn's doubled hour this is the first of the
 * two; a time in spring's missing hour moves an hour on.
 */
export function fromBerlinWallTime(wallTime: number): number {
  return wallTime - berlinOffset(wallTime - 2 * HOUR);
}

/** The instant of "HH:MM" on a Berlin date, by default of its start. */
export function berlinInstant(date: string, time?: string): number {
  if (time === undefined) return fromBerlinWallTime(Date.parse(date));
  const [hours, minutes] = time.split(':').map(Number);
  return fromBerlinWallTime(Date.parse(date) + hours * HOUR + minutes * MINUTE);
}

/** What GTFS times count from: noon minus 12 hours, which is not midnight on the days of the clock changes. */
export function serviceDayStart(date: string): number {
  return berlinInstant(date, '12:00') - 12 * HOUR;
}

export function addDays(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** A typed time has no seconds, and cannot say which of autumn's two hours it means. */
export function isSameWallTime(a: number, b: number): boolean {
  return berlinDate(a) === berlinDate(b) && berlinTime(a) === berlinTime(b);
}
