import { trainOf, type TripDraft } from '@tjt/core/journey/draft';
import { outcomeOf, type FormOutcome } from '@tjt/core/journey/form-outcome';
import {
  currentDraft,
  listedRuns,
  ownDraft,
  withFields,
  withLookup,
  withWrittenStations,
} from '@tjt/core/journey/trip-form';
import { findTwin } from '@tjt/core/journey/twins';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import type { RunLookup } from '../../hooks/adding/useRunLookups';
import type { FormRow } from '../../hooks/adding/useTripForms';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { StationFields } from '../form/StationFields';
import { StopPicker } from '../form/StopPicker';
import { TimeField } from '../form/TimeField';
import { TrainFields } from '../form/TrainFields';
import { describeConflict, describeMovedDate, describeRestriction, typedTrain } from '../form/wording';
import { PunctualityLine } from '../punctuality/PunctualityLine';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { cardStyle } from './card-style';
import { LegSummary } from './LegSummary';

/** An imported leg and what the timetable says of it. A tap opens its fields. */
export function LegCard({ row, canBeLeftOut }: { row: FormRow; canBeLeftOut: boolean }): ReactElement {
  const { form, lookup, update } = row;
  const journeys = useJourneys();
  const [isOpen, setIsOpen] = useState(false);
  const hasStops = listedRuns(form, lookup.runs).length > 0;
  const draft = hasStops ? currentDraft(form) : ownDraft(form);
  const name = typedTrain(draft);
  const train = trainOf(draft);
  const outcome = outcomeOf(form, lookup.runs);
  const isSaved = outcome.kind === 'ready' && findTwin(journeys, outcome.choice.plan) !== undefined;
  const showsFields = form.isIncluded && (isOpen || Object.keys(form.errors).length > 0);

  const onChange = (changed: Partial<TripDraft>): void => {
    // Fields that an error opened stay open once it is corrected.
    setIsOpen(true);
    update(withLookup(withFields(form, changed)));
  };
  const fields = { draft, errors: form.errors, onChange };

  return (
    <View role="group" aria-label={name} style={cardStyle}>
      <View style={styles.top}>
        {canBeLeftOut && (
          <Touchable
            role="checkbox"
            aria-label={t('form.includeLeg', { train: name })}
            aria-checked={form.isIncluded}
            onPress={() => update({ ...form, isIncluded: !form.isIncluded })}
            style={styles.checkbox}
          >
            <Icon name={form.isIncluded ? 'checkmark-circle' : 'ellipse-outline'} size={28} />
          </Touchable>
        )}
        <Touchable
          testID="leg-summary"
          accessibilityHint={t('form.editLeg', { train: name })}
          aria-expanded={showsFields}
          disabled={!form.isIncluded}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.summary}
        >
          <LegSummary draft={draft} isOpen={showsFields} />
        </Touchable>
      </View>
      {form.isIncluded && (
        <View style={styles.notes}>
          {isSaved && <Hint color={colors.text}>{t('form.alreadySaved')}</Hint>}
          <Finding outcome={outcome} state={lookup.state} />
          <ErrorText text={describeMovedDate(form)} color={colors.amber} />
          {train && <PunctualityLine train={train} />}
        </View>
      )}
      {showsFields && (
        <>
          <TrainFields {...fields} />
          <TimeField label={t('form.time')} {...fields} />
          <StationFields {...fields} />
        </>
      )}
      {form.isIncluded && (outcome.kind === 'needsStop' || form.picks) && <StopPicker row={row} />}
      {form.isIncluded && outcome.kind === 'needsStop' && (
        <Button label={t('form.keepStations')} kind="secondary" onPress={() => update(withWrittenStations(form))} />
      )}
    </View>
  );
}

function Finding({ outcome, state }: { outcome: FormOutcome; state: RunLookup['state'] }): ReactElement | null {
  if (outcome.kind === 'invalid') return null;
  if (outcome.kind !== 'ready') {
    return (
      <Hint role="status" color={colors.amber}>
        {outcome.kind === 'needsStop'
          ? (describeRestriction(outcome) ?? t('form.unsureStops'))
          : describeConflict(outcome)}
      </Hint>
    );
  }
  const { ride } = outcome.choice;
  if (!ride) return <Hint role="status">{t(`form.lookup.${state}`)}</Hint>;
  return <Hint role="status">{t(ride.run.demo ? 'form.inDemoData' : 'form.inTimetable')}</Hint>;
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  checkbox: { marginTop: -2, marginRight: -space.xs },
  summary: { flex: 1 },
  notes: { gap: space.xs },
});
