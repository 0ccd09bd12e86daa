import { chainOf } from '@tjt/core/changes/chain';
import type { Journey } from '@tjt/core/model/journey';
import { tripState, type TripState } from '@tjt/core/status/trip-state';
import { useStable } from '../ui/useStable';
import { useJourneys } from './useJourneys';

/** A saved trip's state. It keeps its identity while only other trips change. */
export function useTripState(journey: Journey, now: number, saved: Journey[]): TripState {
  return useStable(tripState(journey, now, saved));
}

/** The trip with those that changes link it to, in the order of travel. */
export function useChain(state: TripState | null): TripState[] {
  const journeys = useJourneys();
  return useStable(state ? chainOf(state, journeys) : []);
}
