import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';

/** Reads the trips that the first map did without, and says whether all are there. */
export function useAllTrips(mayRead: boolean): boolean {
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (mayRead) store.loadAll().catch(showBoundary);
  }, [mayRead, store, showBoundary]);
  return useStore(store.state, state => state.isComplete);
}
