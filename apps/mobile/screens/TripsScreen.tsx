import { FlashList } from '@shopify/flash-list';
import type { Journey } from '@tjt/core/model/journey';
import { agendaAt } from '@tjt/core/status/agenda';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TripRow } from '../components/trip/TripRow';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { useTopInset } from '../components/ui/Notices';
import { t } from '../constants/language';
import { colors, space } from '../constants/theme';
import { openSheet } from '../context/overlays';
import { useHasAllTrips, useReadingAllTrips } from '../hooks/trips/useAllTrips';
import { useJourneysWhile } from '../hooks/trips/useJourneys';
import { useIdleCount } from '../hooks/ui/useIdleCount';
import { useNow } from '../hooks/ui/useNow';

/** In points. */
const DRAW_AHEAD = 250;
/** More items than fit on a phone. */
const SCREENFUL = 12;

type Item = Journey | string;

const section = (title: string, journeys: Journey[]): Item[] => (journeys.length > 0 ? [title, ...journeys] : []);
const addTrip = (): void => openSheet({ kind: 'add' });

/** Before it is first seen, it is built row by row while the app is idle, so that it opens at once. */
export function TripsScreen({ isSeen }: { isSeen: boolean }): ReactElement | null {
  useReadingAllTrips();
  const hasAllTrips = useHasAllTrips();
  const journeys = useJourneysWhile(isSeen);
  const [wasSeen, setWasSeen] = useState(isSeen);
  if (isSeen && !wasSeen) setWasSeen(true);
  const built = useIdleCount(hasAllTrips && !wasSeen ? SCREENFUL : 0);
  const mostItems = wasSeen || built === SCREENFUL ? Infinity : built;
  return hasAllTrips && mostItems > 0 ? <Trips journeys={journeys} isSeen={isSeen} mostItems={mostItems} /> : null;
}

interface TripsProps {
  journeys: Journey[];
  isSeen: boolean;
  mostItems: number;
}

function Trips({ journeys, isSeen, mostItems }: TripsProps): ReactElement {
  const now = useNow(isSeen);
  const { upcoming, past } = agendaAt(journeys, now);
  const items = [...section(t('shell.trips.upcoming'), upcoming), ...section(t('shell.trips.past'), past)];
  const top = useTopInset();
  const [hasScrolled, setHasScrolled] = useState(false);

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    typeof item === 'string' ? (
      <AppText role="heading" size="small" bold color={colors.secondary} style={styles.section}>
        {item}
      </AppText>
    ) : (
      <TripRow journey={item} saved={journeys} now={now} />
    );

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <AppText role="heading" size="title" bold>
          {t('shell.tabs.Trips')}
        </AppText>
        <IconButton icon="add" label={t('common.addTrip')} onPress={addTrip} />
      </View>
      {items.length === 0 ? (
        <EmptyState icon="train-outline" title={t('trip.title.none')} message={t('shell.trips.noneHint')}>
          <Button label={t('common.add')} onPress={addTrip} />
        </EmptyState>
      ) : (
        <FlashList
          data={items.slice(0, mostItems)}
          renderItem={renderItem}
          keyExtractor={item => (typeof item === 'string' ? item : item.trip.id)}
          getItemType={item => typeof item}
          // The first screenful in one layout, and not in steps of two rows.
          overrideProps={{ initialDrawBatchSize: SCREENFUL }}
          // Rows below the screen are drawn ahead only for someone who scrolls.
          drawDistance={hasScrolled ? DRAW_AHEAD : 0}
          onScroll={() => setHasScrolled(true)}
          // A trip added above the others should come into view, not be scrolled past.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  section: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.xs },
});
