import { ALERT_KINDS, type AlertKind, type Mirror } from '../model/alerts.ts';
import { trainKey } from '../model/train.ts';
import { placeKey } from '../stations/names.ts';

/** What alerts have told a traveller so far. Where a kind is absent, they expect the timetable. */
export interface Notified {
  delay?: number;
  /** Null after a move to an unknown platform. */
  departurePlatform?: string | null;
  arrivalPlatform?: string | null;
  /** Keys of the cancelled stops. */
  cancellation?: string[];
}

/** The kinds of alert that an edit does not repeat. Only another train, or another station's platform, is news. */
export function kindsKeptByEdit(before: Mirror, after: Mirror): AlertKind[] {
  const isSameRun =
    (before.remoteTripId !== null && before.remoteTripId === after.remoteTripId) ||
    (trainKey(before) === trainKey(after) && before.boardingDate === after.boardingDate);
  if (!isSameRun) return [];

  const isSameEnd = (eva: 'originEva' | 'destEva', name: 'originName' | 'destName'): boolean =>
    (before[eva] !== null && before[eva] === after[eva]) || placeKey(before[name]) === placeKey(after[name]);
  const isKept: Record<AlertKind, boolean> = {
    cancellation: true,
    delay: true,
    departurePlatform: isSameEnd('originEva', 'originName'),
    arrivalPlatform: isSameEnd('destEva', 'destName'),
  };
  return ALERT_KINDS.filter(kind => isKept[kind]);
}
