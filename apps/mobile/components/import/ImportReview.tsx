import type { Itinerary } from '@tjt/core/import/itinerary';
import type { TripChoice } from '@tjt/core/journey/create';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useImportReview } from '../../hooks/adding/useImportReview';
import { SheetBody } from '../sheet/SheetBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';
import { LegReview } from './LegReview';

interface ImportReviewProps {
  itinerary: Itinerary;
  /** Rejects if a trip could not be saved. */
  onSave(choices: TripChoice[]): Promise<void>;
}

export function ImportReview({ itinerary: { plans, leftOut }, onSave }: ImportReviewProps): ReactElement {
  const { rows, problem, isSaving, reject, save } = useImportReview(plans, onSave);
  const count = rows.filter(({ leg }) => leg.isIncluded).length;

  const footer = (
    <>
      <ErrorText text={problem} />
      <Button label={count > 1 ? `Save ${count} trips` : 'Save'} isBusy={isSaving} onPress={save} />
    </>
  );

  return (
    <SheetBody footer={footer}>
      {rows.map((row, index) => (
        <LegReview key={index} row={row} isOneOfSeveral={rows.length > 1} onReject={reject} />
      ))}
      {leftOut.length > 0 && (
        <View style={styles.leftOut}>
          <AppText role="heading" size="small" bold>
            Left out: only long-distance trains are tracked
          </AppText>
          {leftOut.map(({ product, origin, destination }, index) => (
            <Hint key={index}>
              {product || 'Unnamed'} · {origin} to {destination}
            </Hint>
          ))}
        </View>
      )}
    </SheetBody>
  );
}

const styles = StyleSheet.create({ leftOut: { gap: space.xs } });
