const QUERY = matchMedia('(prefers-reduced-motion: reduce)');

/** Asked of the browser directly, so that the map need not wait for Reanimated to load. */
export function useReducedMotion(): boolean {
  return QUERY.matches;
}
