import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontSize } from '../../constants/theme';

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
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      // As in the system's own type scale, headlines grow less than body text.
      maxFontSizeMultiplier={fontSize[size] >= fontSize.heading ? 1.3 : 2}
      style={[styles.text, { fontSize: fontSize[size], color }, bold && styles.bold, struck && styles.struck, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
});
