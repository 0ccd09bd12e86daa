import { checkPlan, type TripDraft } from '@tjt/core/journey/draft';
import { berlinDate } from '@tjt/core/time/berlin';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useClock } from '../../context/ServicesContext';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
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
        <View style={styles.train}>
          <AppText size="large" bold>
            {typedTrain(draft)}
          </AppText>
          <Hint>{plan ? formatDate(t, plan.boardingDate, today) : draft.date}</Hint>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'create-outline'} size={20} color={colors.secondary} />
      </View>
      <Stop time={plan?.plannedDeparture ?? null} name={draft.origin.name} />
      <Stop time={plan?.plannedArrival ?? null} name={draft.destination.name} />
    </View>
  );
}

function Stop({ time, name }: { time: string | null; name: string }): ReactElement {
  const flexBasis = useTextWidth(120);
  return (
    <View style={styles.stop}>
      <AppText bold style={styles.time}>
        {formatTime(parseInstant(time))}
      </AppText>
      <AppText style={[styles.name, { flexBasis }]}>{name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  train: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stop: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  time: { minWidth: 46 },
  name: { flexGrow: 1, flexShrink: 1 },
});
