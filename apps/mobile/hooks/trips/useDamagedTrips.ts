import { useEffect } from 'react';
import { confirm, showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import type { Services } from '../../services/services';
import { readTripIds } from '../../services/storage/journey-table';

/** A row that could not be read is in no list, so the start says so and offers to delete it. */
export function useDamagedTrips(): void {
  const services = useServices();
  useEffect(() => {
    offerToDelete(services).catch(() => showToast('The damaged trip could not be deleted'));
  }, [services]);
}

async function offerToDelete({ database, store }: Services): Promise<void> {
  const ids = await readTripIds(database);
  const readable = new Set(store.all.map(({ trip }) => trip.id));
  const damaged = ids.filter(id => !readable.has(id));
  if (damaged.length === 0) return;

  const isConfirmed = await confirm({
    title: damaged.length === 1 ? 'A saved trip is damaged' : `${damaged.length} saved trips are damaged`,
    message: 'What is damaged cannot be shown, and gets no alerts. Your other trips are fine.',
    confirmLabel: 'Delete',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) for (const id of damaged) await store.remove(id);
}
