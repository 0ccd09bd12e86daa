import { callsOnOtherDate, isRestricted, pickStop, type LegEnd, type StopPicks } from '@tjt/core/journey/stop-picks';
import { listedRuns, shownPicks, withPicks } from '@tjt/core/journey/trip-form';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { confirm } from '../../context/overlays';
import { useClock } from '../../context/ServicesContext';
import type { FormRow } from '../../hooks/adding/useTripForms';
import { haptics } from '../../utils/haptics';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { AppText, BarText } from '../ui/AppText';
import { Option } from '../ui/Option';
import { Tag } from '../ui/Tag';
import { RunChoice } from './RunChoice';
import { StopChoice } from './StopChoice';

function acceptsRestriction(end: LegEnd, station: string): Promise<boolean> {
  return confirm({
    title: t(end === 'from' ? 'trip.stops.noBoarding' : 'trip.stops.noAlighting'),
    message: t(`form.restricted.${end}`, { station }),
    confirmLabel: t('form.chooseAnyway'),
    cancelLabel: t('form.chooseAnother'),
  });
}

/** The stops of a run in running order. A tap fills the origin or the destination, whichever is being chosen. */
export function StopPicker({ row: { form, lookup, update, reject } }: { row: FormRow }): ReactElement | null {
  const clock = useClock();
  const [openedAt] = useState(clock);
  const [chosenEnd, setChosenEnd] = useState<LegEnd | null>(null);
  const flexBasis = useTextWidth(150);
  const runs = listedRuns(form, lookup.runs);
  const picks = shownPicks(form, lookup.runs, openedAt);
  if (!picks || !form.lookedUp) return null;

  const end = chosenEnd ?? (picks.from === null ? 'from' : 'to');
  const { stopovers, demo } = picks.run;
  const showsDates = callsOnOtherDate(picks.run, form.lookedUp.boardingDate);
  const nameAt = (index: number | null): string => (index === null ? t('form.tapStop') : stopovers[index].name);

  const pick = (next: StopPicks): void => {
    haptics.tap();
    setChosenEnd(null);
    update(withPicks(form, picks, next));
  };
  const tapStop = async (index: number): Promise<void> => {
    const result = pickStop(picks, end, index);
    if (!result.picks) return reject(t(`form.errors.${result.error}`));
    if (isRestricted(picks.run, end, index) && !(await acceptsRestriction(end, nameAt(index)))) return;
    pick(result.picks);
  };

  return (
    <View style={styles.picker}>
      {runs.length > 1 && <AppText bold>{t('form.severalRuns')}</AppText>}
      {runs.length > 1 &&
        runs.map((run, index) => (
          <RunChoice
            key={index}
            run={run}
            isChosen={run === picks.run}
            onPress={() => run !== picks.run && pick({ run, from: null, to: null })}
          />
        ))}
      <View style={styles.heading}>
        <AppText role="heading" bold>
          {t(end === 'from' ? 'form.whereOn' : 'form.whereOff')}
        </AppText>
        {demo && <Tag text={t('common.demoData')} />}
      </View>
      <View style={styles.ends}>
        <BarText>
          {(['from', 'to'] as const).map(option => (
            <Option
              key={option}
              caption={t(option === 'from' ? 'form.origin' : 'form.destination')}
              text={nameAt(picks[option])}
              isChosen={option === end}
              numberOfLines={1}
              onPress={() => setChosenEnd(option)}
              style={[styles.end, { flexBasis }]}
            />
          ))}
        </BarText>
      </View>
      <View>
        {stopovers.map((_, index) => (
          <StopChoice
            key={index}
            picks={picks}
            index={index}
            end={end}
            showsDate={showsDates}
            onPress={() => tapStop(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  end: { flexGrow: 1, flexShrink: 1 },
});
