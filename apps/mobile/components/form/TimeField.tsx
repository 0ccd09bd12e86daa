import type { ReactElement } from 'react';
import { Field } from '../ui/Field';
import { errorText, type DraftFieldsProps } from './draft-fields';

export function TimeField({ label, draft, errors, onChange }: DraftFieldsProps & { label: string }): ReactElement {
  return (
    <Field
      label={label}
      value={draft.time}
      error={errorText(errors.time)}
      placeholder="HH:MM"
      keyboardType="numbers-and-punctuation"
      maxLength={8}
      onChangeText={time => onChange({ time })}
    />
  );
}
