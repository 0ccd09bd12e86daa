import type { Position } from './course.ts';

function describeDelay(delayMin: number | null): string {
  if (delayMin === null) return 'by the timetable, no live data';
  if (delayMin <= 0) return 'on time';
  return `${delayMin} ${delayMin === 1 ? 'minute' : 'minutes'} late`;
}

/** What the dot shows, in words for a screen reader. */
export function describePosition({ lastStop, nextStop, delayMin }: Position): string {
  const place = nextStop === null ? `at ${lastStop}` : `between ${lastStop} and ${nextStop}`;
  return `Train ${place}, ${describeDelay(delayMin)}`;
}
