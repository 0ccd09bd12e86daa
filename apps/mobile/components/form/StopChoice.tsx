import { arrivalOf, departureOf } from '@tjt/core/journey/leg';
import type { LegEnd, StopPicks } from '@tjt/core/journey/stop-picks';
import { berlinDate } from '@tjt/core/time/berlin';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { railAt, StopRail } from '../trip/StopRail';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Touchable } from '../ui/Touchable';

interface StopChoiceProps {
  picks: StopPicks;
  index: number;
  /** The end that a tap would choose. The row shows the time that would then be saved. */
  end: LegEnd;
  showsDate: boolean;
  onPress(): void;
}

export function StopChoice({ picks, index, end, showsDate, onPress }: StopChoiceProps): ReactElement {
  const { run, from, to } = picks;
  const flexBasis = useTextWidth(120);
  const stop = run.stopovers[index];
  const isPicked = index === from || index === to;
  const isBeforeOrigin = end === 'to' && from !== null && index < from;
  const showsArrival = end === 'to' && index > (from ?? 0);
  const time = parseInstant(
    showsArrival ? (arrivalOf(stop) ?? departureOf(stop)) : (departureOf(stop) ?? arrivalOf(stop))
  );
  const color = isBeforeOrigin ? colors.secondary : colors.text;

  return (
    <Touchable testID="stop-choice" aria-selected={isPicked} onPress={onPress} style={styles.row}>
      <StopRail {...railAt(index, run.stopovers.length, from, to)} isFilled={isPicked} />
      <View style={styles.body}>
        <View style={[styles.name, { flexBasis }]}>
          <AppText bold={isPicked} color={color}>
            {stop.name}
          </AppText>
          {!stop.canBoard && index < run.stopovers.length - 1 && (
            <Hint size="caption">{t('trip.stops.noBoarding')}</Hint>
          )}
          {!stop.canAlight && index > 0 && <Hint size="caption">{t('trip.stops.noAlighting')}</Hint>}
        </View>
        <View style={styles.time}>
          <AppText bold={isPicked} color={color}>
            {formatTime(time)}
          </AppText>
          {showsDate && time !== null && <Hint size="caption">{formatDate(t, berlinDate(time), run.serviceDate)}</Hint>}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingVertical: space.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  time: { alignItems: 'flex-end' },
});
