import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={44} color={colors.secondary} />
      <AppText role="heading" size="section" bold style={styles.centred}>
        {title}
      </AppText>
      <AppText color={colors.secondary} style={styles.centred}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  centred: { textAlign: 'center' },
  actions: { minWidth: 160, marginTop: space.md, gap: space.sm },
});
