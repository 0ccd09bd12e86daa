import type { TripChoice } from '@tjt/core/journey/create';
import { draftOf } from '@tjt/core/journey/draft';
import { legNames } from '@tjt/core/journey/leg-names';
import { useState, type ReactElement } from 'react';
import { TripForm } from '../components/form/TripForm';
import { Sheet } from '../components/sheet/Sheet';
import { openSheet } from '../context/overlays';
import { useJourney } from '../hooks/trips/useJourneys';
import { useTripActions } from '../hooks/trips/useTripActions';

export function EditSheet({ tripId }: { tripId: string }): ReactElement {
  const journey = useJourney(tripId);
  const trips = useTripActions();
  const [hasInput, setHasInput] = useState(false);

  const save = async (choice: TripChoice): Promise<void> => {
    await trips.edit(tripId, choice);
    openSheet({ kind: 'detail', tripId });
  };

  return (
    <Sheet title="Edit trip" overline={journey && legNames(journey.trip).join(' to ')} hasUnsavedInput={hasInput}>
      {journey && <TripForm initial={draftOf(journey.trip)} onInput={() => setHasInput(true)} onSave={save} />}
    </Sheet>
  );
}
