import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontSize, MAX_FONT_SCALE } from '../../constants/theme';
import { scaledFontSize } from '../../utils/font-scale';

export interface AppTextProps extends TextProps {
  size?: keyof typeof fontSize;
  color?: string;
  bold?: boolean;
  struck?: boolean;
}

export function AppText({
  size = 'body',
  color = colors.text,
  bold,
  struck,
  maxFontSizeMultiplier,
  style,
  ...rest
}: AppTextProps): ReactElement {
  // As in the system's own type scale, headlines grow less than body text.
  const maxScale = maxFontSizeMultiplier ?? (fontSize[size] >= fontSize.heading ? 1.3 : MAX_FONT_SCALE);
  const look = { fontSize: scaledFontSize(fontSize[size], maxScale), color };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, look, bold && styles.bold, struck && styles.struck, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
});
