import { MINUTE } from '@tjt/core/time/instant';
import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** The time, renewed at each full minute while the caller is on screen. */
export function useNow(isVisible = true): number {
  const { clock, serverClock } = useServices();
  const offset = useStore(serverClock.state, state => state.offset);
  const isTicking = useIsForeground() && isVisible;
  const [now, setNow] = useState(clock);

  useEffect(() => {
    if (!isTicking) return;
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const time = clock();
      const isSameMinute = (shown: number): boolean => Math.floor(shown / MINUTE) === Math.floor(time / MINUTE);
      startTransition(() => setNow(shown => (isSameMinute(shown) ? shown : time)));
      timer = setTimeout(tick, MINUTE - (time % MINUTE));
    };
    tick();
    return () => clearTimeout(timer);
  }, [clock, offset, isTicking]);

  return now;
}
