import { formatMoment } from '@tjt/core/time/format';
import { updatedAt } from '@tjt/core/wording/trip';
import { useStore } from 'zustand';
import { t } from '../../constants/language';
import { useServices } from '../../context/ServicesContext';
import { useShownTrip } from '../trips/useShownTrip';
import { useNow } from '../ui/useNow';

export function useIsOffline(): boolean {
  return useStore(useServices().sync.state, state => state.isOffline);
}

/** The offline banner's text, with the age of the trip in view. */
export function useOfflineText(): string {
  const now = useNow();
  const { state } = useShownTrip(now);
  const time = state && updatedAt(state);
  return time === null ? t('trip.data.offline') : t('trip.data.offlineSince', { time: formatMoment(t, time, now) });
}
