import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { JourneyMap } from '../components/map/JourneyMap';
import { CONTROLS_ROOM } from '../components/map/MapControls';
import { HomeSheet, USUAL_SHEET_HEIGHT } from '../components/sheet/HomeSheet';
import { ShownTrip } from '../components/trip/ShownTrip';
import { TripLine } from '../components/trip/TripLine';
import { useTopInset } from '../components/ui/Notices';
import { CLIPPING } from '../constants/platform-styles';
import { openSheet, useMapCover } from '../context/overlays';
import { useUserLocation } from '../hooks/map/useLocateMe';
import { useShownTrip, useShownTripUpkeep } from '../hooks/trips/useShownTrip';
import { useChain } from '../hooks/trips/useTripState';
import { useHasPainted } from '../hooks/ui/useHasPainted';
import { useIsForeground } from '../hooks/ui/useIsForeground';
import { useNow } from '../hooks/ui/useNow';
import { useTabBarHeight } from '../hooks/ui/useTabBarHeight';

/** The map and its low sheet. It ends at the tab bar. */
export function MapScreen({ isSeen }: { isSeen: boolean }): ReactElement {
  const isVisible = useIsForeground() && isSeen;
  const hasPainted = useHasPainted();
  const { state, isCurrent } = useShownTrip(useNow(isVisible));
  const chain = useChain(state);
  const tripId = state?.journey.trip.id;
  useShownTripUpkeep(tripId);
  const location = useUserLocation(isVisible);

  const top = useTopInset();
  const tabBarHeight = useTabBarHeight();
  const mapHeight = useWindowDimensions().height - tabBarHeight;
  const [homeHeight, setHomeHeight] = useState(USUAL_SHEET_HEIGHT);
  const detailHeight = useMapCover(cover => cover?.height ?? null);
  // Deferred, the map makes room after the sheets are drawn, and not in the same frame.
  const bottom = useDeferredValue(detailHeight === null ? homeHeight : detailHeight - tabBarHeight);
  const openDetail = tripId ? () => openSheet({ kind: 'detail', tripId }) : undefined;

  return (
    <View style={[styles.screen, CLIPPING]}>
      <JourneyMap
        state={state}
        chain={chain}
        insets={{ top, bottom }}
        userLocation={location}
        active={isVisible}
        onOpenAbout={() => openSheet({ kind: 'about' })}
      />
      {hasPainted && (
        <HomeSheet
          maxHeight={mapHeight - top - CONTROLS_ROOM}
          isAway={detailHeight !== null}
          summary={state && <TripLine state={state} />}
          onOpen={openDetail}
          onHeightChange={setHomeHeight}
        >
          <ShownTrip state={state} isCurrent={isCurrent} />
        </HomeSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
