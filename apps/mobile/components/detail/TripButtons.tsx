import type { Trip } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { confirm, openSheet, type Question } from '../../context/overlays';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { Button } from '../ui/Button';

export function deleteQuestion(trip: Trip): Question {
  return {
    title: t('trip.detail.deleteTitle', { train: trainName(trip) }),
    message: t('trip.detail.deleteMessage'),
    confirmLabel: t('trip.detail.deleteConfirm'),
    cancelLabel: t('trip.detail.deleteCancel'),
  };
}

export function TripButtons({ trip, isPast }: { trip: Trip; isPast: boolean }): ReactElement {
  const trips = useTripActions();

  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await confirm(deleteQuestion(trip));
    if (isConfirmed) await trips.remove(trip.id);
  };

  return (
    <View style={styles.buttons}>
      {isPast && (
        <Button
          label={t('form.rideAgain')}
          onPress={() => openSheet({ kind: 'add', repeats: trip.id })}
          style={styles.wide}
        />
      )}
      <Button
        label={t('common.edit')}
        kind="secondary"
        onPress={() => openSheet({ kind: 'edit', tripId: trip.id })}
        style={styles.button}
      />
      <Button label={t('common.delete')} kind="secondary" onPress={askToDelete} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  wide: { width: '100%' },
  button: { flexGrow: 1 },
});
