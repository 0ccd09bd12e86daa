import { legNames } from '@tjt/core/journey/leg-names';
import type { Call } from '@tjt/core/status/call';
import type { TripState } from '@tjt/core/status/trip-state';
import { callDay, disruptionText } from '@tjt/core/wording/call';
import { outcomeText, trainAndDate } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';
import { CallArrow } from './CallArrow';
import { CallTime } from './CallTime';
import { Countdown } from './Countdown';
import { DelayBadge } from './DelayBadge';
import { hasPlatform, Platform } from './Platform';

/** A countdown on the left; train, date, "A to B" and the two times on the right. */
export function TripCard({ state }: { state: TripState }): ReactElement {
  const { journey, phase, departure, arrival } = state;
  const { trip } = journey;
  const [origin, destination] = legNames(trip);
  const flexBasis = useTextWidth(140);
  const warning = disruptionText(t, state.disruptions);
  const outcome = outcomeText(t, state);
  return (
    <View style={styles.card}>
      <Countdown state={state} />
      <View style={[styles.facts, { flexBasis }]}>
        <View style={styles.line}>
          <Hint style={styles.train}>{trainAndDate(t, trip, state.now)}</Hint>
          <DelayBadge call={state.leadingCall} />
        </View>
        <AppText size="large" bold>
          {origin}{' '}
          <AppText size="large" style={styles.to}>
            {t('trip.to')}
          </AppText>{' '}
          {destination}
        </AppText>
        <View style={styles.times}>
          <End direction="departure" call={departure} date={trip.boardingDate} showsPlatform={phase === 'upcoming'} />
          <End
            direction="arrival"
            call={arrival}
            date={trip.boardingDate}
            showsPlatform={phase !== 'over' || state.showsLiveData}
          />
          {journey.demo && <Tag text={t('common.demoData')} />}
        </View>
        {warning !== '' && (
          <AppText size="small" bold color={colors.red}>
            {warning}
          </AppText>
        )}
        {outcome && <Hint>{outcome}</Hint>}
      </View>
    </View>
  );
}

interface EndProps {
  direction: 'departure' | 'arrival';
  call: Call;
  /** The date on the card. A call on another shows its own. */
  date: string;
  showsPlatform: boolean;
}

function End({ direction, call, date, showsPlatform }: EndProps): ReactElement {
  const day = callDay(t, call, date);
  return (
    <View style={styles.end}>
      <CallArrow direction={direction} />
      <CallTime call={call} size="small" />
      {day && <Hint>{day}</Hint>}
      {showsPlatform && hasPlatform(call) && (
        <>
          <Hint>{t('trip.platform.short')}</Hint>
          <Platform call={call} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  facts: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  train: { flexShrink: 1 },
  to: { fontWeight: '400' },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  end: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: space.xs },
});
