import type { TripChoice } from '@tjt/core/journey/create';
import { emptyDraft } from '@tjt/core/journey/draft';
import type { TripSource } from '@tjt/core/model/journey';
import { berlinDate } from '@tjt/core/time/berlin';
import { useState, type ReactElement } from 'react';
import { TripForm } from '../components/form/TripForm';
import { AddChoices } from '../components/import/AddChoices';
import { ImportFailed } from '../components/import/ImportFailed';
import { ImportReview } from '../components/import/ImportReview';
import { PasteBox } from '../components/import/PasteBox';
import { ReadingTicket } from '../components/import/ReadingTicket';
import { Sheet } from '../components/sheet/Sheet';
import { closeSheet, type Shared } from '../context/overlays';
import { useClock } from '../context/ServicesContext';
import { useAddSteps } from '../hooks/adding/useAddSteps';
import { useTripActions } from '../hooks/trips/useTripActions';
import { goToMap } from '../context/navigation';

export function AddSheet({ sharedFile, sharedText }: Shared): ReactElement {
  const clock = useClock();
  const trips = useTripActions();
  const { step, goTo, importPdf, importText } = useAddSteps({ sharedFile, sharedText });
  const [pasted, setPasted] = useState(sharedText ?? '');
  const [hasTyped, setHasTyped] = useState(false);
  const hasUnsavedInput = hasTyped || step.kind === 'review' || (step.kind === 'paste' && pasted !== '');

  const save = async (choices: TripChoice[], source: TripSource): Promise<void> => {
    await trips.add(choices, source);
    goToMap();
    closeSheet();
  };

  const renderStep = (): ReactElement => {
    switch (step.kind) {
      case 'choose':
        return (
          <AddChoices
            onImport={importPdf}
            onPaste={() => goTo({ kind: 'paste' })}
            onEnter={() => goTo({ kind: 'manual', found: {} })}
          />
        );
      case 'paste':
        return <PasteBox text={pasted} onChange={setPasted} onRead={importText} />;
      case 'reading':
        return <ReadingTicket />;
      case 'review':
        return <ImportReview itinerary={step.itinerary} onSave={choices => save(choices, step.source)} />;
      case 'failed':
        return (
          <ImportFailed
            failure={step.failure}
            source={step.source}
            onEnter={() => goTo({ kind: 'manual', found: step.failure.found })}
            onBack={() => goTo({ kind: step.source === 'paste' ? 'paste' : 'choose' })}
          />
        );
      case 'manual':
        return (
          <TripForm
            initial={{ ...emptyDraft(berlinDate(clock())), ...step.found }}
            onInput={() => setHasTyped(true)}
            onSave={choice => save([choice], 'manual')}
          />
        );
    }
  };

  return (
    <Sheet title={step.kind === 'review' ? 'Check and save' : 'Add trip'} hasUnsavedInput={hasUnsavedInput}>
      {renderStep()}
    </Sheet>
  );
}
