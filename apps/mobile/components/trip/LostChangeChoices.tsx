import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useTripAnswers } from '../../hooks/trips/useTripAnswers';
import { Button } from '../ui/Button';

/** Only the traveller knows which train they are on after a change that seems lost. */
export function LostChangeChoices({ tripId }: { tripId: string }): ReactElement {
  const answers = useTripAnswers(tripId);
  return (
    <View style={styles.choices}>
      <Button
        label={t('trip.change.tookAnother')}
        onPress={() => openSheet({ kind: 'add', replaces: tripId })}
        style={styles.choice}
      />
      <Button label={t('trip.change.madeIt')} kind="secondary" onPress={answers.madeIt} style={styles.choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
