import type { Journey } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { summarize } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { goToMap } from '../../context/navigation';
import { IconButton } from '../ui/IconButton';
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
    <SwipeToDelete
      itemId={id}
      testID="trip-row"
      label={spokenTrip(journey, summary, now)}
      deleteLabel={`Delete ${trainName(journey.trip)}`}
      onPress={showOnMap}
      accessory={
        <IconButton
          bare
          icon="information-circle-outline"
          label={`Details of ${trainName(journey.trip)}`}
          onPress={() => openSheet({ kind: 'detail', tripId: id })}
        />
      }
      onDelete={() => trips.remove(id)}
    >
      <View style={styles.row}>
        <TripCard journey={journey} summary={summary} now={now} />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingVertical: space.lg },
});
