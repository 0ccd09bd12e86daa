import type { Change } from '../changes/change.ts';
import { trainName } from '../model/train.ts';
import { shortStationName } from '../stations/names.ts';
import type { Translate } from '../text/translate.ts';
import { formatDuration } from '../time/format.ts';
import { callTime } from './call.ts';

/** "11 min to change", "Tight change", "Change at risk" or "Change missed" */
export function changeTitle(t: Translate, { state, minutes }: Change): string {
  return state === 'safe' ? t('trip.change.safe', { duration: formatDuration(t, minutes) }) : t(`trip.change.${state}`);
}

/** "Tight change at Fulda" */
export function changeHeading(t: Translate, change: Change): string {
  return t('trip.change.where', { state: changeTitle(t, change), station: shortStationName(change.arrival.station) });
}

function reasonText(t: Translate, { risk, state, incoming, onward, arrival, departure }: Change): string | null {
  if (risk === null) return null;
  const [first, second] = [trainName(incoming.trip), trainName(onward.trip)];
  if (risk === 'arrivalCancelled') return t('trip.change.arrivalCancelled', { train: first, station: arrival.station });
  if (risk === 'earlierChangeLost') return t('trip.change.earlierChangeLost', { train: first });
  if (risk === 'departureCancelled') {
    return t('trip.change.departureCancelled', { train: second, station: departure.station });
  }
  if (state === 'missed') return t('trip.change.hasLeft', { train: second, departure: callTime(departure) });
  return t('trip.change.noTime', { train: second, departure: callTime(departure), arrival: callTime(arrival) });
}

function platformsText(t: Translate, { arrival, departure }: Change): string | null {
  if (arrival.platform === null && departure.platform === null) return null;
  return t('trip.change.platforms', { from: arrival.platform ?? '?', to: departure.platform ?? '?' });
}

/** What stands under the heading: the time left or the reason, the walk and both platforms. */
export function changeDetails(t: Translate, change: Change): string[] {
  const { state, minutes, walkMin, departure, risk } = change;
  if (state === 'made') return [];
  const canStillTry = risk === null || (risk === 'noTime' && !change.isLost);
  const parts = [
    state === 'tight' && formatDuration(t, minutes),
    reasonText(t, change),
    canStillTry && walkMin > 0 && t('trip.change.walk', { minutes: walkMin, station: departure.station }),
    canStillTry && platformsText(t, change),
  ];
  return parts.filter(part => typeof part === 'string');
}

export function isWorrying({ state }: Change): boolean {
  return state !== 'safe' && state !== 'made';
}

/** The whole change in one line. */
export function changeText(t: Translate, change: Change): string {
  const details = changeDetails(t, change).join(' · ');
  return details ? `${changeHeading(t, change)}: ${details}` : changeHeading(t, change);
}
