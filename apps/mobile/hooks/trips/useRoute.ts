import type { Segment } from '@tjt/core/model/run';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

/** A trip's stored route: undefined while it is being read, and null if there is none yet. */
export function useRoute(tripId: string | undefined): Segment[] | null | undefined {
  const { routes } = useServices();
  useEffect(() => {
    if (tripId) routes.load(tripId).catch(error => logger.error('Could not read a route', error));
  }, [routes, tripId]);
  return useStore(routes.state, loaded => (tripId ? loaded[tripId] : undefined));
}
