import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';

const WEB_LOOK = { activeThumbColor: colors.text };

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose text can be tapped too. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.texts}>
        <AppText bold>{label}</AppText>
        <Hint>{hint}</Hint>
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.strongHairline, true: colors.green }}
        thumbColor={colors.text}
        ios_backgroundColor={colors.strongHairline}
        {...WEB_LOOK}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  texts: { flex: 1, gap: space.xs },
});
