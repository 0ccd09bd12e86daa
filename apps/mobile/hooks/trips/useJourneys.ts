import type { Journey } from '@tjt/core/model/journey';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { JourneyState } from '../../services/journey-store';

/** Deferred, so that drawing a new reading gives way to the frames of a moving map or sheet. */
export function useJourneyState<Part>(select: (state: JourneyState) => Part): Part {
  return useDeferredValue(useStore(useServices().store.state, select));
}

export function useJourneys(): Journey[] {
  return useJourneyState(state => state.journeys);
}

/** While nobody sees the caller, it gets added and deleted trips, but no new readings. */
export function useJourneysWhile(isSeen: boolean): Journey[] {
  const journeys = useJourneys();
  const [kept, keep] = useState(journeys);
  const isOutdated = kept !== journeys && (isSeen || kept.length !== journeys.length);
  if (isOutdated) keep(journeys);
  return isOutdated ? journeys : kept;
}

export function useHasTrips(): boolean {
  return useJourneyState(state => state.journeys.length > 0);
}

/** Not deferred, since a trip that was just saved must not pass for a deleted one. */
export function useJourney(id: string): Journey | undefined {
  return useStore(useServices().store.state, state => state.journeys.find(journey => journey.trip.id === id));
}
