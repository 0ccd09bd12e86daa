import type { TripChoice } from '@tjt/core/journey/create';
import { emptyDraft } from '@tjt/core/journey/draft';
import { newForm } from '@tjt/core/journey/trip-form';
import type { TripSource } from '@tjt/core/model/journey';
import { berlinDate } from '@tjt/core/time/berlin';
import { useState, type ReactElement } from 'react';
import { ManualForm } from '../components/form/ManualForm';
import { AddChoices } from '../components/import/AddChoices';
import { ImportFailed } from '../components/import/ImportFailed';
import { ImportReview } from '../components/import/ImportReview';
import { PasteBox } from '../components/import/PasteBox';
import { ReadingTicket } from '../components/import/ReadingTicket';
import { mayLeave, Sheet } from '../components/sheet/Sheet';
import { t } from '../constants/language';
import { goToMap } from '../context/navigation';
import { closeSheet, type AddStart } from '../context/overlays';
import { useClock } from '../context/ServicesContext';
import { useAddSteps, type AddStep } from '../hooks/adding/useAddSteps';
import { useTripActions } from '../hooks/trips/useTripActions';

function stepBefore(step: AddStep): AddStep {
  return { kind: 'source' in step && step.source === 'paste' ? 'paste' : 'choose' };
}

export function AddSheet({ start }: { start: AddStart }): ReactElement {
  const clock = useClock();
  const trips = useTripActions();
  const { step, goTo, importPdf, importText } = useAddSteps(start);
  const [pasted, setPasted] = useState(start.sharedText ?? '');
  const [hasTyped, setHasTyped] = useState(false);
  const hasUnsavedInput = hasTyped || step.kind === 'review' || (step.kind === 'paste' && pasted !== '');

  const save = async (choices: TripChoice[], source: TripSource, notify = false): Promise<void> => {
    if (start.replaces) await trips.edit(start.replaces, choices[0]);
    else await trips.add(choices, source, notify);
    goToMap();
    closeSheet();
  };

  // A pasted text stays in its box, and a ticket can be read again: only typing is lost on the way back.
  const goBack = async (): Promise<void> => {
    if (!(await mayLeave(hasTyped))) return;
    setHasTyped(false);
    goTo(stepBefore(step));
  };
  const canGoBack = ['paste', 'manual', 'review'].includes(step.kind) && !start.replaces;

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
        return (
          <ImportReview
            itinerary={step.itinerary}
            onInput={() => setHasTyped(true)}
            onSave={(choices, notify) => save(choices, step.source, notify)}
          />
        );
      case 'failed':
        return (
          <ImportFailed
            failure={step.failure}
            source={step.source}
            onEnter={() => goTo({ kind: 'manual', found: step.failure.found })}
            onBack={goBack}
          />
        );
      case 'manual':
        return (
          <ManualForm
            initial={newForm({ ...emptyDraft(berlinDate(clock())), ...step.found })}
            onInput={() => setHasTyped(true)}
            onSave={choice => save([choice], 'manual')}
          />
        );
    }
  };

  const addTitle = t(start.replaces ? 'form.otherTrainTitle' : 'common.addTrip');
  return (
    <Sheet
      title={step.kind === 'review' ? t('form.reviewTitle') : addTitle}
      onBack={canGoBack ? goBack : undefined}
      hasUnsavedInput={hasUnsavedInput}
    >
      {renderStep()}
    </Sheet>
  );
}
