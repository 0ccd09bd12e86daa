import type { MonthHistory } from '../model/punctuality.ts';
import { latestMonths, monthNumber } from './months.ts';

const CHART_MONTHS = 6;
/** The chart spans at least this many minutes, so that half a minute does not look like a cliff. */
const LEAST_RANGE_MIN = 5;

export interface ChartPoint {
  month: string;
  avgDelayMin: number;
  /** From 0 at the left to 1 at the right. */
  x: number;
  /** From 0 at the top, the longest delay, to 1 at the bottom. */
  y: number;
  /** False at the start and after a month without a mean delay, where the line breaks. */
  followsPrevious: boolean;
}

/** The mean delays of the latest half year, spaced by the calendar. One month alone makes no chart. */
export function chartPoints(history: MonthHistory[]): ChartPoint[] {
  const months = latestMonths(history, CHART_MONTHS).flatMap(({ month, avgDelayMin }) =>
    avgDelayMin === null ? [] : { month, avgDelayMin }
  );
  if (months.length < 2) return [];
  const offsets = months.map(({ month }) => monthNumber(month) - monthNumber(months[0].month));
  const delays = months.map(month => month.avgDelayMin);
  const [least, most] = [Math.min(...delays), Math.max(...delays)];
  const range = Math.max(most - least, LEAST_RANGE_MIN);
  return months.map((month, index) => ({
    ...month,
    x: offsets[index] / offsets[offsets.length - 1],
    y: 0.5 - (month.avgDelayMin - (least + most) / 2) / range,
    followsPrevious: offsets[index - 1] === offsets[index] - 1,
  }));
}
