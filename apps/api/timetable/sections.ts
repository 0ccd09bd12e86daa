import { LONGEST_RUN_DAYS } from '@tjt/core/model/run';
import type { Train } from '@tjt/core/model/train';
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

function sectionsOn(day: number, trips: StoredTrip[]): Section[] {
  return trips
    .filter(trip => runsOnDay(trip.calendar, day))
    .map(trip => {
      const serviceDate = dateOfDay(day);
      return { trip, serviceDate, stopTimes: datedStopTimes(trip, serviceDate) };
    });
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
  const firstDay = Math.max(dayNumber(date) - LONGEST_RUN_DAYS, FIRST_DAY);
  const lastDay = Math.min(dayNumber(date) + LONGEST_RUN_DAYS, LAST_DAY);
  for (let day = firstDay; day <= lastDay; day++) {
    const sections = sectionsOn(day, listed);
    own.push(...(sections.length > 0 ? sections : sectionsOn(day, ofTwin)));
    others.push(...sectionsOn(day, inBlocks));
  }
  return { own, others };
}
