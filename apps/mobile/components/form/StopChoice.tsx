import type { StopPicks } from '@tjt/core/journey/stop-picks';
import { arrivalOf, departureOf } from '@tjt/core/journey/leg';
import { berlinDate } from '@tjt/core/time/berlin';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { railAt, StopRail } from '../trip/StopRail';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Touchable } from '../ui/Touchable';

interface StopChoiceProps {
  picks: StopPicks;
  index: number;
  boardingDate: string;
  onPress(): void;
}

export function StopChoice({ picks, index, boardingDate, onPress }: StopChoiceProps): ReactElement {
  const { run, from, to } = picks;
  const stop = run.stopovers[index];
  const isPicked = index === from || index === to;
  const isAfterOrigin = from !== null && index > from;
  const time = parseInstant(
    isAfterOrigin ? (arrivalOf(stop) ?? departureOf(stop)) : (departureOf(stop) ?? arrivalOf(stop))
  );
  const date = time === null ? boardingDate : berlinDate(time);
  const color = from !== null && index < from ? colors.secondary : colors.text;

  return (
    <Touchable testID="stop-choice" aria-selected={isPicked} onPress={onPress} style={styles.row}>
      <StopRail {...railAt(index, run.stopovers.length, from, to)} isFilled={isPicked} />
      <AppText bold={isPicked} color={color} style={styles.name}>
        {stop.name}
      </AppText>
      <View style={styles.time}>
        <AppText bold={isPicked} color={color}>
          {formatTime(time)}
        </AppText>
        {date !== boardingDate && <Hint size="caption">{formatDate(t, date, boardingDate)}</Hint>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  name: { flex: 1, paddingVertical: space.md },
  time: { alignItems: 'flex-end', paddingTop: space.md },
});
