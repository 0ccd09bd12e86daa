import { withOwnTimes, withTimetableTimes } from '@tjt/core/journey/timetable-times';
import type { Journey } from '@tjt/core/model/journey';
import { t } from '../../constants/language';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

export interface TripAnswers {
  /** The traveller is on the train, although the change to it seemed lost. */
  madeIt(): void;
  takeTimetableTimes(): void;
  keepOwnTimes(): void;
}

/** The traveller's answers to what the app cannot know of a trip. */
export function useTripAnswers(tripId: string): TripAnswers {
  const { store, sync } = useServices();

  const answer = (change: (journey: Journey) => Journey): void => {
    store.update(tripId, change).then(
      () => sync.refresh(tripId),
      error => {
        logger.error('Could not save an answer', error);
        showToast(t('trip.detail.notSaved'));
      }
    );
  };
  return {
    madeIt: () => answer(journey => ({ ...journey, trip: { ...journey.trip, isBoarded: true } })),
    takeTimetableTimes: () => answer(withTimetableTimes),
    keepOwnTimes: () => answer(withOwnTimes),
  };
}
