import { addDays, berlinInstant } from '../../time/berlin.ts';
import { DAY } from '../../time/instant.ts';
import { parseTypedDate } from '../../time/parse.ts';

/** A date with a time behind it is a messenger's time stamp. Slashes are not read: they may put the month first. */
const DATE = /\b(?:\d\d?\. ?\d\d?\. ?(?:\d{4}|\d\d)|\d{4}-\d\d-\d\d)\b(?!,? (?:um |at )?\d\d?:\d\d)/g;

/** The last date in a text, null if there is no such day, and the text behind it. */
export function lastDateIn(text: string): { date: string | null; rest: string } | null {
  const match = [...text.matchAll(DATE)].pop();
  return match ? { date: parseTypedDate(match[0]), rest: text.slice(match.index + match[0].length) } : null;
}

/** Gives each of a connection's times its date: a time earlier than the one before it is on the next day. */
export function datesFrom(firstDate: string | null): (time: string | null) => string | null {
  let date = firstDate;
  let previous = '';
  return time => {
    if (date === null || time === null) return date;
    if (time < previous && !isRepeatedHour(date, previous, time)) date = addDays(date, 1);
    previous = time;
    return date;
  };
}

/** When the clocks go back, 02:10 can follow 02:50. */
function isRepeatedHour(date: string, ...times: string[]): boolean {
  return times.every(time => time.startsWith('02')) && berlinInstant(addDays(date, 1)) - berlinInstant(date) > DAY;
}
