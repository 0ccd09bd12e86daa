import { useMutation } from '@tanstack/react-query';
import { t } from '../../constants/language';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';
import type { AlertSwitch } from '../alerts/useAlertSwitch';
import { useServerInfo } from '../sync/useServerInfo';

/** The alert switch for trips that are not saved yet. It starts off, and stays off without the system's permission. */
export function useAlertOffer(): AlertSwitch {
  const { notifier } = useServices();
  const hasLiveSource = useServerInfo().data?.hasLiveSource ?? true;
  const change = useMutation({
    mutationFn: async (isOn: boolean) => isOn && (await notifier.askPermission()),
    onError: error => logger.warn('Could not ask for permission to notify', error),
  });
  return {
    isOn: change.isPending ? change.variables : change.data === true,
    isDenied: change.variables === true && change.data === false,
    obstacle: hasLiveSource ? null : 'noLiveSource',
    error: change.isError ? t('trip.detail.notSaved') : null,
    set: change.mutate,
    openSettings: () => void notifier.openSettings(),
  };
}
