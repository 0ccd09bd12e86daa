import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Touchable } from './Touchable';

interface OptionProps {
  caption: string;
  text: string;
  isChosen: boolean;
  /** Cuts a long text short, where a change of height would move what is below. */
  numberOfLines?: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One of a few choices that need two lines to tell apart. */
export function Option({ caption, text, isChosen, numberOfLines, onPress, style }: OptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${caption}: ${text}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen, style]}
    >
      <Hint>{caption}</Hint>
      <AppText bold={isChosen} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.text },
});
