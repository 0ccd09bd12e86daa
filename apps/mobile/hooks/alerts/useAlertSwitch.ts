import { useMutation } from '@tanstack/react-query';
import { mirrorExpiry } from '@tjt/core/alerts/mirror';
import type { Journey } from '@tjt/core/model/journey';
import { useStore } from 'zustand';
import { t } from '../../constants/language';
import { useServices } from '../../context/ServicesContext';
import { useServerInfo } from '../sync/useServerInfo';

export interface AlertSwitch {
  isOn: boolean;
  /** The system does not permit notifications. */
  isDenied: boolean;
  /** Why no alert can come, or none yet. */
  obstacle: 'noLiveSource' | 'waitingForServer' | 'ownTimes' | 'waitingForRun' | null;
  error: string | null;
  set(isOn: boolean): void;
  openSettings(): void;
}

export function useAlertSwitch({ trip, match }: Journey): AlertSwitch {
  const { mirrors, notifier, clock } = useServices();
  const isUnconfirmed = useStore(mirrors.state, ({ held, isBehind }) => isBehind && !held[trip.id]);
  const hasLiveSource = useServerInfo().data?.hasLiveSource ?? true;
  const refusal = useStore(mirrors.state, ({ refusals }) => refusals[trip.id]);

  const change = useMutation({
    // Quick taps take effect in their order, though the first may wait for the system's prompt.
    scope: { id: `notify-${trip.id}` },
    async mutationFn(isOn: boolean): Promise<'saved' | 'denied' | 'over'> {
      if (isOn && clock() >= mirrorExpiry(trip)) return 'over';
      if (isOn && !(await notifier.askPermission())) return 'denied';
      await mirrors.setNotify(trip.id, isOn);
      return 'saved';
    },
  });

  function findObstacle(): AlertSwitch['obstacle'] {
    if (!hasLiveSource) return 'noLiveSource';
    if (!trip.notify) return null;
    if (isUnconfirmed) return 'waitingForServer';
    if (match === 'differs') return 'ownTimes';
    return match === 'found' || match === 'pending' ? null : 'waitingForRun';
  }

  const failure = change.isError && t('trip.detail.notSaved');
  return {
    isOn: change.isPending ? change.variables : trip.notify,
    isDenied: change.data === 'denied',
    obstacle: findObstacle(),
    error: failure || (change.data === 'over' && t('alerts.switch.over')) || refusal || null,
    set: change.mutate,
    openSettings: () => void notifier.openSettings(),
  };
}
