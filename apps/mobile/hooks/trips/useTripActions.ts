import { editJourney, type TripChoice } from '@tjt/core/journey/create';
import type { TripSource } from '@tjt/core/model/journey';
import { nextJourney } from '@tjt/core/status/agenda';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { haptics } from '../../services/haptics';

export interface TripActions {
  /** Saves the trips and shows the first on the map. Rejects if one could not be saved. */
  add(choices: TripChoice[], source: TripSource): Promise<void>;
  /** Rejects if the change could not be saved. */
  edit(id: string, choice: TripChoice): Promise<void>;
  /** Rejects if the note could not be saved. */
  setNote(id: string, note: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Puts a trip on the map; null goes back to the next one. */
  show(id: string | null): void;
}

export function useTripActions(): TripActions {
  const { store, sync, clock } = useServices();

  // The next trip is not pinned, so that the map still moves on when it is over.
  const show = (id: string | null): void => store.select(id === nextJourney(store.all, clock())?.trip.id ? null : id);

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
      await store.update(id, journey => editJourney(journey, choice));
      void sync.refresh(id);
    },
    setNote: (id, note) => store.update(id, journey => ({ ...journey, trip: { ...journey.trip, note } })),
    remove: id => store.remove(id).catch(() => showToast('The trip could not be deleted')),
  };
}
