// Feeds cut a train into several trips: at a border, or where its number changes. A traveller stays seated.
import { distanceMetres } from '@tjt/core/geo/distance';
import type { Station } from '@tjt/core/stations/catalog';
import { isSameStation } from '@tjt/core/stations/same-station';
import { HOUR } from '@tjt/core/time/instant';
import type { DatedStopTime } from '@tjt/core/timetable/schedule';
import type { StoredTrip } from './stored-trips.ts';

/** Night trains stand this long where they are shunted. */
const LONGEST_WAIT = 2 * HOUR;
/** After a longer wait under a new number, the vehicle is only being used again. */
const LONGEST_WAIT_FOR_NEW_NUMBER = HOUR;
/** From the last stop before a border to the first one after it, on a night train. */
const LONGEST_CROSSING = 6 * HOUR;
const FASTEST_METRES_PER_HOUR = 320_000;
/** These bound the work on a feed that cuts its trains into countless pieces. */
const MOST_SECTIONS = 6;
const MOST_BRANCHES = 3;

/** A trip on one service date. */
export interface Section {
  trip: StoredTrip;
  serviceDate: string;
  stopTimes: DatedStopTime[];
}

/** One section, or several that a train runs one after the other. */
export interface ThroughTrain {
  sections: Section[];
  stopTimes: DatedStopTime[];
}

/** The first two digits of an EVA number. */
function countryOf({ eva }: Station): string {
  return eva.slice(0, 2);
}

/** The stops of both, if the next section starts at the train's last stop, or on its way there. */
function joinedAtStation(before: DatedStopTime[], next: DatedStopTime[], longestWait: number): DatedStopTime[] | null {
  const end = before[before.length - 1];
  const position = next.findIndex(
    ({ station, arr, dep }) => dep >= end.arr && arr <= end.arr + longestWait && isSameStation(station, end.station)
  );
  if (position < 0 || position === next.length - 1) return null;
  // A section that comes from elsewhere is another portion of the train.
  const startsOnTheWay = before.slice(1).some(stop => isSameStation(stop.station, next[0].station));
  if (position > 0 && !startsOnTheWay) return null;

  const { dep, platform, canBoard } = next[position];
  const junction = { ...end, dep, canBoard, platform: platform ?? end.platform };
  return [...before.slice(0, -1), junction, ...next.slice(position + 1)];
}

/** The stops of both, if they meet at a border point, which is no stop and so is in neither. */
function joinedAtBorder(before: DatedStopTime[], next: DatedStopTime[]): DatedStopTime[] | null {
  const [end, start] = [before[before.length - 1], next[0]];
  const time = start.arr - end.dep;
  if (time <= 0 || time > LONGEST_CROSSING || countryOf(end.station) === countryOf(start.station)) return null;
  const metres = distanceMetres(end.station.lat, end.station.lon, start.station.lat, start.station.lon);
  return metres / (time / HOUR) <= FASTEST_METRES_PER_HOUR ? [...before, ...next] : null;
}

/** A vehicle that returns to where it has been is on its next working. */
function turnsBack(before: DatedStopTime[], joined: DatedStopTime[]): boolean {
  return joined.slice(before.length).some(later => before.some(stop => isSameStation(stop.station, later.station)));
}

/** A block_id names one vehicle only if no other trip of it is under way when this one ends. */
function isOneVehicle(last: Section, next: Section, all: Section[]): boolean {
  const { blockId } = last.trip;
  if (blockId === null || next.trip.blockId !== blockId) return false;
  const { arr } = last.stopTimes.at(-1)!;
  return !all.some(
    ({ trip, stopTimes }) => trip.blockId === blockId && stopTimes[0].dep < arr && stopTimes.at(-1)!.arr > arr
  );
}

/** The ways in which a train goes on. There are several where it splits into portions. */
function continuations(train: ThroughTrain, all: Section[]): ThroughTrain[] {
  if (train.sections.length === MOST_SECTIONS) return [];
  const last = train.sections.at(-1)!;
  const { arr } = train.stopTimes.at(-1)!;
  const later = all
    .filter(({ stopTimes }) => stopTimes.at(-1)!.arr > arr && stopTimes[0].arr <= arr + LONGEST_CROSSING)
    .sort((a, b) => a.stopTimes[0].arr - b.stopTimes[0].arr);
  const hasSameNumber = (next: Section): boolean => next.trip.number === last.trip.number;

  function joinedWith(next: Section, stopTimes: DatedStopTime[] | null): ThroughTrain | [] {
    if (!stopTimes || turnsBack(train.stopTimes, stopTimes)) return [];
    return { sections: [...train.sections, next], stopTimes };
  }

  const atStation = later.flatMap(next => {
    if (!hasSameNumber(next) && !isOneVehicle(last, next, all)) return [];
    const longestWait = hasSameNumber(next) ? LONGEST_WAIT : LONGEST_WAIT_FOR_NEW_NUMBER;
    return joinedWith(next, joinedAtStation(train.stopTimes, next.stopTimes, longestWait));
  });
  if (atStation.length > 0) return atStation.slice(0, MOST_BRANCHES);

  // Other countries use the same numbers for other trains, so both sections must name a point such as the border's.
  return later
    .filter(next => last.trip.passedStopIds.length > 0 && next.trip.passedStopIds.length > 0)
    .filter(next => hasSameNumber(next) || isOneVehicle(last, next, all))
    .flatMap(next => joinedWith(next, joinedAtBorder(train.stopTimes, next.stopTimes)))
    .slice(0, 1);
}

/** Joins the sections that follow each other. Each of the others is a train by itself. */
export function throughTrains(sections: Section[]): ThroughTrain[] {
  const continuing = new Set<Section>();

  function toItsEnds(train: ThroughTrain): ThroughTrain[] {
    const longer = continuations(train, sections);
    for (const each of longer) continuing.add(each.sections.at(-1)!);
    return longer.length === 0 ? [train] : longer.flatMap(toItsEnds);
  }

  return sections
    .flatMap(section => toItsEnds({ sections: [section], stopTimes: section.stopTimes }))
    .filter(train => !continuing.has(train.sections[0]) && train.stopTimes.length >= 2);
}
