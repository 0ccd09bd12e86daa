import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/crash/CrashBoundary';
import { Notices } from '../components/ui/Notices';
import { UNSEEN } from '../constants/platform-styles';
import type { TabName } from '../context/navigation';
import { useIsSheetOpen, useMapCover } from '../context/overlays';
import { useSharedTicket } from '../hooks/adding/useSharedTicket';
import { useAlerts } from '../hooks/alerts/useAlerts';
import { useGlances } from '../hooks/glances/useGlances';
import { useStoredPunctuality } from '../hooks/punctuality/usePunctuality';
import { useAutoRefresh } from '../hooks/sync/useAutoRefresh';
import { useHasAllTrips } from '../hooks/trips/useAllTrips';
import { useDamagedTrips } from '../hooks/trips/useDamagedTrips';
import { useTwinMerging } from '../hooks/trips/useTwinMerging';
import { useHasPainted } from '../hooks/ui/useHasPainted';
import { useTabBarHeight } from '../hooks/ui/useTabBarHeight';
import { MapScreen } from './MapScreen';
import { SheetHost } from './SheetHost';
import { Tabs } from './Tabs';
import { TripsScreen } from './TripsScreen';

/**
 * The app's layers, from the bottom: the map, Trips, the tab bar, a sheet and the notices.
 *
 * The map is outside the navigator, which hides and reorders its screens. That destroys a Google map on iOS, and
 * detaches it on Android. For the same reason its layer is never flattened, as it would be while not `aria-hidden`.
 */
export function Home(): ReactElement {
  const [tab, setTab] = useState<TabName>('Map');
  const isSheetOpen = useIsSheetOpen();
  const hasMapSheet = useMapCover(cover => cover !== null);
  const isUnderSheet = useMapCover(cover => cover?.isFull === true);
  const tabBarHeight = useTabBarHeight();
  const hasPainted = useHasPainted();
  const hasAllTrips = useHasAllTrips();
  // At once, since a share that arrives while nothing listens is lost.
  useSharedTicket();

  // A trip's detail always stands beside its map, so Trips makes way for it.
  const isUnderTrips = tab === 'Trips' && !hasMapSheet;
  const isMapSeen = !isUnderTrips && !isUnderSheet;
  const isMapDimmed = isSheetOpen && !hasMapSheet;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isMapSeen || isMapDimmed}
        style={[styles.screen, { bottom: tabBarHeight }, isUnderTrips && UNSEEN]}
      >
        <CrashBoundary>
          <MapScreen isSeen={isMapSeen} />
        </CrashBoundary>
      </View>
      <View
        collapsable={false}
        aria-hidden={!isUnderTrips || isSheetOpen}
        style={[styles.screen, { bottom: tabBarHeight }, !isUnderTrips && styles.away]}
      >
        <CrashBoundary>{hasPainted && <TripsScreen isSeen={isUnderTrips} />}</CrashBoundary>
      </View>
      <View collapsable={false} aria-hidden={isSheetOpen} style={[styles.tabBar, { height: tabBarHeight }]}>
        {hasPainted && <Tabs onChange={setTab} />}
      </View>
      <SheetHost />
      <Notices toastBottom={isUnderTrips && !isSheetOpen ? tabBarHeight : undefined} />
      {hasPainted && hasAllTrips && <Upkeep />}
    </>
  );
}

/** What goes on beside the screens. It needs all trips, and the first map does not wait for it. */
function Upkeep(): null {
  useAutoRefresh();
  useGlances();
  useAlerts();
  useStoredPunctuality();
  useDamagedTrips();
  useTwinMerging();
  return null;
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', top: 0, left: 0, right: 0 },
  away: { opacity: 0, pointerEvents: 'none', ...UNSEEN },
  tabBar: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
