import { useQueries } from '@tanstack/react-query';
import { choiceFor, describeRetiming, reviewLeg, type ReviewLeg } from '@tjt/core/import/review';
import type { TripChoice } from '@tjt/core/journey/create';
import { checkPlan, checkTrain } from '@tjt/core/journey/draft';
import type { TripPlan } from '@tjt/core/model/journey';
import { useState } from 'react';
import { confirm } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { lookupState, runsQuery, type RunLookup } from './useRunLookup';
import { SAVE_FAILED_MESSAGE } from './useTripForm';

export interface ReviewRow extends Pick<RunLookup, 'state' | 'runs'> {
  leg: ReviewLeg;
  update(leg: ReviewLeg): void;
}

export interface ImportReviewState {
  rows: ReviewRow[];
  problem: string | null;
  isSaving: boolean;
  reject(problem: string): void;
  save(): void;
}

/** Imported legs under review. Their runs are looked up meanwhile, but saving never waits for that. */
export function useImportReview(
  plans: TripPlan[],
  onSave: (choices: TripChoice[]) => Promise<void>
): ImportReviewState {
  const { api } = useServices();
  const [legs, setLegs] = useState(() => plans.map(reviewLeg));
  const [problem, setProblem] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const queries = useQueries({ queries: legs.map(({ draft }) => runsQuery(api, checkTrain(draft).value ?? null)) });

  const rows = legs.map((leg, index): ReviewRow => {
    const update = (next: ReviewLeg): void => {
      setLegs(all => all.map(other => (other === all[index] ? next : other)));
      setProblem(null);
    };
    return { leg, state: lookupState(queries[index]), runs: queries[index].data ?? [], update };
  });

  const save = async (): Promise<void> => {
    const included = rows.filter(({ leg }) => leg.isIncluded);
    if (included.length === 0) return setProblem('Choose at least one train');
    setLegs(legs.map(leg => ({ ...leg, errors: checkPlan(leg.draft).errors ?? {} })));

    const choices: TripChoice[] = [];
    for (const { leg, runs } of included) {
      const choice = choiceFor(leg, runs);
      if (!choice) return setProblem(obstacleOf(leg));
      choices.push(choice);
    }
    if (!(await acceptsTimetable(included))) return;
    setIsSaving(true);
    onSave(choices).catch(() => {
      setIsSaving(false);
      setProblem(SAVE_FAILED_MESSAGE);
    });
  };

  return { rows, problem, isSaving, reject: setProblem, save };
}

/** Another time may mean a wrong train number or date, so it is never taken unasked. */
async function acceptsTimetable(rows: ReviewRow[]): Promise<boolean> {
  const differences = rows.flatMap(({ leg, runs }) => describeRetiming(leg, runs) ?? []);
  if (differences.length === 0) return true;
  return confirm({
    title: 'The timetable differs',
    message: differences.join('\n'),
    confirmLabel: 'Use the timetable',
    cancelLabel: 'Keep editing',
  });
}

function obstacleOf({ draft }: ReviewLeg): string {
  const train = `${draft.type} ${draft.number}`.trim();
  return checkPlan(draft).errors ? `Correct the marked fields of ${train}` : `Choose your stops on ${train}`;
}
