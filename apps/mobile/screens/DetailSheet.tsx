import { legNames } from '@tjt/core/journey/leg-names';
import type { Journey } from '@tjt/core/model/journey';
import { summarize } from '@tjt/core/status/summary';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertsToggle } from '../components/alerts/AlertsToggle';
import { Board } from '../components/detail/Board';
import { NoteField } from '../components/detail/NoteField';
import { RunList } from '../components/detail/RunList';
import { StatusLine } from '../components/detail/StatusLine';
import { TripButtons } from '../components/detail/TripButtons';
import { PunctualityCard } from '../components/punctuality/PunctualityCard';
import { MapSheet } from '../components/sheet/MapSheet';
import { trainAndDate } from '../components/trip/wording';
import { Button } from '../components/ui/Button';
import { colors, space } from '../constants/theme';
import { openSheet, removeSheet } from '../context/overlays';
import { useJourney } from '../hooks/trips/useJourneys';
import { useNow } from '../hooks/ui/useNow';
import { usePunctuality } from '../hooks/punctuality/usePunctuality';
import { useRefresh } from '../hooks/sync/useRefresh';
import { useStable } from '../hooks/ui/useStable';

export function DetailSheet({ tripId }: { tripId: string }): ReactElement | null {
  const journey = useJourney(tripId);
  const isGone = journey === undefined;

  // A notification or a widget can still point at a deleted trip.
  useEffect(() => {
    if (isGone) removeSheet();
  }, [isGone]);

  return journey ? <TripDetail journey={journey} /> : null;
}

function TripDetail({ journey }: { journey: Journey }): ReactElement {
  const { trip } = journey;
  const now = useNow();
  // Each key of a note saves the journey, and should not draw the board and the stops again.
  const summary = useStable(summarize(journey, now));
  const punctuality = usePunctuality(trip);
  const { isRefreshing, refresh: refreshTrip } = useRefresh(trip.id);
  const [isWritingNote, setIsWritingNote] = useState(false);

  const refresh = (): void => {
    refreshTrip();
    punctuality.refresh();
  };

  const header = (
    <View style={styles.header}>
      <Board summary={summary} now={now} />
      <StatusLine journey={journey} summary={summary} now={now} onRefresh={refresh} />
      {journey.match === 'ambiguous' && (
        <Button label="Choose stops" onPress={() => openSheet({ kind: 'edit', tripId: trip.id })} />
      )}
    </View>
  );
  const footer = (
    <>
      <View style={styles.section}>
        <PunctualityCard train={trip} />
      </View>
      <View style={styles.section}>
        <AlertsToggle journey={journey} />
        <NoteField trip={trip} onFocusChange={setIsWritingNote} />
        <TripButtons trip={trip} />
      </View>
    </>
  );

  return (
    <MapSheet title={legNames(trip).join(' to ')} overline={trainAndDate(trip, now)} summary={null}>
      <RunList
        summary={summary}
        now={now}
        usualDelays={punctuality.history?.perStop ?? {}}
        header={header}
        footer={footer}
        keepsEndInView={isWritingNote}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
  section: { gap: space.lg, padding: space.xl, borderTopWidth: 1, borderColor: colors.hairline },
});
