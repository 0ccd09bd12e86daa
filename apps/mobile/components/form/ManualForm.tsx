import type { TripChoice } from '@tjt/core/journey/create';
import { trainOf, type TripDraft } from '@tjt/core/journey/draft';
import {
  currentDraft,
  listedRuns,
  ownDraft,
  withFields,
  withLookup,
  withWrittenStations,
  type TripForm,
} from '@tjt/core/journey/trip-form';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { useTripForms, type Obstacle } from '../../hooks/adding/useTripForms';
import { PunctualityCard } from '../punctuality/PunctualityCard';
import { SheetBody } from '../sheet/SheetBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { RecentTrains } from './RecentTrains';
import { footerButton, SaveFooter } from './SaveFooter';
import { StationFields } from './StationFields';
import { StopPicker } from './StopPicker';
import { TimeField } from './TimeField';
import { TrainFields } from './TrainFields';
import { describeMovedDate, describeRestriction } from './wording';

interface ManualFormProps {
  initial: TripForm;
  onInput(): void;
  /** Rejects if the trip could not be saved. */
  onSave(choice: TripChoice): Promise<void>;
}

function describe(obstacle: Obstacle): string | null {
  if (obstacle.kind === 'invalid') return null;
  return (
    describeRestriction(obstacle) ?? t(obstacle.end === 'from' ? 'form.errors.noOrigin' : 'form.errors.noDestination')
  );
}

/** Train and date first; then the stops of its run, or two station searches where the run is not known. */
export function ManualForm({ initial, onInput, onSave }: ManualFormProps): ReactElement {
  const saving = useTripForms({ initial: [initial], describe, onInput, onSave: ([choice]) => onSave(choice) });
  const [row] = saving.rows;
  const { form, lookup, update } = row;
  const train = trainOf(form.draft);
  const hasStops = listedRuns(form, lookup.runs).length > 0;
  const hasFailed = !['idle', 'loading', 'found'].includes(lookup.state);
  const fields = {
    draft: hasStops ? currentDraft(form) : ownDraft(form),
    errors: form.errors,
    onChange: (changed: Partial<TripDraft>) => update(withFields(form, changed)),
  };

  // A time that was given without the stops still counts beside them. Its field then stays, so that no row moves.
  const [showsTime, setShowsTime] = useState(false);
  if (!showsTime && ownDraft(form).time !== '') setShowsTime(true);

  const lookUp = (): void => {
    Keyboard.dismiss();
    if (!hasStops) row.lookUp();
  };

  const footer = (
    <>
      <ErrorText text={describeMovedDate(form)} color={colors.amber} />
      <SaveFooter saving={saving}>
        {!hasStops && (
          <Button
            label={t('form.lookUp')}
            kind={lookup.state === 'idle' ? 'primary' : 'secondary'}
            isBusy={lookup.state === 'loading' && !saving.isSaving}
            onPress={lookUp}
            style={footerButton}
          />
        )}
        <Button
          label={t('common.save')}
          kind={lookup.state === 'idle' ? 'secondary' : 'primary'}
          isBusy={saving.isSaving}
          onPress={saving.save}
          style={footerButton}
        />
      </SaveFooter>
    </>
  );

  return (
    <SheetBody footer={footer}>
      <TrainFields {...fields} onSubmit={lookUp} />
      {form.draft.number === '' && form.draft.origin.name === '' && (
        <RecentTrains onPick={recent => update(withLookup(withFields(form, recent)))} />
      )}
      {hasStops && showsTime && <TimeField label={t('form.optionalTime')} {...fields} />}
      <StopPicker row={row} />
      {/* The phone may hold another run than the one that is meant. */}
      {hasFailed && hasStops && (
        <Button label={t('form.typeStations')} kind="secondary" onPress={() => update(withWrittenStations(form))} />
      )}
      {hasFailed && !hasStops && (
        <>
          <AppText role="status" size="small">
            {t(`form.lookup.${lookup.state}`)}
          </AppText>
          <StationFields {...fields} />
          <TimeField label={t('form.optionalTime')} {...fields} />
        </>
      )}
      {/* Last, so that nothing moves when it arrives. Before a look-up, that is right under the date. */}
      {train && <PunctualityCard train={train} />}
    </SheetBody>
  );
}
