import { berlinDate, berlinTime, daysBetween } from './berlin.ts';
import { DAY, MINUTE } from './instant.ts';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Thu 14 Mar", with the year when it is not today's. */
export function formatDate(date: string, today: string): string {
  const day = new Date(date);
  const text = `${WEEKDAYS[day.getUTCDay()]} ${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
  return date.slice(0, 4) === today.slice(0, 4) ? text : `${text} ${day.getUTCFullYear()}`;
}

/** "17:22" in Berlin time. */
export function formatTime(instant: number | null): string {
  return instant === null ? '–:–' : berlinTime(instant);
}

/** "15:00", with the date when it is not today. */
export function formatMoment(instant: number, now: number): string {
  const [date, today] = [berlinDate(instant), berlinDate(now)];
  return date === today ? berlinTime(instant) : `${berlinTime(instant)}, ${formatDate(date, today)}`;
}

export interface TimeLeft {
  value: string;
  unit: 'min' | 'hours' | 'day' | 'days';
}

/** "45" min, "2:21" hours or, from a day on, "3" calendar days. */
export function timeLeft(until: number, now: number): TimeLeft {
  if (until - now >= DAY) {
    const days = Math.max(1, daysBetween(berlinDate(now), berlinDate(until)));
    return { value: String(days), unit: days === 1 ? 'day' : 'days' };
  }
  const minutes = Math.max(0, Math.floor(until / MINUTE) - Math.floor(now / MINUTE));
  if (minutes < 60) return { value: String(minutes), unit: 'min' };
  return { value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`, unit: 'hours' };
}
