import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useJourneys } from '../../hooks/trips/useJourneys';
import { AppText } from '../ui/AppText';
import { useTopInset } from '../ui/Notices';
import { Recovery } from './Recovery';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const top = useTopInset();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <AppText role="heading" size="heading" bold style={styles.title}>
        {t('shell.crash.title')}
      </AppText>
      <Recovery suspects={useJourneys()} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.sheet },
  title: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.sm },
});
