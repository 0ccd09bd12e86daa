import type { TripChoice } from '@tjt/core/journey/create';
import { legNames } from '@tjt/core/journey/leg-names';
import { editForm } from '@tjt/core/journey/trip-form';
import { useState, type ReactElement } from 'react';
import { ManualForm } from '../components/form/ManualForm';
import { mayLeave, Sheet } from '../components/sheet/Sheet';
import { t } from '../constants/language';
import { openSheet } from '../context/overlays';
import { useJourney } from '../hooks/trips/useJourneys';
import { useTripActions } from '../hooks/trips/useTripActions';

export function EditSheet({ tripId }: { tripId: string }): ReactElement {
  const journey = useJourney(tripId);
  const trips = useTripActions();
  const [hasInput, setHasInput] = useState(false);
  const names = journey && legNames(journey.trip);

  const save = async (choice: TripChoice): Promise<void> => {
    await trips.edit(tripId, choice);
    openSheet({ kind: 'detail', tripId });
  };
  const goBack = async (): Promise<void> => {
    if (await mayLeave(hasInput)) openSheet({ kind: 'detail', tripId });
  };

  return (
    <Sheet
      title={t('form.editTitle')}
      overline={names && t('trip.leg', { origin: names[0], destination: names[1] })}
      onBack={goBack}
      hasUnsavedInput={hasInput}
    >
      {journey && <ManualForm initial={editForm(journey)} onInput={() => setHasInput(true)} onSave={save} />}
    </Sheet>
  );
}
