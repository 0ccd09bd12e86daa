import type { TripState } from '@tjt/core/status/trip-state';
import { currentTripTitle, readingAge, spokenTrip } from '@tjt/core/wording/trip';
import { approachText, underWayText } from '@tjt/core/wording/whereabouts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../constants/language';
import { MAX_HEADLINE_SCALE, space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useHasTrips } from '../../hooks/trips/useJourneys';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { useWhereabouts } from '../../hooks/trips/useWhereabouts';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { LocateButton } from '../map/LocateButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { ApproachingTrain } from './ApproachingTrain';
import { ChangeLine } from './ChangeLine';
import { LostChangeChoices } from './LostChangeChoices';
import { NoTrips } from './NoTrips';
import { TripCard } from './TripCard';
import { progressLines, TripProgress } from './TripProgress';

/** In points: about what a letter of the large title takes, and what the margins and two buttons take. */
const LARGE_LETTER_WIDTH = 16;
const BESIDE_TITLE = 164;

interface ShownTripProps {
  state: TripState | null;
  /** False for a trip that the traveller picked in place of the current one. */
  isCurrent: boolean;
}

function titleOf({ state, isCurrent }: ShownTripProps, hasTrips: boolean): string {
  if (!state) return t(hasTrips ? 'trip.title.noneAhead' : 'trip.title.none');
  if (isCurrent) return currentTripTitle(t, state);
  return t(state.phase === 'over' ? 'trip.title.past' : 'trip.title.other');
}

/** What the map's sheet holds. */
export function ShownTrip(props: ShownTripProps): ReactElement {
  const { state, isCurrent } = props;
  const trips = useTripActions();
  const title = titleOf(props, useHasTrips());
  const titleWidth = useTextWidth(title.length * LARGE_LETTER_WIDTH);
  const hasRoom = useWindowDimensions().width - BESIDE_TITLE >= titleWidth && isCurrent;

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        {!isCurrent && (
          <IconButton icon="chevron-back" label={t('trip.home.backToNext')} onPress={() => trips.show(null)} />
        )}
        <AppText
          role="heading"
          size={hasRoom ? 'title' : 'section'}
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          bold
          style={styles.title}
        >
          {title}
        </AppText>
        <LocateButton />
        <IconButton icon="add" label={t('common.addTrip')} onPress={() => openSheet({ kind: 'add' })} />
      </View>
      {state ? <TripNow state={state} /> : <NoTrips />}
    </View>
  );
}

function TripNow({ state }: { state: TripState }): ReactElement {
  const { journey, phase, status, changeBefore, changeAfter } = state;
  const whereabouts = useWhereabouts(state);
  const underWay = underWayText(t, state, whereabouts);
  const approach = approachText(t, state, whereabouts);
  const spoken = [spokenTrip(t, state), ...progressLines(state, underWay), readingAge(t, state)];
  return (
    <>
      {changeBefore && phase === 'upcoming' && <ChangeLine change={changeBefore} />}
      {status === 'notBoarded' && <LostChangeChoices tripId={journey.trip.id} />}
      <Touchable
        testID="next-trip"
        style={styles.content}
        aria-label={spoken.filter(Boolean).join('. ')}
        onPress={() => openSheet({ kind: 'detail', tripId: journey.trip.id })}
      >
        <TripCard state={state} />
        <TripProgress state={state} whereabouts={underWay} />
      </Touchable>
      {changeAfter && status !== 'notBoarded' && phase !== 'over' && <ChangeLine change={changeAfter} />}
      {approach && <ApproachingTrain text={approach} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
