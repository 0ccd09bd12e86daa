import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';

interface SheetBodyProps {
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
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
