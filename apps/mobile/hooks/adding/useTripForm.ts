import { choiceOf, type TripChoice } from '@tjt/core/journey/create';
import { checkPlan, checkTrain, errorsAfter, type DraftErrors, type TripDraft } from '@tjt/core/journey/draft';
import { pickedRide, picksFor, type StopPicks } from '@tjt/core/journey/stop-picks';
import { useState } from 'react';
import { useRunLookup, type RunLookup } from './useRunLookup';

export const SAVE_FAILED_MESSAGE = 'The trip could not be saved. Check that the phone has free space, and try again';

export interface TripFormOptions {
  /** A draft with a valid train and date is looked up at once. */
  initial: TripDraft;
  onInput(): void;
  /** Rejects if the trip could not be saved. */
  onSave(choice: TripChoice): Promise<void>;
}

export interface TripFormState {
  draft: TripDraft;
  errors: DraftErrors;
  /** What stands in the way of saving, where no single field is to blame. */
  problem: string | null;
  lookup: RunLookup;
  /** Null while no run is found. */
  picks: StopPicks | null;
  isSaving: boolean;
  change(fields: Partial<TripDraft>): void;
  pick(picks: StopPicks): void;
  reject(problem: string): void;
  lookUp(): void;
  save(): void;
}

export function useTripForm({ initial, onInput, onSave }: TripFormOptions): TripFormState {
  const [draft, setDraft] = useState(initial);
  const [chosen, setChosen] = useState<StopPicks | null>(null);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [problem, setProblem] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const train = checkTrain(draft);
  const lookup = useRunLookup(train.value ?? null);
  const picks =
    lookup.state !== 'found'
      ? null
      : chosen && lookup.runs.includes(chosen.run)
        ? chosen
        : picksFor(lookup.runs, draft);

  const change = (fields: Partial<TripDraft>): void => {
    setDraft({ ...draft, ...fields });
    setErrors(errorsAfter(errors, fields));
    setProblem(null);
    onInput();
  };

  const pick = (next: StopPicks): void => {
    setChosen(next);
    // The stations stay in the draft, so that they are picked again after a change of date.
    const stationAt = (index: number | null): TripDraft['origin'] => {
      const stop = index === null ? null : next.run.stopovers[index];
      return { eva: stop?.eva ?? null, name: stop?.name ?? '' };
    };
    change({ origin: stationAt(next.from), destination: stationAt(next.to), time: '' });
  };

  const lookUp = (): void => {
    setErrors(train.errors ?? {});
    lookup.start();
  };

  const submit = (choice: TripChoice): void => {
    setIsSaving(true);
    onSave(choice).catch(() => {
      setIsSaving(false);
      setProblem(SAVE_FAILED_MESSAGE);
    });
  };

  const save = (): void => {
    if (picks) {
      const ride = pickedRide(picks);
      return ride ? submit(choiceOf(ride)) : setProblem(`Choose where you get ${picks.from === null ? 'on' : 'off'}`);
    }
    const plan = checkPlan(draft);
    if (lookup.state === 'idle' || (lookup.state === 'loading' && !plan.value)) return lookUp();
    setErrors(plan.errors ?? {});
    if (plan.value) submit({ plan: plan.value, ride: null });
  };

  return { draft, errors, problem, lookup, picks, isSaving, change, pick, reject: setProblem, lookUp, save };
}
