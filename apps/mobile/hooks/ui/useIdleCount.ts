import { startTransition, useEffect, useState } from 'react';

/** In milliseconds. While anything moves, the time until the next frame is shorter. */
const LONG_IDLE = 25;

/** Counts from 0 to `last`, one step whenever the app has nothing else to do. In Safari it stays at 0. */
export function useIdleCount(last: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count >= last || !globalThis.requestIdleCallback) return;
    const step = (idle: IdleDeadline): void => {
      if (idle.timeRemaining() < LONG_IDLE) request = requestIdleCallback(step);
      else startTransition(() => setCount(count + 1));
    };
    let request = requestIdleCallback(step);
    return () => cancelIdleCallback(request);
  }, [count, last]);

  return count;
}
