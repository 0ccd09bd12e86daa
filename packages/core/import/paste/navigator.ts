import { parseTypedTime } from '../../time/parse.ts';
import { NO_STOP, type PrintedLeg } from '../itinerary.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { trainOf } from '../product.ts';
import { BARRIER, oneLine } from '../text.ts';
import { datesFrom, lastDateIn } from './dates.ts';

// Messengers join and break lines, so the text is cut at its times, and line ends serve only as hints.
const TIME_MARK = /(?:^|\s)(?:(ab|an)\s(\d\d?[:.]\d\d)(?:\suhr)?|(from|to)\s(\d\d?:\d\d)(?:\s?([ap])m)?)(?=\s|$)/gi;
const DIRECTION = /(?:^|\s)(?:nach|richtung|to|towards)\s/gi;
const PLATFORM = /,\s?(?:gleis|gl\.|platform|pl\.|(?:bahn|bus)?steig)(?:\s|\d|$)/i;
const PRODUCT_AT_END = /(?:^| )((?:bus (?:sev )?)?(?:[a-z]{1,4} ?)?[a-z]{1,3}\d{0,3} ?\d{1,6}(?: ?\(\d{1,6}\))?)$/i;

interface Mark {
  isDeparture: boolean;
  time: string | null;
  /** The text back to the mark before, and on to the next one. */
  before: string;
  after: string;
}

/** The legs of a connection shared from DB Navigator, in German or English. */
export function navigatorLegs(text: string): PrintedLeg[] {
  const marks = marksIn(text);
  const legs: PrintedLeg[] = [];
  let dateOf = datesFrom(null);

  marks.forEach((mark, index) => {
    if (!mark.isDeparture) return;
    // A later date starts another connection, such as the way back.
    const dated = lastDateIn(mark.before);
    if (dated) dateOf = datesFrom(dated.date);

    const { product, hasDirection } = trainBefore(dated?.rest ?? mark.before);
    const arrival = marks[index + 1]?.isDeparture === false ? marks[index + 1] : null;
    const isLeg = arrival
      ? hasDirection || PLATFORM.test(mark.after) || trainOf(product)
      : hasDirection && trainOf(product);
    if (!isLeg) return;

    const origin = arrival ? oneLine(mark.after.split(PLATFORM, 1)[0]) : stationAtStart(mark.after);
    legs.push({
      product,
      from: { station: origin, date: dateOf(mark.time), time: mark.time },
      to: arrival
        ? { station: stationAtStart(arrival.after), date: dateOf(arrival.time), time: arrival.time }
        : NO_STOP,
    });
  });
  return legs;
}

function marksIn(text: string): Mark[] {
  const matches = [...text.matchAll(TIME_MARK)];
  const endOf = (index: number): number => (index < 0 ? 0 : matches[index].index + matches[index][0].length);
  return matches.map((match, index) => {
    const [, germanWord, germanTime, englishWord, englishTime, half] = match;
    return {
      isDeparture: /ab|from/i.test(germanWord ?? englishWord),
      time: parseTypedTime(germanTime ?? to24Hours(englishTime, half)),
      before: text.slice(endOf(index - 1), match.index),
      after: text.slice(endOf(index), matches[index + 1]?.index),
    };
  });
}

function to24Hours(time: string, half: string | undefined): string {
  if (!half) return time;
  const [hours, minutes] = time.split(':');
  return `${(Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)}:${minutes}`;
}

/** A leg opens with its product, and then says where that train ends. */
function trainBefore(text: string): { product: string; hasDirection: boolean; rest: string } {
  const end = text.slice(-3 * MAX_NAME_LENGTH);
  const direction = [...end.matchAll(DIRECTION)].pop();
  const head = end.slice(0, direction?.index).trim();
  const lastLine = head.slice(head.lastIndexOf('\n') + 1);

  const unwrapped = PRODUCT_AT_END.exec(oneLine(head))?.[1] ?? '';
  const product = [lastLine, unwrapped].find(trainOf) ?? PRODUCT_AT_END.exec(lastLine)?.[1] ?? lastLine;
  return { product, hasDirection: direction !== undefined, rest: head.slice(0, head.length - product.length) };
}

/** A name ends at its platform. Without one it ends with its line, or where the next leg begins. */
function stationAtStart(text: string): string {
  const [beforeBarrier] = text.slice(0, 3 * MAX_NAME_LENGTH).split(BARRIER, 1);
  const start = beforeBarrier.trim();
  const platform = start.search(PLATFORM);
  if (platform >= 0) return oneLine(start.slice(0, platform));
  const [line] = start.split('\n', 1);
  const next = trainBefore(line);
  return next.hasDirection ? next.rest.trim() : line;
}
