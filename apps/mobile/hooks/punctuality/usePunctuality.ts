import { useQuery } from '@tanstack/react-query';
import { journeysByTrain } from '@tjt/core/journey/saved-index';
import type { Punctuality } from '@tjt/core/model/punctuality';
import { trainKey, type Train } from '@tjt/core/model/train';
import { MINUTE } from '@tjt/core/time/instant';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { fetchHistory, followSavedTrains } from '../../services/punctuality';
import { readHistory } from '../../services/storage/punctuality-table';

export const TYPING_PAUSE_MS = 400;

export interface PunctualityLookup {
  state: 'loading' | 'found' | 'missing' | 'offline';
  /** Null unless found. */
  history: Punctuality | null;
  refresh(): void;
}

/** Whether the key has stayed the same for long enough not to be a half-typed number. */
function useHasSettled(key: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(key), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return settled === key;
}

/** A train's history: the server's, and until that arrives the copy that is stored with a saved trip. */
export function usePunctuality(train: Train): PunctualityLookup {
  const services = useServices();
  const key = trainKey(train);
  const isSaved = useStore(services.store.state, ({ journeys }) => journeysByTrain(journeys).has(key));
  const hasDemoTrip = useStore(services.store.state, ({ journeys }) =>
    (journeysByTrain(journeys).get(key) ?? []).some(({ demo }) => demo)
  );
  const hasSettled = useHasSettled(key);

  const stored = useQuery({
    queryKey: ['stored-history', key],
    queryFn: () => readHistory(services.database, key),
    enabled: isSaved,
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: ['history', key],
    queryFn: () => fetchHistory(services, key),
    enabled: isSaved || hasSettled,
    staleTime: MINUTE,
    gcTime: 0,
  });

  // The query's result is a new object at each render.
  const { refetch } = fetched;
  const refresh = (): void => void refetch();
  const known = fetched.data ?? stored.data;
  if (known && known.months.length > 0) {
    // A demo trip can outlast the server's demo timetable.
    const demoNamesake = known.demoNamesake || (hasDemoTrip && !known.demo);
    // Real delays must not appear among a demo train's stops, where nothing would label them.
    return { state: 'found', history: demoNamesake ? { ...known, demoNamesake, perStop: {} } : known, refresh };
  }
  if (known) return { state: 'missing', history: null, refresh };
  if (fetched.isPending || fetched.isFetching || stored.isLoading) return { state: 'loading', history: null, refresh };
  return { state: fetched.isError ? 'offline' : 'missing', history: null, refresh };
}

/** Started once with the app: stores the history of upcoming trips' trains, and forgets that of deleted ones. */
export function useStoredPunctuality(): void {
  const services = useServices();
  useEffect(() => followSavedTrains(services), [services]);
}
