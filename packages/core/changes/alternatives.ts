import type { Journey } from '../model/journey.ts';
import { outlookOf } from '../status/outlook.ts';

function leavesAt(journey: Journey): number {
  return outlookOf(journey).departure.expected ?? Infinity;
}

/**
 * Of two trips from one place, the one that the traveller takes: that which leaves first.
 * But whoever saves the second while waiting for it, after the first has gone, was not on the first.
 */
export function takenOf(a: Journey, b: Journey): Journey {
  const [first, second] = leavesAt(b) < leavesAt(a) ? [b, a] : [a, b];
  const savedAt = Date.parse(second.trip.createdAt);
  return savedAt > leavesAt(first) && savedAt <= leavesAt(second) ? second : first;
}
