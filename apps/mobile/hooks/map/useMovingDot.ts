import type { Course } from '@tjt/core/position/course';
import { useLayoutEffect, useRef } from 'react';
import { useClock } from '../../context/ServicesContext';
import { useReducedMotion } from '../ui/useReducedMotion';
import { driveDot, placeDot, type DotStore } from '../../components/map/dot';

/** Keeps the store's dot where the course puts the train. */
export function useMovingDot(store: DotStore, course: Course | null, zoom: number, active: boolean): void {
  const clock = useClock();
  const reducedMotion = useReducedMotion();
  const wasWatched = useRef(false);

  // Before paint, so that someone who comes back to the map is never shown where the train was.
  useLayoutEffect(() => {
    const glide = wasWatched.current && !reducedMotion;
    wasWatched.current = active;
    if (course && active) return driveDot(store, { course, clock, zoom, glide });
    placeDot(store, course, clock(), zoom);
  }, [store, course, clock, zoom, active, reducedMotion]);
}
