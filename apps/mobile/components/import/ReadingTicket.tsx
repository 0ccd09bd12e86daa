import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { Hint } from '../ui/Hint';

export function ReadingTicket(): ReactElement {
  return (
    <View style={styles.centred}>
      <ActivityIndicator size="large" color={colors.text} aria-hidden />
      <Hint role="status">{t('form.readingTicket')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
