import type { Trip } from '@tjt/core/model/journey';
import type { TripState } from '@tjt/core/status/trip-state';
import { parseInstant } from '@tjt/core/time/instant';
import { callMoment } from '@tjt/core/wording/call';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useTripAnswers } from '../../hooks/trips/useTripAnswers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface TimesQuestionProps {
  trip: Trip;
  timetable: NonNullable<TripState['timetableTimes']>;
}

/** Where the timetable has other times than the trip, the traveller chooses. */
export function TimesQuestion({ trip, timetable }: TimesQuestionProps): ReactElement {
  const answers = useTripAnswers(trip.id);
  const span = (...times: (number | null)[]): string =>
    times.map(expected => callMoment(t, { expected, basis: 'planned' }, trip.boardingDate)).join(' – ');
  const own = [trip.plannedDeparture, trip.plannedArrival].map(parseInstant).filter(time => time !== null);
  return (
    <View style={styles.question}>
      <AppText role="alert" color={colors.amber}>
        {t('trip.detail.timetableTimes', {
          timetable: span(timetable.departure, timetable.arrival),
          own: span(...own),
        })}
      </AppText>
      <View style={styles.answers}>
        <Button label={t('trip.detail.useTimetable')} onPress={answers.takeTimetableTimes} style={styles.answer} />
        <Button
          label={t('trip.detail.keepMine')}
          kind="secondary"
          onPress={answers.keepOwnTimes}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
