import { pickDestination, pickOrigin, type StopPicks } from '@tjt/core/journey/stop-picks';
import type { Run } from '@tjt/core/model/run';
import { shortStationName } from '@tjt/core/stations/names';
import { departureOf } from '@tjt/core/journey/leg';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { AppText } from '../ui/AppText';
import { Option } from '../ui/Option';
import { Tag } from '../ui/Tag';
import { StopChoice } from './StopChoice';

interface StopPickerProps {
  runs: Run[];
  picks: StopPicks;
  boardingDate: string;
  onPick(picks: StopPicks): void;
  onReject(problem: string): void;
}

type End = 'from' | 'to';

/** The run's stops in running order. A tap fills the origin or the destination, whichever is being chosen. */
export function StopPicker({ runs, picks, boardingDate, onPick, onReject }: StopPickerProps): ReactElement {
  const [chosenEnd, setChosenEnd] = useState<End | null>(null);
  const end = chosenEnd ?? (picks.from === null ? 'from' : 'to');
  const { stopovers, demo } = picks.run;
  const nameAt = (index: number | null): string => (index === null ? 'Tap a stop' : stopovers[index].name);

  const pickStop = (index: number): void => {
    const result = end === 'from' ? pickOrigin(picks, index, runs, boardingDate) : pickDestination(picks, index);
    if (!result.picks) return onReject(result.error);
    haptics.tap();
    setChosenEnd(null);
    onPick(result.picks);
  };

  return (
    <View style={styles.picker}>
      {runs.length > 1 && <AppText bold>Several runs call on this date</AppText>}
      {runs.length > 1 &&
        runs.map(run => (
          <Option
            key={run.id}
            {...describeRun(run, boardingDate)}
            isChosen={run === picks.run}
            onPress={() => onPick({ run, from: null, to: null })}
          />
        ))}
      <View style={styles.heading}>
        <AppText role="heading" bold>
          Where do you get {end === 'from' ? 'on' : 'off'}?
        </AppText>
        {demo && <Tag text="Demo data" />}
      </View>
      <View style={styles.ends}>
        <Option
          caption="Origin"
          text={nameAt(picks.from)}
          isChosen={end === 'from'}
          onPress={() => setChosenEnd('from')}
          style={styles.end}
        />
        <Option
          caption="Destination"
          text={nameAt(picks.to)}
          isChosen={end === 'to'}
          onPress={() => setChosenEnd('to')}
          style={styles.end}
        />
      </View>
      <View>
        {stopovers.map((_, index) => (
          <StopChoice
            key={index}
            picks={picks}
            index={index}
            boardingDate={boardingDate}
            onPress={() => pickStop(index)}
          />
        ))}
      </View>
    </View>
  );
}

function describeRun({ stopovers, serviceDate }: Run, boardingDate: string): { caption: string; text: string } {
  const [first, last] = [stopovers[0], stopovers[stopovers.length - 1]];
  return {
    caption: `Starts ${formatDate(t, serviceDate, boardingDate)}, ${formatTime(parseInstant(departureOf(first)))}`,
    text: `${shortStationName(first.name)} to ${shortStationName(last.name)}`,
  };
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
  ends: { flexDirection: 'row', gap: space.sm },
  end: { flex: 1 },
});
