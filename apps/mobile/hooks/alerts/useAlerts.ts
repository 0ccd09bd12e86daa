import { SECOND } from '@tjt/core/time/instant';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { t } from '../../constants/language';
import { interruptWithTrip } from '../../context/interrupt';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { hasSubscriptions } from '../../services/alerts/mirror-sync';
import { logger } from '../../services/logger';
import type { Services } from '../../services/services';
import { useIsForeground } from '../ui/useIsForeground';
import { useIsOffline } from '../sync/useOffline';

const RETRY_INTERVAL = 30 * SECOND;

/** Everything that notifications need while the app is open. */
export function useAlerts(): void {
  const services = useServices();
  const { store, mirrors, inbox, notifier } = services;
  const isForeground = useIsForeground();
  const isListening = useStore(mirrors.state, hasSubscriptions) && isForeground;
  // A change of this starts both the sending and the listening afresh, so that neither waits out its pause.
  const isOffline = useIsOffline();

  useEffect(() => notifier.onMessage?.(showToast), [notifier]);

  useEffect(() => store.state.subscribe(() => void mirrors.reconcile()), [store, mirrors]);

  useEffect(() => {
    if (!isForeground) return;
    void mirrors.reconcile();
    const timer = setInterval(() => void mirrors.reconcile(), RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [isForeground, isOffline, mirrors]);

  useEffect(() => {
    if (!isListening) return;
    const controller = new AbortController();
    void inbox.listen(controller.signal);
    return () => controller.abort();
  }, [isListening, isOffline, inbox]);

  useEffect(() => {
    // A failure changes nothing, and the next opening asks again.
    if (isForeground) switchOffIfBlocked(services).catch(error => logger.warn('Could not check the permission', error));
  }, [isForeground, services]);

  useEffect(
    () =>
      notifier.onTap(tripId => {
        if (store.find(tripId)) interruptWithTrip(tripId);
        else showToast(t('alerts.tripDeleted'));
      }),
    [notifier, store]
  );
}

/** A switch that stayed on after the permission was taken away would promise what cannot come. */
async function switchOffIfBlocked({ store, mirrors, notifier }: Services): Promise<void> {
  const switchedOn = store.all.filter(({ trip }) => trip.notify);
  if (switchedOn.length === 0 || (await notifier.isPermitted())) return;
  for (const { trip } of switchedOn) await mirrors.setNotify(trip.id, false);
  showToast(t('alerts.blocked'));
}
