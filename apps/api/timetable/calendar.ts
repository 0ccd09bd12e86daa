import { DAY, toIso } from '@tjt/core/time/instant';

/** The days on which a trip runs, each counted from 1970-01-01. */
export interface Calendar {
  /** `weekdays` has bit 0 for Sunday up to bit 6 for Saturday. */
  weekly: { from: number; to: number; weekdays: number }[];
  added: number[];
  removed: number[];
}

const EPOCH_WEEKDAY = 4;

export function dayNumber(date: string): number {
  return Date.parse(date) / DAY;
}

export function dateOfDay(day: number): string {
  return toIso(day * DAY).slice(0, 10);
}

export function runsOnDay({ weekly, added, removed }: Calendar, day: number): boolean {
  if (removed.includes(day)) return false;
  const weekday = 1 << ((day + EPOCH_WEEKDAY) % 7);
  return added.includes(day) || weekly.some(({ from, to, weekdays }) => day >= from && day <= to && weekdays & weekday);
}

/** The first and last day that the calendar covers; null if it names none. */
export function calendarSpan({ weekly, added }: Calendar): [first: number, last: number] | null {
  const days = [...added, ...weekly.flatMap(({ from, to, weekdays }) => (weekdays && from <= to ? [from, to] : []))];
  return days.length > 0 ? [days.reduce((a, b) => Math.min(a, b)), days.reduce((a, b) => Math.max(a, b))] : null;
}
