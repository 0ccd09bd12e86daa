import { addDays } from '@tjt/core/time/berlin';
import { dayNumber } from '../timetable/calendar.ts';
import type { FeedTrip } from '../timetable/gtfs/feed.ts';
import { covers, periodOf, type TimetablePeriod, type TrainsByDay, trainsByDay } from './timetable-period.ts';

const MAX_LOST_TRAINS = 0.15;
/** A cut stop_times.txt that is not sorted by trip keeps every train, and loses their stops. */
const MAX_LOST_STOPS = 0.4;
const SOON_DAYS = 7;

function trainsBetween(trains: TrainsByDay, firstDay: string, lastDay: string): number {
  const [first, last] = [dayNumber(firstDay), dayNumber(lastDay)];
  return trains.entries().reduce((sum, [day, count]) => (first <= day && day <= last ? sum + count : sum), 0);
}

function stopsPerTrip(trips: FeedTrip[]): number {
  return trips.reduce((sum, trip) => sum + trip.stopTimes.length, 0) / trips.length;
}

/** The share by which `after` falls short of `before`. */
function loss(before: number, after: number): number {
  return (before - after) / before;
}

function percent(share: number): string {
  return `${Number((100 * share).toFixed(1))} %`;
}

/** The days that both cover, from today if they reach it: past days would hide a loss, or show one that harms nobody. */
function daysToCompare(before: TimetablePeriod, after: TimetablePeriod, today: string): TimetablePeriod {
  const firstDay = before.firstDay > after.firstDay ? before.firstDay : after.firstDay;
  const lastDay = before.lastDay < after.lastDay ? before.lastDay : after.lastDay;
  return { firstDay: covers({ firstDay, lastDay }, today) ? today : firstDay, lastDay };
}

/** A refused release may be the better one once it begins, or once the current timetable has ended. */
export function reviewDate(current: FeedTrip[], release: FeedTrip[], today: string): string | undefined {
  const [before, after] = [periodOf(trainsByDay(current)), periodOf(trainsByDay(release))];
  if (!before || !after) return undefined;
  return [after.firstDay, addDays(before.lastDay, 1)].sort().find(date => date > today);
}

/** Why a release must not replace the current timetable; null if it may. */
export function reasonToRefuse(current: FeedTrip[], release: FeedTrip[], today: string): string | null {
  const [currentTrains, releaseTrains] = [trainsByDay(current), trainsByDay(release)];
  const [before, after] = [periodOf(currentTrains), periodOf(releaseTrains)];
  if (!after) return 'none of its trains runs on any day';
  // Fewer trains are better than none.
  if (!before || (before.lastDay < today && covers(after, today))) return null;

  const { firstDay: from, lastDay: to } = daysToCompare(before, after, today);
  const lostTrains = loss(trainsBetween(currentTrains, from, to), trainsBetween(releaseTrains, from, to));
  if (lostTrains > MAX_LOST_TRAINS) {
    return `it has ${percent(lostTrains)} fewer trains than the current timetable from ${from} to ${to}`;
  }
  const lostStops = loss(stopsPerTrip(current), stopsPerTrip(release));
  if (from <= to && lostStops > MAX_LOST_STOPS) {
    return `its trains have ${percent(lostStops)} fewer stops than those of the current timetable`;
  }
  if (after.lastDay < before.lastDay && after.lastDay <= addDays(today, SOON_DAYS)) {
    return `it ends on ${after.lastDay}, while the current timetable lasts until ${before.lastDay}`;
  }
  if (covers(before, today) && after.firstDay > today) {
    return `it begins only on ${after.firstDay}, while the current timetable has today's trains`;
  }
  return null;
}
