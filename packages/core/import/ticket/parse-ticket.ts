import type { TripDraft } from '../../journey/draft.ts';
import { calendarDate, parseTypedDate, parseTypedTime } from '../../time/parse.ts';
import { failure } from '../failure.ts';
import { foundIn, itineraryOf, NO_STOP, type ImportResult, type PrintedLeg, type PrintedStop } from '../itinerary.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { isBus, isLongDistance, printedTrain } from '../product.ts';
import { linesOf, type Line, type TextPiece } from './lines.ts';
import { stationsOf } from './station-cell.ts';
import { cellsOf, tablesIn, type Table } from './table.ts';

const DEPARTURE = /(?:^|[\s.\d])ab ?(\d\d?:\d\d)/i;
const ARRIVAL = /(?:^|[\s.\d])an ?(\d\d?:\d\d)/i;
const DAY_AND_MONTH = /(\d\d?)\. ?(\d\d?)\./;
/** Where a reservation begins, on tickets that print it in the product's column. */
const RESERVATION = /,? (\d+ (sitz|liege|bett|stell)|wg\.|res\.)/i;
const BOUND_TRAIN = /zugbindung:? ([a-z]{2,3} ?\d{1,5}), (\d\d:\d\d) uhr am (\d\d\.\d\d\.\d{4})/i;
const FIRST_VALID_DAY = /(?:gültigkeit|fahrtantritt)\D{1,20}(\d\d\.\d\d\.\d{4})/i;

/** The trips on a ticket, from the text of all its pages, one below the other. */
export function parseTicket(pieces: readonly TextPiece[]): ImportResult {
  if (pieces.length === 0) return failure('no-text');
  const lines = linesOf(pieces);
  const legs = tablesIn(lines).flatMap(legsOf);
  return legs.length > 0 ? itineraryOf(legs) : failure('no-itinerary', foundOutsideTables(lines));
}

function legsOf(table: Table): PrintedLeg[] {
  const departures = linesOf(table.whens).filter(line => DEPARTURE.test(line.text));
  const whens = cellsOf(table.whens, departures);
  const stations = cellsOf(table.stations, departures);
  const products = cellsOf(table.products, departures);

  return departures.map((departure, index) => {
    const arrival = whens[index].find(line => ARRIVAL.test(line.text));
    const [origin, destination] = arrival
      ? stationsOf(stations[index], arrival, table.stationWidth)
      : [stations[index][0]?.text ?? '', ''];
    return {
      product: productOf(products[index]),
      from: stopOf(origin, departure, DEPARTURE, table.date),
      to: arrival ? stopOf(destination, arrival, ARRIVAL, table.date) : NO_STOP,
    };
  });
}

function productOf(cell: readonly Line[]): string {
  const [first] = cell;
  const lines = cell.filter(line => line.y - first.y < 3 * first.size).map(line => line.text);
  const product = withoutReservation(lines.join(' '));
  if (isLongDistance(product) || isBus(product)) return product;
  // A train's second name stands on a line of its own, which may come after the reservation's first.
  return lines.map(withoutReservation).find(printedTrain) ?? product;
}

function withoutReservation(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).split(RESERVATION, 1)[0];
}

function stopOf(station: string, row: Line, timePattern: RegExp, headingDate: string | null): PrintedStop {
  const time = parseTypedTime(timePattern.exec(row.text)?.[1] ?? '');
  const [, day, month] = DAY_AND_MONTH.exec(row.text) ?? [];
  if (!headingDate || !day) return { station, date: null, time };
  const [headingYear, headingMonth] = headingDate.split('-').map(Number);
  const year = Number(month) < headingMonth ? headingYear + 1 : headingYear;
  return { station, date: calendarDate(String(year), month, day), time };
}

/** These make no trip, but they save typing. The fare's route is left alone: "Köln+City" is no station. */
function foundOutsideTables(lines: readonly Line[]): Partial<TripDraft> {
  const text = lines.map(line => line.text).join('\n');
  const [, product = '', time = '', boundDate] = BOUND_TRAIN.exec(text) ?? [];
  const date = parseTypedDate(boundDate ?? FIRST_VALID_DAY.exec(text)?.[1] ?? '');
  return date ? foundIn({ product, from: { station: '', date, time: parseTypedTime(time) }, to: NO_STOP }) : {};
}
