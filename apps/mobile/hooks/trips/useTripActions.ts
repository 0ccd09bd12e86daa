import { editJourney, type TripChoice } from '@tjt/core/journey/create';
import type { TripSource } from '@tjt/core/model/journey';
import { currentTrip } from '@tjt/core/status/current-trip';
import { t } from '../../constants/language';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { haptics } from '../../services/haptics';
import { logger } from '../../services/logger';

export interface TripActions {
  /** Saves the trips and shows the first on the map. Rejects if one could not be saved. */
  add(choices: TripChoice[], source: TripSource): Promise<void>;
  /** Rejects if the change could not be saved. */
  edit(id: string, choice: TripChoice): Promise<void>;
  remove(id: string): Promise<void>;
  /** Puts a trip on the map; null goes back to the current one. */
  show(id: string | null): void;
}

export function useTripActions(): TripActions {
  const { store, routes, sync, clock } = useServices();

  // The current trip is not pinned, so that the map still moves on when it is over.
  const show = (id: string | null): void =>
    store.select(id === currentTrip(store.all, clock())?.journey.trip.id ? null : id);

  return {
    show,
    async add(choices, source) {
      const saved = await Promise.all(choices.map(choice => store.add(choice, source)));
      for (const { id } of saved) void sync.refresh(id);
      show(saved[0].id);
      haptics.success();
      if (!saved.some(({ isNew }) => isNew)) showToast('Already in your trips');
    },
    async edit(id, choice) {
      const runBefore = store.find(id)?.trip.remoteTripId;
      await store.update(id, journey => editJourney(journey, choice));
      if (store.find(id)?.trip.remoteTripId !== runBefore) await routes.remove(id);
      void sync.refresh(id);
    },
    remove: id =>
      store.remove(id).catch(error => {
        logger.error('Could not delete a trip', error);
        showToast(t('trip.detail.notDeleted'));
      }),
  };
}
