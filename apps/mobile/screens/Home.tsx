import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notices } from '../components/ui/Notices';
import { useIsSheetOpen } from '../context/overlays';
import { useAlerts } from '../hooks/alerts/useAlerts';
import { useAutoRefresh } from '../hooks/sync/useAutoRefresh';
import { useDamagedTrips } from '../hooks/trips/useDamagedTrips';
import { useGlances } from '../hooks/glances/useGlances';
import { useHasPainted } from '../hooks/ui/useHasPainted';
import { useStoredPunctuality } from '../hooks/punctuality/usePunctuality';
import { useSharedTicket } from '../hooks/adding/useSharedTicket';
import { SheetHost } from './SheetHost';
import { Tabs } from './Tabs';

/** The two tabs, and the sheets and notices that can lie over them. */
export function Home(): ReactElement {
  const isCovered = useIsSheetOpen();
  const hasPainted = useHasPainted();
  // At once, since a share that arrives while nothing listens is lost.
  useSharedTicket();
  return (
    <>
      <View style={styles.tabs} aria-hidden={isCovered}>
        <Tabs />
      </View>
      <SheetHost />
      <Notices />
      {hasPainted && <Upkeep />}
    </>
  );
}

/** What goes on beside the screens. The first map does not wait for it. */
function Upkeep(): null {
  useAutoRefresh();
  useGlances();
  useAlerts();
  useStoredPunctuality();
  useDamagedTrips();
  return null;
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
