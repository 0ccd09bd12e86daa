import type { Journey } from '@tjt/core/model/journey';
import type { JourneySummary } from '@tjt/core/status/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Hint } from '../ui/Hint';
import { liveDataNote, nextStopText, readingAge } from './wording';

interface TripProgressProps {
  journey: Journey;
  summary: JourneySummary;
  now: number;
}

/** How far the ride has come, the next stop, and how far the data can be trusted. */
export function TripProgress({ journey, summary, now }: TripProgressProps): ReactElement {
  const percent = summary.progress === null ? null : Math.round(summary.progress * 100);
  const note = liveDataNote(journey, summary);
  const age = readingAge(journey, summary, now);
  return (
    <View style={styles.progress}>
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label="Journey progress"
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      <View style={styles.texts}>
        {summary.nextStop && <Hint>{nextStopText(summary.nextStop)}</Hint>}
        {!summary.nextStop && note && <Hint>{note}</Hint>}
        {age && <Hint>{age}</Hint>}
      </View>
      {summary.nextStop && note && <Hint>{note}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.faint },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.text },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
