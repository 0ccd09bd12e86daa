import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { useLocateMe } from '../../hooks/map/useLocateMe';
import { IconButton } from '../ui/IconButton';

export function LocateButton(): ReactElement {
  const { isOnUser, toggle } = useLocateMe();
  if (isOnUser) return <IconButton icon="eye-off-outline" label={t('shell.location.hide')} onPress={toggle} />;
  return <IconButton icon="locate-outline" label={t('shell.location.show')} onPress={toggle} />;
}
