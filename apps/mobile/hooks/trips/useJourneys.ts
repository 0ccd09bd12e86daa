import type { Journey } from '@tjt/core/model/journey';
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';

/** Deferred, so that drawing a new reading gives way to the frames of a moving map or sheet. */
export function useJourneys(): Journey[] {
  return useDeferredValue(useStore(useServices().store.state, state => state.journeys));
}

export function useJourney(id: string): Journey | undefined {
  return useStore(useServices().store.state, state => state.journeys.find(journey => journey.trip.id === id));
}

export function useHasTrips(): boolean {
  return useStore(useServices().store.state, state => state.journeys.length > 0);
}
