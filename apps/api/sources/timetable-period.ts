import { addDays } from '@tjt/core/time/berlin';
import { runAtOnce, type Steps } from '../db/steps.ts';
import { type Calendar, calendarSpan, dayNumber, runsOnDay } from '../timetable/calendar.ts';
import type { FeedTrip } from '../timetable/gtfs/feed.ts';

/** Feeds write "until further notice" as a year such as 9999. Days outside this century are not counted. */
const FIRST_COUNTED_DAY = dayNumber('2000-01-01');
const LAST_COUNTED_DAY = dayNumber('2099-12-31');
/** A day with fewer than this share of the busiest day's trains has only strays, and is not covered. */
const COVERED_SHARE = 0.1;
const WARNING_DAYS = 3;

/** The first and last date on which a timetable has its trains. */
export interface TimetablePeriod {
  firstDay: string;
  lastDay: string;
}

/** How many trains run on each day, counted from 1970-01-01. Copies and parts of one train count once. */
export type TrainsByDay = Map<number, number>;

function daysOf(calendar: Calendar): number[] {
  const removed = new Set(calendar.removed);
  const weeklyOnly = { ...calendar, added: [], removed: [] };
  const [first, last] = calendarSpan(weeklyOnly) ?? [Infinity, -Infinity];
  const days = [...calendar.added];
  for (let day = Math.max(first, FIRST_COUNTED_DAY); day <= Math.min(last, LAST_COUNTED_DAY); day++) {
    if (runsOnDay(weeklyOnly, day)) days.push(day);
  }
  return days.filter(day => !removed.has(day));
}

export function* countTrains(trips: FeedTrip[]): Steps<TrainsByDay> {
  // Numbers with the same calendars are counted together, since an open-ended calendar has very many days.
  const calendarsByNumber = Map.groupBy(trips, trip => trip.number)
    .values()
    .map(group => group.map(trip => trip.calendar));
  const counts: TrainsByDay = new Map();
  for (const numbers of Map.groupBy(calendarsByNumber, calendars => JSON.stringify(calendars)).values()) {
    for (const day of new Set(numbers[0].flatMap(daysOf))) counts.set(day, (counts.get(day) ?? 0) + numbers.length);
    yield;
  }
  return counts;
}

export function trainsByDay(trips: FeedTrip[]): TrainsByDay {
  return runAtOnce(countTrains(trips));
}

/** Null if no train ever runs. */
export function periodOf(trains: TrainsByDay): TimetablePeriod | null {
  const busiest = trains.values().reduce((most, count) => Math.max(most, count), 0);
  const days = [...trains.keys()].filter(day => trains.get(day)! >= COVERED_SHARE * busiest).sort((a, b) => a - b);
  if (days.length === 0) return null;
  return { firstDay: addDays('1970-01-01', days[0]), lastDay: addDays('1970-01-01', days[days.length - 1]) };
}

export function covers(period: TimetablePeriod | null, date: string): boolean {
  return period !== null && period.firstDay <= date && date <= period.lastDay;
}

/** Null while the timetable lasts beyond the next few days. */
export function endWarning(period: TimetablePeriod | null, today: string): string | null {
  if (!period || period.lastDay > addDays(today, WARNING_DAYS)) return null;
  return `The timetable ${period.lastDay < today ? 'ended' : 'ends'} on ${period.lastDay}. Import a newer one`;
}
