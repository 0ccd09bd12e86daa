import { isWithin } from '@tjt/core/status/travel-day';
import type { TripState } from '@tjt/core/status/trip-state';
import { delayColors } from '../../constants/theme';
import { railAt } from '../trip/StopRail';
import type { RunStopProps } from './RunStop';

/** The train's mark goes with the dot on the map: shown as long, and in its colour. */
function trainAt({ dot, nextStop, now }: TripState, index: number): RunStopProps['rail']['train'] {
  if (!dot || !isWithin(dot, now) || nextStop?.index !== index) return undefined;
  const level = now < dot.colouredUntil ? nextStop.call.level : 'unknown';
  return { isStanding: nextStop.isStanding, color: delayColors[level] };
}

/** One row for each stop of the run. `usualDelays` are minutes by EVA number. */
export function runRows(state: TripState, usualDelays: Record<string, number>): RunStopProps[] {
  const { stops, leg, reached, nextStop, reading } = state;
  const headers = reading?.messages.map(message => message.header) ?? [];
  return stops.map((stop, index) => ({
    stop,
    rail: {
      ...railAt(index, stops.length, leg?.from ?? null, leg?.to ?? null),
      isFilled: index <= reached && !stop.stopover.cancelled,
      train: trainAt(state, index),
    },
    isLegEnd: index === leg?.from || index === leg?.to,
    isPassed: nextStop !== null && index < nextStop.index,
    remarks: stop.stopover.remarks.filter(remark => !headers.includes(remark)),
    usualDelay: usualDelays[stop.stopover.eva] ?? null,
  }));
}
