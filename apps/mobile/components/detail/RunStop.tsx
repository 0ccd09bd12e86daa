import type { Stopover } from '@tjt/core/model/run';
import type { Call } from '@tjt/core/status/call';
import { formatDelay } from '@tjt/core/status/delay';
import { isExtraStop } from '@tjt/core/status/stopovers';
import type { ExpectedStop } from '@tjt/core/status/timeline';
import { formatTime } from '@tjt/core/time/format';
import { spokenCall } from '@tjt/core/wording/call';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { CallArrow } from '../trip/CallArrow';
import { CallTime } from '../trip/CallTime';
import { hasPlatform, Platform } from '../trip/Platform';
import { StopRail } from '../trip/StopRail';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';

export interface RunStopProps {
  stop: ExpectedStop;
  rail: ComponentProps<typeof StopRail>;
  isLegEnd: boolean;
  isPassed: boolean;
  /** Without those that stand under the board. */
  remarks: string[];
  usualDelay: number | null;
}

function tagOf(stop: Stopover): { text: string; color?: string } | null {
  if (stop.cancelled) return { text: t('trip.status.cancelled'), color: colors.red };
  if (stop.depCancelled) return { text: t('trip.stops.endsHere'), color: colors.red };
  if (stop.arrCancelled) return { text: t('trip.stops.startsHere'), color: colors.red };
  return isExtraStop(stop) ? { text: t('trip.stops.extra') } : null;
}

export function RunStop({ stop, rail, isLegEnd, isPassed, remarks, usualDelay }: RunStopProps): ReactElement {
  const { stopover, arrival, departure } = stop;
  const flexBasis = useTextWidth(120);
  const served = [arrival, departure].filter(call => call.expected !== null && hasPlatform(call));
  const platforms = stopover.arrPlatform ? served : served.slice(-1);
  const tag = tagOf(stopover);
  const facts = [
    !stopover.canBoard && stopover.plannedDep !== null && t('trip.stops.noBoarding'),
    !stopover.canAlight && stopover.plannedArr !== null && t('trip.stops.noAlighting'),
    usualDelay !== null && t('trip.stops.usually', { delay: formatDelay(Math.round(usualDelay)) }),
  ].filter(Boolean);
  const spoken = [
    rail.train && t(rail.train.isStanding ? 'trip.stops.trainIsHere' : 'trip.stops.trainIsComing'),
    tag?.text,
    arrival.expected !== null && spokenCall(t, 'arrival', arrival),
    departure.expected !== null && spokenCall(t, 'departure', departure),
    ...facts,
    ...remarks,
  ];

  return (
    <View accessible testID="run-stop" aria-label={spoken.filter(Boolean).join('. ')} style={styles.row}>
      <StopRail {...rail} />
      <View style={styles.body}>
        <View style={styles.main}>
          <View style={[styles.place, { flexBasis }]}>
            <AppText
              bold={isLegEnd}
              struck={stopover.cancelled}
              color={rail.isOnLeg && !isPassed ? colors.text : colors.secondary}
            >
              {stopover.name}
            </AppText>
            <View style={styles.facts}>
              {tag && <Tag {...tag} />}
              {platforms.map(call => (
                <View key={call === arrival ? 'arrival' : 'departure'} style={styles.time}>
                  {platforms.length > 1 && <CallArrow direction={call === arrival ? 'arrival' : 'departure'} />}
                  <Hint>{t('trip.platform.short')}</Hint>
                  <Platform call={call} />
                </View>
              ))}
              {facts.length > 0 && <Hint>{[platforms.length > 0 ? '· ' : '', facts.join(' · ')].join('')}</Hint>}
            </View>
          </View>
          <View style={styles.times}>
            <StopTime direction="arrival" call={arrival} isPassed={isPassed} />
            <StopTime direction="departure" call={departure} isPassed={isPassed} />
          </View>
        </View>
        {remarks.map(remark => (
          <AppText key={remark} size="small" color={colors.amber}>
            {remark}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface StopTimeProps {
  direction: 'arrival' | 'departure';
  call: Call;
  isPassed: boolean;
}

function StopTime({ direction, call, isPassed }: StopTimeProps): ReactElement | null {
  if (call.expected === null) return null;
  return (
    <View style={styles.time}>
      {Boolean(call.delayMin) && <Hint struck>{formatTime(call.planned)}</Hint>}
      <CallTime call={call} {...(isPassed && { color: colors.secondary })} />
      <CallArrow direction={direction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xl },
  body: { flex: 1, gap: 2, paddingVertical: space.md },
  main: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  place: { flexGrow: 1, flexShrink: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  times: { alignItems: 'flex-end', gap: 2 },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
