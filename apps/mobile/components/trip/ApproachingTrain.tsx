import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../constants/language';
import { colors, radius, space } from '../../constants/theme';
import { showTrain } from '../../context/camera';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Where the train is before the traveller boards. A tap shows it on the map. */
export function ApproachingTrain({ text }: { text: string }): ReactElement {
  const flexBasis = useTextWidth(100);
  return (
    <Touchable testID="approaching-train" style={styles.row} onPress={showTrain}>
      <Icon name="train-outline" size={18} color={colors.secondary} />
      <AppText size="small" style={[styles.text, { flexBasis }]}>
        {text}
      </AppText>
      <AppText size="small" bold>
        {t('trip.progress.showTrain')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
