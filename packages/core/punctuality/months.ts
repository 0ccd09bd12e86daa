import { translate } from '../text/translate.ts';
import { monthName as nameOfMonth } from '../time/format.ts';

/** Months since the start of the year 0, of a month such as "2024-10". */
export function monthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function addMonths(month: string, count: number): string {
  const number = monthNumber(month) + count;
  return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
}

/** Of entries that are sorted by month, those in the `count` calendar months that end with the latest. */
export function latestMonths<Entry extends { month: string }>(entries: Entry[], count: number): Entry[] {
  const latest = entries[entries.length - 1];
  return entries.filter(({ month }) => monthNumber(latest.month) - monthNumber(month) < count);
}

/** "Oct" */
export function monthName(month: string): string {
  return nameOfMonth(translate.en, monthNumber(month) % 12);
}

/** "Oct 2024" */
export function formatMonth(month: string): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** "Oct 2024", "Aug to Oct 2024" or, where one is missing between them, "Nov 2024 and Jan 2025". */
export function formatMonths(months: string[]): string {
  const [first, last] = [months[0], months[months.length - 1]];
  if (first === last) return formatMonth(last);
  const start = first.slice(0, 4) === last.slice(0, 4) ? monthName(first) : formatMonth(first);
  return `${start} ${months.length === 2 ? 'and' : 'to'} ${formatMonth(last)}`;
}
