import type { Translate } from '../text/translate.ts';
import { berlinDate, berlinTime } from './berlin.ts';

/** "Mar", for a month from 0 to 11. */
export function monthName(t: Translate, month: number): string {
  return t('time.months').split(' ')[month];
}

/** "Thu 14 Mar", with the year when it is not today's. */
export function formatDate(t: Translate, date: string, today: string): string {
  const day = new Date(date);
  const weekday = t('time.weekdays').split(' ')[day.getUTCDay()];
  const text = t('time.date', { weekday, day: day.getUTCDate(), month: monthName(t, day.getUTCMonth()) });
  return date.slice(0, 4) === today.slice(0, 4) ? text : `${text} ${day.getUTCFullYear()}`;
}

/** "17:22" in Berlin time. */
export function formatTime(instant: number | null): string {
  return instant === null ? '–:–' : berlinTime(instant);
}

/** "15:00", with the date when it is not today. */
export function formatMoment(t: Translate, instant: number, now: number): string {
  const [date, today] = [berlinDate(instant), berlinDate(now)];
  return date === today ? berlinTime(instant) : `${berlinTime(instant)}, ${formatDate(t, date, today)}`;
}

/** "45 min", "2 h" or "2 h 21 min" */
export function formatDuration(t: Translate, totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
}
