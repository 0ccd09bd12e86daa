import type { Town } from '@tjt/core/map/towns';

/** Google's map names its own. */
export function useTowns(): Town[] | null {
  return null;
}
