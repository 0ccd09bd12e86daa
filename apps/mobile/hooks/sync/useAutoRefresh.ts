import { MINUTE } from '@tjt/core/time/instant';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../ui/useIsForeground';

/** While the app is in front, refreshes on opening, every minute and on reconnect. */
export function useAutoRefresh(): void {
  const { sync } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    const refresh = (): void => void sync.refreshDue();
    const onNetwork = ({ isConnected }: NetworkState): void => {
      if (isConnected === false) sync.noteDisconnect();
      refresh();
    };

    void getNetworkStateAsync().then(onNetwork, refresh);
    const timer = setInterval(refresh, MINUTE);
    const subscription = addNetworkStateListener(onNetwork);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isForeground, sync]);
}
