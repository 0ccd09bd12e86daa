import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';

export type RailLook = 'none' | 'dim' | 'bright';

interface StopRailProps {
  above: RailLook;
  below: RailLook;
  isOnLeg: boolean;
  isFilled: boolean;
  /** The train stands at this stop, or is on its way to it. */
  train?: { isStanding: boolean; color: string };
}

const LINE_COLORS: Record<RailLook, string> = { none: 'transparent', dim: colors.strongHairline, bright: colors.text };
const MARKER_SIZE = 12;
const STOP_TOP = 16;
const TRAIN_SIZE = MARKER_SIZE + 4;

/** Where the rail runs past the stop at `index`, of `count`, and whether the leg `from`–`to` is on it. */
export function railAt(
  index: number,
  count: number,
  from: number | null,
  to: number | null
): Omit<StopRailProps, 'isFilled'> {
  const lookAfter = (stop: number): RailLook => {
    if (stop < 0 || stop >= count - 1) return 'none';
    return from !== null && to !== null && stop >= from && stop < to ? 'bright' : 'dim';
  };
  const [above, below] = [lookAfter(index - 1), lookAfter(index)];
  return { above, below, isOnLeg: above === 'bright' || below === 'bright' || index === from || index === to };
}

/** A stop's piece of the line down the left of a list of stops. */
export function StopRail({ above, below, isOnLeg, isFilled, train }: StopRailProps): ReactElement {
  const color = isOnLeg ? colors.text : colors.grey;
  return (
    <View style={styles.rail}>
      <View style={[styles.line, styles.above, { backgroundColor: LINE_COLORS[above] }]} />
      <View style={[styles.marker, { borderColor: color }, isFilled && { backgroundColor: color }]} />
      <View style={[styles.line, styles.below, { backgroundColor: LINE_COLORS[below] }]} />
      {train && (
        <View
          testID="train-mark"
          style={[
            styles.train,
            { backgroundColor: train.color, top: train.isStanding ? STOP_TOP - 2 : -TRAIN_SIZE / 2 },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: MARKER_SIZE, alignItems: 'center', alignSelf: 'stretch' },
  line: { width: 2 },
  above: { height: STOP_TOP },
  below: { flex: 1 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.round, borderWidth: 2 },
  train: {
    position: 'absolute',
    width: TRAIN_SIZE,
    height: TRAIN_SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
