import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { StationFields } from './StationFields';
import { TimeField } from './TimeField';
import type { DraftFieldsProps } from './TrainFields';

const EXPLANATIONS = {
  missing: 'Run not found. Check the train and date, or enter your stations: the route follows once the run is known.',
  offline: 'The server cannot be reached. Enter your stations: the route follows once you are online.',
};

interface UnknownRunFieldsProps extends DraftFieldsProps {
  cause: keyof typeof EXPLANATIONS;
}

export function UnknownRunFields({ cause, ...fields }: UnknownRunFieldsProps): ReactElement {
  return (
    <>
      <AppText role="status" size="small">
        {EXPLANATIONS[cause]}
      </AppText>
      <StationFields {...fields} />
      <TimeField label="Departure time (optional)" {...fields} />
    </>
  );
}
