import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: PRESSED_OPACITY },
});
