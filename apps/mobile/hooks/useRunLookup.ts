import { skipToken, useQuery } from '@tanstack/react-query';
import type { TrainOnDate } from '@tjt/core/journey/draft';
import type { Run } from '@tjt/core/model/run';
import { trainKey } from '@tjt/core/model/train';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';

export interface RunLookup {
  state: 'idle' | 'loading' | 'found' | 'missing' | 'offline';
  runs: Run[];
  start(): void;
}

/** The runs of a train on a date. It asks for the train given at first, and for a changed one only on `start`. */
export function useRunLookup(train: TrainOnDate | null): RunLookup {
  const { api } = useServices();
  const key = train && `${trainKey(train)} ${train.boardingDate}`;
  const [askedKey, setAskedKey] = useState(key);
  const isAsked = train !== null && key === askedKey;

  const query = useQuery({
    queryKey: ['runs', isAsked ? key : null],
    queryFn: isAsked ? () => api.lookupRun(train.trainType, train.trainNumber, train.boardingDate) : skipToken,
    // The list must not change under the traveller's finger.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  const runs = query.data ?? [];
  const start = (): void => (isAsked ? void query.refetch() : setAskedKey(key));
  if (!isAsked) return { state: 'idle', runs, start };
  if (runs.length > 0) return { state: 'found', runs, start };
  if (query.isFetching) return { state: 'loading', runs, start };
  return { state: query.isError ? 'offline' : 'missing', runs, start };
}
