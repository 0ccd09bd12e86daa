import type { Journey } from '@tjt/core/model/journey';
import { formatMoment } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import { updatedAt } from '@tjt/core/wording/trip';
import { useStore } from 'zustand';
import { t } from '../../constants/language';
import { useServices } from '../../context/ServicesContext';
import { useJourneys } from '../trips/useJourneys';
import { useShownTrip } from '../trips/useShownTrip';
import { useNow } from '../ui/useNow';

export function useIsOffline(): boolean {
  return useStore(useServices().sync.state, state => state.isOffline);
}

function lastSyncOf(journeys: Journey[]): number | null {
  const times = journeys.flatMap(({ syncedAt }) => parseInstant(syncedAt) ?? []);
  return times.length > 0 ? Math.max(...times) : null;
}

/** The offline banner's text, with the age of the trip in view or else of the last sync. */
export function useOfflineText(): string {
  const now = useNow();
  const { state } = useShownTrip(now);
  const journeys = useJourneys();
  const time = state ? updatedAt(state) : lastSyncOf(journeys);
  return time === null ? t('trip.data.offline') : t('trip.data.offlineSince', { time: formatMoment(t, time, now) });
}
