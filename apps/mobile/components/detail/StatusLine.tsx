import type { TripState } from '@tjt/core/status/trip-state';
import { liveDataNote, readingAge } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

/** The trip's status, and how far its data can be trusted. The button does for all what pulling does on a phone. */
export function StatusLine({ state, onRefresh }: { state: TripState; onRefresh(): void }): ReactElement {
  const notes = [readingAge(t, state), liveDataNote(t, state)].filter(note => note !== null);
  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        <Tag testID="trip-status" text={t(`trip.status.${state.status}`)} />
        {state.journey.demo && <Tag text={t('common.demoData')} />}
        {notes.map(note => (
          <Hint key={note}>{note}</Hint>
        ))}
      </View>
      <IconButton bare icon="refresh" label={t('trip.detail.refresh')} onPress={onRefresh} />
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
