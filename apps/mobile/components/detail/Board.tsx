import type { Call } from '@tjt/core/status/call';
import type { JourneySummary } from '@tjt/core/status/summary';
import { formatMoment, formatTime } from '@tjt/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { CallArrow } from '../trip/CallArrow';
import { CallTime } from '../trip/CallTime';
import { DelayBadge } from '../trip/DelayBadge';
import { Platform } from '../trip/Platform';
import { spokenCall } from '../trip/wording';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';

/** The expected arrival and its platform; until the train has left, the departure too. */
export function Board({ summary, now }: { summary: JourneySummary; now: number }): ReactElement {
  const { departure, arrival, phase, disruption, hasLiveData } = summary;
  const showsDeparture = phase === 'upcoming' || departure.cancelled || !summary.isTravelDay;
  return (
    <View style={styles.board}>
      {disruption && (
        <AppText role="alert" size="large" bold color={colors.red}>
          {disruption}
        </AppText>
      )}
      {showsDeparture && <BoardCall direction="departure" call={departure} isLive={hasLiveData} />}
      <BoardCall direction="arrival" call={arrival} isLive={hasLiveData} />
      {!showsDeparture && <Hint>{departedText(departure, now)}</Hint>}
    </View>
  );
}

/** Without a live time, nobody knows that the train has left. */
function departedText({ station, expected, delayMin, platform }: Call, now: number): string {
  const time = expected === null ? '' : ` ${formatMoment(t, expected, now)}`;
  const verb = delayMin === null ? 'Was due to leave' : 'Left';
  return `${verb} ${station}${time}${platform === null ? '' : `, platform ${platform}`}`;
}

interface BoardCallProps {
  direction: 'departure' | 'arrival';
  call: Call;
  /** Whether the train has live data at all. If not, the status line says so for both calls. */
  isLive: boolean;
}

function BoardCall({ direction, call, isLive }: BoardCallProps): ReactElement {
  const isArrival = direction === 'arrival';
  return (
    <View
      accessible
      testID={isArrival ? 'board' : 'board-departure'}
      aria-label={spokenCall(isArrival ? 'Arrival in' : 'Departure from', call)}
    >
      <View style={styles.line}>
        <CallArrow direction={direction} />
        <AppText bold style={styles.station}>
          {call.station}
        </AppText>
        <Hint>Platform</Hint>
      </View>
      <View style={styles.line}>
        <View style={styles.times}>
          <CallTime call={call} size="board" bold />
          {Boolean(call.delayMin) && (
            <Hint size="large" struck>
              {formatTime(call.planned)}
            </Hint>
          )}
          <DelayBadge delayMin={call.delayMin} />
          {isLive && call.delayMin === null && !call.cancelled && <Hint>No live data</Hint>}
        </View>
        <View style={styles.platform}>
          <Platform call={call} size="title" bold struck={call.cancelled && call.platform !== null} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  station: { flex: 1 },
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
