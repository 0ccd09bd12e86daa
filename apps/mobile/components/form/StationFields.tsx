import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { errorText, type DraftFieldsProps } from './draft-fields';
import { StationField } from './StationField';

export function StationFields({ draft, errors, onChange }: DraftFieldsProps): ReactElement {
  return (
    <>
      <StationField
        label={t('form.origin')}
        station={draft.origin}
        error={errorText(errors.origin)}
        onChange={origin => onChange({ origin })}
      />
      <StationField
        label={t('form.destination')}
        station={draft.destination}
        error={errorText(errors.destination)}
        onChange={destination => onChange({ destination })}
      />
    </>
  );
}
