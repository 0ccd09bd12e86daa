import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, fontSize, MAX_HEADLINE_SCALE, space } from '../../constants/theme';
import { useFontScale } from '../../utils/font-scale';
import { BarText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Room for one line at the user's text size. */
export function useSummaryHeight(): number {
  return Math.ceil(2 * space.lg + fontSize.section * Math.min(useFontScale(), MAX_HEADLINE_SCALE));
}

interface SheetSummaryProps {
  /** 0 while the sheet is pushed down, and 1 at its next height. */
  animatedIndex: SharedValue<number>;
  onPress(): void;
  children: ReactNode;
}

/** The line that covers a pushed-down sheet's content. It fades as the sheet is pulled up. */
export function SheetSummary({ animatedIndex, onPress, children }: SheetSummaryProps): ReactElement {
  const height = useSummaryHeight();
  const fading = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.max(0, 1 - 3 * animatedIndex.get())) }));
  return (
    <Animated.View style={[styles.cover, fading]}>
      <Touchable testID="sheet-summary" onPress={onPress} style={[styles.line, { height }]}>
        <BarText>{children}</BarText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // It leaves the sheet's hairline border in view.
  cover: { position: 'absolute', top: 0, bottom: 0, left: 1, right: 1, backgroundColor: colors.sheet },
  line: { justifyContent: 'center', paddingHorizontal: space.xl - 1 },
});
