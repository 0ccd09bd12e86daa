import type { Translate } from '../text/translate.ts';
import { monthName } from '../time/format.ts';
import type { ChartPoint } from './chart.ts';
import { monthNumber } from './months.ts';
import { type HistorySummary, ON_TIME_UNDER_MIN } from './summary.ts';

/** "Oct" for "2024-10". */
export function formatMonth(t: Translate, month: string): string {
  return monthName(t, monthNumber(month) % 12);
}

/** "Oct 2024" */
function formatMonthAndYear(t: Translate, month: string): string {
  return `${formatMonth(t, month)} ${month.slice(0, 4)}`;
}

/** "Oct 2024", "Nov 2024 and Jan 2025" or "Aug to Oct 2024". */
export function formatMonths(t: Translate, months: string[]): string {
  const firstMonth = months[0];
  const lastMonth = months[months.length - 1];
  const last = formatMonthAndYear(t, lastMonth);
  if (months.length === 1) return last;

  const isSameYear = firstMonth.slice(0, 4) === lastMonth.slice(0, 4);
  const first = isSameYear ? formatMonth(t, firstMonth) : formatMonthAndYear(t, firstMonth);
  return t(months.length === 2 ? 'punctuality.twoMonths' : 'punctuality.monthSpan', { first, last });
}

function describeShare(t: Translate, summary: HistorySummary): string {
  const { onTimePercent: percent, months, monthsWithoutCancellations } = summary;
  if (monthsWithoutCancellations.length === 0) return t('punctuality.onTime', { percent });
  if (monthsWithoutCancellations.length < months.length) return t('punctuality.onTimeSomeCancellations', { percent });
  return t('punctuality.onTimeNoCancellations', { percent });
}

function describeCancelled(t: Translate, { cancelled, arrivals }: HistorySummary): string {
  return t('punctuality.cancelled', { cancelled, count: arrivals });
}

/** The lines under the tendency. */
export function describeFigures(t: Translate, summary: HistorySummary): string[] {
  const { avgDelayMin, tendency, trend } = summary;
  if (avgDelayMin === null) return [describeCancelled(t, summary)];

  const lines = [describeShare(t, summary)];
  if (summary.cancelled > 0) lines.push(describeCancelled(t, summary));
  lines.push(t('punctuality.averageDelay', { minutes: Math.round(avgDelayMin) }));
  if (tendency !== 'tooFewArrivals') lines.push(t(`punctuality.trend.${trend ?? 'unknown'}`));
  return lines;
}

/** What the figures rest on, and how they are counted. */
export function describeBasis(t: Translate, summary: HistorySummary): string {
  const { months, monthsWithoutCancellations, arrivals } = summary;
  const sentences: string[] = [
    t('punctuality.basis', { count: arrivals, months: formatMonths(t, months) }),
    t('punctuality.onTimeRule', { minutes: ON_TIME_UNDER_MIN }),
  ];
  if (monthsWithoutCancellations.length < months.length) sentences.push(t('punctuality.cancelledRule'));
  if (monthsWithoutCancellations.length > 0) {
    sentences.push(t('punctuality.cancelledUnknown', { months: formatMonths(t, monthsWithoutCancellations) }));
  }
  return sentences.join(' ');
}

/** The card in one line: "Often late · 56 % on time". */
export function describeBriefly(t: Translate, summary: HistorySummary): string {
  const { tendency } = summary;
  if (tendency === 'tooFewArrivals') return t('punctuality.tooFewBriefly');
  const figure = tendency === 'allCancelled' ? formatMonths(t, summary.months) : describeShare(t, summary);
  return `${t(`punctuality.tendency.${tendency}`)} · ${figure}`;
}

/** The chart, for a screen reader. */
export function describeChart(t: Translate, points: ChartPoint[]): string {
  const values = points.map(({ month, avgDelayMin }) => {
    const [whole, tenths] = avgDelayMin.toFixed(1).split('.');
    return `${formatMonthAndYear(t, month)}: ${t('punctuality.decimal', { whole, tenths })}`;
  });
  return t('punctuality.chart', { values: values.join('; ') });
}
