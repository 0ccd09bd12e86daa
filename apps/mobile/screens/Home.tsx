import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notices } from '../components/ui/Notices';
import { QuestionDialog } from '../components/ui/QuestionDialog';
import { useIsSheetOpen } from '../context/overlays';
import { useAlerts } from '../hooks/useAlerts';
import { useAutoRefresh } from '../hooks/useAutoRefresh';
import { useGlances } from '../hooks/useGlances';
import { useStoredPunctuality } from '../hooks/usePunctuality';
import { useSharedTicket } from '../hooks/useSharedTicket';
import { SheetHost } from './SheetHost';
import { Tabs } from './Tabs';

/** The two tabs, and everything that can lie over them. */
export function Home(): ReactElement {
  const isCovered = useIsSheetOpen();
  useAutoRefresh();
  useSharedTicket();
  useGlances();
  useAlerts();
  useStoredPunctuality();
  return (
    <>
      <View style={styles.tabs} aria-hidden={isCovered}>
        <Tabs />
      </View>
      <SheetHost />
      <Notices />
      <QuestionDialog />
    </>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
