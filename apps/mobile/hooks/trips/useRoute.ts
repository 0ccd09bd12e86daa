import type { Segment } from '@tjt/core/model/run';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import { useStable } from '../ui/useStable';

/** Undefined while it is being read, and null if there is none yet. */
type StoredRoute = Segment[] | null | undefined;

export function useRoutes(tripIds: readonly string[]): StoredRoute[] {
  const { routes } = useServices();
  const ids = useStable(tripIds);
  useEffect(() => {
    for (const id of ids) routes.load(id).catch(error => logger.error('Could not read a route', error));
  }, [routes, ids]);
  return useStore(
    routes.state,
    useShallow(loaded => ids.map(id => loaded[id]))
  );
}

export function useRoute(tripId: string): StoredRoute {
  return useRoutes([tripId])[0];
}
