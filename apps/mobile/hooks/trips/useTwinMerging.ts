import { findTwins } from '@tjt/core/journey/twins';
import { trainName } from '@tjt/core/model/train';
import { useEffect } from 'react';
import { t } from '../../constants/language';
import { openSheet, showToast, useOverlays } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import type { Services } from '../../services/services';
import { mergeRecords } from '../../services/trip-records';

function isOpen(tripId: string): boolean {
  const { sheet, isClosing } = useOverlays.getState();
  return !isClosing && sheet !== null && 'tripId' in sheet && sheet.tripId === tripId;
}

async function mergeAll(services: Services): Promise<void> {
  for (let twins = findTwins(services.store.all); twins; twins = findTwins(services.store.all)) {
    const [earlier, later] = twins.map(({ trip }) => trip);
    // The trip whose sheet is open must not vanish from under it.
    const [kept, dropped] = isOpen(later.id) ? [later, earlier] : [earlier, later];
    await mergeRecords(services, kept.id, dropped.id);
    showToast(t('form.merged', { train: trainName(kept) }));
    // An open detail has read the note as it was before.
    const { sheet } = useOverlays.getState();
    if (isOpen(kept.id) && sheet?.kind === 'detail') openSheet(sheet);
  }
}

/** Keeps one row for one trip, however a second came about: by an edit, or by a run that was found later. */
export function useTwinMerging(): void {
  const services = useServices();
  useEffect(() => {
    let isMerging = false;
    const merge = async (): Promise<void> => {
      if (isMerging) return;
      isMerging = true;
      await mergeAll(services).catch(error => logger.error('Could not merge two trips', error));
      isMerging = false;
    };
    void merge();
    return services.store.state.subscribe(merge);
  }, [services]);
}
