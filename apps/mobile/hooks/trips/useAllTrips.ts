import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../context/ServicesContext';
import { useJourneyState } from './useJourneys';

export function useHasAllTrips(): boolean {
  return useJourneyState(state => state.isComplete);
}

/** Reads the trips that the first map did without. A failure is shown by the nearest error boundary. */
export function useReadingAllTrips(): void {
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    store.loadAll().catch(showBoundary);
  }, [store, showBoundary]);
}
