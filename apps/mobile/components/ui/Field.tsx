import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { TEXT_AREA } from '../../constants/platform-styles';
import { colors, fontSize, MAX_FONT_SCALE, radius, space } from '../../constants/theme';
import { scaledFontSize } from '../../utils/font-scale';
import { ErrorText } from './ErrorText';
import { Hint } from './Hint';

interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** For a field too narrow for its error, which then stands below its row. */
  isInvalid?: boolean;
  /** A button at the field's right end. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Field({ label, error, isInvalid, accessory, style, ...input }: FieldProps): ReactElement {
  const area = input.multiline && input.numberOfLines === undefined ? TEXT_AREA : null;
  return (
    <View style={[styles.field, style]}>
      <Hint aria-hidden>{label}</Hint>
      <View style={[styles.box, area?.parent, (isInvalid ?? error !== undefined) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.grey}
          keyboardAppearance="dark"
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, input.multiline && styles.multiline, area?.input]}
          {...input}
        />
        {accessory}
      </View>
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: space.md,
    borderRadius: radius.md,
    fontSize: scaledFontSize(fontSize.body, MAX_FONT_SCALE),
    color: colors.text,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
