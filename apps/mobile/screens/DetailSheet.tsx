import type { Journey } from '@tjt/core/model/journey';
import { legText, trainAndDate } from '@tjt/core/wording/trip';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '../components/detail/DetailHeader';
import { NoteField } from '../components/detail/NoteField';
import { RunList } from '../components/detail/RunList';
import { TripButtons } from '../components/detail/TripButtons';
import { PunctualityCard } from '../components/punctuality/PunctualityCard';
import { MapSheet } from '../components/sheet/MapSheet';
import { TripLine } from '../components/trip/TripLine';
import { t } from '../constants/language';
import { colors, space } from '../constants/theme';
import { removeSheet } from '../context/overlays';
import { useJourney, useJourneys } from '../hooks/trips/useJourneys';
import { useTripState } from '../hooks/trips/useTripState';
import { useNow } from '../hooks/ui/useNow';
import { usePunctuality } from '../hooks/punctuality/usePunctuality';
import { useRefresh } from '../hooks/sync/useRefresh';

export function DetailSheet({ tripId }: { tripId: string }): ReactElement | null {
  const journey = useJourney(tripId);
  const isGone = journey === undefined;
  // In step with `useJourneys`.
  const shown = useDeferredValue(journey);
  const saved = useJourneys();

  // A notification or a widget can still point at a deleted trip.
  useEffect(() => {
    if (isGone) removeSheet();
  }, [isGone]);

  return shown && !isGone ? <TripDetail journey={shown} saved={saved} /> : null;
}

function TripDetail({ journey, saved }: { journey: Journey; saved: Journey[] }): ReactElement {
  const { trip } = journey;
  const now = useNow();
  const state = useTripState(journey, now, saved);
  const punctuality = usePunctuality(trip);
  const { isRefreshing, refresh: refreshTrip } = useRefresh(trip.id);
  const [isWritingNote, setIsWritingNote] = useState(false);

  const refresh = (): void => {
    refreshTrip();
    punctuality.refresh();
  };

  const footer = (
    <>
      <View style={styles.section}>
        <PunctualityCard train={trip} />
      </View>
      <View style={styles.section}>
        <NoteField tripId={trip.id} onFocusChange={setIsWritingNote} />
        <TripButtons trip={trip} isPast={state.phase === 'over'} />
      </View>
    </>
  );

  return (
    <MapSheet title={legText(t, trip)} overline={trainAndDate(t, trip, now)} summary={<TripLine state={state} />}>
      <RunList
        state={state}
        usualDelays={punctuality.history?.perStop ?? {}}
        header={<DetailHeader state={state} onRefresh={refresh} />}
        footer={footer}
        keepsEndInView={isWritingNote}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.lg, padding: space.xl, borderTopWidth: 1, borderColor: colors.hairline },
});
