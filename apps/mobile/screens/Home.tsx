import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notices } from '../components/ui/Notices';
import { useIsSheetOpen } from '../context/overlays';
import { useAlerts } from '../hooks/useAlerts';
import { useAutoRefresh } from '../hooks/useAutoRefresh';
import { useDamagedTrips } from '../hooks/useDamagedTrips';
import { useGlances } from '../hooks/useGlances';
import { useHasPainted } from '../hooks/useHasPainted';
import { useStoredPunctuality } from '../hooks/usePunctuality';
import { useSharedTicket } from '../hooks/useSharedTicket';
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
