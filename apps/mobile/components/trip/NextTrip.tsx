import type { Journey } from '@tjt/core/model/journey';
import { summarize, type JourneySummary } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { LocateButton } from '../map/LocateButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { NoTrips } from './NoTrips';
import { TripCard } from './TripCard';
import { TripProgress } from './TripProgress';
import { spokenProgress, spokenTrip } from './wording';

interface NextTripProps {
  journey: Journey | null;
  isNext: boolean;
  now: number;
}

function titleOf(summary: JourneySummary | null, isNext: boolean, hasTrips: boolean): string {
  if (!summary) return hasTrips ? 'No trip ahead' : 'No trips yet';
  if (summary.phase === 'over') return 'Past trip';
  return isNext ? 'Next trip' : 'Other trip';
}

/** What the map's sheet holds. */
export function NextTrip({ journey, isNext, now }: NextTripProps): ReactElement {
  const trips = useTripActions();
  const hasTrips = useJourneys().length > 0;
  const summary = journey && summarize(journey, now);

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        {!isNext && <IconButton icon="chevron-back" label="Back to the next trip" onPress={() => trips.show(null)} />}
        <AppText role="heading" size={isNext ? 'title' : 'section'} bold style={styles.title}>
          {titleOf(summary, isNext, hasTrips)}
        </AppText>
        <LocateButton />
        <IconButton icon="add" label="Add trip" onPress={() => openSheet({ kind: 'add' })} />
      </View>
      {journey && summary ? (
        <Touchable
          testID="next-trip"
          style={styles.content}
          aria-label={`${spokenTrip(journey, summary, now)}. ${spokenProgress(journey, summary, now)}`}
          onPress={() => openSheet({ kind: 'detail', tripId: journey.trip.id })}
        >
          <TripCard journey={journey} summary={summary} now={now} />
          <TripProgress journey={journey} summary={summary} now={now} />
        </Touchable>
      ) : (
        <NoTrips />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
