import { nearestOnPath, pointAt, type MeasuredPath } from './path.ts';
import { ON_TRACK_METRES } from './route.ts';

export const GLIDE_DURATION = 1200;

/** What is left of a glide's gap after some milliseconds: from 1 to 0, easing in and out. */
export function glideRemainder(elapsed: number): number {
  return (1 + Math.cos(Math.PI * Math.min(1, elapsed / GLIDE_DURATION))) / 2;
}

/** The same place on a redrawn route, or null if the new one does not pass it. */
export function carryOver(distance: number, from: MeasuredPath, to: MeasuredPath): number | null {
  // Where a train runs over the same track twice, the nearest point could be on the other pass.
  if (Math.abs(from.length - to.length) < 1) return distance;
  const foot = nearestOnPath(to, pointAt(from, distance));
  return foot.offset <= ON_TRACK_METRES ? foot.distance : null;
}
