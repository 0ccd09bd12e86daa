import type { Journey } from '@tjt/core/model/journey';
import { justEndedJourney, nextJourney } from '@tjt/core/status/agenda';
import { MINUTE } from '@tjt/core/time/instant';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSheetTripId } from '../../context/overlays';
import { useServices } from '../../context/ServicesContext';
import { useHasPainted } from '../ui/useHasPainted';
import { useIsForeground } from '../ui/useIsForeground';

const PICK_LIFETIME = 30 * MINUTE;

interface Choice {
  journey: Journey | null;
  /** False for a trip that the traveller picked in place of the next one. */
  isNext: boolean;
}

/** The trip that was picked, else the one under way, else the next. */
export function pickShownJourney(journeys: Journey[], selectedId: string | null, now: number): Choice {
  const next = nextJourney(journeys, now) ?? justEndedJourney(journeys, now);
  const journey = journeys.find(({ trip }) => trip.id === selectedId) ?? next;
  return { journey, isNext: journey === next };
}

export interface ShownJourney extends Choice {
  /** Until its cached route is read, the map would draw the trip as straight lines. */
  isRouteRead: boolean;
}

/** The trip on the map. It is refreshed when it comes up, which reads its route first. */
export function useShownJourney(now: number): ShownJourney {
  const { store, sync, clock } = useServices();
  const isForeground = useIsForeground();
  const { journeys, selectedId, routesRead } = useStore(store.state);
  const choice = pickShownJourney(journeys, useSheetTripId() ?? selectedId, now);
  const id = choice.journey?.trip.id;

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

  return { ...choice, isRouteRead: id !== undefined && routesRead.has(id) };
}
