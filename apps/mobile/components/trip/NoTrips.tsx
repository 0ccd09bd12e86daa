import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useDemoTrip } from '../../hooks/adding/useDemoTrip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function NoTrips(): ReactElement {
  const demo = useDemoTrip();
  return (
    <>
      <AppText color={colors.secondary}>{t('trip.home.intro')}</AppText>
      <Button label={t('common.add')} onPress={() => openSheet({ kind: 'add' })} />
      {demo.isOffered && (
        <Button label={t('trip.home.followDemo')} kind="secondary" isBusy={demo.isAdding} onPress={demo.add} />
      )}
    </>
  );
}
