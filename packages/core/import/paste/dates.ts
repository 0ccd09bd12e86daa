import { addDays, berlinInstant } from '../../time/berlin.ts';
import { DAY } from '../../time/instant.ts';
import { calendarDate, DAY_MONTH_YEAR, MONTH_DAY_YEAR, parseTypedDate } from '../../time/parse.ts';

const IN_FIGURES = String.raw`\d\d?(?:\. ?\d\d?\. ?|/\d\d?/|-\d\d?-)(?:\d{4}|\d\d)|\d{4}[./-]\d\d[./-]\d\d`;
const WITH_YEAR = String.raw`(?:${IN_FIGURES}|${DAY_MONTH_YEAR}|${MONTH_DAY_YEAR})\b(?!:\d)`;
/** "17.03." gives no date, but says that one named earlier may not hold. */
const WITHOUT_YEAR = String.raw`(?<![\d.])(?:[0-2]?\d|3[01])\.(?:0?[1-9]|1[0-2])\.(?!\d)`;
const DATE = new RegExp(String.raw`\b(?:${WITH_YEAR}|${WITHOUT_YEAR})`, 'gi');
/** These make a date the stamp of a message: "[06.01.27, 10:15]", "[10:15, 06.01.2027]", "Am 06.01.27 schrieb". */
const STAMP_AFTER = /^,? (?:(?:um |at )?\d\d?:\d\d|schrieb)/i;
const STAMP_BEFORE = /\d:\d\d(?: ?[ap]m)?, $/i;
const SLASHED = /^(\d+)\/(\d+)\/(\d+)$/;
const WEEKDAY_BEFORE = /\b([a-z]{2})[a-z]*\.?,? $/i;
/** How each weekday begins in English and German, from Sunday on. */
const WEEKDAYS = ['su so', 'mo', 'tu di', 'we mi', 'th do', 'fr', 'sa'];
/** Enough characters for a time or a weekday. */
const NEARBY = 16;

export interface PrintedDate {
  /** Null if there is no such day, if the year is missing, or if it could be either of two. */
  date: string | null;
  isAmbiguous: boolean;
  start: number;
  end: number;
}

/** The dates in a text, without the time stamps of messages. */
export function datesIn(text: string): PrintedDate[] {
  // A line may have been broken inside a date.
  const line = text.replace(/\n/g, ' ');
  return [...line.matchAll(DATE)].flatMap(({ 0: printed, index: start }) => {
    const end = start + printed.length;
    const before = line.slice(Math.max(0, start - NEARBY), start);
    if (STAMP_BEFORE.test(before) || STAMP_AFTER.test(line.slice(end, end + NEARBY))) return [];
    const readings = readingsOf(printed, before);
    return { date: readings.length === 1 ? readings[0] : null, isAmbiguous: readings.length > 1, start, end };
  });
}

/** With slashes, the day or the month may come first. Where both give a date, only the weekday can decide. */
function readingsOf(printed: string, before: string): string[] {
  const [, month, day, year] = SLASHED.exec(printed) ?? [];
  const monthFirst = year ? calendarDate(year, month, day) : null;
  const readings = [...new Set([parseTypedDate(printed), monthFirst])].filter(date => date !== null);
  const weekday = WEEKDAY_BEFORE.exec(before)?.[1].toLowerCase();
  const onWeekday = readings.filter(date => weekday && WEEKDAYS[new Date(date).getUTCDay()].includes(weekday));
  return onWeekday.length > 0 ? onWeekday : readings;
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
