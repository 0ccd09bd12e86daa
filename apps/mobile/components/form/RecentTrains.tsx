import { draftOf, type TripDraft } from '@tjt/core/journey/draft';
import { legNames } from '@tjt/core/journey/leg-names';
import { recentTrips } from '@tjt/core/journey/saved-rides';
import type { Trip } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MAX_TRAINS = 4;

/** The trains of saved trips. A tap fills in the train and its stations, and leaves the date. */
export function RecentTrains({ onPick }: { onPick(fields: Partial<TripDraft>): void }): ReactElement | null {
  const trips = recentTrips(useJourneys(), MAX_TRAINS);
  if (trips.length === 0) return null;

  const pick = (trip: Trip): void => {
    const { type, number, origin, destination } = draftOf(trip);
    onPick({ type, number, origin, destination });
  };

  return (
    <View>
      <Hint role="heading">{t('form.recentTrains')}</Hint>
      {trips.map(trip => {
        const [origin, destination] = legNames(trip);
        return (
          <Touchable key={trip.id} testID="recent-train" onPress={() => pick(trip)} style={styles.row}>
            <Icon name="time-outline" color={colors.secondary} />
            <View style={styles.texts}>
              <AppText bold>{trainName(trip)}</AppText>
              <Hint>{t('trip.leg', { origin, destination })}</Hint>
            </View>
            <Icon name="chevron-forward" color={colors.secondary} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  texts: { flex: 1 },
});
