import { useEffect, useState } from 'react';

/** False until the caller's first frame is on the screen. What waits for it cannot delay the map at the app's start. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before the paint, and a task queued there after it.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setHasPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);

  return hasPainted;
}
