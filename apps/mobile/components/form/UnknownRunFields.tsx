import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { StationField } from './StationField';
import type { DraftFieldsProps } from './TrainFields';

const EXPLANATIONS = {
  missing: 'Run not found. Check the train and date, or enter your stations: the route follows once the run is known.',
  offline: 'The server cannot be reached. Enter your stations: the route follows once you are online.',
};

interface UnknownRunFieldsProps extends DraftFieldsProps {
  cause: keyof typeof EXPLANATIONS;
}

export function UnknownRunFields({ cause, draft, errors, onChange }: UnknownRunFieldsProps): ReactElement {
  return (
    <>
      <AppText role="status" size="small">
        {EXPLANATIONS[cause]}
      </AppText>
      <StationField
        label="Origin"
        station={draft.origin}
        error={errors.origin}
        onChange={origin => onChange({ origin })}
      />
      <StationField
        label="Destination"
        station={draft.destination}
        error={errors.destination}
        onChange={destination => onChange({ destination })}
      />
      <Field
        label="Departure time (optional)"
        value={draft.time}
        error={errors.time}
        placeholder="HH:MM"
        keyboardType="numbers-and-punctuation"
        maxLength={8}
        onChangeText={time => onChange({ time })}
      />
    </>
  );
}
