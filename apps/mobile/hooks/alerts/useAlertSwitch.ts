import { useMutation } from '@tanstack/react-query';
import { mirrorExpiry } from '@tjt/core/alerts/mirror';
import type { Trip } from '@tjt/core/model/journey';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';

export interface AlertSwitch {
  isOn: boolean;
  /** The system does not permit notifications. */
  isDenied: boolean;
  /** On, but the server cannot be told yet. */
  isWaiting: boolean;
  error: string | null;
  set(isOn: boolean): void;
  openSettings(): void;
}

export function useAlertSwitch(trip: Trip): AlertSwitch {
  const { mirrors, notifier, clock } = useServices();
  const isUnconfirmed = useStore(mirrors.state, ({ held, isBehind }) => isBehind && !held[trip.id]);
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

  const failure = change.isError && 'This could not be saved. Try again';
  return {
    isOn: change.isPending ? change.variables : trip.notify,
    isDenied: change.data === 'denied',
    isWaiting: trip.notify && isUnconfirmed,
    error: failure || (change.data === 'over' && 'This trip is over') || refusal || null,
    set: change.mutate,
    openSettings: () => void notifier.openSettings(),
  };
}
