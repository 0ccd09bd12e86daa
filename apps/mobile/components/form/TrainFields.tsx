import type { DraftErrors, TripDraft } from '@tjt/core/journey/draft';
import { parseTrainType, TRAIN_TYPES, UNSUPPORTED_TYPE_MESSAGE } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

export interface DraftFieldsProps {
  draft: TripDraft;
  errors: DraftErrors;
  onChange(fields: Partial<TripDraft>): void;
}

interface TrainFieldsProps extends DraftFieldsProps {
  onSubmit?(): void;
  /** Offers the supported types to tap. */
  hasChips?: boolean;
}

export function TrainFields({ draft, errors, onChange, onSubmit, hasChips = true }: TrainFieldsProps): ReactElement {
  const chosenType = parseTrainType(draft.type);
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <Field
          label="Train type"
          value={draft.type}
          onChangeText={type => onChange({ type })}
          onSubmitEditing={onSubmit}
          autoCapitalize="characters"
          maxLength={12}
          selectTextOnFocus
          isInvalid={errors.type !== undefined}
          style={styles.type}
        />
        <Field
          label="Train number"
          value={draft.number}
          error={errors.number}
          onChangeText={number => onChange({ number })}
          onSubmitEditing={onSubmit}
          inputMode="numeric"
          maxLength={12}
          style={styles.number}
        />
      </View>
      <ErrorText text={errors.type} />
      {errors.type === UNSUPPORTED_TYPE_MESSAGE && <Hint>Supported: {TRAIN_TYPES.join(', ')}</Hint>}
      {hasChips && (
        <View role="radiogroup" aria-label="Supported types" style={styles.chips}>
          {TRAIN_TYPES.map(type => (
            <Chip key={type} label={type} isChosen={type === chosenType} onPress={() => onChange({ type })} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  type: { flex: 2 },
  number: { flex: 3 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
