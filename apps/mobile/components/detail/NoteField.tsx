import { MAX_NOTE_LENGTH } from '@tjt/core/model/journey';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../constants/language';
import { useNote } from '../../hooks/trips/useNote';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

interface NoteFieldProps {
  tripId: string;
  onFocusChange(isFocused: boolean): void;
}

export function NoteField({ tripId, onFocusChange }: NoteFieldProps): ReactElement | null {
  const { firstText, length, isUnsaved, change } = useNote(tripId);
  // Typing into a note that has not been read would overwrite it.
  if (firstText === null) return null;
  return (
    <View>
      <Field
        label={t('trip.note.label')}
        defaultValue={firstText}
        error={isUnsaved ? t('trip.note.notSaved') : undefined}
        placeholder={t('trip.note.placeholder')}
        multiline
        autoCorrect
        // Two merged notes can be longer, and Android would cut the text to the limit.
        maxLength={Math.max(MAX_NOTE_LENGTH, length ?? 0)}
        onChangeText={change}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <Hint size="caption">
        {length === null ? t('trip.note.private') : t('trip.note.length', { length, limit: MAX_NOTE_LENGTH })}
      </Hint>
    </View>
  );
}
