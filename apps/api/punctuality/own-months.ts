import { addMonths } from '@tjt/core/punctuality/months';
import { addDays } from '@tjt/core/time/berlin';

/** Beside a neighbouring month, one with less than this share of its arrivals is only an overhang. */
const STRAY_SHARE = 0.05;

/** The number of arrivals by date, or by month. */
export type Counts = Map<string, number>;

/**
 * The months that a file is about, without those of which it has only stray rows: very few beside a neighbour, or just
 * the night next to that neighbour where more is stored already.
 */
export function ownMonths(byDate: Counts, storedByMonth: Counts): string[] {
  const datesByMonth = Map.groupBy(byDate.keys(), date => date.slice(0, 7));
  const arrivalsIn = (month: string): number =>
    (datesByMonth.get(month) ?? []).reduce((sum, date) => sum + byDate.get(date)!, 0);

  function straysFrom(month: string, step: 1 | -1): boolean {
    const neighbour = addMonths(month, step);
    const arrivals = arrivalsIn(month);
    if (arrivals < STRAY_SHARE * arrivalsIn(neighbour)) return true;
    const isAtBorder = datesByMonth.get(month)!.every(date => addDays(date, step).startsWith(neighbour));
    return isAtBorder && arrivals <= arrivalsIn(neighbour) && arrivals < (storedByMonth.get(month) ?? 0);
  }
  return [...datesByMonth.keys()].filter(month => !straysFrom(month, -1) && !straysFrom(month, 1));
}
