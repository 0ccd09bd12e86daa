import type { Journey } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { spokenTrip } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { useTripState } from '../../hooks/trips/useTripState';
import { goToMap } from '../../context/navigation';
import { IconButton } from '../ui/IconButton';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { ChangeLine } from './ChangeLine';
import { TripCard } from './TripCard';

export function TripRow({ journey, now }: { journey: Journey; now: number }): ReactElement {
  const trips = useTripActions();
  const state = useTripState(journey, now);
  const train = trainName(journey.trip);
  const { id } = journey.trip;

  const showOnMap = (): void => {
    trips.show(id);
    goToMap();
  };

  return (
    <>
      <SwipeToDelete
        itemId={id}
        testID="trip-row"
        label={spokenTrip(t, state)}
        deleteLabel={t('trip.list.delete', { train })}
        onPress={showOnMap}
        accessory={
          <IconButton
            bare
            icon="information-circle-outline"
            label={t('trip.list.details', { train })}
            onPress={() => openSheet({ kind: 'detail', tripId: id })}
          />
        }
        onDelete={() => trips.remove(id)}
      >
        <View style={styles.row}>
          <TripCard state={state} />
        </View>
      </SwipeToDelete>
      {state.changeAfter && state.phase !== 'over' && (
        <View style={styles.change}>
          <ChangeLine change={state.changeAfter} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingVertical: space.lg },
  change: { paddingHorizontal: space.xl, paddingVertical: space.sm, backgroundColor: colors.raised },
});
