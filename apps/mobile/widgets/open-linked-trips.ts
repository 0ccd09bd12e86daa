import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { interruptWithTrip } from '../context/interrupt';
import type { JourneyStore } from '../services/journey-store';
import { linkedTripId } from './trip-link';

/** Opens the trip behind a tap on the widget or the live activity, until the returned function is called. */
export function openLinkedTrips(store: JourneyStore): () => void {
  const open = (url: string | null): void => {
    const tripId = linkedTripId(url);
    if (tripId === null) return;
    // Android can start the screens again in the same process, which would replay the link.
    clearInitialURL();
    if (store.find(tripId)) interruptWithTrip(tripId);
  };

  open(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
}
