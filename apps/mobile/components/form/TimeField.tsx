import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { Field } from '../ui/Field';
import { errorText, type DraftFieldsProps } from './draft-fields';

export function TimeField({ label, draft, errors, onChange }: DraftFieldsProps & { label: string }): ReactElement {
  return (
    <Field
      label={label}
      value={draft.time}
      error={errorText(errors.time)}
      placeholder={t('form.timePlaceholder')}
      keyboardType="numbers-and-punctuation"
      maxLength={8}
      onChangeText={time => onChange({ time })}
    />
  );
}
