import { type Query, skipToken, useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { lookupKey, type TrainOnDate } from '@tjt/core/journey/draft';
import { arrivalOf, departureOf } from '@tjt/core/journey/leg';
import { savedRuns } from '@tjt/core/journey/saved-rides';
import type { Run } from '@tjt/core/model/run';
import { NoDataError, OutsideTimetableError } from '@tjt/core/model/train-data-api';
import { SECOND } from '@tjt/core/time/instant';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import { useJourneys } from '../trips/useJourneys';

export interface RunLookup {
  state: 'idle' | 'loading' | 'found' | 'missing' | 'outsideTimetable' | 'noData' | 'offline';
  /** The server's runs, or while it gives none, those that saved trips hold. */
  runs: Run[];
}

export interface RunLookups {
  lookups: RunLookup[];
  /** The train's runs once its look-up is over. Never rejects. */
  settle(train: TrainOnDate): Promise<Run[]>;
  retry(index: number): void;
}

function stateOf(query: UseQueryResult<Run[]>): RunLookup['state'] {
  if (query.data?.length) return 'found';
  if (query.isFetching) return 'loading';
  if (query.isPending) return 'idle';
  if (query.error instanceof OutsideTimetableError) return 'outsideTimetable';
  if (query.error instanceof NoDataError) return 'noData';
  return query.isError ? 'offline' : 'missing';
}

const RECHECK_EVERY = 5 * SECOND;
/** A stop abroad never gets a time. */
const MOST_RECHECKS = 36;

/** A run from the station boards comes with stops that have no time yet. The server reads them once it is asked. */
function recheckInterval({ state }: Query<Run[]>): number | false {
  const stops = (state.data ?? []).flatMap(run => run.stopovers);
  const lacksTimes = stops.some(stop => arrivalOf(stop) === null && departureOf(stop) === null);
  return lacksTimes && state.dataUpdateCount + state.errorUpdateCount <= MOST_RECHECKS && RECHECK_EVERY;
}

const queryKeyOf = (train: TrainOnDate | null): unknown[] => ['runs', train && lookupKey(train)];

/** Looks up each train that is not null. */
export function useRunLookups(trains: (TrainOnDate | null)[]): RunLookups {
  const { api } = useServices();
  const client = useQueryClient();
  const journeys = useJourneys();

  const fetchRuns = (train: TrainOnDate): Promise<Run[]> =>
    api.lookupRun(train.trainType, train.trainNumber, train.boardingDate).catch(error => {
      logger.warn('A run could not be looked up', error);
      throw error;
    });
  const orSaved = (train: TrainOnDate | null, runs: Run[] = []): Run[] =>
    train && runs.length === 0 ? savedRuns(journeys, train) : runs;

  const queries = useQueries({
    queries: trains.map(train => ({
      queryKey: queryKeyOf(train),
      queryFn: train ? () => fetchRuns(train) : skipToken,
      // Apart from gaining times, the list must not change under the traveller's finger.
      staleTime: Infinity,
      refetchInterval: recheckInterval,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: 0,
    })),
  });

  return {
    lookups: queries.map((query, index) => ({ state: stateOf(query), runs: orSaved(trains[index], query.data) })),
    async settle(train) {
      const queryKey = queryKeyOf(train);
      const before = client.getQueryState(queryKey);
      // A look-up that has just timed out is not waited for again.
      if (before?.status === 'error' && before.fetchStatus === 'idle') return orSaved(train);
      const runs = client.ensureQueryData({ queryKey, queryFn: () => fetchRuns(train) });
      return orSaved(train, await runs.catch(() => []));
    },
    retry: index => void queries[index].refetch({ cancelRefetch: false }),
  };
}
