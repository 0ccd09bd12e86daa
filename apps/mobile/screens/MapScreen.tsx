import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { JourneyMap } from '../components/map/JourneyMap';
import { CONTROLS_ROOM } from '../components/map/MapControls';
import { HomeSheet, USUAL_SHEET_HEIGHT } from '../components/sheet/HomeSheet';
import { NextTrip } from '../components/trip/NextTrip';
import { useTopInset } from '../components/ui/Notices';
import { openSheet, useMapCover } from '../context/overlays';
import { useUserLocation } from '../hooks/map/useLocateMe';
import { useShownJourney } from '../hooks/trips/useShownJourney';
import { useHasPainted } from '../hooks/ui/useHasPainted';
import { useIsForeground } from '../hooks/ui/useIsForeground';
import { useNow } from '../hooks/ui/useNow';
import { useStable } from '../hooks/ui/useStable';
import { useTabBarHeight } from '../hooks/ui/useTabBarHeight';

/** The map and its low sheet. It ends at the tab bar. */
export function MapScreen({ isSeen }: { isSeen: boolean }): ReactElement {
  const isVisible = useIsForeground() && isSeen;
  const hasPainted = useHasPainted();
  const now = useNow(isVisible);
  const shown = useShownJourney(now);
  // Neither map nor sheet shows the note, so typing one leaves both alone.
  const journey = useStable(shown.journey && { ...shown.journey, trip: { ...shown.journey.trip, note: '' } });
  const location = useUserLocation(isVisible);

  const top = useTopInset();
  const tabBarHeight = useTabBarHeight();
  const mapHeight = useWindowDimensions().height - tabBarHeight;
  const [homeHeight, setHomeHeight] = useState(USUAL_SHEET_HEIGHT);
  const detailHeight = useMapCover(cover => cover?.height ?? null);
  const bottom = detailHeight === null ? homeHeight : detailHeight - tabBarHeight;

  return (
    <View style={styles.screen}>
      <JourneyMap
        journey={shown.isRouteRead ? journey : null}
        insets={{ top, bottom }}
        userLocation={location}
        active={isVisible}
        onOpenAbout={() => openSheet({ kind: 'about' })}
      />
      {hasPainted && (
        <HomeSheet
          maxHeight={mapHeight - top - CONTROLS_ROOM}
          isAway={detailHeight !== null}
          onOpen={journey ? () => openSheet({ kind: 'detail', tripId: journey.trip.id }) : undefined}
          onHeightChange={setHomeHeight}
        >
          <NextTrip journey={journey} isNext={shown.isNext} now={now} />
        </HomeSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
