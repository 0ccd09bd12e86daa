import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { JourneySummary } from '@tjt/core/status/summary';
import { expectedTimeline } from '@tjt/core/status/timeline';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { railAt } from '../trip/StopRail';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { RunStop, type RunStopProps } from './RunStop';

interface RunListProps {
  summary: JourneySummary;
  now: number;
  /** The average delay in minutes, by EVA number. */
  usualDelays: Record<string, number>;
  header: ReactElement;
  footer: ReactElement;
  /** For a field in the footer, when the keyboard makes the list shorter. */
  keepsEndInView: boolean;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** Every stop of the run. It is the sheet's one scrolling view, so the rest of the detail is its header and footer. */
export function RunList(props: RunListProps): ReactElement {
  const { summary, now, usualDelays, header, footer, keepsEndInView, isRefreshing, onRefresh } = props;
  const { stopovers, leg, isTravelDay } = summary;
  const list = useRef<FlashListRef<RunStopProps>>(null);
  const reached = new Set(expectedTimeline(stopovers).flatMap(({ index, arr }) => (arr <= now ? [index] : [])));

  const rows = stopovers.map((stop, index) => ({
    stop,
    rail: { ...railAt(index, stopovers.length, leg?.from ?? null, leg?.to ?? null), isFilled: reached.has(index) },
    isLegEnd: index === leg?.from || index === leg?.to,
    isTravelDay,
    usualDelay: usualDelays[stop.eva] ?? null,
  }));

  return (
    <View style={styles.list} onLayout={() => keepsEndInView && list.current?.scrollToEnd()}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item }) => <RunStop {...item} />}
        // A run has a few dozen stops at most, and a screen reader should find them all.
        drawDistance={4000}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.text} />}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.heading}>
              <AppText role="heading" size="section" bold>
                Stops
              </AppText>
              {rows.length === 0 && <Hint>The stops are listed here once the run is known.</Hint>}
            </View>
          </>
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: {
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  footer: { paddingTop: space.lg },
});
