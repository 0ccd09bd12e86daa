import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
}

/** One of a few quick choices. */
export function Chip({ label, isChosen, onPress }: ChipProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={[styles.chip, isChosen && styles.chosen]}>
      <AppText size="small" bold={isChosen} color={isChosen ? colors.inverse : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.text, backgroundColor: colors.text },
});
