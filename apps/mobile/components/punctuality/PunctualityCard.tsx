import { trainName, type Train } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePunctuality } from '../../hooks/punctuality/usePunctuality';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Tag } from '../ui/Tag';
import { HistoryFigures } from './HistoryFigures';

/** How a train has run in recent months. It brings no padding of its own. */
export function PunctualityCard({ train }: { train: Train }): ReactElement {
  const { state, history, refresh } = usePunctuality(train);
  const name = trainName(train);
  return (
    <View testID="punctuality" style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" size="section" bold>
          Punctuality
        </AppText>
        {history?.demo && <Tag text="Demo data" />}
      </View>
      {history && <HistoryFigures months={history.months} />}
      {history?.demoNamesake && <Hint>This is the history of the real {name}, not of the demo train.</Hint>}
      {state === 'loading' && <Hint>Loading the history…</Hint>}
      {state === 'missing' && (
        <View testID="punctuality-empty" style={styles.message}>
          <AppText bold>No history for {name}</AppText>
          <Hint>This train is not in the punctuality data.</Hint>
        </View>
      )}
      {state === 'offline' && (
        <>
          <Hint>The history could not be loaded. Check your connection.</Hint>
          <Button label="Load history" kind="secondary" onPress={refresh} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  message: { gap: 2 },
});
