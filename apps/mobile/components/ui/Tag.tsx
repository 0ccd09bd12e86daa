import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { AppText } from './AppText';

interface TagProps {
  text: string;
  /** A state's colour. Without one the tag is neutral. */
  color?: string;
  testID?: string;
}

export function Tag({ text, color, testID }: TagProps): ReactElement {
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor: color ?? colors.field }]}>
      <AppText
        size={color ? 'small' : 'caption'}
        bold={color !== undefined}
        color={color ? colors.inverse : colors.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.sm },
});
