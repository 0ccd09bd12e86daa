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
