import type { Journey } from '@tjt/core/model/journey';
import { trainName } from '@tjt/core/model/train';
import { toTypedDate } from '@tjt/core/time/parse';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { confirm } from '../../context/overlays';
import { useReloadTrip } from '../../hooks/trips/useReloadTrip';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { deleteQuestion } from '../detail/TripButtons';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';

interface RecoveryProps {
  /** The trips that may be the cause. */
  suspects: Journey[];
  onRetry(): void;
}

/** The ways on from a crash. It prints a trip as it was saved and works nothing out, so that no trip can crash it too. */
export function Recovery({ suspects, onRetry }: RecoveryProps): ReactElement {
  const bottom = useBottomInset();
  return (
    <FlatList
      data={suspects}
      keyExtractor={({ trip }) => trip.id}
      renderItem={({ item }) => <Suspect journey={item} onReloaded={onRetry} />}
      contentContainerStyle={{ padding: space.xl, paddingBottom: space.xl + bottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText>{t('shell.crash.safe')}</AppText>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
          {suspects.length > 0 && <Hint>{t('shell.crash.hint')}</Hint>}
        </View>
      }
    />
  );
}

function Suspect({ journey: { trip }, onReloaded }: { journey: Journey; onReloaded(): void }): ReactElement {
  const reloadTrip = useReloadTrip();
  const trips = useTripActions();
  const flexBasis = useTextWidth(130);
  const name = trainName(trip);

  const reload = async (): Promise<void> => {
    if (await reloadTrip(trip.id)) onReloaded();
  };
  const askToDelete = async (): Promise<void> => {
    if (await confirm(deleteQuestion(trip))) await trips.remove(trip.id);
  };

  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis }]}>
        <AppText bold>{`${name} · ${toTypedDate(trip.boardingDate)}`}</AppText>
        <Hint>{t('trip.leg', { origin: trip.originName, destination: trip.destName })}</Hint>
      </View>
      <IconButton icon="refresh" label={t('shell.crash.reload', { train: name })} onPress={reload} />
      <IconButton icon="trash-outline" label={t('trip.list.delete', { train: name })} onPress={askToDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
