import { startTransition, useEffect, useState } from 'react';

/** In milliseconds. A browser grants less while anything moves. On a phone the map has a thread of its own. */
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
