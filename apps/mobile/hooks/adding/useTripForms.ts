import type { TripChoice } from '@tjt/core/journey/create';
import { checkTrain } from '@tjt/core/journey/draft';
import { outcomeOf, type FormOutcome, type TimeConflict } from '@tjt/core/journey/form-outcome';
import { withLookup, type TripForm } from '@tjt/core/journey/trip-form';
import { useEffect, useRef, useState } from 'react';
import { t } from '../../constants/language';
import { logger } from '../../services/logger';
import { useRunLookups, type RunLookup } from './useRunLookups';

export interface FormRow {
  form: TripForm;
  lookup: RunLookup;
  update(form: TripForm): void;
  lookUp(): void;
  /** Says why a tap was refused. */
  reject(problem: string): void;
}

export type Obstacle = Extract<FormOutcome, { kind: 'invalid' | 'needsStop' }>;

export interface TripFormsOptions {
  initial: TripForm[];
  /** Says what stops a form from being saved. Null if its fields say enough. */
  describe(obstacle: Obstacle, form: TripForm): string | null;
  onInput(): void;
  /** Rejects if a trip could not be saved. */
  onSave(choices: TripChoice[]): Promise<void>;
}

/** Saving goes on once this is answered. */
export interface TimeQuestion {
  conflict: TimeConflict;
  answer(choice: TripForm['timeChoice']): void;
}

export interface Saving {
  problem: string | null;
  question: TimeQuestion | null;
  isSaving: boolean;
  save(): void;
}

/** The forms of one sheet. Save waits for their look-ups, asks where the timetable differs, and stores all or none. */
export function useTripForms({ initial, describe, onInput, onSave }: TripFormsOptions): Saving & { rows: FormRow[] } {
  const [forms, setForms] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);
  const [question, setQuestion] = useState<TimeQuestion | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { lookups, settle, retry } = useRunLookups(forms.map(form => form.lookedUp));

  // A save that waits for the server is called off by new input, and by leaving the sheet.
  const version = useRef(0);
  useEffect(() => () => void version.current++, []);

  const replaceForms = (next: TripForm[]): void => {
    version.current++;
    setForms(next);
    setProblem(null);
    setQuestion(null);
    setIsSaving(false);
  };

  const finish = (current: TripForm[], outcomes: (FormOutcome | null)[]): void => {
    const choices: TripChoice[] = [];
    for (const [index, outcome] of outcomes.entries()) {
      if (!outcome) continue;
      const form = current[index];
      if (outcome.kind === 'ready') {
        choices.push(outcome.choice);
      } else if (outcome.kind === 'timeConflict') {
        const answer = (timeChoice: TripForm['timeChoice']): void =>
          void save(replaced(current, index, { ...form, timeChoice }));
        setIsSaving(false);
        return setQuestion({ conflict: outcome, answer });
      } else {
        replaceForms(replaced(current, index, { ...form, errors: outcome.kind === 'invalid' ? outcome.errors : {} }));
        return setProblem(describe(outcome, form));
      }
    }
    onSave(choices).catch(error => {
      logger.error('A trip could not be saved', error);
      setIsSaving(false);
      setProblem(t('form.saveFailed'));
    });
  };

  const settledOutcome = async (form: TripForm): Promise<FormOutcome | null> => {
    if (!form.isIncluded) return null;
    if (!form.lookedUp) return { kind: 'invalid', errors: checkTrain(form.draft).errors ?? {} };
    const needsRuns = !form.picks && !form.keepsStations;
    return outcomeOf(form, needsRuns ? await settle(form.lookedUp) : []);
  };

  const save = async (wanted: TripForm[]): Promise<void> => {
    if (!wanted.some(form => form.isIncluded)) return setProblem(t('form.noneIncluded'));
    const current = wanted.map(withLookup);
    replaceForms(current);
    setIsSaving(true);
    const startedAt = version.current;
    const outcomes = await Promise.all(current.map(settledOutcome));
    if (version.current === startedAt) finish(current, outcomes);
  };

  const rows = forms.map((form, index): FormRow => {
    const update = (next: TripForm): void => {
      replaceForms(replaced(forms, index, next));
      onInput();
    };
    const lookUp = (): void => {
      if (form.lookedUp) retry(index);
      update({ ...withLookup(form), keepsStations: false, errors: checkTrain(form.draft).errors ?? {} });
    };
    return { form, lookup: lookups[index], update, lookUp, reject: setProblem };
  });

  return { rows, problem, question, isSaving, save: () => void save(forms) };
}

function replaced(forms: TripForm[], index: number, form: TripForm): TripForm[] {
  return forms.map((other, position) => (position === index ? form : other));
}
