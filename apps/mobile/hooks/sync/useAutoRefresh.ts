import { SECOND } from '@tjt/core/time/instant';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { t } from '../../constants/language';
import { showToast } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../ui/useIsForeground';

const ROUND_INTERVAL = 30 * SECOND;

/** While the app is in front, refreshes on opening, every 30 seconds and on reconnect. */
export function useAutoRefresh(): void {
  const { sync } = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      sync.state.subscribe(({ hasFailed }, before) => {
        if (hasFailed && !before.hasFailed) showToast(t('trip.data.notSaved'));
      }),
    [sync]
  );

  useEffect(() => {
    if (!isForeground) return;
    const refresh = (): void => void sync.refreshDue();
    const onNetwork = ({ isConnected }: NetworkState): void => {
      if (isConnected === false) sync.noteDisconnect();
      refresh();
    };

    void getNetworkStateAsync().then(onNetwork, refresh);
    const timer = setInterval(refresh, ROUND_INTERVAL);
    const subscription = addNetworkStateListener(onNetwork);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isForeground, sync]);
}
