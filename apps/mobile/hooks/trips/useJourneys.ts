import type { Journey } from '@tjt/core/model/journey';
import { useDeferredValue } from 'react';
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

export function useHasTrips(): boolean {
  return useJourneyState(state => state.journeys.length > 0);
}

/** Not deferred, since a trip that was just saved must not pass for a deleted one. */
export function useJourney(id: string): Journey | undefined {
  return useStore(useServices().store.state, state => state.journeys.find(journey => journey.trip.id === id));
}
