import { addMonths } from '@tjt/core/punctuality/months';
import { addDays } from '@tjt/core/time/berlin';
import type { ArrivalsByMonth } from './history-file.ts';

const STRAY_SHARE = 0.05;

/** What one file holds of one month. */
export interface MonthInFile {
  month: string;
  arrivals: number;
  firstDate: string;
  lastDate: string;
}

/**
 * A month's file may hold a few rows of the month before or after, which must not replace that month. Rows are stray
 * if they are very few beside the neighbouring month's, or if they lie on the one day next to it and more is stored.
 */
export function withoutStrayMonths(months: MonthInFile[], stored: ArrivalsByMonth): string[] {
  function straysFrom({ month, arrivals, firstDate, lastDate }: MonthInFile, step: 1 | -1): boolean {
    const neighbour = months.find(other => other.month === addMonths(month, step));
    if (!neighbour) return false;
    if (arrivals < STRAY_SHARE * neighbour.arrivals) return true;
    const isAtBorder = [firstDate, lastDate].every(date => addDays(date, step).startsWith(neighbour.month));
    return isAtBorder && arrivals <= neighbour.arrivals && arrivals < (stored.get(month) ?? 0);
  }
  return months.filter(month => !straysFrom(month, -1) && !straysFrom(month, 1)).map(({ month }) => month);
}
