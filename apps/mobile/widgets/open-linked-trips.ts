import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { confirm, openSheet, useOverlays, type Question } from '../context/overlays';
import type { JourneyStore } from '../services/journey-store';
import { linkedTripId } from './trip-link';

const LEAVE_FORM: Question = {
  title: 'Leave this form?',
  message: 'What you have not saved will be lost.',
  confirmLabel: 'Show trip',
  cancelLabel: 'Stay here',
};

/** Opens the trip behind a tap on the widget or the live activity, until the returned function is called. */
export function openLinkedTrips(store: JourneyStore): () => void {
  const open = async (url: string | null): Promise<void> => {
    const tripId = linkedTripId(url);
    if (tripId === null) return;
    // Android can start the screens again in the same process, which would replay the link.
    clearInitialURL();
    if (!store.find(tripId)) return;

    const { sheet, isClosing } = useOverlays.getState();
    const shown = isClosing ? null : sheet;
    if (shown?.kind === 'detail' && shown.tripId === tripId) return;
    const isInForm = shown?.kind === 'add' || shown?.kind === 'edit';
    if (!isInForm || (await confirm(LEAVE_FORM))) openSheet({ kind: 'detail', tripId });
  };

  void open(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => void open(url));
  return () => subscription.remove();
}
