import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TripState } from '@tjt/core/status/trip-state';
import { useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useStableParts } from '../../hooks/ui/useStable';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { runRows } from './run-rows';
import { RunStop, type RunStopProps } from './RunStop';

/** More stops than this before the origin fold into one row, so that the list opens at the traveller's leg. */
const MOST_UNFOLDED = 3;

interface RunListProps {
  state: TripState;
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
  const { state, usualDelays, header, footer, keepsEndInView, isRefreshing, onRefresh } = props;
  const list = useRef<FlashListRef<RunStopProps>>(null);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const earlier = state.leg?.from ?? 0;
  const folded = earlier > MOST_UNFOLDED && !isUnfolded ? earlier : 0;
  // Most readings and minutes change few rows, and the others are then not rendered again.
  const rows = useStableParts(runRows(state, usualDelays).slice(folded));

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
                {t('trip.stops.heading')}
              </AppText>
              {rows.length === 0 && <Hint>{t('trip.stops.unknown')}</Hint>}
              {folded > 0 && (
                <Touchable style={styles.fold} onPress={() => setIsUnfolded(true)}>
                  <Icon name="chevron-down" size={14} color={colors.secondary} />
                  <Hint>{t('trip.stops.earlier', { count: folded })}</Hint>
                </Touchable>
              )}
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
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  footer: { paddingTop: space.lg },
});
