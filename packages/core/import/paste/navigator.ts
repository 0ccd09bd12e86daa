import { placeKey } from '../../stations/names.ts';
import { NO_STOP, type PrintedLeg } from '../itinerary.ts';
import { isLongDistance, printedTrain } from '../product.ts';
import { ARROW, BARRIER, oneLine } from '../text.ts';
import { datesFrom, datesIn } from './dates.ts';
import { legOpeningAtEnd, type LegOpening } from './leg-opening.ts';
import { PLATFORM, stationAtStart, stationText } from './station-name.ts';
import { timeMarksIn, type TimeMark } from './time-marks.ts';

const WEEKDAY_AT_END = /\s(?:mo|di|mi|do|fr|sa|so|mon|tue|wed|thu|fri|sat|sun|\p{L}+(?:tag|day|woch))\.?,?\s?$/iu;

/** What opens a connection: "A → B" and a date, or one of the two. */
interface Heading {
  destination: string;
  date: string | null;
}

/** A departure with what stands around it. It may turn out to be chat: "bin ab 18:00 frei". */
interface Candidate {
  heading: Heading | null;
  opening: LegOpening;
  origin: string;
  departure: TimeMark;
  arrival: TimeMark | null;
}

interface Connection {
  destination: string;
  dateOf(time: string | null): string | null;
  /** The time at which it has reached the heading's destination. Null until then. */
  arrivedAt: string | null;
}

/** The legs of the connections shared from DB Navigator, in German or English. */
export function navigatorLegs(text: string): PrintedLeg[] {
  const candidates = candidatesIn(text);
  const legs: PrintedLeg[] = [];
  const strays: PrintedLeg[] = [];
  let connection: Connection | null = null;

  for (const [index, candidate] of candidates.entries()) {
    if (candidate.heading) connection = connectionFrom(candidate.heading);
    else if (connection && !continues(connection, candidate)) connection = null;

    const next = candidates[index + 1];
    if (connection && isLeg(candidate, connection)) {
      const leg = legOf(candidate, next, connection);
      connection.arrivedAt = placeKey(leg.to.station) === placeKey(connection.destination) ? leg.to.time : null;
      legs.push(leg);
    } else if (!connection && isLongDistance(candidate.opening.product)) {
      // Outside a connection a train has no date. That fails the import, unless it may be a chat's mention.
      const leg = legOf(candidate, next, connectionFrom({ destination: '', date: null }));
      if (isInFullForm(candidate)) legs.push(leg);
      else strays.push(leg);
    }
  }
  return legs.length > 0 ? legs : strays;
}

function candidatesIn(text: string): Candidate[] {
  const marks = timeMarksIn(text);
  return marks.flatMap((departure, index) => {
    if (!departure.isDeparture) return marks[index - 1]?.isDeparture ? [] : trainWithoutDeparture(departure);
    const { heading, rest } = headingIn(departure.before);
    const arrival = marks[index + 1]?.isDeparture === false ? marks[index + 1] : null;
    const origin = arrival ? oneLine(stationText(departure.after)) : stationAtStart(departure.after, '');
    return { heading, opening: legOpeningAtEnd(rest), origin, departure, arrival };
  });
}

/** An arrival that no departure precedes is chat, unless a train stands before it: that must not be lost unseen. */
function trainWithoutDeparture(arrival: TimeMark): Candidate[] {
  const { heading, rest } = headingIn(arrival.before);
  const product = rest.split('\n').find(printedTrain);
  if (!product) return [];
  const opening = { product, hasDirection: false, startsLine: true, length: 0 };
  return [{ heading, opening, origin: '', departure: { ...arrival, time: null }, arrival }];
}

/** A date before the arrow is the chat's. Of two different dates behind it, neither can be trusted. */
function headingIn(text: string): { heading: Heading | null; rest: string } {
  const dates = datesIn(text);
  const lastDate = dates[dates.length - 1];
  const arrow = text.lastIndexOf(ARROW);
  if (arrow < 0) {
    return { heading: lastDate ? { destination: '', date: lastDate.date } : null, rest: text.slice(lastDate?.end) };
  }
  const [first, ...others] = dates.filter(({ start }) => start > arrow);
  const date = others.every(other => other.date === first.date) ? first?.date : null;
  const destination = oneLine(stationText(text.slice(arrow + 1, first?.start)).replace(WEEKDAY_AT_END, ''));
  return { heading: { destination, date: date ?? null }, rest: text.slice(first?.end ?? arrow + 1) };
}

function connectionFrom({ destination, date }: Heading): Connection {
  return { destination, dateOf: datesFrom(date), arrivedAt: null };
}

/** With a direction or a platform, which no chat adds by chance. */
function isInFullForm({ opening, departure }: Candidate): boolean {
  return opening.hasDirection || PLATFORM.test(departure.after);
}

/** A connection ends at its link. At its destination it ends too, unless plainly a leg follows that day. */
function continues({ arrivedAt }: Connection, candidate: Candidate): boolean {
  if (candidate.departure.before.includes(BARRIER)) return false;
  if (arrivedAt === null) return true;
  // An earlier train is another choice or the way back, and nothing says on which day.
  if ((candidate.departure.time ?? arrivedAt) < arrivedAt) return false;
  return isInFullForm(candidate) || candidate.opening.startsLine;
}

function isLeg(candidate: Candidate, { destination }: Connection): boolean {
  const { opening, origin, arrival } = candidate;
  const isTrain = isLongDistance(opening.product);
  const isMarked = isInFullForm(candidate) || destination !== '';
  if (isTrain) return arrival !== null || isMarked || opening.startsLine;
  // Other legs make no trip, but their times tell when midnight passes.
  const hasNumber = /\d/.test(opening.product);
  if (!arrival) return hasNumber && (isInFullForm(candidate) || opening.startsLine);
  return origin !== '' && (isMarked || hasNumber || opening.startsLine);
}

function legOf(candidate: Candidate, next: Candidate | undefined, connection: Connection): PrintedLeg {
  const { opening, origin, departure, arrival } = candidate;
  const from = { station: origin, date: connection.dateOf(departure.time), time: departure.time };
  if (!arrival) return { product: opening.product, from, to: NO_STOP };
  const station = destinationOf(arrival, next, connection);
  return { product: opening.product, from, to: { station, date: connection.dateOf(arrival.time), time: arrival.time } };
}

/** The next leg mostly begins where this one ends, and the heading names the end of the last. */
function destinationOf({ after }: TimeMark, next: Candidate | undefined, connection: Connection): string {
  const isChange = next?.departure.before === after && !after.includes(BARRIER) && !next.heading;
  if (!isChange || !isLeg(next, connection)) return stationAtStart(after, connection.destination);
  if (PLATFORM.test(after)) return oneLine(stationText(after));
  return stationAtStart(after, next.origin, after.length - next.opening.length);
}
