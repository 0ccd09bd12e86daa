import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon } from '../ui/Icon';

/** Up and away for a departure, down for an arrival. */
export function CallArrow({ direction }: { direction: 'departure' | 'arrival' }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: direction === 'departure' ? '-45deg' : '45deg' }] }}>
      <Icon name="arrow-forward" size={14} color={colors.secondary} />
    </View>
  );
}
