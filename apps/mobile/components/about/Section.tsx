import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" size="small" bold color={colors.secondary}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingBottom: space.xl, borderBottomWidth: 1, borderColor: colors.hairline },
});
