import { failure, type ImportFailure, type ImportSource } from '@tjt/core/import/failure';
import { isFailure, type ImportResult, type Itinerary } from '@tjt/core/import/itinerary';
import { parsePaste } from '@tjt/core/import/paste/parse-paste';
import type { TripDraft } from '@tjt/core/journey/draft';
import { otherTrainDraft, rideAgainDraft } from '@tjt/core/journey/saved-rides';
import { useEffect, useState } from 'react';
import type { AddStart } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { importTicket } from '../../services/import/ticket-file';
import { pickTicket, sharedTicket } from '../../services/import/ticket-sources';

export type AddStep =
  | { kind: 'choose' | 'paste' | 'reading' }
  | { kind: 'manual'; found: Partial<TripDraft> }
  | { kind: 'review'; source: ImportSource; itinerary: Itinerary }
  | { kind: 'failed'; source: ImportSource; failure: ImportFailure };

export interface AddSteps {
  step: AddStep;
  goTo(step: AddStep): void;
  importPdf(): Promise<void>;
  importText(text: string): void;
}

function stepAfter(result: ImportResult, source: ImportSource): AddStep {
  return isFailure(result)
    ? { kind: 'failed', source, failure: result }
    : { kind: 'review', source, itinerary: result };
}

/** The way through the Add sheet. What was shared is read at once. */
export function useAddSteps({ sharedFile, sharedText, repeats, replaces }: AddStart): AddSteps {
  const { store, clock } = useServices();
  const [step, goTo] = useState<AddStep>(() => {
    const trip = store.find(replaces ?? repeats ?? '')?.trip;
    if (trip) return { kind: 'manual', found: replaces ? otherTrainDraft(trip) : rideAgainDraft(trip, clock()) };
    if (sharedText) return stepAfter(parsePaste(sharedText), 'paste');
    return { kind: sharedFile ? 'reading' : 'choose' };
  });

  useEffect(() => {
    if (sharedFile) void importTicket(sharedTicket(sharedFile)).then(result => goTo(stepAfter(result, 'pdf')));
  }, [sharedFile]);

  const importPdf = async (): Promise<void> => {
    const picked = await pickTicket().catch(() => failure('not-opened'));
    if (!picked) return;
    goTo({ kind: 'reading' });
    goTo(stepAfter(isFailure(picked) ? picked : await importTicket(picked), 'pdf'));
  };

  return { step, goTo, importPdf, importText: text => goTo(stepAfter(parsePaste(text), 'paste')) };
}
