import type { ReactElement } from 'react';
import { useOverlays } from '../../context/overlays';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { Sheet } from '../sheet/Sheet';
import { CRASH_TITLE, Recovery } from './Recovery';

export function CrashSheet({ onRetry }: { onRetry(): void }): ReactElement {
  const tripId = useOverlays(({ sheet }) => (sheet && 'tripId' in sheet ? sheet.tripId : null));
  const suspects = useJourneys().filter(({ trip }) => trip.id === tripId);
  return (
    <Sheet title={CRASH_TITLE}>
      <Recovery suspects={suspects} onRetry={onRetry} />
    </Sheet>
  );
}
