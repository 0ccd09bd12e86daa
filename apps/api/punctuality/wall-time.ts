import { fromBerlinWallTime } from '@tjt/core/time/berlin';
import { HOUR, MINUTE } from '@tjt/core/time/instant';

/** A train that seems this early is in fact late, and the clocks have gone back meanwhile. */
const IMPLAUSIBLY_EARLY_MIN = -20;

/** The instants, in minutes, at which Berlin's clocks show that time: two in autumn's doubled hour. */
function instantsOf(wallMinute: number): number[] {
  const first = fromBerlinWallTime(wallMinute * MINUTE);
  const isDoubled = fromBerlinWallTime(wallMinute * MINUTE + HOUR) - first > HOUR;
  return (isDoubled ? [first, first + HOUR] : [first]).map(instant => instant / MINUTE);
}

/** The delay between two Berlin wall times, in minutes. Where it could be either of two, the shorter plausible one. */
export function wallTimeDelay(planned: number, actual: number): number {
  const delays = instantsOf(actual).flatMap(arrival => instantsOf(planned).map(plan => arrival - plan));
  const plausible = delays.filter(delay => delay > IMPLAUSIBLY_EARLY_MIN);
  return plausible.length > 0 ? Math.min(...plausible) : Math.max(...delays);
}
