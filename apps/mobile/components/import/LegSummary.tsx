import { checkPlan, type TripDraft } from '@tjt/core/journey/draft';
import { berlinDate } from '@tjt/core/time/berlin';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useClock } from '../../context/ServicesContext';
import { typedTrain } from '../form/wording';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';

/** A leg's train, date, times and stations. While a field is wrong, it shows what is typed. */
export function LegSummary({ draft, isOpen }: { draft: TripDraft; isOpen: boolean }): ReactElement {
  const clock = useClock();
  const [today] = useState(() => berlinDate(clock()));
  const plan = checkPlan(draft).value;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText size="large" bold>
          {typedTrain(draft)}
        </AppText>
        <Hint style={styles.date}>{plan ? formatDate(t, plan.boardingDate, today) : draft.date}</Hint>
        <Icon name={isOpen ? 'chevron-up' : 'create-outline'} size={20} color={colors.secondary} />
      </View>
      <Stop time={plan?.plannedDeparture ?? null} name={draft.origin.name} />
      <Stop time={plan?.plannedArrival ?? null} name={draft.destination.name} />
    </View>
  );
}

function Stop({ time, name }: { time: string | null; name: string }): ReactElement {
  return (
    <View style={styles.stop}>
      <AppText bold style={styles.time}>
        {formatTime(parseInstant(time))}
      </AppText>
      <AppText style={styles.name}>{name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
  stop: { flexDirection: 'row', gap: space.sm },
  time: { minWidth: 46 },
  name: { flex: 1 },
});
