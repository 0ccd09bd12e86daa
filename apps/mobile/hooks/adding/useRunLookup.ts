import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { TrainOnDate } from '@tjt/core/journey/draft';
import type { Run } from '@tjt/core/model/run';
import { trainKey } from '@tjt/core/model/train';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';

export interface RunLookup {
  state: 'idle' | 'loading' | 'found' | 'missing' | 'offline';
  runs: Run[];
  start(): void;
}

const keyOf = (train: TrainOnDate | null): string | null => train && `${trainKey(train)} ${train.boardingDate}`;

export function runsQuery(api: TrainDataApi, train: TrainOnDate | null): UseQueryOptions<Run[]> {
  return {
    queryKey: ['runs', keyOf(train)],
    queryFn: train ? () => api.lookupRun(train.trainType, train.trainNumber, train.boardingDate) : skipToken,
    // The list must not change under the traveller's finger.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  };
}

export function lookupState(query: UseQueryResult<Run[]>): RunLookup['state'] {
  if (query.data?.length) return 'found';
  if (query.isFetching) return 'loading';
  if (query.isPending) return 'idle';
  return query.isError ? 'offline' : 'missing';
}

/** The runs of a train on a date. It asks for the train given at first, and for a changed one only on `start`. */
export function useRunLookup(train: TrainOnDate | null): RunLookup {
  const { api } = useServices();
  const key = keyOf(train);
  const [askedKey, setAskedKey] = useState(key);
  const isAsked = train !== null && key === askedKey;
  const query = useQuery(runsQuery(api, isAsked ? train : null));

  const start = (): void => (isAsked ? void query.refetch() : setAskedKey(key));
  return { state: lookupState(query), runs: query.data ?? [], start };
}
