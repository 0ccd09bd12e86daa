import type { Stopover } from '../model/run.ts';
import { MINUTE } from '../time/instant.ts';

/** Grey, green, amber and red. */
export type DelayLevel = 'unknown' | 'onTime' | 'late' | 'veryLate';

/** Whole minutes between the two clock readings, so that the times on screen always add up. */
export function minutesBetween(from: number, to: number): number {
  return Math.floor(to / MINUTE) - Math.floor(from / MINUTE);
}

export function delayMinutes(planned: string | null, actual: string | null): number | null {
  return planned === null || actual === null ? null : minutesBetween(Date.parse(planned), Date.parse(actual));
}

/** A stopover's `delayMin`. */
export function stopDelay(stop: Pick<Stopover, 'plannedArr' | 'arr' | 'plannedDep' | 'dep'>): number | null {
  return delayMinutes(stop.plannedArr, stop.arr) ?? delayMinutes(stop.plannedDep, stop.dep);
}

export function delayLevel(delayMin: number | null): DelayLevel {
  if (delayMin === null) return 'unknown';
  if (delayMin < 5) return 'onTime';
  return delayMin < 15 ? 'late' : 'veryLate';
}

/** "+12" or "−2" */
export function formatDelay(delayMin: number): string {
  return delayMin < 0 ? `−${-delayMin}` : `+${delayMin}`;
}
