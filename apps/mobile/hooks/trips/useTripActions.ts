import { mirrorExpiry } from '@tjt/core/alerts/mirror';
import { createJourney, editJourney, type TripChoice } from '@tjt/core/journey/create';
import { mergeTwins } from '@tjt/core/journey/twins';
import type { TripSource } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { currentTrip } from '@tjt/core/status/current-trip';
import { t } from '../../constants/language';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { haptics } from '../../utils/haptics';
import { logger } from '../../services/logger';
import { readRecord, restoreRecord, type TripRecord } from '../../services/trip-records';

export interface TripActions {
  /** Saves the trips and shows the first on the map. Rejects if one could not be saved. */
  add(choices: TripChoice[], source: TripSource, notify?: boolean): Promise<void>;
  /** Rejects if the change could not be saved. */
  edit(id: string, choice: TripChoice): Promise<void>;
  remove(id: string): Promise<void>;
  /** For a deletion that was not confirmed: a toast offers to undo it. */
  removeWithUndo(id: string): Promise<void>;
  /** Puts a trip on the map; null goes back to the current one. */
  show(id: string | null): void;
}

export function useTripActions(): TripActions {
  const services = useServices();
  const { store, routes, sync, mirrors, clock } = services;

  // The current trip is not pinned, so that the map still moves on when it is over.
  const show = (id: string | null): void =>
    store.select(id === currentTrip(store.all, clock())?.journey.trip.id ? null : id);

  const reportNotDeleted = (error: unknown): void => {
    logger.error('Could not delete a trip', error);
    showToast(t('trip.detail.notDeleted'));
  };
  const restore = (record: TripRecord): void => {
    restoreRecord(services, record).catch(error => {
      logger.error('Could not restore a trip', error);
      showToast(t('form.notRestored'));
    });
  };

  return {
    show,
    async add(choices, source, notify = false) {
      const saved = await store.add(choices, source);
      for (const [index, choice] of choices.entries()) {
        const { id, isNew } = saved[index];
        // The trip that is there already may lack the time or the stops that were chosen now.
        if (!isNew) await store.update(id, twin => mergeTwins(twin, createJourney(choice, twin.trip)));
        const trip = store.find(id)?.trip;
        if (notify && trip && clock() < mirrorExpiry(trip)) await mirrors.setNotify(id, true);
      }
      void sync.refreshInTurn(saved.map(({ id }) => id));
      show(saved[0].id);
      haptics.success();

      const known = choices.filter((_, index) => !saved[index].isNew).map(({ plan }) => trainName(plan));
      if (known.length > 0) showToast(t('form.someAlreadySaved', { trains: known.join(', ') }));
    },
    async edit(id, choice) {
      const runBefore = store.find(id)?.trip.remoteTripId;
      await store.update(id, journey => editJourney(journey, choice));
      if (store.find(id)?.trip.remoteTripId !== runBefore) await routes.remove(id);
      void sync.refresh(id);
    },
    remove: id => store.remove(id).catch(reportNotDeleted),
    async removeWithUndo(id) {
      try {
        const record = await readRecord(services, id);
        if (!record) return;
        await store.remove(id);
        const text = t('form.deleted', { train: trainName(record.journey.trip) });
        showToast(text, { label: t('form.undo'), onPress: () => restore(record) });
      } catch (error) {
        reportNotDeleted(error);
      }
    },
  };
}
