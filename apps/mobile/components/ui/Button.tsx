import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { background: colors.text, text: colors.inverse },
  secondary: { background: colors.field, text: colors.text },
  destructive: { background: colors.red, text: colors.inverse },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof LOOKS;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', isBusy = false, style }: ButtonProps): ReactElement {
  const look = LOOKS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: look.background }, style]}
    >
      {isBusy && <ActivityIndicator color={look.text} />}
      <AppText bold color={look.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
