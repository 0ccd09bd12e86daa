import type { Journey } from '../model/journey.ts';
import { trainKey } from '../model/train.ts';
import { remember } from '../status/remember.ts';
import type { TrainOnDate } from './draft.ts';

/** By `trainKey`, in the order of saving. Each row of a review asks, and there may be hundreds of saved trips. */
export const journeysByTrain: (saved: readonly Journey[]) => ReadonlyMap<string, readonly Journey[]> = remember(
  saved => {
    const byTrain = new Map<string, Journey[]>();
    for (const journey of saved) {
      const key = trainKey(journey.trip);
      if (!byTrain.has(key)) byTrain.set(key, []);
      byTrain.get(key)!.push(journey);
    }
    return byTrain;
  }
);

/** The saved journeys that board a train on a date. */
export function journeysOn(saved: readonly Journey[], train: TrainOnDate): Journey[] {
  const onTrain = journeysByTrain(saved).get(trainKey(train)) ?? [];
  return onTrain.filter(({ trip }) => trip.boardingDate === train.boardingDate);
}
