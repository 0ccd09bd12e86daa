import { whereaboutsOf, type Whereabouts } from '@tjt/core/position/trip-whereabouts';
import type { TripState } from '@tjt/core/status/trip-state';
import { useScene } from '../map/useScene';
import { useRoute } from './useRoute';

/** Null until the real route is there: along straight lines, distances and places would be wrong. */
export function useWhereabouts(state: TripState): Whereabouts | null {
  const hasRoute = Boolean(useRoute(state.journey.trip.id));
  const { scene, course } = useScene(state);
  return hasRoute && scene ? whereaboutsOf(state, scene.route, course) : null;
}
