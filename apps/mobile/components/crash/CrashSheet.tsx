import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { useSheetTripId } from '../../context/overlays';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { Sheet } from '../sheet/Sheet';
import { Recovery } from './Recovery';

export function CrashSheet({ onRetry }: { onRetry(): void }): ReactElement {
  const tripId = useSheetTripId();
  const suspects = useJourneys().filter(({ trip }) => trip.id === tripId);
  return (
    <Sheet title={t('shell.crash.title')}>
      <Recovery suspects={suspects} onRetry={onRetry} />
    </Sheet>
  );
}
