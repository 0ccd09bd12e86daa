import { berlinTime } from '@tjt/core/time/berlin';
import { useStore } from 'zustand';
import { useSheetTripId } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../ui/useNow';
import { pickShownJourney } from '../trips/useShownJourney';

export function useIsOffline(): boolean {
  return useStore(useServices().sync.state, state => state.isOffline);
}

/** The offline banner's text, with the age of the trip in view; null while online. */
export function useOfflineText(): string | null {
  const isOffline = useIsOffline();
  const now = useNow(isOffline);
  const { journeys, selectedId } = useStore(useServices().store.state);
  const sheetTripId = useSheetTripId();
  if (!isOffline) return null;

  const { journey } = pickShownJourney(journeys, sheetTripId ?? selectedId, now);
  const updatedAt = journey?.fetchedAt ?? journey?.syncedAt;
  return updatedAt ? `Offline — last updated ${berlinTime(Date.parse(updatedAt))}` : 'Offline';
}
