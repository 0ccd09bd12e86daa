import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontSize, MAX_FONT_SCALE, MAX_HEADLINE_SCALE } from '../../constants/theme';
import { scaledFontSize } from '../../utils/font-scale';

export interface AppTextProps extends TextProps {
  size?: keyof typeof fontSize;
  color?: string;
  bold?: boolean;
  struck?: boolean;
}

const MaxScaleContext = createContext(MAX_FONT_SCALE);

/** For a bar that neither scrolls nor has room for more lines. The text in it grows only a little. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <MaxScaleContext value={MAX_HEADLINE_SCALE}>{children}</MaxScaleContext>;
}

/** As in the system's own type scale, the larger a text is, the less it grows. */
function maxScaleOf(size: number): number {
  const largestBodyText = fontSize.body * MAX_FONT_SCALE;
  return Math.max(MAX_HEADLINE_SCALE, largestBodyText / size);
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
  const maxScaleHere = use(MaxScaleContext);
  const maxScale = maxFontSizeMultiplier ?? Math.min(maxScaleHere, maxScaleOf(fontSize[size]));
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
  // The last three make a browser break lines where a phone does.
  text: { fontVariant: ['tabular-nums'], flexShrink: 0, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
});
