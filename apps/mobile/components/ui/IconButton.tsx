import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { haptics } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Without a surface of its own, for use inside a pill or a field. */
  bare?: boolean;
}

export function IconButton({ icon, label, onPress, bare }: IconButtonProps): ReactElement {
  const press = (): void => {
    haptics.tap();
    onPress();
  };
  return (
    <Touchable aria-label={label} onPress={press} style={[styles.button, !bare && styles.surface]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  surface: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
});
