import { forgetRun } from '@tjt/core/journey/forget-run';
import { t } from '../../constants/language';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

/** Drops a trip's stops and route, and fetches them again. False if they could not be dropped. */
export function useReloadTrip(): (id: string) => Promise<boolean> {
  const { store, routes, sync } = useServices();
  return async id => {
    try {
      await store.update(id, forgetRun);
      await routes.remove(id);
    } catch (error) {
      logger.error('Could not reload a trip', error);
      showToast(t('shell.crash.reloadFailed'));
      return false;
    }
    void sync.refresh(id);
    return true;
  };
}
