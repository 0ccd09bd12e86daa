import { metresBetween, turnDegrees } from '../geometry/plane.ts';
import type { Berth } from './berths.ts';

const PARALLEL_DEGREES = 35;
/** A driver needs about this long to change ends. */
const REVERSING_MINUTES = 3;
export const REVERSAL_SECONDS = 120;
const HASTY_REVERSAL_SECONDS = 900;
/** For arriving on one level and leaving on another that crosses it. */
const CROSSING_SECONDS = 1800;
const SECONDS_PER_METRE_APART = 1;

/** What a train does at a stop between two hops. */
export interface Joint {
  /** The berth of the way on the stop's other side. */
  berth: Berth;
  canReverse: boolean;
}

export function leavesTimeToReverse(dwellMinutes: number | null): boolean {
  return dwellMinutes === null || dwellMinutes >= REVERSING_MINUTES;
}

/** The cost of using `berth` on this side of the stop: nothing if the train just stands and goes on. */
export function jointSeconds(joint: Joint | undefined, berth: Berth): number {
  if (!joint) return 0;
  const apart = SECONDS_PER_METRE_APART * metresBetween(joint.berth.point, berth.point);
  const turn = turnDegrees(joint.berth.heading, berth.heading);
  if (turn <= PARALLEL_DEGREES) return apart;
  if (turn < 180 - PARALLEL_DEGREES) return apart + CROSSING_SECONDS;
  return apart + (joint.canReverse ? REVERSAL_SECONDS : HASTY_REVERSAL_SECONDS);
}
