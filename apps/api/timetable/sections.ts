import { LONGEST_RUN_DAYS, type Train } from '@tjt/core/model/train';
import { dateOfDay, dayNumber, runsOnDay } from './calendar.ts';
import { datedStopTimes } from './dated-stop-times.ts';
import { isListedAs, nightTwinOf } from './night-trains.ts';
import type { StoredTrip, TripReader } from './stored-trips.ts';
import type { Section } from './through-trains.ts';

/** The years for which Berlin's clock is known and instants can be written, as in `isServiceDate`. */
const [FIRST_DAY, LAST_DAY] = [dayNumber('1996-01-01'), dayNumber('9998-12-31')];

function tripsOf(reader: TripReader, train: Train): StoredTrip[] {
  return reader.withNumber(train.trainNumber).filter(trip => isListedAs(train, trip.types));
}

function platformCount({ stopTimes }: StoredTrip): number {
  return stopTimes.filter(stopTime => stopTime.platform !== null).length;
}

/** Of two copies of one trip, that with more platforms comes first. */
function sectionsOn(day: number, trips: StoredTrip[]): Section[] {
  const running = trips.filter(trip => runsOnDay(trip.calendar, day));
  if (running.length === 0) return [];
  const serviceDate = dateOfDay(day);
  return running
    .sort((a, b) => platformCount(b) - platformCount(a))
    .map(trip => ({ trip, serviceDate, stopTimes: datedStopTimes(trip, serviceDate) }));
}

/** A train's own trips of one service date. Most runs are just one of them. */
export function ownSections(reader: TripReader, train: Train, date: string): Section[] {
  const day = dayNumber(date);
  return day >= FIRST_DAY && day <= LAST_DAY ? sectionsOn(day, tripsOf(reader, train)) : [];
}

/** What a train's runs around a date may be made of: its own trips, and others that their vehicles work. */
export function sectionsAround(reader: TripReader, train: Train, date: string): { own: Section[]; others: Section[] } {
  const listed = tripsOf(reader, train);
  const twin = nightTwinOf(train);
  const ofTwin = twin ? tripsOf(reader, twin) : [];
  const blockIds = new Set([...listed, ...ofTwin].flatMap(trip => trip.blockId ?? []));
  const numbers = [train.trainNumber, twin?.trainNumber];
  const inBlocks = [...blockIds].flatMap(reader.inBlock).filter(trip => !numbers.includes(trip.number));

  const own: Section[] = [];
  const others: Section[] = [];
  // A run that lasts that many days at most has its sections' service dates one day less apart.
  const firstDay = Math.max(dayNumber(date) - LONGEST_RUN_DAYS + 1, FIRST_DAY);
  const lastDay = Math.min(dayNumber(date) + LONGEST_RUN_DAYS - 1, LAST_DAY);
  for (let day = firstDay; day <= lastDay; day++) {
    const sections = sectionsOn(day, listed);
    own.push(...(sections.length > 0 ? sections : sectionsOn(day, ofTwin)));
    others.push(...sectionsOn(day, inBlocks));
  }
  return { own, others };
}
