import { useEffect } from 'react';
import { t } from '../../constants/language';
import { confirm, showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import type { Services } from '../../services/services';
import { readTripIds } from '../../services/storage/journey-table';

/** A row that could not be read is in no list, so the start says so and offers to delete it. */
export function useDamagedTrips(): void {
  const services = useServices();
  useEffect(() => {
    offerToDelete(services).catch(error => {
      logger.error('Could not delete a damaged trip', error);
      showToast(t('trip.damaged.notDeleted'));
    });
  }, [services]);
}

async function offerToDelete({ database, store }: Services): Promise<void> {
  const ids = await readTripIds(database);
  const readable = new Set(store.all.map(({ trip }) => trip.id));
  const damaged = ids.filter(id => !readable.has(id));
  if (damaged.length === 0) return;

  const isConfirmed = await confirm({
    title: t('trip.damaged.title', { count: damaged.length }),
    message: t('trip.damaged.message'),
    confirmLabel: t('common.delete'),
    cancelLabel: t('trip.damaged.notNow'),
  });
  if (isConfirmed) for (const id of damaged) await store.remove(id);
}
