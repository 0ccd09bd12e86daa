import type { TripState } from '@tjt/core/status/trip-state';
import { countdownOf, type CountdownSymbol } from '@tjt/core/wording/countdown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const ICONS: Record<CountdownSymbol, IconName> = {
  cancelled: 'close-circle-outline',
  warning: 'alert-circle-outline',
  arrived: 'checkmark-circle-outline',
  past: 'time-outline',
  departed: 'train-outline',
  today: 'today-outline',
};

export function Countdown({ state }: { state: TripState }): ReactElement {
  const countdown = countdownOf(t, state);
  const isAlarming = 'symbol' in countdown && (countdown.symbol === 'cancelled' || countdown.symbol === 'warning');
  const color = isAlarming ? colors.red : colors.secondary;
  return (
    <View style={styles.countdown}>
      {'symbol' in countdown ? (
        <Icon name={ICONS[countdown.symbol]} size={32} color={color} />
      ) : (
        <AppText size="title" bold numberOfLines={1}>
          {countdown.value}
        </AppText>
      )}
      <AppText size="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.caption}>
        {countdown.caption.join('\n').toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minWidth: 72, maxWidth: 96, alignItems: 'center', justifyContent: 'center' },
  caption: { textAlign: 'center' },
});
