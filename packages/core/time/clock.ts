/** Milliseconds since the epoch. Everything that needs the time is given one of these. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now();

/** A clock that runs at normal speed from the given instant. */
export function clockStartingAt(start: number): Clock {
  const offset = start - systemClock();
  return () => systemClock() + offset;
}
