import { minutesBetween } from '../status/delay.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { berlinDate, daysBetween } from '../time/berlin.ts';
import { DAY } from '../time/instant.ts';

export type CountdownSymbol = 'cancelled' | 'warning' | 'arrived' | 'past' | 'departed' | 'today';

/** A figure or a symbol, and the lines under it. */
export type Countdown = ({ value: string } | { symbol: CountdownSymbol }) & { caption: string[] };

function inDays(t: Translate, date: string, now: number): Countdown {
  const count = Math.max(1, daysBetween(berlinDate(now), date));
  return { value: String(count), caption: [t('trip.countdown.days', { count })] };
}

/** "45 min to go", "2 h 21 min to depart" or "3 days": never like a clock time. */
export function countdownOf(t: Translate, state: TripState): Countdown {
  const { status, phase, now } = state;
  if (status === 'cancelled') {
    return { symbol: state.isRideable ? 'warning' : 'cancelled', caption: [t('trip.status.cancelled')] };
  }
  if (status === 'notBoarded') return { symbol: 'warning', caption: [t('trip.status.notBoarded')] };
  if (status === 'arrived') return { symbol: 'arrived', caption: [t('trip.status.arrived')] };
  if (phase === 'over') {
    const isRecent = state.showsLiveData && state.arrival.expected !== null;
    return { symbol: 'past', caption: [t(isRecent ? 'trip.status.due' : 'trip.countdown.past')] };
  }

  const until = state.leadingCall.expected;
  if (until === null) {
    const { boardingDate } = state.journey.trip;
    if (phase === 'underWay') return { symbol: 'departed', caption: [t('trip.countdown.dueOut')] };
    if (boardingDate === berlinDate(now)) return { symbol: 'today', caption: [t('time.today')] };
    return inDays(t, boardingDate, now);
  }
  if (until - now >= DAY) return inDays(t, berlinDate(until), now);

  const goal = t(phase === 'underWay' ? 'trip.countdown.toGo' : 'trip.countdown.toDepart');
  const total = Math.max(0, minutesBetween(now, until));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return { value: String(minutes), caption: [t('trip.countdown.minutesUnit'), goal] };
  return {
    value: t('trip.countdown.hours', { hours }),
    caption: minutes === 0 ? [goal] : [t('time.minutes', { minutes }), goal],
  };
}
