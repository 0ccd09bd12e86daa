import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { BarText } from '../ui/AppText';

/** Tells the sheet how much height its body needs: 0 until it is measured, and null once it is gone. */
export const BodyHeightContext = createContext<(height: number | null) => void>(() => {});

interface SheetBodyProps {
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const reportHeight = use(BodyHeightContext);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    reportHeight(contentHeight === 0 ? 0 : contentHeight + footerHeight);
    return () => reportHeight(null);
  }, [contentHeight, footerHeight, reportHeight]);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // It only grows, so that a form does not bounce as its errors and suggestions come and go.
        onContentSizeChange={(_width, height) => setContentHeight(tallest => Math.max(tallest, height))}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footer} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <BarText>{footer}</BarText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
