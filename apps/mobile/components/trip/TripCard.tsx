import { legNames } from '@tjt/core/journey/leg-names';
import type { Journey } from '@tjt/core/model/journey';
import type { Call } from '@tjt/core/status/call';
import type { JourneySummary } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';
import { CallArrow } from './CallArrow';
import { CallTime } from './CallTime';
import { Countdown } from './Countdown';
import { DelayBadge } from './DelayBadge';
import { hasPlatform, Platform } from './Platform';
import { countdownOf, leadingCall, trainAndDate } from './wording';

interface TripCardProps {
  journey: Journey;
  summary: JourneySummary;
  now: number;
}

/** A countdown on the left; train, date, "A to B" and the two times on the right. */
export function TripCard({ journey, summary, now }: TripCardProps): ReactElement {
  const { trip } = journey;
  const [origin, destination] = legNames(trip);
  return (
    <View style={styles.card}>
      <Countdown countdown={countdownOf(trip, summary, now)} />
      <View style={styles.facts}>
        <View style={styles.line}>
          <Hint style={styles.train}>{trainAndDate(trip, now)}</Hint>
          <DelayBadge delayMin={leadingCall(summary).delayMin} />
        </View>
        <AppText size="large" bold>
          {origin}{' '}
          <AppText size="large" style={styles.to}>
            to
          </AppText>{' '}
          {destination}
        </AppText>
        <View style={styles.times}>
          <End direction="departure" call={summary.departure} showsPlatform={summary.phase === 'upcoming'} />
          <End
            direction="arrival"
            call={summary.arrival}
            showsPlatform={summary.phase !== 'over' || summary.isTravelDay}
          />
          {journey.demo && <Tag text="Demo data" />}
        </View>
        {summary.disruption && (
          <AppText size="small" bold color={colors.red}>
            {summary.disruption}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface EndProps {
  direction: 'departure' | 'arrival';
  call: Call;
  showsPlatform: boolean;
}

function End({ direction, call, showsPlatform }: EndProps): ReactElement {
  return (
    <View style={styles.end}>
      <CallArrow direction={direction} />
      <CallTime call={call} size="small" />
      {showsPlatform && hasPlatform(call) && (
        <>
          <Hint>Pl.</Hint>
          <Platform call={call} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, gap: space.xs },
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
