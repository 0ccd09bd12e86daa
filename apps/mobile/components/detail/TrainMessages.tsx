import type { Trip } from '@tjt/core/model/journey';
import type { Reading } from '@tjt/core/model/run';
import { trainName } from '@tjt/core/model/train';
import type { TripState } from '@tjt/core/status/trip-state';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useReplacement } from '../../hooks/trips/useReplacement';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';

/** What the source says of the train as a whole. */
export function TrainMessages({ state }: { state: TripState }): ReactElement | null {
  const { reading, status, phase, journey } = state;
  if (!reading) return null;
  const { messages, coupledWith, replacement } = reading;
  return (
    <>
      {replacement && status === 'cancelled' && phase !== 'over' && (
        <ReplacementOffer trip={journey.trip} replacement={replacement} />
      )}
      {messages.map(({ header, text }) => (
        <View key={`${header} ${text}`} testID="train-message">
          <AppText size="small" bold color={colors.amber}>
            {header}
          </AppText>
          {text !== null && <AppText size="small">{text}</AppText>}
        </View>
      ))}
      {coupledWith.length > 0 && (
        <Hint>{t('trip.detail.coupledWith', { trains: coupledWith.map(trainName).join(', ') })}</Hint>
      )}
    </>
  );
}

interface ReplacementOfferProps {
  trip: Trip;
  replacement: NonNullable<Reading['replacement']>;
}

export function ReplacementOffer({ trip, replacement }: ReplacementOfferProps): ReactElement {
  const { isMoving, error, move } = useReplacement(trip, replacement);
  const train = trainName(replacement);
  return (
    <View style={styles.offer}>
      <AppText>{t('trip.detail.replacedBy', { train })}</AppText>
      <Button label={t('trip.detail.switchTo', { train })} isBusy={isMoving} onPress={move} />
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm } });
