import type { Stopover } from '@tjt/core/model/run';
import { arrivalAt, departureAt, type Call } from '@tjt/core/status/call';
import { formatDelay } from '@tjt/core/status/delay';
import { hasLiveData, isExtraStop } from '@tjt/core/status/stopovers';
import { formatTime } from '@tjt/core/time/format';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { CallArrow } from '../trip/CallArrow';
import { CallTime } from '../trip/CallTime';
import { hasPlatform, Platform } from '../trip/Platform';
import { StopRail } from '../trip/StopRail';
import { spokenCall } from '../trip/wording';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';

export interface RunStopProps {
  stop: Stopover;
  rail: ComponentProps<typeof StopRail>;
  isLegEnd: boolean;
  isTravelDay: boolean;
  usualDelay: number | null;
}

function tagOf(stop: Stopover): { text: string; color?: string } | null {
  if (stop.cancelled) return { text: 'Cancelled', color: colors.red };
  if (stop.depCancelled) return { text: 'Ends here', color: colors.red };
  if (stop.arrCancelled) return { text: 'Starts here', color: colors.red };
  return isExtraStop(stop) ? { text: 'Extra stop' } : null;
}

export function RunStop({ stop, rail, isLegEnd, isTravelDay, usualDelay }: RunStopProps): ReactElement {
  const [arrival, departure] = [arrivalAt(stop), departureAt(stop)];
  const servedCall = arrival.cancelled ? departure : arrival;
  const tag = tagOf(stop);
  const facts = [
    usualDelay !== null && `usually ${formatDelay(Math.round(usualDelay))}`,
    isTravelDay && !hasLiveData([stop]) && 'No live data',
  ].filter(Boolean);
  const spoken = [
    tag?.text,
    arrival.expected !== null && spokenCall('Arrives in', arrival),
    departure.expected !== null && spokenCall('Leaves', departure),
    ...facts,
    ...stop.remarks,
  ];

  return (
    <View accessible testID="run-stop" aria-label={spoken.filter(Boolean).join('. ')} style={styles.row}>
      <StopRail {...rail} />
      <View style={styles.body}>
        <View style={styles.main}>
          <View style={styles.place}>
            <AppText bold={isLegEnd} struck={stop.cancelled} color={rail.isOnLeg ? colors.text : colors.secondary}>
              {stop.name}
            </AppText>
            <View style={styles.facts}>
              {tag && <Tag {...tag} />}
              {hasPlatform(servedCall) && <Hint>Pl.</Hint>}
              {hasPlatform(servedCall) && <Platform call={servedCall} />}
              {facts.length > 0 && <Hint>{[hasPlatform(servedCall) ? '· ' : '', facts.join(' · ')].join('')}</Hint>}
            </View>
          </View>
          <View style={styles.times}>
            <StopTime direction="arrival" call={arrival} />
            <StopTime direction="departure" call={departure} />
          </View>
        </View>
        {stop.remarks.map(remark => (
          <AppText key={remark} size="small" color={colors.amber}>
            {remark}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function StopTime({ direction, call }: { direction: 'arrival' | 'departure'; call: Call }): ReactElement | null {
  if (call.expected === null) return null;
  return (
    <View style={styles.time}>
      {Boolean(call.delayMin) && <Hint struck>{formatTime(call.planned)}</Hint>}
      <CallTime call={call} />
      <CallArrow direction={direction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xl },
  body: { flex: 1, gap: 2, paddingVertical: space.md },
  main: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  place: { flexGrow: 1, flexBasis: 120, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  times: { alignItems: 'flex-end', gap: 2 },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
