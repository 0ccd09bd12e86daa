import type { MonthHistory } from '../model/punctuality.ts';
import { latestMonths } from './months.ts';

/** The operator's definition: an arrival is on time when it is less late than this. */
export const ON_TIME_UNDER_MIN = 6;
/** The calendar months behind the tendency, the average delay and the delay at each stop. */
export const RECENT_MONTHS = 3;

const MOSTLY_ON_TIME_SHARE = 0.7;
const TREND_BASE_MONTHS = 3;
const FLAT_WITHIN_MIN = 1;
/** In floating point, the mean of three times 0.7 is below 0.7, and 4.4 − 3.4 is above 1. */
const ROUNDING_ERROR = 1e-9;

export type Tendency = 'mostlyOnTime' | 'oftenLate';
/** Of the delay: up is worse. */
export type Trend = 'up' | 'flat' | 'down';

export interface HistorySummary {
  /** The recent months that have data, the oldest first. */
  months: string[];
  tendency: Tendency;
  onTimeShare: number;
  avgDelayMin: number;
  trend: Trend | null;
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The latest month against the three calendar months before it; null unless all four have data. */
function trendOf(history: MonthHistory[]): Trend | null {
  const delays = latestMonths(history, TREND_BASE_MONTHS + 1).map(month => month.avgDelayMin);
  if (delays.length <= TREND_BASE_MONTHS) return null;
  const change = delays[TREND_BASE_MONTHS] - mean(delays.slice(0, TREND_BASE_MONTHS));
  if (Math.abs(change) <= FLAT_WITHIN_MIN + ROUNDING_ERROR) return 'flat';
  return change > 0 ? 'up' : 'down';
}

/** What a train's months, the oldest first, say about it; null if there are none. Each month counts equally. */
export function summarizeHistory(history: MonthHistory[]): HistorySummary | null {
  const recent = latestMonths(history, RECENT_MONTHS);
  if (recent.length === 0) return null;
  const onTimeShare = mean(recent.map(month => month.onTimeShare));
  return {
    months: recent.map(({ month }) => month),
    tendency: onTimeShare >= MOSTLY_ON_TIME_SHARE - ROUNDING_ERROR ? 'mostlyOnTime' : 'oftenLate',
    onTimeShare,
    avgDelayMin: mean(recent.map(month => month.avgDelayMin)),
    trend: trendOf(history),
  };
}
