import { trainName } from '@tjt/core/model/train';
import type { TripState } from '@tjt/core/status/trip-state';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { CallArrow } from './CallArrow';
import { CallTime } from './CallTime';
import { DelayBadge } from './DelayBadge';

/** Train, time and delay: all that a sheet shows when it is pushed down. */
export function TripLine({ state }: { state: TripState }): ReactElement {
  const { journey, status, phase, leadingCall } = state;
  return (
    <View testID="trip-line" style={styles.line}>
      <AppText size="large" bold>
        {trainName(journey.trip)}
      </AppText>
      <View style={styles.call}>
        <CallArrow direction={phase === 'upcoming' ? 'departure' : 'arrival'} />
        <CallTime call={leadingCall} size="large" />
      </View>
      {status === 'cancelled' || status === 'notBoarded' ? (
        <Tag text={t(`trip.status.${status}`)} color={colors.red} />
      ) : (
        <DelayBadge call={leadingCall} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  call: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
