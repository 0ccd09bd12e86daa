import { MINUTE } from '@tjt/core/time/instant';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { openLinkedTrips } from '../../widgets/open-linked-trips';
import { noteAppLeft } from '../../widgets/update-activities';
import { updateGlances } from '../../widgets/update-glances';

/** Keeps the widget and the live activities current while the app is open, and answers taps on them. */
export function useGlances(): void {
  const services = useServices();

  useEffect(() => openLinkedTrips(services.store), [services]);

  useEffect(() => {
    const update = (): void => void updateGlances(services);
    update();
    const timer = setInterval(update, MINUTE);
    const unsubscribe = services.store.state.subscribe(({ journeys }, before) => {
      if (journeys !== before.journeys) update();
    });
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') noteAppLeft(services);
      update();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      appState.remove();
    };
  }, [services]);
}
