import { currentTrip } from '@tjt/core/status/current-trip';
import { tripState, type TripState } from '@tjt/core/status/trip-state';
import { MINUTE } from '@tjt/core/time/instant';
import { useEffect } from 'react';
import { useSheetTripId } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { useHasPainted } from '../ui/useHasPainted';
import { useIsForeground } from '../ui/useIsForeground';
import { useStable } from '../ui/useStable';
import { useJourneyState } from './useJourneys';

const PICK_LIFETIME = 30 * MINUTE;

export interface ShownTrip {
  state: TripState | null;
  /** False for a trip that the traveller picked in place of the current one. */
  isCurrent: boolean;
}

/** The trip on the map: that of the open sheet, else the one that was picked, else the current one. */
export function useShownTrip(now: number): ShownTrip {
  const { journeys, selectedId } = useJourneyState(state => state);
  const pickedId = useSheetTripId() ?? selectedId;
  const current = currentTrip(journeys, now);
  const picked = journeys.find(({ trip }) => trip.id === pickedId);
  const isCurrent = !picked || picked === current?.journey;
  return useStable({ state: isCurrent ? current : tripState(picked, now, journeys), isCurrent });
}

/** Refreshes the trip that comes onto the map, and lets go of a picked one when the app is left for long. */
export function useShownTripUpkeep(id: string | undefined): void {
  const { store, sync, clock } = useServices();
  const isForeground = useIsForeground();

  const hasPainted = useHasPainted();
  useEffect(() => {
    if (id && hasPainted) void sync.refresh(id);
  }, [id, hasPainted, sync]);

  // A trip picked yesterday must not hide today's.
  useEffect(() => {
    if (isForeground) return;
    const leftAt = clock();
    return () => {
      if (clock() - leftAt >= PICK_LIFETIME) store.select(null);
    };
  }, [isForeground, clock, store]);
}
