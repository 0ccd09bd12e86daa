import type { Whereabouts } from '../position/trip-whereabouts.ts';
import { shortStationName } from '../stations/names.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { callTime } from './call.ts';

/** On board: "Near Gelnhausen · 312 km to go". */
export function underWayText(t: Translate, state: TripState, whereabouts: Whereabouts | null): string | null {
  const train = whereabouts?.train;
  if (!train || state.phase !== 'underWay') return null;
  const parts = [
    train.place !== null && !train.isStanding && t('trip.progress.near', { place: train.place }),
    !state.arrival.cancelled && t('trip.progress.distanceToGo', { km: train.kmToDestination }),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

/** Before boarding: "Your train is near Ulm · 92 km away". Null for a train that starts at the origin. */
export function approachText(t: Translate, state: TripState, whereabouts: Whereabouts | null): string | null {
  const { phase, leg, nextStop, timeline, liveData } = state;
  const train = whereabouts?.train;
  if (!train || !nextStop || phase !== 'upcoming' || timeline[0].index === leg?.from) return null;
  const station = shortStationName(nextStop.call.station);
  if (nextStop.index === timeline[0].index) {
    return t('trip.progress.approachingStarts', { station, time: callTime(nextStop.call) });
  }

  const isSeen = liveData === 'fresh' && nextStop.call.basis === 'live';
  const where = t(`trip.progress.${placeKind(train)}`, { place: train.place ?? station });
  const text = t(isSeen ? 'trip.progress.trainIs' : 'trip.progress.trainShouldBe', { where });
  return train.kmToOrigin > 0 ? `${text} · ${t('trip.progress.distanceAway', { km: train.kmToOrigin })}` : text;
}

function placeKind({ place, isStanding }: NonNullable<Whereabouts['train']>): 'atPlace' | 'nearPlace' | 'beforePlace' {
  if (isStanding) return 'atPlace';
  return place === null ? 'beforePlace' : 'nearPlace';
}
