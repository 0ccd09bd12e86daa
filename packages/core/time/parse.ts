import { toIso } from './instant.ts';

/** Each month's names in English and German, whole and shortened. */
const MONTHS = [
  'jan(?:uary?)?|jänner',
  'feb(?:ruary?)?',
  'mar(?:ch)?|m(?:ä|ae)rz?|mrz',
  'apr(?:il)?',
  'ma[iy]',
  'jun[ei]?',
  'jul[iy]?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'o[ck]t(?:ober)?',
  'nov(?:ember)?',
  'de[cz](?:ember)?',
];
const MONTH = `(${MONTHS.join('|')})\\.?`;
const DAY = '(\\d\\d?)(?:\\.|st|nd|rd|th)?';

/** "15 Mar 2019", "15. März 2019" and "15-Mar-2019", as a pattern's source. */
export const DAY_MONTH_YEAR = `${DAY}[ -]?${MONTH},?[ -]?(\\d{4})`;
/** "March 15, 2019", as a pattern's source. */
export const MONTH_DAY_YEAR = `${MONTH} ${DAY},? (\\d{4})`;

const ISO_DATE = /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/;
const NUMERIC_DATE = /^(\d\d?)[./-] ?(\d\d?)[./-] ?(\d{4}|\d\d)$/;
const DAY_FIRST_DATE = new RegExp(`^${DAY_MONTH_YEAR}$`, 'i');
const MONTH_FIRST_DATE = new RegExp(`^${MONTH_DAY_YEAR}$`, 'i');
const LEADING_WEEKDAY = /^(mo|di|tu|mi|we|do|th|fr|sa|so|su)[a-z]*\.?,? /i;

const pad = (digits: string): string => digits.padStart(2, '0');

/** "2019-03-14" from its parts. Null if there is no such day in this century. */
export function calendarDate(year: string, month: string, day: string): string | null {
  const date = `${year.length === 2 ? `20${year}` : year}-${pad(month)}-${pad(day)}`;
  const instant = Date.parse(date);
  return date.startsWith('20') && !Number.isNaN(instant) && toIso(instant).startsWith(date) ? date : null;
}

function monthNumber(name: string): string {
  return String(MONTHS.findIndex(names => new RegExp(`^(?:${names})$`, 'i').test(name)) + 1);
}

/** A date in figures, with the day or the year first, or with its month's name in English or German. */
export function parseTypedDate(typed: string): string | null {
  const text = typed.replace(/\s+/g, ' ').trim().replace(LEADING_WEEKDAY, '');
  const iso = ISO_DATE.exec(text);
  if (iso) return calendarDate(iso[1], iso[2], iso[3]);
  const numeric = NUMERIC_DATE.exec(text);
  if (numeric) return calendarDate(numeric[3], numeric[2], numeric[1]);
  const dayFirst = DAY_FIRST_DATE.exec(text);
  if (dayFirst) return calendarDate(dayFirst[3], monthNumber(dayFirst[2]), dayFirst[1]);
  const monthFirst = MONTH_FIRST_DATE.exec(text);
  return monthFirst && calendarDate(monthFirst[3], monthNumber(monthFirst[1]), monthFirst[2]);
}

/** "14.03.2019", the form that `parseTypedDate` reads and tickets print. */
export function toTypedDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** "09:05" from "9:05", "9.05" or "0905", or null. */
export function parseTypedTime(text: string): string | null {
  const parts = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(text.trim());
  return parts && `${pad(parts[1])}:${parts[2]}`;
}
