import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MOVING } from '../../constants/platform-styles';
import { colors, radius, space } from '../../constants/theme';

/** The props that every sheet gives the library. Its own label would hide the content from screen readers. */
export const SHEET_BEHAVIOUR = {
  enableDynamicSizing: false,
  // Otherwise the library changes the content's padding, and so lays it out again, in every frame of a move.
  detached: true,
  animationConfigs: { damping: 55, stiffness: 520, mass: 1, overshootClamping: true },
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

export const GRABBER_HEIGHT = space.xl;

/** On a tablet or in a wide browser window a sheet keeps a phone's proportions. */
const MAX_SHEET_WIDTH = 560;

export function sheetStyle(windowWidth: number, leastMargin: number): ViewStyle {
  const marginHorizontal = Math.max(leastMargin, (windowWidth - MAX_SHEET_WIDTH) / 2);
  return { marginHorizontal, ...MOVING };
}

export function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.surface]} />;
}

/** For a sheet with gaps at its sides. The map fades out there, so that no stray piece of the route shows. */
export function FloatingSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.surface, styles.floating]} />;
}

export function Grabber(): ReactElement {
  return (
    <View style={styles.grabberArea}>
      <View style={styles.grabber} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    // A sheet that changes its height would otherwise show a gap under it on the way.
    height: '200%',
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    pointerEvents: 'none',
  },
  floating: { boxShadow: `0 36px 12px 22px ${colors.map}` },
  grabberArea: { height: GRABBER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 40, height: 5, borderRadius: radius.round, backgroundColor: colors.strongHairline },
});
