import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { CountdownText } from './wording';

export function Countdown({ countdown }: { countdown: CountdownText }): ReactElement {
  const color = countdown.isAlarming ? colors.red : colors.secondary;
  return (
    <View style={styles.countdown}>
      {'icon' in countdown ? (
        <Icon name={countdown.icon} size={32} color={color} />
      ) : (
        <AppText size={countdown.value.length > 4 ? 'heading' : 'title'} bold numberOfLines={1}>
          {countdown.value}
        </AppText>
      )}
      <AppText size="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.caption}>
        {countdown.caption.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minWidth: 72, maxWidth: 92, alignItems: 'center', justifyContent: 'center' },
  caption: { textAlign: 'center' },
});
