import type { MonthHistory } from '../model/punctuality.ts';
import { latestMonths } from './months.ts';

/** The operator's definition: an arrival is on time when it is less late than this. */
export const ON_TIME_UNDER_MIN = 6;
/** The calendar months behind the tendency, the average delay and the delay at each stop. */
export const RECENT_MONTHS = 3;

/** Fewer arrivals are only one or two runs, which say nothing of how the train usually runs. */
const LEAST_ARRIVALS_FOR_TENDENCY = 20;
const MOSTLY_ON_TIME_SHARE = 0.7;
const TREND_BASE_MONTHS = 3;
const FLAT_WITHIN_MIN = 1;
/** In floating point, the mean of three times 0.7 is below 0.7, and 4.4 − 3.4 is above 1. */
const ROUNDING_ERROR = 1e-9;

export type Tendency = 'mostlyOnTime' | 'oftenLate' | 'allCancelled' | 'tooFewArrivals';
/** Of the delay: up is worse. */
export type Trend = 'up' | 'flat' | 'down';

export interface HistorySummary {
  /** The recent months that have data, the oldest first. */
  months: string[];
  /** Those of them whose figures leave the cancelled arrivals out. */
  monthsWithoutCancellations: string[];
  arrivals: number;
  cancelled: number;
  tendency: Tendency;
  /** Rounded down, so that 69.6 does not show as 70 beside "Often late". */
  onTimePercent: number;
  /** Null if every arrival was cancelled. */
  avgDelayMin: number | null;
  trend: Trend | null;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function mean(values: number[]): number {
  return sum(values) / values.length;
}

function knownDelays(months: MonthHistory[]): number[] {
  return months.map(month => month.avgDelayMin).filter(delay => delay !== null);
}

/** The latest month against the three calendar months before it; null unless all four have a mean delay. */
function trendOf(history: MonthHistory[]): Trend | null {
  const delays = knownDelays(latestMonths(history, TREND_BASE_MONTHS + 1));
  if (delays.length <= TREND_BASE_MONTHS) return null;
  const change = delays[TREND_BASE_MONTHS] - mean(delays.slice(0, TREND_BASE_MONTHS));
  if (Math.abs(change) <= FLAT_WITHIN_MIN + ROUNDING_ERROR) return 'flat';
  return change > 0 ? 'up' : 'down';
}

function tendencyOf(onTimeShare: number, arrivals: number, cancelled: number): Tendency {
  if (cancelled === arrivals) return 'allCancelled';
  if (arrivals < LEAST_ARRIVALS_FOR_TENDENCY) return 'tooFewArrivals';
  return onTimeShare + ROUNDING_ERROR >= MOSTLY_ON_TIME_SHARE ? 'mostlyOnTime' : 'oftenLate';
}

/** What a train's months, the oldest first, say about it; null if there are none. Each month counts equally. */
export function summarizeHistory(history: MonthHistory[]): HistorySummary | null {
  const recent = latestMonths(history, RECENT_MONTHS);
  if (recent.length === 0) return null;

  const arrivals = sum(recent.map(month => month.arrivals));
  const cancelled = sum(recent.map(month => month.cancelled ?? 0));
  const onTimeShare = mean(recent.map(month => month.onTimeShare));
  const delays = knownDelays(recent);
  const tendency = tendencyOf(onTimeShare, arrivals, cancelled);
  return {
    months: recent.map(({ month }) => month),
    monthsWithoutCancellations: recent.filter(month => typeof month.cancelled !== 'number').map(({ month }) => month),
    arrivals,
    cancelled,
    tendency,
    onTimePercent: Math.floor(100 * (onTimeShare + ROUNDING_ERROR)),
    avgDelayMin: delays.length > 0 ? mean(delays) : null,
    trend: tendency === 'tooFewArrivals' ? null : trendOf(history),
  };
}
