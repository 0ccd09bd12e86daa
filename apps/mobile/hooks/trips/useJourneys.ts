import type { Journey } from '@tjt/core/model/journey';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';

export function useJourneys(): Journey[] {
  return useStore(useServices().store.state, state => state.journeys);
}

export function useJourney(id: string): Journey | undefined {
  return useStore(useServices().store.state, state => state.journeys.find(journey => journey.trip.id === id));
}

export function useHasTrips(): boolean {
  return useStore(useServices().store.state, state => state.journeys.length > 0);
}
