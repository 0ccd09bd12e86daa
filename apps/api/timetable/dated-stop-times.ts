import {
  byServiceDay,
  byWallTime,
  type DatedStopTime,
  meetsClockChange,
  type StopTime,
} from '@tjt/core/timetable/schedule';
import { type Calendar, calendarSpan, dateOfDay, runsOnDay } from './calendar.ts';

/** An ordinary day turns up among a trip's first few; this only bounds the search in a calendar without end. */
const LONGEST_SEARCH_DAYS = 3660;

interface TimedTrip {
  stopTimes: readonly StopTime[];
  calendar: Calendar;
}

function runsOnOrdinaryDay({ stopTimes, calendar }: TimedTrip): boolean {
  const [first, last] = calendarSpan(calendar)!;
  for (let day = first; day <= Math.min(last, first + LONGEST_SEARCH_DAYS); day++) {
    if (runsOnDay(calendar, day) && !meetsClockChange(stopTimes, dateOfDay(day))) return true;
  }
  return false;
}

/**
 * A train keeps its wall-clock times on the nights when the clocks change. A trip that is listed for such nights alone
 * was written with the change in mind, and so follows GTFS's rule.
 */
export function datedStopTimes(trip: TimedTrip, serviceDate: string): DatedStopTime[] {
  const keepsWallTime = meetsClockChange(trip.stopTimes, serviceDate) && runsOnOrdinaryDay(trip);
  return keepsWallTime ? byWallTime(trip.stopTimes, serviceDate) : byServiceDay(trip.stopTimes, serviceDate);
}
