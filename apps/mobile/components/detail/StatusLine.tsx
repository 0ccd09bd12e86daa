import type { Journey } from '@tjt/core/model/journey';
import type { JourneySummary, TripStatus } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { liveDataNote, readingAge } from '../trip/wording';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

const STATUS_NAMES: Record<TripStatus, string> = {
  scheduled: 'Scheduled',
  live: 'Live',
  arrived: 'Arrived',
  cancelled: 'Cancelled',
  unavailable: 'Unavailable',
};

interface StatusLineProps {
  journey: Journey;
  summary: JourneySummary;
  now: number;
  onRefresh(): void;
}

/** The trip's status, and how far its data can be trusted. The button does for all what pulling does on a phone. */
export function StatusLine({ journey, summary, now, onRefresh }: StatusLineProps): ReactElement {
  const notes = [readingAge(journey, summary, now), liveDataNote(journey, summary)].filter(note => note !== null);
  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        <Tag testID="trip-status" text={STATUS_NAMES[summary.status]} />
        {journey.demo && <Tag text="Demo data" />}
        {notes.map(note => (
          <Hint key={note}>{note}</Hint>
        ))}
      </View>
      <IconButton bare icon="refresh" label="Refresh" onPress={onRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
