import { TRAIN_TYPES } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { space } from '../../constants/theme';
import { ErrorText } from '../ui/ErrorText';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';
import { DateField } from './DateField';
import { errorText, type DraftFieldsProps } from './draft-fields';

/** Type, number and date: what a look-up needs. */
export function TrainFields({
  draft,
  errors,
  onChange,
  onSubmit,
}: DraftFieldsProps & { onSubmit?(): void }): ReactElement {
  return (
    <>
      <View style={styles.train}>
        <View style={styles.row}>
          <Field
            label={t('form.type')}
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
            label={t('form.number')}
            value={draft.number}
            onChangeText={number => onChange({ number })}
            onSubmitEditing={onSubmit}
            inputMode="numeric"
            maxLength={12}
            isInvalid={errors.number !== undefined}
            style={styles.number}
          />
        </View>
        <ErrorText text={errorText(errors.type)} />
        <ErrorText text={errorText(errors.number)} />
        <Hint size="caption">{t('form.supportedTypes', { types: TRAIN_TYPES.join(', ') })}</Hint>
      </View>
      <DateField
        text={draft.date}
        error={errorText(errors.date)}
        onChange={date => onChange({ date })}
        onSubmit={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  train: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.md },
  type: { flex: 2 },
  number: { flex: 3 },
});
