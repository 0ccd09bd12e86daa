import type { Itinerary } from '@tjt/core/import/itinerary';
import type { TripChoice } from '@tjt/core/journey/create';
import { draftOf } from '@tjt/core/journey/draft';
import { newForm, type TripForm } from '@tjt/core/journey/trip-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { useAlertOffer } from '../../hooks/adding/useAlertOffer';
import { useTripForms, type Obstacle } from '../../hooks/adding/useTripForms';
import { AlertSwitchRow } from '../alerts/AlertsToggle';
import { footerButton, SaveFooter } from '../form/SaveFooter';
import { typedTrain } from '../form/wording';
import { SheetBody } from '../sheet/SheetBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { LegCard } from './LegCard';

interface ImportReviewProps {
  itinerary: Itinerary;
  onInput(): void;
  /** Rejects if a trip could not be saved. */
  onSave(choices: TripChoice[], notify: boolean): Promise<void>;
}

function describe({ kind }: Obstacle, { draft }: TripForm): string {
  return t(kind === 'invalid' ? 'form.correctFields' : 'form.chooseStops', { train: typedTrain(draft) });
}

export function ImportReview({ itinerary: { plans, leftOut }, onInput, onSave }: ImportReviewProps): ReactElement {
  const alerts = useAlertOffer();
  const saving = useTripForms({
    initial: plans.map(plan => newForm(draftOf(plan))),
    describe,
    onInput,
    onSave: choices => onSave(choices, alerts.isOn),
  });
  const { rows, isSaving, save } = saving;
  const count = rows.filter(({ form }) => form.isIncluded).length;

  const footer = (
    <SaveFooter saving={saving}>
      <Button
        label={count > 1 ? t('form.saveTrips', { trips: count }) : t('common.save')}
        isBusy={isSaving}
        onPress={save}
        style={footerButton}
      />
    </SaveFooter>
  );

  return (
    <SheetBody footer={footer}>
      {rows.map((row, index) => (
        <LegCard key={index} row={row} canBeLeftOut={rows.length > 1} />
      ))}
      <AlertSwitchRow {...alerts} />
      {leftOut.length > 0 && (
        <View style={styles.leftOut}>
          <AppText role="heading" size="small" bold>
            {t('form.leftOut')}
          </AppText>
          {leftOut.map(({ product, origin, destination }, index) => (
            <Hint key={index}>
              {product || t('form.unnamedTrain')} · {t('trip.leg', { origin, destination })}
            </Hint>
          ))}
        </View>
      )}
    </SheetBody>
  );
}

const styles = StyleSheet.create({ leftOut: { gap: space.xs } });
