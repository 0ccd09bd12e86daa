import type { Journey } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { summarize } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useTripActions } from '../../hooks/useTripActions';
import { goToMap } from '../../screens/navigation';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { TripCard } from './TripCard';
import { spokenTrip } from './wording';

export function TripRow({ journey, now }: { journey: Journey; now: number }): ReactElement {
  const trips = useTripActions();
  const summary = summarize(journey, now);
  const { id } = journey.trip;

  const showOnMap = (): void => {
    trips.show(id);
    goToMap();
  };

  return (
    // The list recycles rows, and the key keeps one trip's swipe from passing to another.
    <SwipeToDelete
      key={id}
      testID="trip-row"
      label={spokenTrip(journey, summary, now)}
      deleteLabel={`Delete ${trainName(journey.trip)}`}
      onPress={showOnMap}
      onDelete={() => trips.remove(id)}
    >
      <View style={styles.row}>
        <TripCard journey={journey} summary={summary} now={now} />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xl, paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
});
