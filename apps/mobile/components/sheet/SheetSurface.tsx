import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const SHEET_SPRING = { damping: 55, stiffness: 520, mass: 1, overshootClamping: true };
export const GRABBER_HEIGHT = space.xl;

/** On a tablet or in a wide browser window a sheet keeps a phone's proportions. */
const MAX_SHEET_WIDTH = 560;

export function sheetMargin(windowWidth: number, least: number): number {
  return Math.max(least, (windowWidth - MAX_SHEET_WIDTH) / 2);
}

export function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.surface]} />;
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
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    pointerEvents: 'none',
  },
  grabberArea: { height: GRABBER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 40, height: 5, borderRadius: radius.round, backgroundColor: colors.strongHairline },
});
