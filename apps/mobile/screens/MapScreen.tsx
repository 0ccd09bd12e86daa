import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JourneyMap } from '../components/map/JourneyMap';
import { HomeSheet, USUAL_SHEET_HEIGHT } from '../components/sheet/HomeSheet';
import { NextTrip } from '../components/trip/NextTrip';
import { useTopInset } from '../components/ui/Notices';
import { openSheet, useIsSheetOpen } from '../context/overlays';
import { useHasPainted } from '../hooks/ui/useHasPainted';
import { useIsForeground } from '../hooks/ui/useIsForeground';
import { useUserLocation } from '../hooks/map/useLocateMe';
import { useNow } from '../hooks/ui/useNow';
import { useShownJourney } from '../hooks/trips/useShownJourney';
import { useStable } from '../hooks/ui/useStable';

export function MapScreen(): ReactElement {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCovered = useIsSheetOpen();
  const isVisible = isFocused && isForeground && !isCovered;
  const hasPainted = useHasPainted();
  const now = useNow(isVisible);
  const shown = useShownJourney(now);
  // Neither map nor sheet shows the note, so typing one leaves both alone.
  const journey = useStable(shown.journey && { ...shown.journey, trip: { ...shown.journey.trip, note: '' } });
  const location = useUserLocation(isVisible);
  const top = useTopInset();
  const [sheetHeight, setSheetHeight] = useState(USUAL_SHEET_HEIGHT);

  return (
    <View style={styles.screen}>
      <JourneyMap
        journey={shown.isRouteRead ? journey : null}
        insets={{ top, bottom: sheetHeight }}
        userLocation={location}
        active={isVisible}
        onOpenAbout={() => openSheet({ kind: 'about' })}
      />
      {hasPainted && (
        <HomeSheet onHeightChange={setSheetHeight}>
          <NextTrip journey={journey} isNext={shown.isNext} now={now} />
        </HomeSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
