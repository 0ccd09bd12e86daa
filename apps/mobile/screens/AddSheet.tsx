import type { TripChoice } from '@tjt/core/journey/create';
import { emptyDraft } from '@tjt/core/journey/draft';
import { berlinDate } from '@tjt/core/time/berlin';
import { useState, type ReactElement } from 'react';
import { TripForm } from '../components/form/TripForm';
import { AddChoices } from '../components/import/AddChoices';
import { Sheet } from '../components/sheet/Sheet';
import { closeSheet } from '../context/overlays';
import { useClock } from '../context/ServicesContext';
import { useTripActions } from '../hooks/useTripActions';
import { goToMap } from './navigation';

export function AddSheet(): ReactElement {
  const clock = useClock();
  const trips = useTripActions();
  const [hasInput, setHasInput] = useState(false);
  const [isEntering, setIsEntering] = useState(false);
  const enter = (): void => setIsEntering(true);

  const save = async (choice: TripChoice): Promise<void> => {
    await trips.add([choice], 'manual');
    goToMap();
    closeSheet();
  };

  return (
    <Sheet title="Add trip" hasUnsavedInput={hasInput}>
      {isEntering ? (
        <TripForm initial={emptyDraft(berlinDate(clock()))} onInput={() => setHasInput(true)} onSave={save} />
      ) : (
        <AddChoices onImport={enter} onPaste={enter} onEnter={enter} />
      )}
    </Sheet>
  );
}
