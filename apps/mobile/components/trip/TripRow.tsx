import type { Journey } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import type { TripState } from '@tjt/core/status/trip-state';
import { liveDataNote, spokenTrip } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { useTripState } from '../../hooks/trips/useTripState';
import { goToMap } from '../../context/navigation';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { ChangeLine } from './ChangeLine';
import { TripCard } from './TripCard';

export function TripRow({ journey, saved, now }: { journey: Journey; saved: Journey[]; now: number }): ReactElement {
  const trips = useTripActions();
  const state = useTripState(journey, now, saved);
  const train = trainName(journey.trip);
  const { id } = journey.trip;
  const runNote = journey.match === 'found' ? null : liveDataNote(t, state);

  const showOnMap = (): void => {
    trips.show(id);
    goToMap();
  };

  return (
    <>
      <SwipeToDelete
        itemId={id}
        testID="trip-row"
        label={runNote ? `${spokenTrip(t, state)}. ${runNote}` : spokenTrip(t, state)}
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
        onDelete={() => trips.removeWithUndo(id)}
      >
        <View style={styles.row}>
          <TripCard state={state} />
          {runNote && <RunNote state={state} text={runNote} />}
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

/** Why a trip is not followed. It is amber where the traveller can do something about it. */
function RunNote({ state, text }: { state: TripState; text: string }): ReactElement {
  const { match, trip } = state.journey;
  const isInDoubt = match === 'ambiguous' || match === 'missing' || (match === 'differs' && !trip.keepsOwnTimes);
  const needsAnswer = isInDoubt && state.phase !== 'over';
  const color = needsAnswer ? colors.amber : colors.secondary;
  return (
    <View style={styles.note}>
      <Icon name={needsAnswer ? 'alert-circle-outline' : 'help-circle-outline'} size={18} color={color} />
      <Hint color={color} style={styles.noteText}>
        {text}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingVertical: space.lg },
  note: { flexDirection: 'row', gap: space.sm, paddingLeft: space.sm, paddingTop: space.sm },
  noteText: { flex: 1 },
  change: { paddingHorizontal: space.xl, paddingVertical: space.sm, backgroundColor: colors.raised },
});
