import type { ReactElement, ReactNode } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { mapColors } from './look';

// What markers are made of. Their styles must mean the same in CSS, since the preview hands them to the browser.

export interface ShapeProps {
  style: ViewStyle;
  testID?: string;
  children?: ReactNode;
}

export function Shape(props: ShapeProps): ReactElement {
  return <View {...props} />;
}

export interface TextRowProps {
  style: TextStyle & { lineHeight: number };
  children: string;
}

/**
 * The layout has applied the user's text size. Android's shrinking to fit would take the type down to 4 dp, since it
 * rounds the line height up past the box.
 */
export function TextRow({ style, children }: TextRowProps): ReactElement {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[ROW, style]}>
      {children}
    </Text>
  );
}

const ROW: TextStyle = { includeFontPadding: false, textShadowColor: mapColors.land, textShadowRadius: 3 };
