import { toIso } from './instant.ts';

const pad = (digits: string): string => digits.padStart(2, '0');

/** "2019-03-14" from its parts, or null if there is no such day. */
export function calendarDate(year: string, month: string, day: string): string | null {
  const date = `${year.length === 2 ? `20${year}` : year}-${pad(month)}-${pad(day)}`;
  const instant = Date.parse(date);
  return !Number.isNaN(instant) && toIso(instant).startsWith(date) ? date : null;
}

/** A date as people in Germany type it, day first, or as ISO 8601. */
export function parseTypedDate(text: string): string | null {
  const iso = /^(\d{4})-(\d\d?)-(\d\d?)$/.exec(text.trim());
  if (iso) return calendarDate(iso[1], iso[2], iso[3]);
  const dayFirst = /^(\d\d?)[./-] ?(\d\d?)[./-] ?(\d{4}|\d\d)$/.exec(text.trim());
  return dayFirst && calendarDate(dayFirst[3], dayFirst[2], dayFirst[1]);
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
