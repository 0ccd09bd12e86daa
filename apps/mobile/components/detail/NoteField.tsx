import { MAX_NOTE_LENGTH, type Trip } from '@tjt/core/model/journey';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTripActions } from '../../hooks/trips/useTripActions';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

interface NoteFieldProps {
  trip: Trip;
  onFocusChange(isFocused: boolean): void;
}

/** Saved at each keystroke, so that no way of closing can lose it. */
export function NoteField({ trip, onFocusChange }: NoteFieldProps): ReactElement {
  const trips = useTripActions();
  const [text, setText] = useState(trip.note);
  const [error, setError] = useState<string>();

  const change = (note: string): void => {
    setText(note);
    trips.setNote(trip.id, note).then(
      () => setError(undefined),
      () => setError('The note could not be saved. Check that the phone has free space')
    );
  };

  return (
    <View>
      <Field
        label="Note"
        value={text}
        error={error}
        placeholder="Coach, seat, who meets you"
        multiline
        autoCorrect
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={change}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <Hint size="caption">
        {text.length} of {MAX_NOTE_LENGTH} characters. It stays on this phone.
      </Hint>
    </View>
  );
}
