import type { Run } from '@tjt/core/model/run';
import { isSameStation } from '@tjt/core/stations/same-station';
import { HOUR } from '@tjt/core/time/instant';
import type { DatedStopTime } from '@tjt/core/timetable/schedule';
import { nightTwinOf } from '../timetable/night-trains.ts';
import { type DatedTrip, isSameStopTime, type Schedule, type TripIndex, type TripSchedule } from './trip-index.ts';

/** Between their first and last shared stop, two timetables may disagree on a third of the stops. */
const LEAST_AGREEMENT = 2 / 3;
/** Worth less than any stop, so the type only decides between trains with the same stops, such as NJ and its IC seats. */
const TYPE_BONUS = 1e-6;
/** How far a new edition may move a train of the same number. */
const RETIMING = HOUR;

/** A trip of the live source's timetable that is a run, or a section of it. */
export interface Counterpart<Trip extends TripSchedule = TripSchedule> {
  trip: Trip;
  /** For each of the run's stops, its position among the trip's stop times, or -1. */
  positions: number[];
  likeness: number;
}

function scheduleOf({ trainType, trainNumber, stopovers }: Run): Schedule {
  const stopTimes = stopovers.map(stop => ({
    station: stop,
    arr: Date.parse((stop.plannedArr ?? stop.plannedDep)!),
    dep: Date.parse((stop.plannedDep ?? stop.plannedArr)!),
    platform: stop.plannedPlatform,
    canBoard: stop.canBoard,
    canAlight: stop.canAlight,
  }));
  return { types: [trainType], number: trainNumber, stopTimes };
}

/** The nearest in time, since a train may stop twice at one station. -1 if there is none. */
function positionIn({ stopTimes }: Schedule, wanted: DatedStopTime, isSame: typeof isSameStopTime): number {
  const gap = (position: number): number => Math.abs(stopTimes[position].arr - wanted.arr);
  let nearest = -1;
  stopTimes.forEach((stopTime, position) => {
    if (isSame(wanted, stopTime) && (nearest < 0 || gap(position) < gap(nearest))) nearest = position;
  });
  return nearest;
}

/** Null if the two cannot be one train. */
function compare<Trip extends TripSchedule>(
  ours: Schedule,
  trip: Trip,
  isSame = isSameStopTime
): Counterpart<Trip> | null {
  const positions = ours.stopTimes.map(stopTime => positionIn(trip, stopTime, isSame));
  const shared = positions.filter(position => position >= 0).length;
  if (shared < 2) return null;
  const [first, last] = [positions.findIndex(at => at >= 0), positions.findLastIndex(at => at >= 0)];

  // One may go on where the other ends, as feeds do at borders. If both go on, they are coupled trains that part.
  const meet = first > 0 && positions[first] > 0;
  const part = last < ours.stopTimes.length - 1 && positions[last] < trip.stopTimes.length - 1;
  const stretch = Math.max(last - first, positions[last] - positions[first]) + 1;
  if (meet || part || shared < stretch * LEAST_AGREEMENT) return null;

  const bonus = ours.types.some(type => trip.types.includes(type)) ? TYPE_BONUS : 0;
  return { trip, positions, likeness: shared / (ours.stopTimes.length + trip.stopTimes.length - shared) + bonus };
}

/** The numbers under which the timetable lists a run: its own or else its night twin's, and those that it changes to. */
function numbersOf(run: Run, ours: Schedule, met: DatedTrip[]): (string | null)[] {
  const isListed = met.some(trip => trip.number === run.trainNumber);
  const number = isListed ? run.trainNumber : (nightTwinOf(run)?.trainNumber ?? run.trainNumber);
  const sections = met.flatMap(trip => compare(ours, trip) ?? []);
  const own = sections.filter(({ trip }) => trip.number === number);
  const isSameVehicle = (a: Counterpart<DatedTrip>, b: Counterpart<DatedTrip>): boolean =>
    a.trip.trip.blockId !== null && a.trip.trip.blockId === b.trip.trip.blockId && !overlap(a, b);
  const renumbered = sections.filter(section => own.some(each => isSameVehicle(each, section)));
  return [run.trainNumber, number, ...renumbered.map(({ trip }) => trip.number)];
}

/** Whether no other numbered train is as like this trip as ours is. */
function belongsTo(numbers: (string | null)[], trip: TripSchedule, numbered: TripIndex): boolean {
  const claims = numbered.meeting(trip).map(claimant => ({
    number: claimant.number,
    likeness: compare(claimant, trip)?.likeness ?? 0,
  }));
  const best = Math.max(...claims.map(claim => claim.likeness));
  return claims.every(claim => claim.likeness < best || numbers.includes(claim.number));
}

/** Sections of one train share at most the stop at which they meet. */
export function overlap(a: Counterpart, b: Counterpart): boolean {
  return a.positions.filter((position, index) => position >= 0 && b.positions[index] >= 0).length > 1;
}

/**
 * Finds a run in the live source's timetable by stations and planned times, the best match first. A trip with a number
 * must have the run's. One without counts only if each of the two is the other's single best match.
 */
export function counterpartsOf(run: Run, source: TripIndex, numbered: TripIndex): Counterpart<DatedTrip>[] {
  const ours = scheduleOf(run);
  const met = source.meeting(ours);
  const numbers = numbersOf(run, ours, source === numbered ? met : numbered.meeting(ours));
  const candidates = met
    .filter(trip => trip.number === null || numbers.includes(trip.number))
    .flatMap(trip => compare(ours, trip) ?? [])
    .sort((a, b) => b.likeness - a.likeness);

  const hasRival = (candidate: Counterpart): boolean =>
    candidates.some(other => other !== candidate && other.likeness >= candidate.likeness && overlap(candidate, other));
  return candidates.filter(
    each => each.trip.number !== null || (!hasRival(each) && belongsTo(numbers, each.trip, numbered))
  );
}

function isRetimed(a: DatedStopTime, b: DatedStopTime): boolean {
  return Math.abs(a.arr - b.arr) <= RETIMING && isSameStation(a.station, b.station);
}

/** Finds a run among the trips of earlier editions. One with the run's number may have had other times. */
export function formerCounterpartsOf(run: Run, trips: TripSchedule[], numbered: TripIndex): Counterpart[] {
  if (trips.length === 0) return [];
  const ours = scheduleOf(run);
  const numbers = numbersOf(run, ours, numbered.meeting(ours));
  return trips.flatMap(trip => {
    if (trip.number !== null) return numbers.includes(trip.number) ? (compare(ours, trip, isRetimed) ?? []) : [];
    const counterpart = compare(ours, trip);
    return counterpart && belongsTo(numbers, trip, numbered) ? counterpart : [];
  });
}
