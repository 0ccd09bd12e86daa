import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useDemoTrip } from '../../hooks/adding/useDemoTrip';
import { useTextWidth } from '../../hooks/ui/useTextWidth';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function NoTrips(): ReactElement {
  const demo = useDemoTrip();
  const flexBasis = useTextWidth(110);
  return (
    <>
      <AppText color={colors.secondary}>{t('trip.home.intro')}</AppText>
      <Button label={t('common.add')} onPress={() => openSheet({ kind: 'add' })} />
      {demo.isOffered && (
        <View style={styles.demos}>
          {(['train', 'change'] as const).map(kind => (
            <Button
              key={kind}
              label={t(`trip.home.demo.${kind}`)}
              kind="secondary"
              isBusy={demo.adding === kind}
              onPress={() => demo.add(kind)}
              style={[styles.demo, { flexBasis }]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  demos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  demo: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
