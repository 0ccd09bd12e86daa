import type { ReactElement } from 'react';
import { StationField } from './StationField';
import type { DraftFieldsProps } from './TrainFields';

export function StationFields({ draft, errors, onChange }: DraftFieldsProps): ReactElement {
  return (
    <>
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
    </>
  );
}
