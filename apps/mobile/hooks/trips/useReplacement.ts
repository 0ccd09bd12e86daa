import { useMutation } from '@tanstack/react-query';
import { choiceOf } from '@tjt/core/journey/create';
import { arrivalOf, departureOf, matchRuns } from '@tjt/core/journey/leg';
import type { Trip } from '@tjt/core/model/journey';
import type { Reading } from '@tjt/core/model/run';
import { trainName } from '@tjt/core/model/train';
import { t } from '../../constants/language';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import { useTripActions } from './useTripActions';

export interface Replacement {
  isMoving: boolean;
  error: string | null;
  /** Moves the trip, with its note and alerts, to the train that runs in its place. */
  move(): void;
}

/** Why the trip was not moved. */
type Refusal = 'replacementUntimed' | 'replacementElsewhere';

export function useReplacement(trip: Trip, { runId, ...train }: NonNullable<Reading['replacement']>): Replacement {
  const { api } = useServices();
  const trips = useTripActions();
  const moving = useMutation({
    async mutationFn(): Promise<Refusal | null> {
      const reading = await api.getLive(runId);
      const runs = reading ? [{ ...reading, ...train, id: runId }] : [];
      const [ride] = matchRuns(runs, trip);
      if (!ride) {
        const origin = reading?.stopovers.find(stop => stop.eva === trip.originEva);
        const isUnread = origin && departureOf(origin) === null && arrivalOf(origin) === null;
        return isUnread ? 'replacementUntimed' : 'replacementElsewhere';
      }
      await trips.edit(trip.id, choiceOf(ride));
      return null;
    },
    onError: error => logger.unlessUnanswered('Could not move a trip to its replacement', error),
  });

  const refusal = moving.data ? t(`trip.detail.${moving.data}`, { train: trainName(train) }) : null;
  return {
    isMoving: moving.isPending,
    error: moving.isError ? t('trip.detail.notSaved') : refusal,
    move: () => moving.mutate(),
  };
}
