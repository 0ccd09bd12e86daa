import type { Call } from '@tjt/core/status/call';
import { minutesBetween } from '@tjt/core/status/delay';
import type { TripState } from '@tjt/core/status/trip-state';
import { formatDuration, formatTime } from '@tjt/core/time/format';
import { callDay, disruptionText, spokenCall } from '@tjt/core/wording/call';
import { departedText, outcomeText } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useWhereabouts } from '../../hooks/trips/useWhereabouts';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { CallArrow } from '../trip/CallArrow';
import { CallTime } from '../trip/CallTime';
import { DelayBadge } from '../trip/DelayBadge';
import { Platform } from '../trip/Platform';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';

/** The expected arrival and its platform; until the train has left, the departure too. */
export function Board({ state }: { state: TripState }): ReactElement {
  const { journey, departure, arrival } = state;
  const date = journey.trip.boardingDate;
  const warning = disruptionText(t, state.disruptions);
  const outcome = outcomeText(t, state);
  const showsDeparture = state.phase === 'upcoming' || !state.isRideable || !state.showsLiveData;
  const length = lengthText(state, useWhereabouts(state)?.legKm);
  return (
    <View style={styles.board}>
      {warning !== '' && (
        <AppText role="alert" size="large" bold color={colors.red}>
          {warning}
        </AppText>
      )}
      {showsDeparture && <BoardTime direction="departure" call={departure} date={date} />}
      <BoardTime direction="arrival" call={arrival} date={date} />
      <View style={styles.facts}>
        {outcome && <AppText testID="outcome">{outcome}</AppText>}
        {!showsDeparture && departure.expected !== null && <Hint>{departedText(t, state)}</Hint>}
        {length !== '' && <Hint>{length}</Hint>}
      </View>
    </View>
  );
}

/** "4 h 19 min · 545 km" */
function lengthText({ departure, arrival }: TripState, km: number | undefined): string {
  const [from, to] = [departure.expected, arrival.cancelled ? null : arrival.expected];
  const parts = [
    from !== null && to !== null && formatDuration(t, minutesBetween(from, to)),
    km !== undefined && t('trip.progress.distance', { km }),
  ];
  return parts.filter(Boolean).join(' · ');
}

interface BoardTimeProps {
  direction: 'departure' | 'arrival';
  call: Call;
  /** The trip's date. A call on another shows its own. */
  date: string;
}

function BoardTime({ direction, call, date }: BoardTimeProps): ReactElement {
  const day = callDay(t, call, date);
  const flexBasis = useTextWidth(110);
  return (
    <View
      accessible
      testID={direction === 'arrival' ? 'board' : 'board-departure'}
      aria-label={[spokenCall(t, direction, call), day].filter(Boolean).join(', ')}
    >
      <View style={[styles.line, styles.labels]}>
        <CallArrow direction={direction} />
        <AppText bold style={[styles.station, { flexBasis }]}>
          {call.station}
        </AppText>
        <Hint>{t('trip.platform.label')}</Hint>
      </View>
      <View style={styles.line}>
        <View style={styles.times}>
          <CallTime call={call} size="board" bold />
          {Boolean(call.delayMin) && (
            <Hint size="large" struck>
              {formatTime(call.planned)}
            </Hint>
          )}
          <DelayBadge call={call} />
          {day && <Hint>{day}</Hint>}
        </View>
        <View style={styles.platform}>
          <Platform call={call} size="title" bold struck={call.cancelled && call.platform !== null} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.sm },
  facts: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  labels: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  station: { flexGrow: 1 },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  platform: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
});
