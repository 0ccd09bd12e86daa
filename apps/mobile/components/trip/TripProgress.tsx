import type { TripState } from '@tjt/core/status/trip-state';
import { liveDataNote, nextStopText, readingAge } from '@tjt/core/wording/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, radius, space } from '../../constants/theme';
import { Hint } from '../ui/Hint';

/** How far the ride has come, the next stop, and how far the data can be trusted. */
export function TripProgress({ state, whereabouts }: { state: TripState; whereabouts: string | null }): ReactElement {
  const percent = state.progress === null ? null : Math.round(state.progress * 100);
  const [first, ...others] = progressLines(state, whereabouts);
  const age = readingAge(t, state);
  return (
    <View style={styles.progress}>
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={t('trip.progress.label')}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      <View style={styles.lines}>
        <View style={styles.texts}>
          {first && <Hint>{first}</Hint>}
          {age && <Hint>{age}</Hint>}
        </View>
        {others.map(line => (
          <Hint key={line}>{line}</Hint>
        ))}
      </View>
    </View>
  );
}

export function progressLines(state: TripState, whereabouts: string | null): string[] {
  const isRetimed = state.timetableTimes !== null && state.journey.match === 'found';
  const question = isRetimed ? t('trip.data.differs') : null;
  return [nextStopText(t, state), whereabouts, liveDataNote(t, state), question].filter(line => line !== null);
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.faint },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.text },
  lines: { gap: 2 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
