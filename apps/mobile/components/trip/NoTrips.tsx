import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { useDemoTrip } from '../../hooks/adding/useDemoTrip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function NoTrips(): ReactElement {
  const demo = useDemoTrip();
  return (
    <>
      <AppText color={colors.secondary}>Add a train and follow it along its real route.</AppText>
      <Button label="Add" onPress={() => openSheet({ kind: 'add' })} />
      {demo.isOffered && (
        <Button label="Follow a demo train" kind="secondary" isBusy={demo.isAdding} onPress={demo.add} />
      )}
    </>
  );
}
