import type { Change } from '@tjt/core/changes/change';
import { changeDetails, changeHeading, changeText, isWorrying } from '@tjt/core/wording/change';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, delayColors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';

/** A change between two trains: how it stands, and why. */
export function ChangeLine({ change }: { change: Change }): ReactElement {
  const color = change.level === 'unknown' ? colors.text : delayColors[change.level];
  const details = changeDetails(t, change);
  return (
    <View accessible testID="change" aria-label={changeText(t, change)} style={styles.line}>
      <Icon name={isWorrying(change) ? 'warning-outline' : 'swap-horizontal'} size={18} color={color} />
      <View style={styles.texts}>
        <AppText size="small" bold color={color}>
          {changeHeading(t, change)}
        </AppText>
        {details.map(detail => (
          <Hint key={detail} style={styles.details}>
            {detail}
          </Hint>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  details: { flexShrink: 1 },
});
